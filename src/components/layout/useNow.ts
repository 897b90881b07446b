import {useEffect, useState} from 'react';
import {useServices} from '../../stores';

/** The time, refreshed at this interval and on each return to the app. */
export function useNow(intervalMs: number): number {
  const {foreground} = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const refresh = () => setNow(Date.now());
    const timer = setInterval(refresh, intervalMs);
    const unsubscribe = foreground.subscribe(refresh);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [foreground, intervalMs]);

  return now;
}
