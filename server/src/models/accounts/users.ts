import { sql, type RawBuilder, type Selectable, type Updateable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { Tables } from "../../db/tables";
import { userVisibleTo } from "../visibility";

export type UserRow = Selectable<Tables["users"]>;

/** What is shown of a user beside their content. */
export type AuthorColumns = Pick<UserRow, "handle" | "avatarKey" | "country">;
export type UserSummaryRow = AuthorColumns & { id: string };

/**
 * For a lateral join that looks up one user for each row. Given a plain join and no statistics, as
 * after a restore, the planner starts from `users` and reads the other side once for each of them.
 */
export function userOf(idColumn: string): RawBuilder<UserRow> {
  return sql`(select * from users where id = ${sql.ref(idColumn)} limit 1)`;
}

export function findUser(db: Database, id: string): Promise<UserRow | undefined> {
  return db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirst();
}

export function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
}

export function findVisibleUser(
  db: Database,
  viewerId: string,
  id: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", id)
    .where(userVisibleTo(viewerId, "users"))
    .executeTakeFirst();
}

/** Holds off other writers of this row, but not inserts that only refer to it. */
export function lockUser(tx: Transaction, id: string): Promise<UserRow | undefined> {
  return tx
    .selectFrom("users")
    .selectAll()
    .where("id", "=", id)
    .where("deletedAt", "is", null)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Takes, in order of id, the locks that an insert's foreign keys would take later in any order. */
export async function holdUsers(
  tx: Transaction,
  ...ids: (string | RawBuilder<unknown>)[]
): Promise<void> {
  await sql`select from users where id in (${sql.join(ids)}) order by id for key share`.execute(tx);
}

export function insertUser(tx: Transaction, email: string): Promise<UserRow> {
  return tx.insertInto("users").values({ email }).returningAll().executeTakeFirstOrThrow();
}

export function updateUser(
  db: Database,
  id: string,
  changes: Updateable<Tables["users"]>,
): Promise<UserRow> {
  return db
    .updateTable("users")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
