import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from '@/components/layout/keyboard';
import { AppFrame } from '@/components/shell/AppFrame';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import type { EnterAccount } from '@/hooks/account/use-sign-in';
import { queryClient } from '@/lib/api/query-client';
import '@/lib/i18n/setup';
import { loadLaterApp, useLaterApp } from '@/navigation/later-app-loader';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { readStoredSession, useSession } from '@/stores/account/session';
import { fontAssets } from '@/theme/fonts';

/** With nobody to resume, sign-in shows without waiting for the rest of the app. */
async function launch(): Promise<void> {
  try {
    if (await readStoredSession()) await (await loadLaterApp()).resumeSession();
  } finally {
    useSession.setState({ isResuming: false });
  }
}

const enterAccount: EnterAccount = async (token, account) =>
  (await loadLaterApp()).enterAccount(token, account);

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const { session, isResuming } = useSession();
  const later = useLaterApp();
  const isReady = !isResuming && (fontsLoaded || fontError !== null);

  useEffect(() => void launch(), []);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          {later && <later.AppUpkeep />}
          <StatusBar style="auto" />
          <AppFrame>
            <CrashBoundary>
              {isReady && !session && <SignInScreen enterAccount={enterAccount} />}
              {isReady && session && later && <later.SignedInApp key={session.userId} />}
            </CrashBoundary>
            {later && <later.ConfirmHost />}
            {later && <later.Toasts />}
          </AppFrame>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
