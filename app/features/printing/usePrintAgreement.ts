import type { Booking, Paperwork } from '@domain/rental';
import { useFileTask } from '@app/hooks/useFileTask';
import { useToday } from '@app/hooks/useToday';
import { useSettings } from '@app/store/hooks';

export function usePrintAgreement() {
  const runFileTask = useFileTask();
  const settings = useSettings();
  const today = useToday();
  return (rental: Booking & Paperwork) =>
    runFileTask('Preparing the agreement', async files => {
      const { agreement } = await import('./agreement');
      await files.print(agreement(rental, settings, today));
    });
}
