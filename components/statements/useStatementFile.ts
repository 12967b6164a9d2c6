import { useState } from 'react';
import type { Day } from '@/core/basics/time/day';
import { FILE_MESSAGES, MAX_FILE_BYTES } from '@/core/features/statements/read/fileText';
import { type Answers, type Reading, unread } from '@/core/features/statements/read/reading';
import { readStatement } from '@/core/features/statements/readStatement';
import { pickFile } from '@/src/platform/pickFile';
import { useBudget } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { keepLayout, knownLayouts } from './knownLayouts';
import { readAhead } from './readAhead';

const UNOPENED = 'That file couldn’t be opened. Save it to this device, then pick it again.';

interface Opened {
  name: string;
  bytes: Uint8Array | null;
  known: Record<string, Answers>;
  reading: Reading;
  /** Which of the file's accounts is shown, and which have been imported. */
  part: number;
  imported: number[];
}

export interface StatementFile {
  opened: Pick<Opened, 'name' | 'reading' | 'part' | 'imported'> | null;
  pick(): Promise<void>;
  /** Reads the file again, with one more thing that the user has said about it. */
  answer(change: (said: Answers) => Answers): void;
  showPart(part: number): void;
  /** Moves on to an account that is still to import, or closes the file. */
  finishPart(): void;
  close(): void;
}

const FIRST_PART = { part: 0, imported: [] };

const refused = (name: string, message: string): Opened => ({
  name,
  bytes: null,
  known: {},
  ...FIRST_PART,
  reading: unread({ kind: 'file', message }),
});

async function open(today: Day): Promise<Opened | null> {
  const picking = Promise.all([pickFile(MAX_FILE_BYTES).catch(() => undefined), knownLayouts()]);
  // While the user looks for the file.
  const [picked, known] = await picking.finally(readAhead(useBudget.getState().ledger, today));
  if (picked === undefined) return refused('', UNOPENED);
  if (!picked?.bytes) return picked && refused(picked.name, FILE_MESSAGES.tooLarge);
  return { ...picked, ...FIRST_PART, known, reading: readStatement(picked.bytes, known) };
}

export function useStatementFile(): StatementFile {
  const today = useToday();
  const [opened, setOpened] = useState<Opened | null>(null);
  return {
    opened,
    async pick() {
      const next = await open(today);
      if (next) setOpened(next);
    },
    answer(change) {
      if (!opened?.bytes || !opened.reading.layout) return;
      const { key } = opened.reading.layout;
      const known = { ...opened.known, [key]: change(opened.known[key] ?? {}) };
      const reading = readStatement(opened.bytes, known);
      if (reading.lines.length > 0) void keepLayout(key, known[key]!);
      const isAsBefore = reading.parts.length === opened.reading.parts.length;
      setOpened({ ...opened, ...(!isAsBefore && FIRST_PART), known, reading });
    },
    showPart: (part) => setOpened(opened && { ...opened, part }),
    finishPart() {
      if (!opened) return;
      const imported = [...opened.imported, opened.part];
      const part = opened.reading.parts.findIndex((_, at) => !imported.includes(at));
      setOpened(part < 0 ? null : { ...opened, part, imported });
    },
    close: () => setOpened(null),
  };
}
