import type { ReactElement } from 'react';
import { Notes } from '@/components/family/Notes';
import { TeenProgress } from '@/components/family/TeenProgress';
import { useTeenSummary } from '@/components/family/useTeenSummary';
import { Gone } from '@/components/forms/Gone';
import { Button } from '@/components/ui/Button';
import { Loading, Unavailable } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Notice';
import { goBack, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

/** A teen's look at the summary that the parent on this link gets. */
export default function WhatTheySee({ link }: { link?: string }): ReactElement {
  return link ? <Summary link={link} /> : <Gone title="What they see" />;
}

function Summary({ link }: { link: string }): ReactElement {
  const { summary, error, refetch } = useTeenSummary(link);
  return (
    <Screen title="What they see" onRefresh={refetch}>
      {error ? <Unavailable message={error.message} onRetry={refetch} /> : !summary && <Loading />}
      {summary && (
        <>
          <Footnote icon="eye-outline">
            This is all that your parent sees, in the words that they read.
          </Footnote>
          <TeenProgress summary={summary} />
          {summary.sent.length > 0 && (
            <Section title="Their notes">
              <Notes notes={summary.sent} />
            </Section>
          )}
          <Button kind="secondary" label="Done" onPress={goBack} />
        </>
      )}
    </Screen>
  );
}
