import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import {
  parseCronItems,
  run,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from "graphile-worker";
import type pg from "pg";
import type { Context } from "../context";
import { heartbeat, HEARTBEAT_MS } from "./heartbeat";
import { jobs } from "./index";
import { workerLogger } from "./workerLogger";

const DAY_MS = 24 * 60 * 60 * 1000;
const RESTART_DELAY_MS = 2000;

async function startRunner(ctx: Context, pgPool: pg.Pool): Promise<Runner> {
  const taskList: TaskList = Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.run(ctx, payload)]),
  );
  // The backfill catches up after downtime, and the key folds the missed runs into one.
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule
      ? { task: name, match: schedule, options: { backfillPeriod: DAY_MS, jobKey: name } }
      : [],
  );
  const events = new EventEmitter() as WorkerEvents;
  const created = once(events, "pool:create");
  const runner = await run({
    pgPool,
    events,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: 2,
    noHandleSignals: true,
    // Unbatched, the runner doesn't await marking a job done, and a failure there ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: workerLogger(ctx.log),
  });

  const [{ workerPool }] = await created;
  const beat = (): Promise<void> =>
    heartbeat(ctx.db, workerPool.id).catch((err) => ctx.log.warn({ err }, "A heartbeat failed"));
  const timer = setInterval(beat, HEARTBEAT_MS);
  const stopBeating = (): void => clearInterval(timer);
  runner.promise.then(stopBeating, stopBeating);
  void beat();
  return runner;
}

export async function startJobs(ctx: Context, pool: pg.Pool): Promise<{ stop(): Promise<void> }> {
  const first = await startRunner(ctx, pool);
  for (const { name, atStart } of jobs) {
    if (atStart) await first.addJob(name, {}, { jobKey: name });
  }

  const stopping = new AbortController();
  const stopAsked = once(stopping.signal, "abort");
  const report = (err: unknown): undefined => void ctx.log.error({ err }, "The job runner failed");

  // A runner that loses the database at the wrong moment shuts down, or never gets a job again.
  async function runUntilTrouble(runner: Runner): Promise<void> {
    const failed = new Promise((resolve) => runner.events.once("worker:getJob:error", resolve));
    const hasEnded = await Promise.race([runner.promise.then(() => true), failed, stopAsked]);
    if (hasEnded !== true) await runner.stop();
  }

  async function keepRunning(): Promise<void> {
    await runUntilTrouble(first).catch(report);
    while (!stopping.signal.aborted) {
      await sleep(RESTART_DELAY_MS);
      await startRunner(ctx, pool).then(runUntilTrouble).catch(report);
    }
  }

  const stopped = keepRunning();
  return {
    stop() {
      stopping.abort();
      return stopped;
    },
  };
}
