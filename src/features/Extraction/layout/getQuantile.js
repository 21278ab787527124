/** Returns the element of `values` at `fraction` (0 to 1) of their ascending order. */
export const getQuantile = (values, fraction) =>
  [...values].sort((first, second) => first - second)[Math.round((values.length - 1) * fraction)];

export const getMedian = (values) => getQuantile(values, 0.5);
