import { createWidget } from 'expo-widgets';

import { WIDGET_URL } from '../features/Widgets/widgetContent';
import { IosGarageWidget } from './IosGarageWidget';
import { WIDGET_PALETTES } from './widgetPalettes';
import { WIDGET_NAME } from './widgetPlugins';

/** Registers the widget and returns the `widgets` adapter. iOS advances the timeline itself. */
export function registerWidget() {
  const widget = createWidget(WIDGET_NAME, IosGarageWidget);
  return {
    async updateTimeline(timeline) {
      widget.updateTimeline(
        timeline.map(({ startMs, content }) => ({
          date: new Date(startMs),
          props: { ...content, palettes: WIDGET_PALETTES, url: WIDGET_URL },
        })),
      );
    },
  };
}
