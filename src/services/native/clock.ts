import { MINUTE_MS } from '../../domain/dates';
import type { Clock } from '../device';

export const clock: Clock = {
  getTime: () => Date.now(),
  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  },
};
