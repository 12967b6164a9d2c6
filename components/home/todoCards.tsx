import type { ComponentType, ReactElement } from 'react';
import { DepositNotice } from '@/components/bank/DepositNotice';
import { QuestionsNotice } from '@/components/bank/QuestionNotice';
import { SyncNotice } from '@/components/bank/SyncNotice';
import { BillNotices } from '@/components/bills/BillNotices';
import { FamilyNewsNotice, FamilyNoteNotice } from '@/components/family/FamilyNotices';
import { ChallengeInvite, ChallengeProgress } from '@/components/game/challenges/ChallengeCards';
import { CheckInCard } from '@/components/game/checkIn/CheckInCard';
import { RecapInvite } from '@/components/game/recap/RecapInvite';
import { LateMoves, OpenMoves } from '@/components/game/OpenMoves';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { UnassignedRow } from '@/components/goals/UnassignedRow';
import { AskNotice } from '@/components/plans/AskNotice';
import { PlanNotices } from '@/components/plans/PlanNotices';
import { ClockNotice } from '@/components/sync/ClockNotice';
import { LossNotice } from '@/components/sync/LossNotice';
import { RefusedNotice } from '@/components/sync/RefusedNotice';
import { WidgetOffer } from '@/components/widgets/WidgetOffer';
import type { Entry } from '@/core/whole/todos/todo';
import type { Todo, TodoKind, TodoOf } from '@/core/whole/todos/todos';
import { StaleNotice } from '@/components/balanceCheck/StaleNotice';
import { BillsOffer, ShortfallNotice, SpreadingNotice } from '@/components/bills/BillPlanNotices';
import { LoggedTwiceNotice } from '@/components/income/LoggedTwiceNotice';
import { ScheduleOffer } from '@/components/jobs/ScheduleOffer';
import { UsualPayNotice } from '@/components/jobs/UsualPayNotice';
import { CarryNotice } from './CarryNotice';
import { PaydayNotice } from './PaydayNotice';

/** A card's props are its entry in the ranked list. */
const CARDS: { [Kind in TodoKind]: ComponentType<TodoOf<Kind>> } = {
  wrongClock: ClockNotice,
  loss: LossNotice,
  refused: RefusedNotice,
  deposit: DepositNotice,
  questions: QuestionsNotice,
  bankSync: () => <SyncNotice onHome />,
  loggedTwice: LoggedTwiceNotice,
  payday: PaydayNotice,
  stale: StaleNotice,
  usualPay: UsualPayNotice,
  shortfall: ShortfallNotice,
  billsOffer: BillsOffer,
  spreading: SpreadingNotice,
  scheduleOffer: ScheduleOffer,
  familyNews: FamilyNewsNotice,
  moves: OpenMoves,
  carry: CarryNotice,
  bill: BillNotices,
  familyNote: FamilyNoteNotice,
  plan: PlanNotices,
  askToPay: AskNotice,
  recap: RecapInvite,
  checkIn: CheckInCard,
  lateMoves: LateMoves,
  challengeOffer: ChallengeInvite,
  challenge: ChallengeProgress,
  goalMoney: UnassignedRow,
  reminderOffer: ReminderOffer,
  widgetOffer: WidgetOffer,
};

export function TodoCard({ todo: { key, ...todo } }: { todo: Todo }): ReactElement {
  const Card = CARDS[todo.kind] as ComponentType<Entry>;
  return <Card key={key} {...todo} />;
}
