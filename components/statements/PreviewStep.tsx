import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChipField } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Heading, Text } from '@/components/ui/Text';
import { formatMoneySigned } from '@/core/basics/money/formatMoney';
import { shortDate } from '@/core/basics/time/dayLabels';
import { fileAccount } from '@/core/features/bank/accounts';
import { accountTitle } from '@/core/features/bank/figures';
import { readMerchant } from '@/core/features/bank/merchant';
import type { Fate } from '@/core/features/bank/preview';
import { ACCOUNT_TYPES } from '@/core/features/bank/records';
import { accountFor } from '@/core/features/statements/accountFor';
import type { ImportArgs } from '@/core/features/statements/commands';
import type { ImportName } from '@/core/features/statements/feed';
import { importBatches } from '@/core/features/statements/importBatches';
import { prepare } from '@/core/features/statements/prepare';
import { type Preview, previewImport } from '@/core/features/statements/previewImport';
import { type FileLine, type Reading, SKIP_REASONS } from '@/core/features/statements/read/reading';
import { newId } from '@/src/platform/newId';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { Directions } from './Directions';
import { accountName, FATE_WORDS } from './importWords';
import { LineGroup } from './LineGroup';
import { surroundingsOf } from './readAhead';
import { Step } from './Step';

interface PreviewStepProps {
  name: string;
  reading: Reading;
  /** Above the preview. */
  children: ReactNode;
  onSwap: () => void;
  onColumns: () => void;
  onBack: () => void;
  onImport: (name: ImportName, batches: ImportArgs[], preview: Preview) => void;
}

export function PreviewStep({
  name,
  reading,
  children,
  onSwap,
  onColumns,
  onBack,
  onImport,
}: PreviewStepProps): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const [fresh] = useState(() => ({ id: newId(), at: new Date().toISOString() }));
  /** A known account's id, or the type of a new one. */
  const [picked, setPicked] = useState<string>();

  const prepared = useMemo(() => prepare(ledger, reading, today), [ledger, reading, today]);
  const { account, choice, preview } = useMemo(() => {
    const choice = picked ?? accountFor(ledger, reading.account, prepared)?.id ?? reading.account.type;
    const type = ACCOUNT_TYPES.find((each) => each === choice) ?? reading.account.type;
    const account =
      ledger.get('bankAccounts', choice) ??
      fileAccount({ ...reading.account, id: fresh.id, type }, { at: fresh.at, today });
    return {
      account,
      choice,
      preview: previewImport(ledger, prepared, account, today, surroundingsOf(ledger)),
    };
  }, [ledger, reading, prepared, picked, fresh, today]);

  const known = ledger.all('bankAccounts');
  const accounts = [
    ...known.map((each) => ({ value: each.id, label: accountName(each) })),
    ...ACCOUNT_TYPES.map((type) => {
      const label = accountTitle({ type, mask: '' });
      return { value: type, label: known.length > 0 ? `New ${label.toLowerCase()}` : label };
    }),
  ];
  const describe = ({ descriptor, date, amountCents }: FileLine) => ({
    title: readMerchant(descriptor).name,
    caption: shortDate(date, today),
    value: money(amountCents, formatMoneySigned),
  });
  const fates = (Object.keys(FATE_WORDS) as Fate[]).filter((fate) => preview[fate].length > 0);
  const hasNews = fates.some((fate) => fate !== 'repeat');
  const { covers, countsFrom, future } = prepared;

  function start(): void {
    const named = { importId: newId(), startedAt: new Date().toISOString() };
    onImport(named, importBatches(ledger, reading, prepared, { ...named, account, today }), preview);
  }

  return (
    <Step
      label={hasNews ? 'Import' : 'Nothing new to import'}
      isReady={hasNews}
      onNext={start}
      onBack={onBack}
    >
      <Column gap="xs">
        <Heading numberOfLines={2}>{name}</Heading>
        {fates.length > 0 && (
          <Text tone="muted">
            {[...new Set([covers.from, covers.to])].map((day) => shortDate(day, today)).join(' to ')}
          </Text>
        )}
      </Column>
      {children}
      {reading.lines.length > 0 && <Directions lines={reading.lines} onSwap={onSwap} />}
      <Column>
        <ListCard>
          {fates.map((fate) => (
            <LineGroup key={fate} {...FATE_WORDS[fate]} items={preview[fate]} describe={describe} />
          ))}
          {future.length > 0 && (
            <LineGroup
              icon="hourglass-outline"
              title="Still to come"
              caption="Skipped until they happen"
              items={future}
              describe={describe}
            />
          )}
          {reading.skipped.length > 0 && (
            <LineGroup
              icon="remove-circle-outline"
              title="Skipped"
              caption="Each says why"
              items={reading.skipped}
              describe={({ reason, text }) => ({ title: SKIP_REASONS[reason], caption: text })}
            />
          )}
        </ListCard>
        {preview.history.length > 0 && (
          <Footnote>
            {`Your budget begins on ${shortDate(countsFrom, today)}. To count earlier lines, first log the paycheck that paid for them, with its own date.`}
          </Footnote>
        )}
      </Column>
      <ChipField label="Which account is it from?" options={accounts} value={choice} onChange={setPicked} />
      <Button kind="quiet" label="Names or dates look wrong?" onPress={onColumns} />
    </Step>
  );
}
