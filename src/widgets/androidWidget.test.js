import { AppRegistry, NativeModules, Platform } from 'react-native';

import { EMPTY_CONTENT, URGENT_CONTENT } from '../../test/widgetContent';

// The library picks its native module when it is first loaded.
Platform.OS = 'android';
NativeModules.AndroidWidget = {
  drawWidgetById: jest.fn(),
  getWidgetInfo: async () => [{ widgetId: 1 }],
};
const { registerWidget } = require('./registerWidget.android');

const getDrawnTrees = () => NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0];
const listTexts = (tree) =>
  tree.type === 'TextWidget' ? [tree.props.text] : tree.children.flatMap(listTexts);

/** Runs the headless task as Android does, and returns the trees that reach the native module. */
async function drawWidget(content) {
  const registerSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  registerWidget(async () => content);
  await registerSpy.mock.lastCall[1]()({ widgetAction: 'WIDGET_UPDATE' });
  return getDrawnTrees();
}

test('draws the overview, plate, next expiry and badge', async () => {
  expect(listTexts((await drawWidget(URGENT_CONTENT)).light)).toEqual([
    'Criss',
    '0 valid · 3 need attention',
    '1234 AB',
    'Insurance',
    '13 Jan 2027',
    '! Urgent',
  ]);
});

test('draws the empty state', async () => {
  expect(listTexts((await drawWidget(EMPTY_CONTENT)).light)).toContain(
    'Open Criss to add your first vehicle',
  );
});

test('draws a light and a dark version', async () => {
  const { light, dark } = await drawWidget(URGENT_CONTENT);

  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#FFFFFF', '#18211C']);
});

test('a tap opens the Lock screen', async () => {
  expect((await drawWidget(URGENT_CONTENT)).light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'criss://lock' },
  });
});

test('a new timeline redraws the widget at once', async () => {
  await drawWidget(EMPTY_CONTENT);

  await registerWidget().updateTimeline([{ content: URGENT_CONTENT }]);
  await new Promise(setImmediate);

  expect(listTexts(getDrawnTrees().light)).toContain('1234 AB');
});
