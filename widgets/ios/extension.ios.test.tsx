import { createWidget } from 'expo-widgets';
import { dateOf } from '@/core/basics/time/day';
import { DEFAULT_PRIVACY } from '@/core/whole/widgets/snapshot';
import { HIDE_ALL, SHOW_ALL, SITUATIONS } from '@/core/whole/widgets/testing/situations';
import { widgetHost } from '@/src/platform/widgets';
import { EXPECTED } from '../testing/expected';
import { iosExtension, modifiersOf, NATIVE_MODIFIERS, NATIVE_VIEWS, nodesOf } from '../testing/iosExtension';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: () => ({}) }));

const FAMILIES = {
  small: 'systemSmall',
  medium: 'systemMedium',
  large: 'systemLarge',
  inline: 'accessoryInline',
  circular: 'accessoryCircular',
  rectangular: 'accessoryRectangular',
};
const LOOKS = {
  light: { colorScheme: 'light', widgetRenderingMode: 'fullColor', showsContainerBackground: true },
  dark: { colorScheme: 'dark', widgetRenderingMode: 'fullColor', showsContainerBackground: true },
  tinted: { colorScheme: 'dark', widgetRenderingMode: 'accented', showsContainerBackground: false },
};
const STATES = Object.keys(SITUATIONS);

const widget = createWidget.mock.results[0].value;
const render = iosExtension(widget.layout);

/** Publishes a situation, and draws the entry that WidgetKit would pick at noon on its day. */
async function draw(state, family, { privacy = SHOW_ALL, look = LOOKS.light } = {}) {
  const { snapshot, day } = SITUATIONS[state](privacy);
  await widgetHost.show(snapshot);
  const { props } = (await widget.getTimeline()).findLast(({ date }) => date <= dateOf(day));
  return nodesOf(render(props, { widgetFamily: FAMILIES[family], ...look }));
}

const textsOf = (nodes) => nodes.filter(({ type }) => type === 'TextView').map(({ props }) => props.text);
const all = (nodes, type?) => nodes.flatMap((node) => modifiersOf(node, type));

describe.each(STATES)('%s', (state) => {
  test.each(Object.keys(FAMILIES))('%s has its words, links and label in every look', async (family) => {
    for (const look of Object.values(LOOKS)) {
      const nodes = await draw(state, family, { look });
      const links = nodes.filter(({ type }) => type === 'LinkView');
      expect({
        texts: textsOf(nodes),
        links: [
          ...all(nodes, 'widgetURL').map(({ url }) => url),
          ...links.map(({ props }) => props.destination),
        ],
      }).toEqual(EXPECTED[state][family]);
      expect(
        all(nodes, 'accessibilityLabel').filter(({ label }) => label === EXPECTED[state].label),
      ).toHaveLength(1);
      links.forEach((link) => expect(modifiersOf(link, 'accessibilityLabel')[0].label).toMatch(/\w/));

      expect(NATIVE_VIEWS).toEqual(expect.arrayContaining(nodes.map(({ type }) => type)));
      expect(NATIVE_MODIFIERS).toEqual(expect.arrayContaining(all(nodes).map(({ $type }) => $type)));
    }
  });

  test('shows no amount on a locked phone by default, nor anywhere once they are hidden', async () => {
    const standBy = { ...LOOKS.dark, showsContainerBackground: false };
    const vibrant = { ...LOOKS.tinted, widgetRenderingMode: 'vibrant' };
    const places = [
      ['small', { privacy: DEFAULT_PRIVACY, look: standBy }],
      ...['small', 'inline', 'circular', 'rectangular'].map((family) => [
        family,
        { privacy: DEFAULT_PRIVACY, look: vibrant },
      ]),
      ...Object.keys(FAMILIES).map((family) => [family, { privacy: HIDE_ALL }]),
    ];
    for (const [family, options] of places) {
      const nodes = await draw(state, family, options);
      const said = [...textsOf(nodes), ...all(nodes, 'accessibilityLabel').map(({ label }) => label)];
      expect(said.join()).toMatch(/^[^$]+$/);
    }
  });
});

test.each(Object.keys(FAMILIES))('%s tells every state apart by its words alone', async (family) => {
  for (const privacy of [SHOW_ALL, HIDE_ALL]) {
    const seen = new Set();
    // Without digits, so that a different amount does not count as telling.
    for (const state of STATES)
      seen.add(
        textsOf(await draw(state, family, { privacy }))
          .join()
          .replace(/[\d$.,]/g, ''),
      );
    expect(seen.size).toBe(STATES.length);
  }
});

test.each(Object.keys(FAMILIES))(
  '%s asks for the app to be opened when its props are empty or old',
  (family) => {
    for (const props of [{}, { version: 0, views: {} }]) {
      const nodes = nodesOf(render(props, { widgetFamily: FAMILIES[family] }));
      expect(textsOf(nodes)).toEqual(EXPECTED.neverOpened[family].texts);
    }
  },
);

test('paints a card in each theme, and nothing solid when tinted', async () => {
  const fills = async (look) =>
    all(await draw('normal', 'large', { look }), 'background').map(({ color }) => color);
  expect((await fills(LOOKS.light))[0]).toBe('#FFFFFF');
  expect((await fills(LOOKS.dark))[0]).toBe('#1E1626');
  for (const color of await fills(LOOKS.tinted)) expect(color).toMatch(/^#FFFFFF[0-4].$/);
});

test('the gauge and the bar show the share that is left', async () => {
  const gauge = (await draw('normal', 'circular')).find(({ type }) => type === 'GaugeView');
  const bar = (await draw('normal', 'small')).find(({ type }) => type === 'CapsuleView');
  expect([gauge.props.value, modifiersOf(bar, 'foregroundStyle')[0].endPoint.x]).toEqual([0.73, 0.73]);
});

test('each entry starts at local midnight, and holds only what shared storage can', async () => {
  await widgetHost.show(SITUATIONS.normal(SHOW_ALL).snapshot);
  const timeline = await widget.getTimeline();
  expect(timeline.map(({ date }) => date)).toEqual(
    [8, 9, 10, 22, 23, 24].map((day) => new Date(2027, 0, day)),
  );
  for (const { props } of timeline) {
    expect(Object.values(props.views).map((view) => typeof view)).toEqual(Array(7).fill('string'));
  }
});
