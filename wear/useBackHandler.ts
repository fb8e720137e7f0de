import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes the watch's back button leave the screen instead of the app. */
export function useBackHandler(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
