import type { ReactElement } from 'react';
import { useBudget } from '@/src/store/budget';
import { FirstSync } from './FirstSync';

/** An outline of the account is enough for the core job. Other screens list or search what it only sums. */
const WORK_FROM_OUTLINE = ['(tabs)', '/', '/log-income', '/add-expense'];

interface WithHistoryProps {
  routeName: string;
  tab?: boolean;
  children: ReactElement;
}

export function WithHistory({ routeName, tab, children }: WithHistoryProps): ReactElement {
  const mustWait = useBudget(({ hasHistory }) => !hasHistory && !WORK_FROM_OUTLINE.includes(routeName));
  return mustWait ? <FirstSync awaited="history" title="Almost there" tab={tab} /> : children;
}
