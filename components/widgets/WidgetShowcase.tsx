import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { type Option, SegmentField } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import {
  entryOn,
  WIDGET_KINDS,
  type WidgetChoices,
  type WidgetEntry,
  type WidgetKind,
  widgetSnapshot,
} from '@/core/whole/widgets/snapshot';
import type { Day } from '@/core/basics/time/day';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { useScheme } from '@/src/theme/theme';
import catalogue from '@/widgets/catalogue.json';
import type { WidgetLook } from '@/widgets/view/inks';
import { AddSteps } from './AddSteps';
import { ContentChoice } from './ContentChoice';
import { PrivacySwitches } from './PrivacySwitches';
import { HomeScreenGallery, LockScreenGallery, type Phone } from './WidgetGallery';

const KINDS: Option<WidgetKind>[] = WIDGET_KINDS.map((kind) => ({
  value: kind,
  label: catalogue[kind].title,
}));

const PHONES: Option<Phone>[] = [
  { value: 'ios', label: 'iPhone' },
  { value: 'android', label: 'Android' },
];

const LOOKS: Option<WidgetLook>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'tinted', label: 'Tinted' },
];

/** Today, and the days on which Safe to Spend's timeline takes a turn. */
function momentsOf(timeline: WidgetEntry[], today: Day): Option<Day>[] {
  const turns = [
    ['payday', 'Payday'],
    ['late', 'Pay is late'],
    ['refresh', 'Later'],
  ] as const;
  const later = turns.flatMap(([icon, label]) => {
    const from = timeline.find(({ home }) => 'footer' in home && home.footer.icon === icon)?.from;
    return from && from > today ? { value: from, label } : [];
  });
  return [{ value: today, label: 'Today' }, ...later];
}

/** Every widget as it looks with the user's own money, with the switches and steps that go with them. */
export function WidgetShowcase({ choices }: { choices: WidgetChoices }): ReactElement {
  const today = useToday();
  const { timelines, style } = widgetSnapshot(useLedger(), today, choices);
  const [kind, setKind] = useState<WidgetKind>('safe');
  const scheme = useScheme();
  const [phone, setPhone] = useState<Phone>(Platform.OS === 'android' ? 'android' : 'ios');
  const [chosenLook, setLook] = useState<WidgetLook | null>(null);
  const [chosenMoment, setMoment] = useState(today);

  const looks = LOOKS.filter(({ value }) => phone === 'ios' || value !== 'tinted');
  const look = looks.find(({ value }) => value === chosenLook)?.value ?? scheme;
  const moments = momentsOf(timelines.safe, today);
  const moment = moments.find(({ value }) => value === chosenMoment)?.value ?? today;
  const entry = entryOn(timelines[kind], moment);

  return (
    <>
      <Column>
        <Text tone="muted">Your money at a glance. These previews use your own numbers.</Text>
        <SegmentField label="Widget" hideLabel options={KINDS} value={kind} onChange={setKind} />
        <ContentChoice kind={kind} choices={choices} />
        {Platform.OS === 'web' && (
          <SegmentField label="Phone" options={PHONES} value={phone} onChange={setPhone} />
        )}
      </Column>
      <Section title="Home Screen">
        <HomeScreenGallery entry={entry} kind={kind} style={style} phone={phone} look={look} />
        <SegmentField label="Preview look" options={looks} value={look} onChange={setLook} />
        {moments.length > 1 && (
          <SegmentField
            label="Preview day"
            hint="They keep up even when the app stays closed."
            options={moments}
            value={moment}
            onChange={setMoment}
          />
        )}
      </Section>
      {phone === 'ios' && (
        <Section title="Lock Screen">
          <LockScreenGallery entry={entry} style={style} />
        </Section>
      )}
      <Section title="Privacy">
        <PrivacySwitches privacy={choices} hasLockScreen={phone === 'ios'} />
      </Section>
      <Section title="Add a widget">
        <AddSteps phone={phone} kind={kind} />
      </Section>
    </>
  );
}
