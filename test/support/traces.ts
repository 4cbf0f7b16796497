import { readdir } from "node:fs/promises";
import { sql } from "kysely";
import type { Site } from "./site";

/** The tables, as the database's catalog lists them, and the photo files that hold any of the texts. */
export async function tracesOf({ db, env }: Pick<Site, "db" | "env">, texts: string[]) {
  const { rows: tables } = await sql<{ name: string }>`
    select oid::regclass::text as name from pg_class
    where relkind in ('r', 'm')
      and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')
  `.execute(db);
  const patterns = texts.map((text) => `%${text}%`);
  const searches = tables.map(
    ({ name }) =>
      sql`select ${name} as name from ${sql.raw(name)} as found where found::text ilike any(${patterns})`,
  );
  const { rows } = await sql<{ name: string }>`${sql.join(searches, sql` union `)}`.execute(db);
  const files = await readdir(env.MEDIA_DIR, { recursive: true });
  return [
    ...rows.map(({ name }) => name.replaceAll('"', "")),
    ...files.filter((file) => texts.some((text) => file.includes(text))),
  ];
}
