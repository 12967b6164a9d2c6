import type { ReactElement } from 'react';
import { ChipField } from '@/components/ui/Chips';
import type { Reading } from '@/core/features/statements/read/reading';
import { partNames } from './importWords';

interface AccountPartsProps {
  parts: Reading[];
  shown: number;
  imported: number[];
  onShow: (part: number) => void;
}

/** Picks which of a file's accounts is previewed. */
export function AccountParts({ parts, shown, imported, onShow }: AccountPartsProps): ReactElement {
  return (
    <ChipField
      label={`This file has ${parts.length} accounts. Import one at a time.`}
      options={partNames(parts).map((label, value) => ({
        value,
        label,
        icon: imported.includes(value) ? 'checkmark-outline' : undefined,
      }))}
      value={shown}
      onChange={onShow}
    />
  );
}
