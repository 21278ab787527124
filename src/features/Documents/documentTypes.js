import { i18n } from '../../locales/i18n';

export const REQUIRED_TYPES = ['registration', 'fitness', 'insurance'];
export const DOCUMENT_TYPES = [...REQUIRED_TYPES, 'other'];

/** `Insurance`, or the title of an `other` document. */
export const getDocumentName = ({ type, title }) => title ?? i18n.t(`documentTypes.${type}`);

/** The name as it is written inside a sentence: `insurance`. */
export const getInlineDocumentName = (document) =>
  document.title ?? getDocumentName(document).toLowerCase();
