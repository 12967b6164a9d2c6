import { type ReactElement, useState } from 'react';
import { act } from '@/components/forms/act';
import {
  challengeIcon,
  challengeTitle,
  offerCaption,
  progressWords,
  statusWords,
} from '@/components/game/challenges/challengeWords';
import { CurrentChallenge } from '@/components/game/challenges/CurrentChallenge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { shortDate, weekdayDate } from '@/core/basics/time/dayLabels';
import { challengeOffers, currentChallenge } from '@/core/features/game/challengeOffers';
import { recentChallenges } from '@/core/features/game/challenges';
import { feel } from '@/src/game/settings';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

const MOST_SHOWN = 12;

export default function Challenge(): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const [chosenAt, setChosenAt] = useState(0);
  const recent = recentChallenges(ledger, today, MOST_SHOWN);
  const currentId = currentChallenge(ledger, today)?.id;
  const current = recent.find(({ challenge }) => challenge.id === currentId);
  const earlier = recent.filter((standing) => standing !== current);
  const offers = current ? [] : challengeOffers(ledger, today);
  const chosen = offers[chosenAt] ?? offers[0];

  function start(): void {
    if (!chosen) return;
    feel('thump');
    const { kind, endsOn, target, category } = chosen;
    void act('challenge.pick', { kind, endsOn, target, category });
  }

  return (
    <Screen
      title="Challenge"
      footer={chosen && <Button testID="submit" label="Start this challenge" onPress={start} />}
    >
      {current && <CurrentChallenge standing={current} />}
      {chosen && (
        <Section title={`Pick one, through ${weekdayDate(chosen.endsOn, today)}`}>
          <Column role="radiogroup" aria-label="Challenges" gap="sm">
            {offers.map((offer, index) => (
              <OptionCard
                key={index}
                icon={challengeIcon(offer)}
                title={challengeTitle(offer, money)}
                caption={offerCaption(offer, money)}
                chosen={offer === chosen}
                onPress={() => setChosenAt(index)}
              />
            ))}
          </Column>
        </Section>
      )}
      {!current && !chosen && (
        <EmptyState
          icon="trophy-outline"
          title="The next one comes with your pay"
          body="Log a paycheck, then pick one of three challenges that are sized to you."
        />
      )}
      <Footnote>
        Challenges are just for fun, and missing one costs nothing. They’re judged from what you log, and a
        day counts at your next check-in after it.
      </Footnote>
      {earlier.length > 0 && (
        <Section title="Earlier challenges">
          <ListCard>
            {earlier.map((standing) => (
              <ListRow
                key={standing.challenge.id}
                icon={standing.status === 'won' ? 'trophy-outline' : challengeIcon(standing.challenge)}
                title={challengeTitle(standing.challenge, money)}
                caption={[
                  statusWords(standing, today),
                  progressWords(standing, money),
                  shortDate(standing.challenge.endsOn, today),
                ].join(' · ')}
                captionTone={standing.status === 'won' ? 'good' : 'muted'}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
