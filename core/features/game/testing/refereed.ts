import { createReferee } from '@/src/game/referee';

/** Puts the app's referee behind a test budget's commands. Answers the list of what it plays. */
export function refereed(budget) {
  const played = [];
  const queued = [];
  const { attempt } = budget;
  const referee = createReferee({
    run: async (name, args) => void queued.push([name, args]),
    celebrate: (celebration) => played.push(celebration),
  });
  function look() {
    referee({ ledger: budget.ledger, lastRun: budget.history.at(-1), ready: true }, budget.today);
    while (queued.length > 0) budget.run(...queued.shift());
  }
  let lookedOn = budget.today;
  budget.attempt = (name, args) => {
    if (lookedOn !== budget.today) {
      lookedOn = budget.today;
      look();
    }
    const refusal = attempt(name, args);
    look();
    return refusal;
  };
  look();
  return played;
}
