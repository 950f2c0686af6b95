import { format } from 'node:util';

/** Fails a test during which something logs a warning or an error. */
export function failOnConsoleProblems() {
  const problems: Error[] = [];
  const recordProblem = (...values: unknown[]) => void problems.push(new Error(format(...values)));
  Object.assign(console, { warn: recordProblem, error: recordProblem });
  afterEach(() => {
    const [firstProblem] = problems.splice(0);
    if (firstProblem) throw firstProblem;
  });
}
