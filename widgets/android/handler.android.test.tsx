import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { AppRegistry, NativeModules } from 'react-native';
import { dateOf } from '@/core/basics/time/day';
import { HIDE_ALL, SHOW_ALL, SITUATIONS } from '@/core/whole/widgets/testing/situations';
import { deviceStorage } from '@/src/platform/deviceStorage';
import catalogue from '../catalogue.json';
import { EXPECTED } from '../testing/expected';

jest.mock('@/app/_layout', () => () => null);

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
require('@/index');
const runTask = registerTask.mock.calls.find(([name]) => name === 'RNWidgetBackgroundTask')[1]();
const { widgetHost } = require('@/src/platform/widgets');
const native = NativeModules.AndroidWidget;

const factory = join(
  dirname(require.resolve('react-native-android-widget/package.json')),
  'android/src/main/java/com/reactnativeandroidwidget/builder/WidgetFactory.java',
);
const NATIVE_VIEWS = [...readFileSync(factory, 'utf8').matchAll(/case "(\w+)":/g)].map((match) => match[1]);

const CELLS = {
  small: { width: 160, height: 190 },
  medium: { width: 340, height: 190 },
  large: { width: 340, height: 400 },
};

const nodesOf = (node) => [node, ...node.children.flatMap(nodesOf)];
const textsOf = (tree) =>
  nodesOf(tree)
    .filter(({ props }) => props.fontFamily?.startsWith('Inter'))
    .map(({ props }) => props.text);

/** What the native side is given when Android asks for a redraw, with the app closed. */
async function redraw(size, day = '2027-01-08', kind = 'safe') {
  jest.useFakeTimers({ now: dateOf(day), advanceTimers: true });
  await runTask({ widgetAction: 'WIDGET_UPDATE', widgetName: catalogue[kind].name, widgetId: 7, ...size });
  return native.drawWidgetById.mock.lastCall[0];
}

async function draw(state, size, privacy = SHOW_ALL) {
  const { snapshot, day, kind } = SITUATIONS[state](privacy);
  await widgetHost.show(snapshot);
  return redraw(size, day, kind);
}

describe.each(Object.keys(SITUATIONS))('%s', (state) => {
  const families = catalogue[SITUATIONS[state]().kind].families.filter((family) => family in CELLS);
  const grounds = state.startsWith('streak') ? ['#20142A', '#3A2749'] : ['#FFFFFF', '#1E1626'];

  test.each(families)('%s has its words, links and label in both themes', async (family) => {
    const { light, dark } = await draw(state, CELLS[family]);
    expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(grounds);
    for (const tree of [light, dark]) {
      const targets = nodesOf(tree).filter(({ props }) => props.clickAction === 'OPEN_URI');
      const links = targets.map(({ props }) => props.clickActionData.uri);
      expect({ texts: textsOf(tree), links }).toEqual(EXPECTED[state][family]);
      expect(tree.props.accessibilityLabel).toBe(EXPECTED[state].label);
      targets.forEach(({ props }) => expect(props.accessibilityLabel).toMatch(/\w/));

      expect(NATIVE_VIEWS).toEqual(expect.arrayContaining(nodesOf(tree).map(({ type }) => type)));
      // The Java reads a key that is present without checking its value.
      JSON.stringify(tree, (key, value) => (expect([key, value ?? NaN]).not.toEqual([key, NaN]), value));
    }
    expect(JSON.stringify(await draw(state, CELLS[family], HIDE_ALL))).not.toContain('$');
  });
});

test.each([
  [110, 110, 'small'],
  [250, 400, 'small'],
  [400, 110, 'small'],
  [0, 0, 'small'],
  [270, 125, 'medium'],
  [700, 250, 'medium'],
  [270, 280, 'large'],
])('at %i by %i it takes the %s layout', async (width, height, family) => {
  const { light } = await draw('normal', { width, height });
  expect(textsOf(light)).toEqual(EXPECTED.normal[family].texts);
  nodesOf(light).forEach(({ props }) => expect(props.fontSize ?? 12).toBeGreaterThan(7));
});

test('a Goal widget that is dragged tall keeps its medium layout', async () => {
  expect(textsOf((await draw('goal', CELLS.large)).light)).toEqual(EXPECTED.goal.medium.texts);
});

test('redraws each placed widget as soon as the app publishes', async () => {
  native.getWidgetInfo.mockResolvedValueOnce([
    { widgetId: 1, ...CELLS.small },
    { widgetId: 2, ...CELLS.large },
  ]);
  native.drawWidgetById.mockClear();
  jest.useFakeTimers({ now: dateOf('2027-01-08'), advanceTimers: true });
  await widgetHost.show(SITUATIONS.low(SHOW_ALL).snapshot);
  expect(native.drawWidgetById.mock.calls.map(([{ light }, name, id]) => [name, id, textsOf(light)])).toEqual(
    [
      ['SafeToSpend', 1, EXPECTED.low.small.texts],
      ['SafeToSpend', 2, EXPECTED.low.large.texts],
    ],
  );
});

test('asks for the app to be opened when the snapshot is damaged or missing', async () => {
  await deviceStorage.set('widgets/snapshot', '{"version":1,"time');
  expect(textsOf((await redraw(CELLS.small)).light)).toEqual(EXPECTED.neverOpened.small.texts);
  await deviceStorage.remove(['widgets/snapshot']);
  expect(textsOf((await redraw(CELLS.small)).light)).toEqual(EXPECTED.neverOpened.small.texts);
});

test('asks the launcher to add the widget', async () => {
  native.requestPinWidget = jest.fn(async () => true);
  expect(await widgetHost.pin('goal')).toBe(true);
  expect(native.requestPinWidget).toHaveBeenCalledWith('Goal');
});
