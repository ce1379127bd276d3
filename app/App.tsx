import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { KeyboardAvoidingRoot } from './components/KeyboardAvoidingRoot';
import { DoubleTapGuard } from './components/overlays/DoubleTapGuard';
import { FeedbackHost } from './components/overlays/Feedback';
import { CrashScreen, UnreadableScreen } from './features/recovery';
import { Navigator } from './navigation/Navigator';
import { type Services, ServicesContext } from './services/Services';
import { createStore } from './store/createStore';
import { useCounter } from './store/hooks';
import { loadRecords } from './store/thunks';
import { ThemeProvider } from './theme/ThemeProvider';

interface Props {
  services: Services;
  /** Called once there is a screen to show. */
  onReady?: () => void;
}

export function App({ services, onReady }: Props) {
  const [store] = useState(() => createStore(services));
  const dark = useColorScheme() === 'dark';

  useEffect(() => {
    void store.dispatch(loadRecords());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider dark={dark}>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={onReady}>
                <KeyboardAvoidingRoot>
                  <FeedbackHost>
                    <Counter dark={dark} onReady={onReady} />
                    <DoubleTapGuardAfterSave />
                  </FeedbackHost>
                </KeyboardAvoidingRoot>
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

function Counter({
  dark,
  onReady,
}: Pick<Props, 'onReady'> & { dark: boolean }) {
  const epoch = useCounter(state => state.epoch);
  const failure = useCounter(state => state.loadFailure);
  const isReady = epoch > 0 || failure !== null;

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (failure) return <UnreadableScreen failure={failure} />;
  // After a restore or an erase, no open screen or form may outlive its records.
  return isReady && <Navigator key={epoch} dark={dark} />;
}

/** A save replaces the pressed button with the next step's, such as Save return with Close. */
function DoubleTapGuardAfterSave() {
  const saveCount = useCounter(state => state.saveCount);
  return saveCount > 0 && <DoubleTapGuard key={saveCount} />;
}
