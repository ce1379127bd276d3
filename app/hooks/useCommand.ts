import { useCallback, useRef } from 'react';

import type { Command, Refusal } from '@domain/command';
import { useFeedback } from '@app/components/overlays/Feedback';
import { useCounterDispatch } from '@app/store/hooks';
import { runCommand } from '@app/store/thunks';

/**
 * Runs commands for a screen, and answers whether the change was saved. A failed
 * write is a toast, and so is a refusal unless the caller has a better place for it.
 */
export function useCommand() {
  const dispatch = useCounterDispatch();
  const { toast } = useFeedback();
  const isRunning = useRef(false);

  return useCallback(
    async <Input>(
      command: Command<Input>,
      input: NoInfer<Input>,
      onRefusal = ({ reason }: Refusal) => toast(reason),
    ): Promise<boolean> => {
      // The rules would refuse a double tap too, but with a needless message.
      if (isRunning.current) return false;
      isRunning.current = true;
      try {
        const outcome = await dispatch(runCommand(command, input));
        if (!outcome.ok) onRefusal(outcome);
        return outcome.ok;
      } catch {
        toast(
          'Could not save, so nothing was changed. Check that the phone has free space, then try again.',
        );
        return false;
      } finally {
        isRunning.current = false;
      }
    },
    [dispatch, toast],
  );
}
