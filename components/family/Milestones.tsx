import type { ReactElement } from 'react';
import { BusyButton } from '@/components/bank/BusyButton';
import { IconBadge } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import type { Milestone, TeenSummary } from '@/core/features/family/api';
import { api } from '@/src/api/client';
import { refreshServerQueries } from '@/src/api/useServerQuery';

/** With no `path` it is the teen's own look at them, and has no buttons. */
export function Milestones({ summary, path }: { summary: TeenSummary; path?: string }): ReactElement {
  async function send({ id, cheer }: Milestone): Promise<void> {
    await api.post(`${path}/encouragements`, { id, message: cheer });
    showToast(`Sent: ${cheer}`);
    await refreshServerQueries();
  }
  return (
    <>
      {summary.milestones.map((milestone) => (
        <Row key={milestone.id}>
          <IconBadge name="ribbon-outline" />
          <Text variant="row" style={layout.grow}>
            {milestone.title}
          </Text>
          {path && (
            <BusyButton
              small
              text="Cheer"
              label={`Cheer ${summary.name}: ${milestone.title}`}
              work={() => send(milestone)}
            />
          )}
        </Row>
      ))}
    </>
  );
}
