import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from '@/components/layout/keyboard';
import { AppFrame } from '@/components/shell/AppFrame';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { Toasts } from '@/components/ui/Toasts';
import { useSessionUpkeep } from '@/hooks/account/use-session-upkeep';
import { queryClient } from '@/lib/api/query-client';
import '@/lib/i18n/setup';
import { SignedInApp } from '@/navigation/SignedInApp';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { useSession } from '@/stores/account/session';
import { resumeSession } from '@/stores/account/session-lifecycle';
import { fontAssets } from '@/theme/fonts';

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const { session, isResuming } = useSession();
  const isReady = !isResuming && (fontsLoaded || fontError !== null);

  useSessionUpkeep();
  useEffect(() => void resumeSession(), []);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <AppFrame>
            <CrashBoundary>
              {isReady && (session ? <SignedInApp key={session.userId} /> : <SignInScreen />)}
            </CrashBoundary>
            <ConfirmHost />
            <Toasts />
          </AppFrame>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
