import { selectRecords } from '../Vault/recordsSlice';
import { createWidgetContent } from './widgetContent';
import { buildWidgetTimeline, findTimelineContent } from './widgetTimeline';

export const syncWidgets =
  () =>
  async (dispatch, getState, { widgets, backgroundStore, clock }) => {
    const widgetTimeline = buildWidgetTimeline(selectRecords(getState()), clock.getNow());
    await backgroundStore.updateRecords((records) => ({ ...records, widgetTimeline }));
    await widgets.updateTimeline(widgetTimeline);
  };

/** Returns what a widget shows now. Android calls this each time that it draws one. */
export const readWidgetContent =
  () =>
  async (dispatch, getState, { backgroundStore, clock }) => {
    const { widgetTimeline } = await backgroundStore.readRecords();
    return widgetTimeline
      ? findTimelineContent(widgetTimeline, clock.getNow())
      : createWidgetContent([]);
  };
