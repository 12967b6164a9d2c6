import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { IconButton } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { type Reaction, REACTIONS } from '@/core/features/family/records';

export const REACTION_LOOKS: Record<Reaction, { icon: IconName; words: string }> = {
  heart: { icon: 'heart-outline', words: 'Love it' },
  thanks: { icon: 'thumbs-up-outline', words: 'Thanks' },
  party: { icon: 'happy-outline', words: 'Yay' },
  strong: { icon: 'barbell-outline', words: 'On it' },
};

/** A teen's one-tap answers to a note. */
export function Reactions({ noteId }: { noteId: string }): ReactElement {
  return (
    <Row wrap gap="xs">
      {REACTIONS.map((reaction) => (
        <IconButton
          key={reaction}
          bordered
          icon={REACTION_LOOKS[reaction].icon}
          label={`Answer “${REACTION_LOOKS[reaction].words}”`}
          onPress={() => void act('family.react', { id: noteId, reaction })}
        />
      ))}
    </Row>
  );
}
