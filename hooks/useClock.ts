import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type DayNumber, toDayNumber } from '@/domain/time';

/** Calls `onTick` at the start of every minute and on every change of the app's foreground state. */
function subscribeToClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        onTick();
        scheduleTick();
      },
      millisecondsInMinute - (Date.now() % millisecondsInMinute),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the instant at which the current minute started. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute,
  );
}

/** Returns the phone's calendar day, which updates at midnight and on return to the foreground. */
export function useToday(): DayNumber {
  return useSyncExternalStore(subscribeToClock, () => toDayNumber(Date.now()));
}
