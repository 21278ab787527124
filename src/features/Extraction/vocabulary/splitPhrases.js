/** Splits a comma-separated list, which keeps long vocabularies compact in source. */
export const splitPhrases = (list) => list.split(',').map((phrase) => phrase.trim());

/** Returns each phrase of `list` substituted for `*` in each phrase of `templateList`. */
export const expandPhrases = (templateList, list) =>
  splitPhrases(templateList).flatMap((template) =>
    splitPhrases(list).map((phrase) => template.replace('*', phrase)),
  );
