import { startTransition, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

export type Question<Answer> = (signal: AbortSignal) => Promise<Answer>;

/**
 * Asks each new question and drops the one before. The last answer stays until
 * the next arrives, and drawing it never holds up a keystroke.
 */
export function useLatestAnswer<Answer>(ask: Question<Answer> | undefined) {
  const [answer, setAnswer] = useState<Answer>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    const stopper = new AbortController();
    const { signal } = stopper;
    ask?.(signal).then(
      latest => signal.aborted || startTransition(() => setAnswer(latest)),
      error => signal.aborted || showBoundary(error),
    );
    return () => stopper.abort();
  }, [ask, showBoundary]);
  return answer;
}
