import { createWidget } from 'expo-widgets';
import { addDays, dateOf } from '@/core/basics/time/day';
import { entryOn, WIDGET_KINDS } from '@/core/whole/widgets/snapshot';
import {
  addGoal,
  HIDE_ALL,
  paidBudget,
  SAFE_SITUATIONS,
  SHOW_ALL,
  SITUATIONS,
  snapshotOf,
} from '@/core/whole/widgets/testing/situations';
import { widgetHost } from '@/src/platform/widgets';
import catalogue from '../catalogue.json';
import { EXPECTED } from '../testing/expected';
import { iosExtension, modifiersOf, NATIVE_MODIFIERS, NATIVE_VIEWS, nodesOf } from '../testing/iosExtension';
import FAMILIES from './families.json';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: () => ({}) }));

const LOOKS = {
  light: { colorScheme: 'light', widgetRenderingMode: 'fullColor', showsContainerBackground: true },
  dark: { colorScheme: 'dark', widgetRenderingMode: 'fullColor', showsContainerBackground: true },
  tinted: { colorScheme: 'dark', widgetRenderingMode: 'accented', showsContainerBackground: false },
};
const DEFAULT_PRIVACY = {};

const widgetOf = (kind) =>
  createWidget.mock.results.map(({ value }) => value).find(({ name }) => name === catalogue[kind].name);
const render = iosExtension();

/** Draws the entry that WidgetKit would pick at noon on this day. */
async function drawOn(day, kind, family, look = LOOKS.light) {
  const { layout, getTimeline } = widgetOf(kind);
  const { props } = (await getTimeline()).findLast(({ date }) => date <= dateOf(day));
  return nodesOf(render(layout, props, { widgetFamily: FAMILIES[family], ...look }));
}

let published;

async function draw(state, family, { privacy = SHOW_ALL, look = LOOKS.light } = {}) {
  if (published?.state !== state || published.privacy !== privacy) {
    published = { state, privacy, ...SITUATIONS[state](privacy) };
    await widgetHost.show(published.snapshot);
  }
  return drawOn(published.day, published.kind, family, look);
}

async function publish(budget) {
  published = undefined;
  await widgetHost.show(snapshotOf(budget));
}

const textsOf = (nodes) => nodes.filter(({ type }) => type === 'TextView').map(({ props }) => props.text);
const all = (nodes, type?) => nodes.flatMap((node) => modifiersOf(node, type));

describe.each(Object.keys(SITUATIONS))('%s', (state) => {
  const { families } = catalogue[SITUATIONS[state]().kind];

  test.each(families)('%s has its words, links and label in every look', async (family) => {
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
      expect(modifiersOf(nodes[0], 'containerBackground')).toMatchObject([{ container: 'widget' }]);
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
      ...families.map((family) => [family, { privacy: HIDE_ALL }]),
    ];
    for (const [family, options] of places) {
      const nodes = await draw(state, family, options);
      const said = [...textsOf(nodes), ...all(nodes, 'accessibilityLabel').map(({ label }) => label)];
      expect(said.join()).toMatch(/^[^$]+$/);
    }
  });

  test('marks every amount for iOS to cover in Today View, until amounts are allowed on a locked phone', async () => {
    const isCovered = (node) => modifiersOf(node, 'privacySensitive').length > 0;
    const saysAmount = (node) =>
      /\$\d/.test(`${node.props.text} ${modifiersOf(node, 'accessibilityLabel')[0]?.label}`);
    for (const family of families) {
      const nodes = await draw(state, family, { privacy: DEFAULT_PRIVACY });
      expect(nodes.filter(isCovered)).toEqual(nodes.filter(saysAmount));
    }
    expect((await draw(state, 'medium')).filter(isCovered)).toEqual([]);
  });
});

test.each(Object.keys(FAMILIES))('%s tells every state apart by its words alone', async (family) => {
  for (const privacy of [SHOW_ALL, HIDE_ALL]) {
    const seen = new Set();
    // Without digits, so that a different amount does not count as telling.
    for (const state of Object.keys(SAFE_SITUATIONS))
      seen.add(
        textsOf(await draw(state, family, { privacy }))
          .join()
          .replace(/[\d$.,]/g, ''),
      );
    expect(seen.size).toBe(Object.keys(SAFE_SITUATIONS).length);
  }
});

test.each(WIDGET_KINDS)('%s asks for the app to be opened when its props are empty or old', (kind) => {
  for (const props of [{}, { version: 1, views: {} }]) {
    for (const family of catalogue[kind].families) {
      const nodes = nodesOf(render(widgetOf(kind).layout, props, { widgetFamily: FAMILIES[family] }));
      expect(textsOf(nodes)).toEqual(EXPECTED.neverOpened[family].texts);
    }
  }
});

test('takes the user’s accent and flame', async () => {
  const budget = paidBudget();
  budget.change((rows) =>
    rows.put('gameSettings', { id: budget.userId, accent: 'ocean', flameStyle: 'blue' }),
  );
  await publish(budget);
  const drawn = JSON.stringify(await drawOn(budget.today, 'streak', 'small'));
  for (const colour of ['#0F2540', '#6CC2FF']) expect(drawn).toContain(colour);
});

test('paints a card in each theme, and nothing solid when tinted', async () => {
  const fills = async (look) =>
    all(await draw('normal', 'large', { look }), 'background').map(({ style }) => style.color);
  expect((await fills(LOOKS.light))[0]).toBe('#FFFFFF');
  expect((await fills(LOOKS.dark))[0]).toBe('#1E1626');
  for (const color of await fills(LOOKS.tinted)) expect(color).toMatch(/^#FFFFFF[0-4].$/);
});

test('the gauge and the bar show the share that is left', async () => {
  const gauge = (await draw('normal', 'circular')).find(({ type }) => type === 'GaugeView');
  const bar = (await draw('normal', 'small')).find(({ type }) => type === 'CapsuleView');
  expect([gauge.props.value, modifiersOf(bar, 'foregroundStyle')[0].style.endPoint.x]).toEqual([0.73, 0.73]);
});

test('each day has an entry from local midnight, and every family of every widget draws it', async () => {
  const budget = paidBudget();
  addGoal(budget, 'First car');
  await publish(budget);
  const timeline = await widgetOf('safe').getTimeline();
  expect(timeline.map(({ date }) => date)).toEqual(
    Array.from({ length: 17 }, (_, days) => new Date(2027, 0, 8 + days)),
  );
  // Shared storage holds a property list, which has no null.
  JSON.stringify(timeline, (_key, value) => (expect(value ?? 'missing').not.toBe('missing'), value));

  const { timelines } = snapshotOf(budget);
  for (let days = 0; days < 18; days += 1) {
    const day = addDays(budget.today, days);
    for (const kind of WIDGET_KINDS) {
      const { home, lock } = entryOn(timelines[kind], day);
      for (const family of catalogue[kind].families) {
        const labels = all(await drawOn(day, kind, family), 'accessibilityLabel').map(({ label }) => label);
        expect(labels).toContain((FAMILIES[family].startsWith('system') ? home : lock).label);
      }
    }
  }
});
