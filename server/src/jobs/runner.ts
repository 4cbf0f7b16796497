import { parseCronItems, run, type Runner, type TaskList } from "graphile-worker";
import type pg from "pg";
import type { Context } from "../context";
import { jobs } from "./index";
import { workerLogger } from "./workerLogger";

const DAY_MS = 24 * 60 * 60 * 1000;

export async function startJobs(ctx: Context, pgPool: pg.Pool): Promise<Runner> {
  const taskList: TaskList = Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.run(ctx, payload)]),
  );
  // The backfill catches up after downtime, and the key folds the missed runs into one.
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule
      ? { task: name, match: schedule, options: { backfillPeriod: DAY_MS, jobKey: name } }
      : [],
  );
  const runner = await run({
    pgPool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: 2,
    noHandleSignals: true,
    logger: workerLogger(ctx.log),
  });
  for (const { name, atStart } of jobs) {
    if (atStart) await runner.addJob(name, {}, { jobKey: name });
  }
  return runner;
}
