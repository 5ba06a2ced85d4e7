import type { FastifyBaseLogger } from "fastify";
import { setTimeout as sleep } from "node:timers/promises";
import { Client, escapeIdentifier, type Notification, type Pool } from "pg";

import type { Topic } from "./topics";

const RECONNECT_DELAY_MS = 1000;
/** A connection that a failover has cut off emits no error, so it is probed with a query. */
const PROBE_INTERVAL_MS = 5000;
const PROBE_TIMEOUT_MS = 5000;

export interface TopicListener {
  /** Must be called before `start`. */
  subscribe<Payload>(topic: Topic<Payload>, handler: (payload: Payload) => unknown): void;
  /** Connects, and reconnects until `stop` is called. Later calls do nothing. */
  start(): void;
  isListening(): boolean;
  stop(): Promise<void>;
}

/**
 * Listens on a connection outside `pool`. `onListening` runs after each connection, since the events
 * published before it are lost.
 */
export function createTopicListener(
  pool: Pool,
  log: FastifyBaseLogger,
  onListening: () => Promise<void>,
): TopicListener {
  const handlers = new Map<string, (payloadJson: string) => unknown>();
  const shutdown = new AbortController();
  let reconnectLoop: Promise<void> | undefined;
  let isListening = false;

  async function handleNotification({ channel, payload = "" }: Notification): Promise<void> {
    try {
      await handlers.get(channel)?.(payload);
    } catch (error) {
      log.error({ err: error, topic: channel }, "topic handler failed");
    }
  }

  /** Rejects when the connection fails or `shutdown` aborts. */
  async function listenOnce(): Promise<never> {
    const client = new Client({ ...pool.options, query_timeout: PROBE_TIMEOUT_MS });
    const connection = new AbortController();
    const signal = AbortSignal.any([connection.signal, shutdown.signal]);
    client.on("error", (error) => connection.abort(error));
    client.on("notification", handleNotification);
    try {
      await client.connect();
      for (const name of handlers.keys()) await client.query(`listen ${escapeIdentifier(name)}`);
      isListening = true;
      await onListening();
      while (true) {
        await sleep(PROBE_INTERVAL_MS, undefined, { signal });
        await client.query("select 1");
      }
    } finally {
      isListening = false;
      await client.end();
    }
  }

  async function listenUntilStopped(): Promise<void> {
    while (!shutdown.signal.aborted) {
      try {
        await listenOnce();
      } catch (error) {
        if (shutdown.signal.aborted) return;
        log.warn({ err: error }, "topic listener disconnected");
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  return {
    subscribe(topic, handler) {
      handlers.set(topic.name, (json) => handler(topic.payload.parse(JSON.parse(json))));
    },
    start() {
      reconnectLoop ??= listenUntilStopped();
    },
    isListening: () => isListening,
    async stop() {
      shutdown.abort();
      await reconnectLoop;
    },
  };
}
