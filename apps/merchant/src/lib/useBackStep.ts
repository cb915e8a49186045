import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's Back goes one step back inside the screen, instead of leaving it. */
export function useBackStep(active: boolean, stepBack: () => void): void {
  const listening = useIsFocused() && active && Platform.OS === 'android';
  const onBack = useEffectEvent(stepBack);
  useEffect(() => {
    if (!listening) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [listening]);
}
