import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { routes } from "@shelfpark/contract";
import { heartbeat } from "@shelfpark/server/jobs/heartbeat";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { clusterForTest } from "../support/cluster";
import { signUp } from "../support/collectors";
import { jobFinished } from "../support/jobs";

const valueOf = async (db, query) => Object.values((await query.execute(db)).rows[0])[0];

test("a shutdown finishes the request under way, and the log holds no secret or typed text", async () => {
  const site = await clusterForTest();
  const server = await site.start({ LOG_LEVEL: "debug" });
  const ann = await signUp(site);
  const search = await ann.send(routes.searchCars, { query: { q: 'typed"\n{"level":60}' } });
  const body = await ann.carInput({ notes: "typed" });

  const { saving, stopping } = await site.db.transaction().execute(async (tx) => {
    await tx.selectFrom("users").select("id").forUpdate().execute();
    const saving = ann.call(routes.createCar, { body });
    const waiting = sql`select count(*) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock' and query like '%no key update'`;
    await expect.poll(() => valueOf(site.db, waiting)).toBe(1);
    const stopping = server.stop();
    await expect.poll(() => fetch(`${server.url}/health`).catch(() => "refused")).toBe("refused");
    return { saving, stopping };
  });
  expect(await saving).toMatchObject({ id: body.id });
  expect(await stopping).toBe(0);

  expect(server.log.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      requestId: search.headers.get("x-request-id"),
      route: "/cars",
      status: 200,
    }),
  );
  for (const secret of [
    ann.accessToken,
    ann.refreshToken,
    ann.email,
    body.photoKeys[0],
    site.env.AUTH_SECRET,
    "typed",
  ]) {
    expect(server.log.join()).not.toContain(secret);
  }
});

test("two processes catch up on a missed daily job, and run it once", async () => {
  const site = await clusterForTest();
  const first = await site.start();
  await (await signUp(site)).addCar();
  await expect
    .poll(() => valueOf(site.db, sql`select count(*) from graphile_worker._private_known_crontabs`))
    .toBeGreaterThan(0);
  await first.stop();

  await sql`
    update graphile_worker._private_known_crontabs
    set known_since = now() - interval '3 days', last_execution = now() - interval '3 days'
    where identifier = 'writeSnapshots';
    delete from "valueSnapshots";
    create table runs ();
    create function count_run() returns trigger language plpgsql
      as 'begin insert into runs default values; return null; end';
    create trigger count_run after insert on "valueSnapshots" execute function count_run();
  `.execute(site.db);
  const servers = await site.startTwo();
  await expect.poll(() => valueOf(site.db, sql`select count(*) from "valueSnapshots"`)).toBe(1);
  await Promise.all(servers.map((server) => server.stop()));

  const runOrWaiting = sql`select (select count(*) from runs) + (select count(*) from graphile_worker.jobs where task_identifier = 'writeSnapshots')`;
  expect(await valueOf(site.db, runOrWaiting)).toBe(1);
});

test("a killed process's job is taken over, and a live one's long job is left alone", async () => {
  const site = await clusterForTest();
  const first = await site.start();
  const holder = sql`select (select locked_by from graphile_worker.jobs where key = 'long')`;
  const letTimePass = sql`
    update graphile_worker._private_jobs set locked_at = locked_at - interval '3 minutes';
    update "jobRunners" set "seenAt" = "seenAt" - interval '70 seconds'`;

  await site.db.transaction().execute(async (tx) => {
    await sql`lock table "signInCodes"`.execute(tx);
    await sql`select graphile_worker.add_job('sweepExpiredRows', job_key := 'long')`.execute(
      site.db,
    );
    const isHeld = sql`select count(*) from "jobRunners" where id = (${holder})`;
    await expect.poll(() => valueOf(site.db, isHeld)).toBe(1);
    await letTimePass.execute(site.db);
    await heartbeat(site.db, "another runner");
    expect(await valueOf(site.db, isHeld)).toBe(1);
    await first.stop("SIGKILL");
  });

  await letTimePass.execute(site.db);
  await site.start();
  await jobFinished(site.db, { name: "sweepExpiredRows" });
});

test("the operator's commands need only the database's address", async () => {
  const site = await clusterForTest();
  await site.start();
  const ann = await signUp(site);
  const env = { ...process.env, DATABASE_URL: site.env.DATABASE_URL };
  const admin = (...words) =>
    promisify(execFile)("npm", ["run", "-s", "admin", "--", ...words], { env });

  await Promise.all([
    admin("promote", ann.email.toUpperCase()),
    admin("grant", ann.email, "--until", "2999-01-31"),
    expect(admin("grant", ann.email, "--until", "31/01/2999")).rejects.toThrow("Usage:"),
  ]);
  expect(await ann.call(routes.getMe)).toMatchObject({
    role: "admin",
    subscriptionStatus: "active",
    subscriptionRenewsAt: "2999-01-31T23:59:59.000Z",
  });
});

test("a connection lost just as a job is marked done doesn't end the process", async () => {
  const site = await clusterForTest();
  const server = await site.start({ LOG_LEVEL: "warn" });
  await sql`
    create sequence tries;
    create function drop_first() returns trigger language plpgsql as 'begin
      if nextval(''tries'') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return old;
    end';
    create trigger drop_first before delete on graphile_worker._private_jobs
      for each row execute function drop_first();
    select graphile_worker.add_job('sweepUploads');
  `.execute(site.db);

  await expect.poll(() => server.log.join()).toContain("Runner stopping");
  await sql`select graphile_worker.add_job('sweepUploads', job_key := 'next')`.execute(site.db);
  await expect
    .poll(() => valueOf(site.db, sql`select count(*) from graphile_worker.jobs where key = 'next'`))
    .toBe(0);
  expect(await server.stop()).toBe(0);
});

test("jobs run again after every connection has been dropped over and over from the start", async () => {
  const site = await clusterForTest();
  const server = await site.start();
  for (let round = 0; round < 400; round++) {
    await sql`
      select graphile_worker.add_job('sweepUploads', job_key := 'during');
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
        and (state = 'active' or ${sql.lit(round % 100 === 0)})
    `.execute(site.db);
  }

  await sql`select graphile_worker.add_job('sweepUploads', job_key := 'next')`.execute(site.db);
  await expect
    .poll(() => valueOf(site.db, sql`select count(*) from graphile_worker.jobs where key = 'next'`))
    .toBe(0);
  expect(await server.stop()).toBe(0);
});
