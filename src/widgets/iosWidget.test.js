import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

import { EMPTY_CONTENT, URGENT_CONTENT } from '../../test/widgetContent';
import { registerWidget } from './registerWidget.ios';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

const createNode = (type, props) => ({ type, ...props });
const EXTENSION_GLOBALS = {
  ...modifiers,
  _jsx: createNode,
  _jsxs: createNode,
  HStack: 'HStack',
  Image: 'Image',
  Spacer: 'Spacer',
  Text: 'Text',
  VStack: 'VStack',
};

const listTexts = (node) =>
  node.type === 'Text' ? [node.children] : [node.children ?? []].flat(2).flatMap(listTexts);

async function createEntry(content) {
  await registerWidget().updateTimeline([{ startMs: 1000, content }]);
  return createWidget.mock.results.at(-1).value.updateTimeline.mock.lastCall[0][0];
}

/** Evaluates the serialised layout with only the widget extension's globals in scope. */
const drawWidget = (props, colorScheme = 'light') =>
  runInNewContext(`(${createWidget.mock.lastCall[1]})`, EXTENSION_GLOBALS)(props, { colorScheme });

test('draws the overview, plate, next expiry and badge', async () => {
  const { props } = await createEntry(URGENT_CONTENT);

  expect(listTexts(drawWidget(props))).toEqual([
    'Criss',
    '0 valid · 3 need attention',
    '1234 AB',
    'Insurance',
    '13 Jan 2027',
    'Urgent',
  ]);
});

test('draws the empty state', async () => {
  const { props } = await createEntry(EMPTY_CONTENT);

  expect(listTexts(drawWidget(props))).toContain('Open Criss to add your first vehicle');
});

test('draws an icon before it has a timeline', () => {
  registerWidget();

  expect(drawWidget({}).type).toBe('Image');
});

test.each([
  ['light', '#FFFFFF'],
  ['dark', '#18211C'],
])('draws the %s background', async (colorScheme, expectedColor) => {
  const { props } = await createEntry(URGENT_CONTENT);

  expect(drawWidget(props, colorScheme).modifiers).toContainEqual(
    modifiers.containerBackground(expectedColor, 'widget'),
  );
});

test('a tap opens the Lock screen', async () => {
  const { props } = await createEntry(URGENT_CONTENT);

  expect(drawWidget(props).modifiers).toContainEqual(modifiers.widgetURL('criss://lock'));
});

test('an entry has a Date and, as a property list requires, no null', async () => {
  const { date, props } = await createEntry(URGENT_CONTENT);

  expect(date).toEqual(new Date(1000));
  expect(JSON.stringify(props)).not.toContain('null');
});
