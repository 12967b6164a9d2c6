import { type ReactElement, useState } from 'react';
import { AccountParts } from '@/components/statements/AccountParts';
import { ColumnsStep } from '@/components/statements/ColumnsStep';
import { DatesStep } from '@/components/statements/DatesStep';
import { DoneStep } from '@/components/statements/DoneStep';
import { IMPORT_TITLE, partNames } from '@/components/statements/importWords';
import { PickStep } from '@/components/statements/PickStep';
import { PreviewStep } from '@/components/statements/PreviewStep';
import { useBatches } from '@/components/statements/useBatches';
import { useStatementFile } from '@/components/statements/useStatementFile';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import type { ImportArgs } from '@/core/features/statements/commands';
import type { ImportName } from '@/core/features/statements/feed';
import { undoBatches } from '@/core/features/statements/lastImport';
import type { Preview } from '@/core/features/statements/previewImport';
import { useBudget } from '@/src/store/budget';

export default function Import(): ReactElement {
  const { opened, pick, answer, showPart, finishPart, close } = useStatementFile();
  const { progress, runAll } = useBatches();
  const [isChoosingColumns, setChoosingColumns] = useState(false);
  const [done, setDone] = useState<{ name: ImportName; preview: Preview } | null>(null);

  async function bringIn(name: ImportName, batches: ImportArgs[], preview: Preview): Promise<void> {
    // One that stops part way returns to the preview, which then offers only the rest.
    if (!(await runAll('statement.import', batches))) return;
    setDone({ name, preview });
    finishPart();
  }

  async function undo(name: ImportName): Promise<void> {
    if (!(await runAll('statement.undo', undoBatches(useBudget.getState().ledger, name)))) return;
    setDone(null);
    close();
    showToast('Import undone');
  }

  if (progress) {
    return (
      <Screen title={IMPORT_TITLE}>
        <EmptyState
          icon="document-text-outline"
          title={`${progress.label}…`}
          body="Keep the app open for a moment."
        />
        <ProgressBar {...progress} />
      </Screen>
    );
  }
  if (done) {
    const next = opened
      ? { name: partNames(opened.reading.parts)[opened.part]!, open: () => setDone(null) }
      : undefined;
    return <DoneStep preview={done.preview} next={next} onUndo={() => void undo(done.name)} />;
  }

  const problem = opened?.reading.problem;
  if (!opened?.reading.layout) {
    return <PickStep refusal={problem?.message} onPick={pick} onUndo={(name) => void undo(name)} />;
  }
  if (problem?.kind === 'dates') {
    return (
      <DatesStep
        problem={problem}
        onBack={close}
        onAnswer={(dateOrder) => answer((said) => ({ ...said, dateOrder }))}
      />
    );
  }
  if (problem || isChoosingColumns) {
    return (
      <ColumnsStep
        layout={opened.reading.layout}
        message={problem?.message}
        onBack={problem ? close : () => setChoosingColumns(false)}
        onAnswer={(columns) => {
          answer(() => ({ columns }));
          setChoosingColumns(false);
        }}
      />
    );
  }
  const { name, reading, part, imported } = opened;
  return (
    <PreviewStep
      key={part}
      name={name}
      reading={reading.parts[part] ?? reading}
      onSwap={() => answer((said) => ({ ...said, swapped: !said.swapped }))}
      onColumns={() => setChoosingColumns(true)}
      onBack={close}
      onImport={(...started) => void bringIn(...started)}
    >
      {reading.parts.length > 0 && (
        <AccountParts parts={reading.parts} shown={part} imported={imported} onShow={showPart} />
      )}
    </PreviewStep>
  );
}
