// The root component: providers, database start-up, the lock and the navigator.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './components/common/ErrorBoundary';
import OverlayHost from './components/overlays/OverlayHost';
import { FONTS } from './constants/theme';
import { DepsContext } from './contexts/DepsContext';
import { closeOverlays } from './contexts/overlays';
import TextExtractionRunner from './features/documents/components/TextExtractionRunner';
import { getInitialTabsRoute } from './features/houses/services/initialTabsRoute';
import LockGate from './features/lock/components/LockGate';
import useLockStartup from './features/lock/hooks/useLockStartup';
import useStartup from './hooks/useStartup';
import ReminderRunner from './navigation/ReminderRunner';
import RootNavigator from './navigation/RootNavigator';
import DatabaseErrorScreen from './screens/DatabaseErrorScreen';

const FONT_SOURCES = { [FONTS.regular]: Inter_400Regular, [FONTS.medium]: Inter_500Medium, ...Ionicons.font };

export default function App({ adapters }) {
  const { deps, tabsRoute, draftRoutes, error, retry } = useStartup(adapters, getInitialTabsRoute);
  const isLockLoaded = useLockStartup(adapters);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // Drafts are not reopened after a render error, because one of them may have caused it.
  const [hasRenderFailed, setHasRenderFailed] = useState(false);
  const isReady = Boolean((deps || error) && isLockLoaded && (areFontsLoaded || fontError));

  useEffect(() => {
    if (isReady) adapters.splashScreen.hide();
  }, [adapters, isReady]);

  function resetAfterRenderError() {
    closeOverlays();
    setHasRenderFailed(true);
  }

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DepsContext value={deps ?? adapters}>
          <StatusBar style="dark" />
          <LockGate>
            <ErrorBoundary onReset={resetAfterRenderError}>
              <OverlayHost>
                {deps ? (
                  <RootNavigator tabsRoute={tabsRoute} draftRoutes={hasRenderFailed ? [] : draftRoutes} />
                ) : (
                  <DatabaseErrorScreen error={error} onRetry={retry} />
                )}
                {deps && <TextExtractionRunner />}
                {deps && <ReminderRunner />}
              </OverlayHost>
            </ErrorBoundary>
          </LockGate>
        </DepsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
