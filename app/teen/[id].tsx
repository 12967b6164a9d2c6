import type { ReactElement } from 'react';
import { Composer } from '@/components/family/Composer';
import { endLink, refreshFamily } from '@/components/family/endLink';
import { TeenProgress } from '@/components/family/TeenProgress';
import { useTeenSummary } from '@/components/family/useTeenSummary';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { Loading, Unavailable } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { router } from '@/src/navigation/router';
import { usePremium } from '@/src/plans/usePremium';

export default function Teen({ id }: { id: string }): ReactElement {
  const { path, summary, error, refetch } = useTeenSummary(id);
  const { plan } = usePremium();

  const unlink = async (): Promise<void> => {
    const cover =
      plan === 'family'
        ? ' Your Family plan will stop covering them, which can stop their bank syncing.'
        : '';
    const body = `You won’t see their progress any more. Their budget stays as it is.${cover}`;
    if (!(await confirm({ title: `Unlink ${summary?.name}?`, body, yes: 'Unlink', danger: true }))) return;
    if (!(await endLink(encodeURIComponent(id)))) return;
    router.back();
    await refreshFamily();
  };

  return (
    <Screen title={summary?.name ?? 'Your teen'} onRefresh={refetch}>
      {error ? <Unavailable message={error.message} onRetry={refetch} /> : !summary && <Loading />}
      {summary && (
        <>
          <TeenProgress
            summary={summary}
            path={path}
            onEditSplit={() => router.navigate('/teen-split/:id', { id })}
          />
          <Composer path={path} sent={summary.sent} />
          <Footnote icon="lock-closed-outline">Their purchases, balances and bank stay private.</Footnote>
          <Button
            kind="danger"
            text="Unlink"
            label={`Unlink ${summary.name}`}
            onPress={() => void unlink()}
          />
        </>
      )}
    </Screen>
  );
}
