/**
 * Works out each answer once, for a job that meets the same few inputs many times. One that outlives its job
 * needs `most`, past which it forgets them all.
 */
export function remembered<Input, Answer>(
  work: (input: Input) => Answer,
  most = Infinity,
): (input: Input) => Answer {
  const answers = new Map<Input, Answer>();
  // Inputs come in runs, such as the lines of one day.
  let lastInput: unknown = answers;
  let lastAnswer: Answer | undefined;
  return (input) => {
    if (input === lastInput) return lastAnswer!;
    let answer = answers.get(input);
    if (answer === undefined && !answers.has(input)) {
      if (answers.size >= most) answers.clear();
      answer = work(input);
      answers.set(input, answer);
    }
    lastInput = input;
    lastAnswer = answer;
    return answer!;
  };
}
