import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table "deletedAccounts" ("idHash" bytea primary key);
    insert into "deletedAccounts"
    select sha256(uuid_send(id)) from users where "deletedAt" is not null;
  `.execute(db);
}
