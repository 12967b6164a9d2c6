import type { ReactElement } from 'react';
import { TodoCard } from '@/components/home/todoCards';
import { useTodos } from '@/components/home/useTodos';
import { PlanRow } from '@/components/plans/PlanRow';
import { Loading, Unavailable } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Family } from '@/core/features/family/api';
import type { TodoKind } from '@/core/whole/todos/todos';
import { useServerQuery } from '@/src/api/useServerQuery';
import { router } from '@/src/navigation/router';
import { useProfile } from '@/src/store/profile';
import { refreshFamily } from './endLink';
import { JoinForm } from './JoinForm';
import { Teens } from './Teens';

const FOR_PARENTS: TodoKind[] = [
  'wrongClock',
  'loss',
  'refused',
  'familyNews',
  'familyNote',
  'plan',
  'askToPay',
];

/** Home for a parent who keeps no budget of their own. */
export default function ParentHome(): ReactElement {
  const { data: family, error, refetch } = useServerQuery<Family>('/api/family', { live: true });
  const name = useProfile()?.displayName;
  const todos = useTodos().filter(({ kind }) => FOR_PARENTS.includes(kind));
  const hasTeens = Boolean(family?.teens.length);
  return (
    <Screen tab title={name ? `Hi, ${name}` : 'Hi there'} testID="parent-home" onRefresh={refreshFamily}>
      {todos.length > 0 && (
        <Column>
          {todos.map((todo) => (
            <TodoCard key={todo.key} todo={todo} />
          ))}
        </Column>
      )}
      {error ? <Unavailable message={error.message} onRetry={refetch} /> : !family && <Loading />}
      {family && <Teens {...family} />}
      {family && !hasTeens && <JoinForm />}
      <Column gap="sm">
        {hasTeens && <PlanRow />}
        {hasTeens && (
          <MenuRow
            icon="person-add-outline"
            title="Link another teen"
            caption="Enter the code that they make"
            onPress={() => router.navigate('/family')}
          />
        )}
        <MenuRow
          testID="log-paycheck"
          icon="wallet-outline"
          title="Keep a budget of your own"
          caption="Log a paycheck. Your teens then move to More, under Family."
          onPress={() => router.navigate('/log-income')}
        />
      </Column>
    </Screen>
  );
}
