import type { ReactElement } from 'react';
import { SplitBar } from '@/components/buckets/SplitBar';
import { ChipField, optionsOf } from '@/components/ui/Chips';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { OptionCard } from '@/components/ui/OptionCard';
import { perBucket, type PerBucket } from '@/core/features/buckets/buckets';
import {
  parsePercent,
  PERSONALITIES,
  type Personality,
  PERSONALITY_NAMES,
  personalityOf,
  PRESET_SPLITS,
  type Split,
} from '@/core/features/buckets/split';
import { PercentFields } from './PercentFields';

/** A split while it is being edited. The percentages are text, so half-typed input is kept. */
export interface SplitDraft {
  personality: Personality;
  typed: PerBucket<string>;
}

export const draftOf = (split: Split): SplitDraft => ({
  personality: personalityOf(split),
  typed: perBucket((bucket) => String(split[bucket])),
});

export const splitFrom = ({ typed }: SplitDraft): Split => perBucket((bucket) => parsePercent(typed[bucket]));

const LOOKS: Record<Personality, { icon: IconName; caption: string }> = {
  spender: { icon: 'sunny-outline', caption: 'More for now, and still some for later' },
  saver: { icon: 'umbrella-outline', caption: 'Build a big cushion first' },
  balanced: { icon: 'scale-outline', caption: 'Half for now, half for later' },
  goal_getter: { icon: 'rocket-outline', caption: 'Get to that one big thing sooner' },
  custom: { icon: 'options-outline', caption: 'Set your own four percentages' },
};

export function SplitPicker({
  value,
  onChange,
}: {
  value: SplitDraft;
  onChange: (draft: SplitDraft) => void;
}): ReactElement {
  const choose = (personality: Personality): void =>
    onChange(personality === 'custom' ? { ...value, personality } : draftOf(PRESET_SPLITS[personality]));

  // The cards shrink to chips, so that all four fields fit on the screen.
  if (value.personality === 'custom') {
    return (
      <Column gap="card">
        <ChipField
          label="Money personality"
          hideLabel
          options={optionsOf(PERSONALITIES, PERSONALITY_NAMES)}
          value="custom"
          onChange={choose}
        />
        <PercentFields value={value} onChange={onChange} />
      </Column>
    );
  }
  return (
    <Column gap="sm" role="radiogroup" aria-label="Money personality">
      {PERSONALITIES.map((personality) => (
        <OptionCard
          key={personality}
          {...LOOKS[personality]}
          title={PERSONALITY_NAMES[personality]}
          chosen={personality === value.personality}
          onPress={() => choose(personality)}
        >
          {personality !== 'custom' && <SplitBar split={PRESET_SPLITS[personality]} />}
        </OptionCard>
      ))}
    </Column>
  );
}
