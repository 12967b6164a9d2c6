import type { ReactElement } from 'react';
import { BusyButton } from '@/components/bank/BusyButton';
import { IconBadge } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import type { Milestone, TeenSummary } from '@/core/features/family/api';
import { api } from '@/src/api/client';
import { refreshServerQueries } from '@/src/api/useServerQuery';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { Pair } from '@/components/ui/Pair';

/** With no `path` it is the teen's own look at them, and has no buttons. */
export function Milestones({ summary, path }: { summary: TeenSummary; path?: string }): ReactElement {
  const isCramped = useIsCramped();
  async function send({ id, cheer }: Milestone): Promise<void> {
    await api.post(`${path}/encouragements`, { id, message: cheer });
    showToast(`Sent: ${cheer}`);
    await refreshServerQueries();
  }
  return (
    <>
      {summary.milestones.map((milestone) => (
        <Pair key={milestone.id}>
          <Row>
            {!isCramped && <IconBadge name="ribbon-outline" />}
            <Text variant="row" style={layout.grow}>
              {milestone.title}
            </Text>
          </Row>
          {path && (
            <BusyButton
              small
              text="Cheer"
              label={`Cheer ${summary.name}: ${milestone.title}`}
              work={() => send(milestone)}
            />
          )}
        </Pair>
      ))}
    </>
  );
}
