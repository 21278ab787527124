import { getExpiryStatus } from '../src/features/Documents/expiryStatus';
import { countDaysUntil } from '../src/utils/jamaicaTime';
import { createPageView } from './createPageView';
import { cloneTemplate, setIcon } from './dom';
import { formatDate, formatTime } from './formatDates';

const ICON_NAMES = { valid: 'check', amber: 'clock', urgent: 'alert', expired: 'cross' };

function getBadgeText(status, remainingDayCount) {
  if (status === 'valid') return 'Valid';
  if (status === 'expired') return 'Expired';
  if (remainingDayCount === 0) return 'Expires today';
  return remainingDayCount === 1 ? '1 day left' : `${remainingDayCount} days left`;
}

/** One document: its title, expiry, status badge and pages. */
export function createDocumentView({ title, expiryDate, expiryTime, pages }, pageOptions) {
  const element = cloneTemplate('document', { title });
  const caption = element.querySelector('p');
  const badge = element.querySelector('.badge');
  const badgeLabel = badge.querySelector('span');
  const expiryText = formatDate(expiryDate) + (expiryTime ? `, ${formatTime(expiryTime)}` : '');

  const pageViews = pages.map((page, pageIndex) =>
    createPageView(page, `${title}, page ${pageIndex + 1} of ${pages.length}`, pageOptions),
  );
  element.append(...pageViews.map((view) => view.element));

  function updateStatus(now) {
    const status = getExpiryStatus(expiryDate, now, expiryTime);
    const badgeText = getBadgeText(status, countDaysUntil(expiryDate, now));
    if (badgeLabel.textContent === badgeText) return;
    badgeLabel.textContent = badgeText;
    badge.style.setProperty('--badge-text', `var(--color-${status}Text)`);
    badge.style.setProperty('--badge-fill', `var(--color-${status}Fill)`);
    setIcon(badge, ICON_NAMES[status]);
    caption.textContent = `${status === 'expired' ? 'Expired' : 'Expires'} ${expiryText}`;
  }

  return { element, pageViews, updateStatus };
}
