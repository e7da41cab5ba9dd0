import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `callback` on mount, and each time the app returns to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  const handleForeground = useEffectEvent(callback);
  useEffect(() => {
    handleForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
