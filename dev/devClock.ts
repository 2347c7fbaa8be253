import type { Clock } from '../src/services/device';
import { clock as systemClock } from '../src/services/native/clock';
import { createEmitter } from '../test/fakes/emitter';

export interface DevClock extends Clock {
  setTime(time: number): void;
}

/** Runs at normal speed from whatever time it was last set to. */
export function createDevClock(): DevClock {
  const changes = createEmitter();
  let offsetMs = 0;
  return {
    getTime: () => systemClock.getTime() + offsetMs,
    subscribe(listener) {
      const stopTicks = systemClock.subscribe(listener);
      const stopChanges = changes.subscribe(listener);
      return () => {
        stopTicks();
        stopChanges();
      };
    },
    setTime(time) {
      offsetMs = time - systemClock.getTime();
      changes.emit();
    },
  };
}
