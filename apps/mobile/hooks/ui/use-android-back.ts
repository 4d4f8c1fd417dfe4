import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to a step that is neither a screen nor a modal. It would leave the app. */
export function useAndroidBack(onBack: () => void, isInFront = true): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isInFront) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isInFront]);
}
