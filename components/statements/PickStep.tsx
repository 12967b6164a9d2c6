import type { ReactElement } from 'react';
import { BusyButton } from '@/components/bank/BusyButton';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { HeroCard } from '@/components/ui/Card';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { dayOf } from '@/core/basics/time/day';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import type { ImportName } from '@/core/features/statements/feed';
import { lastImport } from '@/core/features/statements/lastImport';
import { MAX_FILE_BYTES } from '@/core/features/statements/read/fileText';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { IMPORT_TITLE } from './importWords';

const STEPS = [
  {
    icon: 'document-text-outline',
    title: 'Download your activity',
    caption: 'On your bank’s or payment app’s website, choose CSV, OFX or QFX.',
  },
  { icon: 'eye-outline', title: 'Check the preview', caption: 'Nothing is saved until you say so.' },
  { icon: 'git-merge-outline', title: 'Import it', caption: 'What you’ve already logged counts once.' },
] as const;

interface PickStepProps {
  /** Why the last file could not be read. */
  refusal?: string;
  onPick: () => Promise<void>;
  onUndo: (name: ImportName) => void;
}

export function PickStep({ refusal, onPick, onUndo }: PickStepProps): ReactElement {
  const today = useToday();
  const last = lastImport(useLedger());

  async function askToUndo(name: ImportName): Promise<void> {
    const body = 'What it added goes away. Entries that you typed stay as you made them.';
    if (await confirm({ title: 'Undo your last import?', body, yes: 'Undo import', danger: true }))
      onUndo(name);
  }

  return (
    <Screen
      title={IMPORT_TITLE}
      footer={
        <BusyButton
          testID="pick-file"
          icon="document-outline"
          label={refusal ? 'Pick another file' : 'Pick a file'}
          work={onPick}
        />
      }
    >
      {refusal ? (
        <Notice urgent icon="alert-circle-outline" title="That file can’t be imported" body={refusal} />
      ) : (
        <HeroCard
          overline="Free, and works offline"
          figure="Catch up in one go"
          caption="Bring in weeks of purchases from one file."
        />
      )}
      <ListCard>
        {STEPS.map((step) => (
          <ListRow key={step.title} {...step} />
        ))}
      </ListCard>
      {last && (
        <ListCard>
          <ListRow
            icon="time-outline"
            title="Your last import"
            caption={weekdayDate(dayOf(new Date(last.startedAt)), today)}
            action={
              <Button
                small
                kind="secondary"
                text="Undo"
                label="Undo your last import"
                onPress={() => void askToUndo(last)}
              />
            }
          />
        </ListCard>
      )}
      <Footnote icon="lock-closed-outline">
        {`The file is read on this device and is never uploaded. It can be up to ${MAX_FILE_BYTES / 1_000_000} MB.`}
      </Footnote>
    </Screen>
  );
}
