/** Runs each piece of work after the one before it has settled. */
export function inTurn(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Every call gets a run of `work` that begins after it. Calls made while one runs share the next. */
export function shared(work: () => Promise<void>): () => Promise<void> {
  const turn = inTurn();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= turn(() => {
      waiting = null;
      return work();
    }));
}
