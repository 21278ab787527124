import { countDaysUntil, getJamaicaInstant } from '../../utils/jamaicaTime';

export const URGENT_DAY_COUNT = 7;
export const AMBER_DAY_COUNT = 30;

/**
 * @param {string} expiryDate The last valid day in Jamaica, `YYYY-MM-DD`.
 * @param {Date} now
 * @param {string | null} [expiryTime] `HH:mm` in Jamaica, for cover that ends before midnight.
 * @returns {'valid' | 'amber' | 'urgent' | 'expired'}
 */
export function getExpiryStatus(expiryDate, now, expiryTime) {
  const remainingDayCount = countDaysUntil(expiryDate, now);
  if (remainingDayCount < 0) return 'expired';
  if (expiryTime && now > getJamaicaInstant(expiryDate, expiryTime)) return 'expired';
  if (remainingDayCount <= URGENT_DAY_COUNT) return 'urgent';
  if (remainingDayCount <= AMBER_DAY_COUNT) return 'amber';
  return 'valid';
}
