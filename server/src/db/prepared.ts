import type { Compilable, CompiledQuery, RawBuilder } from "kysely";
import type { Database } from "./database";

const statementNames = new Map<unknown, string>();

/** Kysely passes pg a query's text alone, so the name is looked up by that text. */
export function asStatement(text: unknown): unknown {
  const name = statementNames.get(text);
  return name ? { name, text } : text;
}

class Placeholder<Arguments> {
  constructor(readonly name: keyof Arguments) {}
}

/**
 * A hot query, built once here and planned once on each connection. `build` gets placeholders, so
 * it may pass its arguments into the query but not look at them.
 */
export function preparedQuery<Arguments extends object, Row>(
  build: (db: Database, given: Arguments) => Compilable<Row> | RawBuilder<Row>,
): (db: Database, given: Arguments) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;

  function compile(db: Database): CompiledQuery<Row> {
    const placeholders = new Proxy({} as Arguments, {
      get: (_, name) => new Placeholder<Arguments>(name as keyof Arguments),
    });
    const query = build(db, placeholders).compile(db);
    if (!statementNames.has(query.sql)) statementNames.set(query.sql, `q${statementNames.size}`);
    return query;
  }

  return async (db, given) => {
    compiled ??= compile(db);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? given[value.name as keyof Arguments] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
