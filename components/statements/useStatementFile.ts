import { useState } from 'react';
import { FILE_MESSAGES, MAX_FILE_BYTES } from '@/core/features/statements/read/fileText';
import { type Answers, type Reading, unread } from '@/core/features/statements/read/reading';
import { readStatement } from '@/core/features/statements/readStatement';
import { pickFile } from '@/src/platform/pickFile';
import { keepLayout, knownLayouts } from './knownLayouts';

const UNOPENED = 'That file couldn’t be opened. Save it to this device, then pick it again.';

interface Opened {
  name: string;
  bytes: Uint8Array | null;
  known: Record<string, Answers>;
  reading: Reading;
}

export interface StatementFile {
  opened: Pick<Opened, 'name' | 'reading'> | null;
  pick(): Promise<void>;
  /** Reads the file again, with one more thing that the user has said about it. */
  answer(change: (said: Answers) => Answers): void;
  close(): void;
}

const refused = (name: string, message: string): Opened => ({
  name,
  bytes: null,
  known: {},
  reading: unread({ kind: 'file', message }),
});

async function open(): Promise<Opened | null> {
  const [picked, known] = await Promise.all([
    pickFile(MAX_FILE_BYTES).catch(() => undefined),
    knownLayouts(),
  ]);
  if (picked === undefined) return refused('', UNOPENED);
  if (!picked?.bytes) return picked && refused(picked.name, FILE_MESSAGES.tooLarge);
  return { ...picked, known, reading: readStatement(picked.bytes, known) };
}

export function useStatementFile(): StatementFile {
  const [opened, setOpened] = useState<Opened | null>(null);
  return {
    opened,
    async pick() {
      const next = await open();
      if (next) setOpened(next);
    },
    answer(change) {
      if (!opened?.bytes || !opened.reading.layout) return;
      const { key } = opened.reading.layout;
      const known = { ...opened.known, [key]: change(opened.known[key] ?? {}) };
      const reading = readStatement(opened.bytes, known);
      if (reading.lines.length > 0) void keepLayout(key, known[key]!);
      setOpened({ ...opened, known, reading });
    },
    close: () => setOpened(null),
  };
}
