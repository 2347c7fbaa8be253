import { Client } from 'pg';

import type { DatabaseAddress } from './pool';

/** The payload of a NOTIFY on this channel is the id of the changed shop or inbox user. */
export const CHANGE_CHANNEL = 'posybook_changes';

const RECONNECT_DELAY_MS = 1000;

/** Shares one LISTEN connection among all of a replica's waiting requests. */
export class ChangeListener {
  private readonly subscribers = new Map<string, Set<() => void>>();
  private client: Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  isStopped = false;

  constructor(
    private readonly address: DatabaseAddress,
    private readonly onError: (error: unknown) => void,
  ) {}

  async start(): Promise<void> {
    const client = new Client({ ...this.address, keepAlive: true });
    this.client = client;
    client.on('error', this.onError);
    client.on('end', () => this.scheduleReconnect());
    client.on('notification', ({ payload = '' }) => this.notifySubscribers(payload));
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
    // Changes that were committed while the connection was down sent no notification.
    this.notifyAllSubscribers();
  }

  /** Returns the function that unsubscribes. */
  subscribe(topicId: string, onChange: () => void): () => void {
    const callbacks = this.subscribers.get(topicId) ?? new Set();
    this.subscribers.set(topicId, callbacks.add(onChange));
    return () => {
      callbacks.delete(onChange);
      if (callbacks.size === 0) this.subscribers.delete(topicId);
    };
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.notifyAllSubscribers();
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isStopped) return;
    this.reconnectTimer = setTimeout(() => this.start().catch(this.onError), RECONNECT_DELAY_MS);
  }

  private notifySubscribers(topicId: string): void {
    this.subscribers.get(topicId)?.forEach((onChange) => onChange());
  }

  private notifyAllSubscribers(): void {
    for (const topicId of this.subscribers.keys()) this.notifySubscribers(topicId);
  }
}
