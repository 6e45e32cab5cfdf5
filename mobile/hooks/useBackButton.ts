import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's back button takes one step back inside the screen and does not leave it. */
export function useBackButton(isActive: boolean, stepBack: () => void) {
  const onPress = useEffectEvent(stepBack);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
