import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { toCalendarDate } from '../domain/dates';
import type { Clock } from '../services/Clock';

/** Calls `listener` at each midnight, and on return to the foreground, where timers were paused. */
function subscribeToDateChanges(clock: Clock, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notifyAndSchedule(): void {
    listener();
    const now = clock.now();
    clearTimeout(timer);
    timer = setTimeout(notifyAndSchedule, startOfDay(addDays(now, 1)).getTime() - now.getTime());
  }

  notifyAndSchedule();
  const subscription = AppState.addEventListener('change', notifyAndSchedule);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The device's calendar date. It follows midnight while the app is open. */
export function useToday(): string {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToDateChanges(clock, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => toCalendarDate(clock.now()));
}
