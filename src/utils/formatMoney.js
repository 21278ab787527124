/** `10000` → `J$10,000`, with cents only when there are some. */
export function formatJmd(amount) {
  const minimumFractionDigits = Number.isInteger(amount) ? 0 : 2;
  return `J$${amount.toLocaleString('en-US', { minimumFractionDigits })}`;
}
