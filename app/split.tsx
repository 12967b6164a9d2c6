import type { ReactElement } from 'react';
import { SplitForm } from '@/components/split/SplitForm';
import { settingOf } from '@/core/features/profile/profile';
import { run, useLedger } from '@/src/store/budget';
import { useSplit } from '@/src/store/profile';

export default function YourSplit(): ReactElement {
  const seen = settingOf(useLedger())?.updatedAt;
  return (
    <SplitForm
      title="Your split"
      note="A new split starts with your next paycheck. Money you’ve already logged stays where it is."
      current={useSplit()}
      onSave={(split) => run('split.set', { split, seen })}
    />
  );
}
