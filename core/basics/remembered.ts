/** Works out each answer once, for a job that meets the same few inputs many times. Drop it with the job. */
export function remembered<Input, Answer>(work: (input: Input) => Answer): (input: Input) => Answer {
  const answers = new Map<Input, Answer>();
  return (input) => {
    if (!answers.has(input)) answers.set(input, work(input));
    return answers.get(input)!;
  };
}
