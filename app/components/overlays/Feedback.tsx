import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { announceMessage } from '@app/hooks/useAnnouncement';
import { layout, RADIUS } from '@app/theme/metrics';

import { Meter } from '../Meter';
import { Dialog, DialogBlock } from './Dialog';
import { OverlayHost } from './Overlay';
import { yieldToEventLoop } from './timeSlicing';

/** Takes how much is done, from 0 to 1. */
export type ReportProgress = (done: number) => void;

interface Feedback {
  toast: (message: string) => void;
  /** Covers the screen with a progress bar until the work ends. */
  withProgress: <Result>(
    title: string,
    work: (report: ReportProgress) => Promise<Result>,
  ) => Promise<Result>;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('Feedback is only available inside <App>.');
  return feedback;
}

export function FeedbackHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ message: string; count: number }>();
  const [task, setTask] = useState<string>();
  const [percent, setPercent] = useState(0);

  const feedback = useMemo<Feedback>(
    () => ({
      toast(message) {
        announceMessage(message);
        setToast(last => ({ message, count: (last?.count ?? 0) + 1 }));
      },
      async withProgress(title, work) {
        setPercent(0);
        setTask(title);
        try {
          await yieldToEventLoop();
          return await work(done => setPercent(Math.floor(done * 100)));
        } finally {
          setTask(undefined);
        }
      },
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost>
        {children}
        {task !== undefined && (
          <Dialog title={task} message="Keep Valise open until this is done.">
            <DialogBlock>
              <Meter label={task} value={percent / 100} />
            </DialogBlock>
          </Dialog>
        )}
      </OverlayHost>
      <View style={styles.toastLayer}>
        <View style={[layout.fill, layout.column, styles.aboveBottomBar]}>
          {toast && (
            <Snackbar
              key={toast.count}
              visible
              role="alert"
              duration={5000}
              onDismiss={() => setToast(undefined)}
              wrapperStyle={styles.toastWrapper}
              style={styles.toast}
            >
              {toast.message}
            </Snackbar>
          )}
        </View>
      </View>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  // A toast never gets between a clerk and the next tap.
  toastLayer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  aboveBottomBar: { marginBottom: 76 },
  toastWrapper: { left: 0 },
  toast: { borderRadius: RADIUS, marginHorizontal: 16 },
});
