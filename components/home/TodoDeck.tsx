import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Pager } from '@/components/ui/Pager';
import type { Todo } from '@/core/whole/todos/todos';
import { useToday } from '@/src/store/today';
import { radius } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { useContentWidth } from '@/src/theme/useIsCramped';
import { KeepCard } from './keepCard';
import { TodoCard } from './todoCards';
import { useTodos } from './useTodos';

/** Where the user is among the cards. Until they touch one, Home shows the most urgent. */
interface Place {
  /** The cards as they stood at that touch, so that none moves under a finger. */
  order: Todo[];
  index: number;
  /** Cards that stay though their task is done, so that a mis-tap can be undone. */
  kept: string[];
}

const UNTOUCHED: Place = { order: [], index: 0, kept: [] };

function arranged(todos: Todo[], { order, kept }: Place): Todo[] {
  const staying = order.flatMap(
    (earlier) => todos.find(({ key }) => key === earlier.key) ?? (kept.includes(earlier.key) ? earlier : []),
  );
  return [...staying, ...todos.filter(({ key }) => !order.some((earlier) => earlier.key === key))];
}

function Deck({ todos, startAfresh }: { todos: Todo[]; startAfresh: () => void }): ReactElement | null {
  const styles = useStyles();
  const width = useContentWidth();
  const [place, setPlace] = useState(UNTOUCHED);
  const navigation = useNavigation();
  const isTouched = place !== UNTOUCHED;
  useEffect(
    () => (isTouched ? navigation.addListener('blur', startAfresh) : undefined),
    [isTouched, navigation, startAfresh],
  );

  const order = arranged(todos, place);
  if (order.length === 0) return null;
  const found = order.findIndex(({ key }) => key === place.order[place.index]?.key);
  const pages = order.map((todo, index) => ({
    ...todo,
    content: (
      <KeepCard
        value={{
          isKept: place.kept.includes(todo.key),
          keep: () => setPlace({ order, index, kept: [...place.kept, todo.key] }),
        }}
      >
        <TodoCard todo={todo} />
      </KeepCard>
    ),
  }));
  return (
    <Pager
      pages={pages}
      index={found < 0 ? Math.min(place.index, order.length - 1) : found}
      onTurn={(index) => setPlace({ ...place, order, index })}
      width={width}
      style={styles.deck}
    />
  );
}

/** The one card that swipes through whatever needs doing. Leaving, a new day or a new urgent task resets it. */
export function TodoDeck(): ReactElement {
  const todos = useTodos();
  const today = useToday();
  const urgent = todos.filter(({ urgency }) => urgency === 'urgent').map(({ key }) => key);
  const [seen, setSeen] = useState(urgent);
  const [visit, setVisit] = useState(0);
  const unseen = urgent.filter((key) => !seen.includes(key));
  if (unseen.length > 0) setSeen([...seen, ...unseen]);
  return (
    <Deck key={`${today}/${seen.length}/${visit}`} todos={todos} startAfresh={() => setVisit(visit + 1)} />
  );
}

const useStyles = themedStyles((colors) => ({
  deck: { borderRadius: radius.feature, backgroundColor: colors.tint },
}));
