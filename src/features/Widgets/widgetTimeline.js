import { i18n } from '../../locales/i18n';
import { groupBy } from '../../utils/collections';
import { getJamaicaInstant, MS_PER_DAY } from '../../utils/jamaicaTime';
import { AMBER_DAY_COUNT, URGENT_DAY_COUNT } from '../Documents/expiryStatus';
import { groupDocumentsByVehicle, summarizeVehicle } from '../Documents/vehicleSummary';
import { createMessageContent, createWidgetContent } from './widgetContent';

// WidgetKit renders every entry in advance, within a 30 MB memory limit.
const MAX_CHANGE_COUNT = 150;

const getMidnightMs = (date) => getJamaicaInstant(date, '00:00').getTime();

/** Returns the times, in epoch milliseconds, at which `document` starts or changes status. */
function listChangeTimes({ issueDate, expiryDate, expiryTime }) {
  const changeTimes = [-AMBER_DAY_COUNT, -URGENT_DAY_COUNT, 1].map(
    (dayOffset) => getMidnightMs(expiryDate) + dayOffset * MS_PER_DAY,
  );
  if (issueDate) changeTimes.push(getMidnightMs(issueDate));
  if (expiryTime) changeTimes.push(getJamaicaInstant(expiryDate, expiryTime).getTime() + 1);
  return changeTimes;
}

/** Returns `[timeMs, changes]` pairs after `now`, in order. A change has a `vehicleIndex`. */
function groupChangesByTime(garage, now) {
  const changes = garage.flatMap(({ documents }, vehicleIndex) =>
    documents
      .filter((document) => !document.archivedAt)
      .flatMap(listChangeTimes)
      .filter((timeMs) => timeMs > now.getTime())
      .map((timeMs) => ({ timeMs, vehicleIndex })),
  );
  return [...groupBy(changes, (change) => change.timeMs)].sort(
    ([first], [second]) => first - second,
  );
}

/**
 * Returns `{startMs, content}` for `now` and for each later badge change, so that a widget stays
 * right while the app is closed. A truncated timeline ends by asking the owner to open the app.
 */
export function buildWidgetTimeline(records, now) {
  const garage = groupDocumentsByVehicle(records);
  const summaries = garage.map(({ vehicle, documents }) =>
    summarizeVehicle(vehicle, documents, now),
  );
  const createEntry = (startMs) => ({
    startMs,
    content: createWidgetContent(summaries),
  });

  const timeline = [createEntry(now.getTime())];
  for (const [timeMs, changes] of groupChangesByTime(garage, now)) {
    if (timeline.length > MAX_CHANGE_COUNT) {
      return [
        ...timeline,
        { startMs: timeMs, content: createMessageContent(i18n.t('widget.outdated')) },
      ];
    }
    for (const { vehicleIndex } of changes) {
      const { vehicle, documents } = garage[vehicleIndex];
      summaries[vehicleIndex] = summarizeVehicle(vehicle, documents, new Date(timeMs));
    }
    timeline.push(createEntry(timeMs));
  }
  return timeline;
}

export const findTimelineContent = (timeline, now) =>
  (timeline.findLast(({ startMs }) => startMs <= now.getTime()) ?? timeline[0]).content;
