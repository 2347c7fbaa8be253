import type { FastifyReply } from 'fastify';

import type { ChangeListener } from '../database/changeListener';

interface LongPoll<Result> {
  /** The id of the shop or user whose changes trigger another read. */
  topicId: string;
  waitSeconds: number;
  read(): Promise<Result>;
  hasChanges(result: Result): boolean;
}

/**
 * Reads until the result has changes, the wait expires, the client disconnects or the server stops.
 * It holds no database connection between reads.
 */
export async function runLongPoll<Result>(
  listener: ChangeListener,
  reply: FastifyReply,
  { topicId, waitSeconds, read, hasChanges }: LongPoll<Result>,
): Promise<Result> {
  let isExpired = waitSeconds === 0;
  let resume = (): void => {};
  const expireWait = (): void => {
    isExpired = true;
    resume();
  };
  const timer = setTimeout(expireWait, waitSeconds * 1000);
  const unsubscribe = listener.subscribe(topicId, () => resume());
  reply.raw.once('close', expireWait);
  try {
    for (;;) {
      // Created before the read, so that a change committed during the read is not missed.
      const nextChange = new Promise<void>((resolve) => (resume = resolve));
      const result = await read();
      if (hasChanges(result) || isExpired || listener.isStopped) return result;
      await nextChange;
      if (isExpired || listener.isStopped) return result;
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
