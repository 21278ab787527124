import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { AndroidGarageWidget } from './AndroidGarageWidget';
import { WIDGET_PALETTES } from './widgetPalettes';
import { WIDGET_NAME } from './widgetPlugins';

const renderThemes = (content) => ({
  light: <AndroidGarageWidget content={content} palette={WIDGET_PALETTES.light} />,
  dark: <AndroidGarageWidget content={content} palette={WIDGET_PALETTES.dark} />,
});

/** Registers the widget and returns the `widgets` adapter. Each draw calls `readContent`. */
export function registerWidget(readContent) {
  registerWidgetTaskHandler(async ({ renderWidget }) =>
    renderWidget(renderThemes(await readContent())),
  );
  return {
    updateTimeline: ([currentEntry]) =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => renderThemes(currentEntry.content),
      }),
  };
}
