import type { ReactNode } from 'react';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { ScreenContext } from '@/hooks/ui/screen-context';

interface Props {
  navigation: { isFocused: () => boolean; goBack: () => void };
  isOnTab?: boolean;
  children: ReactNode;
}

export function ScreenFrame({ navigation, isOnTab = false, children }: Props): ReactNode {
  return (
    <ScreenContext value={{ isOnTab, isFocused: navigation.isFocused }}>
      <CrashBoundary onBack={isOnTab ? undefined : navigation.goBack}>{children}</CrashBoundary>
    </ScreenContext>
  );
}
