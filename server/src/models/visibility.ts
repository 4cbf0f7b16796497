import { sql, type Expression, type RawBuilder } from "kysely";

/** A user's id, or the column that holds it. */
export type ViewerId = string | Expression<string>;

/** No block stands, either way, between the viewer and the user whose id is in a column. */
function notBlocked(viewerId: ViewerId, userIdColumn: string): RawBuilder<boolean> {
  // The viewer's blocks are read once for the whole query, not once for each row.
  return sql<boolean>`(${sql.ref(userIdColumn)} in (
    select "blockedId" from blocks where "blockerId" = ${viewerId}
    union all
    select "blockerId" from blocks where "blockedId" = ${viewerId}
  )) is not true`;
}

/** A joined row of `users` is neither suspended nor deleted, and has a profile. */
export function inGoodStanding(users: string): RawBuilder<boolean> {
  const user = sql.table(users);
  return sql<boolean>`(${user}.handle is not null
    and ${user}."suspendedAt" is null and ${user}."deletedAt" is null)`;
}

/** The viewer may see a joined row of `users`, and what that user has written. */
export function userVisibleTo(viewerId: ViewerId, users: string): RawBuilder<boolean> {
  return sql<boolean>`(${inGoodStanding(users)} and ${notBlocked(viewerId, `${users}.id`)})`;
}

/** The viewer may see a row of `cars` whose owner is joined as `owner`. */
export function carVisibleTo(viewerId: ViewerId): RawBuilder<boolean> {
  return sql<boolean>`(cars."ownerId" = ${viewerId}
    or (cars.listed and ${userVisibleTo(viewerId, "owner")}))`;
}
