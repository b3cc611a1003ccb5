import type { Clock } from '../ports/clock';
import { MINUTE_MS } from '../text/time';

export function createClock(now: () => number): Clock {
  return {
    now,
    subscribe(listener) {
      const scheduleTick = (): ReturnType<typeof setTimeout> =>
        setTimeout(
          () => {
            timer = scheduleTick();
            listener();
          },
          MINUTE_MS - (now() % MINUTE_MS),
        );
      let timer = scheduleTick();
      return () => clearTimeout(timer);
    },
  };
}

export const systemClock = createClock(() => Date.now());
