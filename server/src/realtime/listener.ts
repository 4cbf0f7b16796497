import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "pino";
import { EVENT_CHANNEL, type ServerEvent } from "./events";

/** How often the connection is tried, and how long it has to answer. */
const PROBE_MS = 10_000;
const RETRY_MS = 500;

interface ListenerOptions {
  databaseUrl: string;
  log: Logger;
  onEvent(event: ServerEvent): void;
  /** Events are missed from now until `isListening` is true again. */
  onLost(): void;
}

interface Listener {
  isListening(): boolean;
  /** First hands on the events that have been committed. */
  stop(): Promise<void>;
}

/** Keeps a connection of its own listening for events, and replaces it when it breaks or goes mute. */
export async function listenForEvents({
  databaseUrl,
  log,
  onEvent,
  onLost,
}: ListenerOptions): Promise<Listener> {
  let current: pg.Client | undefined;
  let isStopped = false;

  function receive({ payload = "" }: pg.Notification): void {
    try {
      onEvent(JSON.parse(payload));
    } catch (err) {
      log.error({ err }, "An event could not be handled");
    }
  }

  async function connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: EVENT_CHANNEL,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    client.on("notification", receive).on("error", (error) => void replace(client, error));
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      if (!isStopped) current = client;
    } finally {
      if (current !== client) void client.end();
    }
  }

  async function replace(client: pg.Client, err: unknown): Promise<void> {
    if (client !== current) return;
    current = undefined;
    void client.end();
    log.warn({ err }, "The connection that listens for events was lost");
    onLost();
    while (!current && !isStopped) await connect().catch(() => sleep(RETRY_MS));
  }

  /** PostgreSQL sends the events that are due ahead of its answer. */
  async function probe(): Promise<void> {
    const client = current;
    await client?.query("select").catch((error: unknown) => replace(client, error));
  }

  await connect();
  const probing = setInterval(probe, PROBE_MS);

  return {
    isListening: () => current !== undefined,
    async stop() {
      isStopped = true;
      clearInterval(probing);
      await probe();
      await current?.end();
    },
  };
}
