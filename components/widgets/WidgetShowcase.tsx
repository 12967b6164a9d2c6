import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { type Option, SegmentField } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { type WidgetEntry, type WidgetPrivacy, widgetSnapshot } from '@/core/whole/widgets/snapshot';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { useScheme } from '@/src/theme/theme';
import type { WidgetLook } from '@/widgets/view/inks';
import { AddSteps } from './AddSteps';
import { PrivacySwitches } from './PrivacySwitches';
import { HomeScreenGallery, LockScreenGallery, type Phone } from './WidgetGallery';

const PHONES: Option<Phone>[] = [
  { value: 'ios', label: 'iPhone' },
  { value: 'android', label: 'Android' },
];

const LOOKS: Option<WidgetLook>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'tinted', label: 'Tinted' },
];

/** Today, and the turns that the timeline takes later, each by its entry's place. */
function momentsOf(timeline: WidgetEntry[]): Option<number>[] {
  const next = (icon: string): number =>
    timeline.findIndex(({ home }) => 'footer' in home && home.footer.icon === icon);
  const later = [
    { value: next('payday'), label: 'Payday' },
    { value: next('late'), label: 'Pay is late' },
    { value: next('refresh'), label: 'Later' },
  ];
  return [{ value: 0, label: 'Today' }, ...later.filter(({ value }) => value > 0)];
}

/** Every widget as it looks with the user's own money, with the switches and steps that go with them. */
export function WidgetShowcase({ privacy }: { privacy: WidgetPrivacy }): ReactElement {
  const { timeline } = widgetSnapshot(useLedger(), useToday(), privacy);
  const scheme = useScheme();
  const [phone, setPhone] = useState<Phone>(Platform.OS === 'android' ? 'android' : 'ios');
  const [chosenLook, setLook] = useState<WidgetLook | null>(null);
  const [chosenMoment, setMoment] = useState(0);

  const looks = LOOKS.filter(({ value }) => phone === 'ios' || value !== 'tinted');
  const look = looks.find(({ value }) => value === chosenLook)?.value ?? scheme;
  const moments = momentsOf(timeline);
  const moment = moments.find(({ value }) => value === chosenMoment)?.value ?? 0;
  const entry = timeline[moment]!;

  return (
    <>
      <Column>
        <Text tone="muted">Your Safe to Spend at a glance. These previews use your own numbers.</Text>
        {Platform.OS === 'web' && (
          <SegmentField label="Phone" options={PHONES} value={phone} onChange={setPhone} />
        )}
      </Column>
      <Section title="Home Screen">
        <HomeScreenGallery entry={entry} phone={phone} look={look} />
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
          <LockScreenGallery entry={entry} />
        </Section>
      )}
      <Section title="Privacy">
        <PrivacySwitches privacy={privacy} hasLockScreen={phone === 'ios'} />
      </Section>
      <Section title="Add a widget">
        <AddSteps phone={phone} />
      </Section>
    </>
  );
}
