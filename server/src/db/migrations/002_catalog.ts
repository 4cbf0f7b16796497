import { foldText, nameKey, OTHER_MANUFACTURER_ID } from "@shelfpark/contract";
import { sql, type Kysely } from "kysely";
import manufacturers from "./002_manufacturers.json" with { type: "json" };

const COMMON_SCALES = [8, 12, 16, 18, 24, 32, 36, 43, 50, 64, 76, 87];

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table manufacturers (
      id uuid primary key default gen_random_uuid(),
      name text not null check (char_length(name) between 1 and 60),
      "nameKey" text not null constraint manufacturers_name unique,
      "sortKey" text collate "C" not null,
      country text,
      active boolean not null default true
    );

    create table scales (
      id uuid primary key default gen_random_uuid(),
      ratio double precision not null constraint scales_ratio unique check (ratio >= 1),
      common boolean not null default false
    );
  `.execute(db);

  const rows = manufacturers.map(
    ({ name, country }) => sql`(default, ${name}, ${nameKey(name)}, ${foldText(name)}, ${country})`,
  );
  await sql`
    insert into manufacturers (id, name, "nameKey", "sortKey", country)
    values (${OTHER_MANUFACTURER_ID}, 'Other', 'other', 'other', null), ${sql.join(rows)}
  `.execute(db);
  await sql`
    insert into scales (ratio, common)
    select ratio, ratio = any(${COMMON_SCALES}) from generate_series(1, 200) as ratio
  `.execute(db);
}
