/**
 * Works out each answer once, for a job that meets the same few inputs many times. One that outlives its job
 * needs `most`, past which it forgets them all.
 */
export function remembered<Input, Answer>(
  work: (input: Input) => Answer,
  most = Infinity,
): (input: Input) => Answer {
  const answers = new Map<Input, Answer>();
  return (input) => {
    const known = answers.get(input);
    if (known !== undefined || answers.has(input)) return known!;
    if (answers.size >= most) answers.clear();
    const answer = work(input);
    answers.set(input, answer);
    return answer;
  };
}
