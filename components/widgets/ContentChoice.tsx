import type { ReactElement } from 'react';
import { ChipField, optionsOf } from '@/components/ui/Chips';
import { MAIN_FIGURES } from '@/core/whole/widgets/figureFace';
import { goalsToShow } from '@/core/whole/widgets/goalFace';
import type { WidgetChoices, WidgetKind } from '@/core/whole/widgets/snapshot';
import { useLedger } from '@/src/store/budget';
import { ICONS } from '@/widgets/view/icons';
import { choose } from './choose';

const FIGURES = optionsOf(MAIN_FIGURES, { safe: 'Left until payday', leftToday: 'Left today' });

/** What this widget shows, where there is a choice. */
export function ContentChoice({
  kind,
  choices,
}: {
  kind: WidgetKind;
  choices: WidgetChoices;
}): ReactElement | null {
  const goals = goalsToShow(useLedger());
  if (kind === 'safe') {
    return (
      <ChipField
        label="Main figure"
        options={FIGURES}
        value={choices.mainFigure}
        onChange={(mainFigure) => void choose({ mainFigure })}
      />
    );
  }
  if (kind !== 'goal' || goals.length < 2) return null;
  return (
    <ChipField
      label="Goal to show"
      options={goals.map(({ id, name, icon }) => ({ value: id, label: name, icon: ICONS[icon].ionicon }))}
      value={(goals.find(({ id }) => id === choices.goalId) ?? goals[0])?.id}
      onChange={(goalId) => void choose({ goalId })}
    />
  );
}
