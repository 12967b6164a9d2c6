import { useState } from 'react';
import { act } from '@/components/forms/act';
import type { CommandArgs } from '@/core/whole/commands/registry';

type BatchedName = 'statement.import' | 'statement.undo';

export interface Batches {
  /** Null unless commands are being run. */
  progress: { label: string; share: number } | null;
  /** Answers whether all went through. A refusal stops the rest, and shows as a toast. */
  runAll<Name extends BatchedName>(name: Name, batches: CommandArgs<Name>[]): Promise<boolean>;
}

const LABELS: Record<BatchedName, string> = { 'statement.import': 'Importing', 'statement.undo': 'Undoing' };

export function useBatches(): Batches {
  const [progress, setProgress] = useState<Batches['progress']>(null);
  return {
    progress,
    async runAll(name, batches) {
      try {
        for (const [done, args] of batches.entries()) {
          setProgress({ label: LABELS[name], share: done / batches.length });
          if (!(await act(name, args))) return false;
        }
        return true;
      } finally {
        setProgress(null);
      }
    },
  };
}
