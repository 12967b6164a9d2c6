import type { ReactElement } from 'react';
import { SplitForm } from '@/components/split/SplitForm';
import type { Split } from '@/core/features/buckets/split';
import { unreadNews } from '@/core/features/family/notes';
import { run, useLedger } from '@/src/store/budget';
import { useSplit } from '@/src/store/profile';

export default function YourSplit(): ReactElement {
  const answered = unreadNews(useLedger()).filter(({ kind }) => kind === 'split');

  async function save(split: Split): Promise<void> {
    await run('split.set', { split });
    // A parent's banner would now name a split that no longer applies.
    for (const { id } of answered) await run('family.markRead', { id });
  }

  return (
    <SplitForm
      title="Your split"
      note="A new split starts with your next paycheck. Money you’ve already logged stays where it is."
      current={useSplit()}
      onSave={save}
    />
  );
}
