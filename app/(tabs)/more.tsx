import type { ReactElement } from 'react';
import { LeaveSampleNotice } from '@/components/account/LeaveSample';
import { useOnlyGuides } from '@/components/family/useOnlyGuides';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';
import { router } from '@/src/navigation/router';
import type { PlainRoute } from '@/src/navigation/routes';

const MENU: Record<string, { icon: IconName; title: string; caption: string; href: PlainRoute }[]> = {
  'Your money': [
    {
      icon: 'calendar-outline',
      title: 'Bills & Subscriptions',
      caption: 'What’s due, and what’s paid',
      href: '/bills',
    },
    {
      icon: 'refresh-outline',
      title: 'Balance check',
      caption: 'Catch up from what your bank shows',
      href: '/balance-check',
    },
    {
      icon: 'analytics-outline',
      title: 'Projections',
      caption: 'Where you could be by year end',
      href: '/projections',
    },
    {
      icon: 'leaf-outline',
      title: 'Roth IRA',
      caption: 'This year’s contributions and limit',
      href: '/roth',
    },
    {
      icon: 'business-outline',
      title: 'Bank',
      caption: 'Your accounts and statements',
      href: '/bank',
    },
    {
      icon: 'download-outline',
      title: 'Import a statement',
      caption: 'Catch up from your bank’s file, free',
      href: '/import',
    },
  ],
  'Your habits': [
    { icon: 'flame-outline', title: 'Streak', caption: 'Paydays, challenges and recaps', href: '/streak' },
    {
      icon: 'ribbon-outline',
      title: 'Achievements',
      caption: 'Badges, your level and its looks',
      href: '/achievements',
    },
    { icon: 'apps-outline', title: 'Widgets', caption: 'Safe to Spend at a glance', href: '/widgets' },
  ],
  'Your account': [
    {
      icon: 'people-circle-outline',
      title: 'Family',
      caption: 'Parents can guide, never control',
      href: '/family',
    },
    { icon: 'diamond-outline', title: 'My plan', caption: 'What you have, and what’s free', href: '/plan' },
    {
      icon: 'settings-outline',
      title: 'Settings',
      caption: 'Your choices, account and data',
      href: '/settings',
    },
  ],
};

/** All that a parent with no budget has a use for. Linking a bank is one way to start a budget. */
const FOR_GUIDES: PlainRoute[] = ['/bank', '/family', '/plan', '/settings'];

export default function More(): ReactElement {
  const onlyGuides = useOnlyGuides();
  const groups = Object.entries(MENU)
    .map(([group, rows]) => ({
      group,
      rows: rows.filter(({ href }) => !onlyGuides || FOR_GUIDES.includes(href)),
    }))
    .filter(({ rows }) => rows.length > 0);
  return (
    <Screen tab title="More">
      <LeaveSampleNotice />
      {groups.map(({ group, rows }) => (
        <Column key={group} gap="sm">
          <Heading variant="overline" tone="muted">
            {group}
          </Heading>
          {rows.map(({ href, ...row }) => (
            <MenuRow key={row.title} {...row} onPress={() => router.navigate(href)} />
          ))}
        </Column>
      ))}
    </Screen>
  );
}
