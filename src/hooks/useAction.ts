import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getErrorMessage } from '../api/errorMessages';
import { useShowToast } from '../contexts/ToastContext';

interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  isRunning: boolean;
}

/**
 * Wraps the asynchronous work of a tap. A failure shows its cause in a toast with Retry.
 * A second tap with the same arguments is ignored while the first is running.
 */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const showToast = useShowToast();
  const runningCalls = useRef(new Set<Args>());
  const { mutate, isPending } = useMutation({
    mutationFn: (args: Args) => perform(...args),
    onSettled: (_result, _error, args) => void runningCalls.current.delete(args),
    onError: (error, args) =>
      showToast({
        message: getErrorMessage(error),
        action: { label: 'Retry', onPress: () => run(...args) },
      }),
  });

  function run(...args: Args): void {
    const isDuplicate = [...runningCalls.current].some((call) =>
      call.every((value, index) => value === args[index]),
    );
    if (isDuplicate) return;
    runningCalls.current.add(args);
    mutate(args);
  }

  return { run, isRunning: isPending };
}
