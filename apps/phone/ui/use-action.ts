import { useRef, useState } from 'react';
import { ApiError, describeError } from '../api/api-error.ts';
import { useServices } from './services-context.ts';
import { showErrorToast } from './toast.tsx';

interface Action<Parameters extends unknown[]> {
  /** Ignored while an earlier run is pending, so that a double tap acts once. */
  run: (...parameters: Parameters) => void;
  isPending: boolean;
}

/** Adapts an asynchronous `task` to a press handler, and shows its failure as a toast. */
export function useAction<Parameters extends unknown[]>(
  task: (...parameters: Parameters) => Promise<unknown>,
): Action<Parameters> {
  const { reportError } = useServices();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before React has rendered `isPending`.
  const isRunning = useRef(false);

  async function runTask(parameters: Parameters): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await task(...parameters);
    } catch (error) {
      if (!(error instanceof ApiError)) reportError('screen-action-failed', error);
      showErrorToast(describeError(error));
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: (...parameters) => void runTask(parameters), isPending };
}
