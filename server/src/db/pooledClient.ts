import pg from "pg";
import { asStatement } from "./prepared";

type Answer = (error: Error | null, result: pg.QueryResult) => void;

/**
 * A pool's kind of connection, which hangs up on a server that is silent for `patienceMs`, if that
 * isn't 0. pg's own `query_timeout` keeps the connection, which would go back to the pool mute, or
 * inside a transaction that swallows the next caller's writes.
 */
export function pooledClient(patienceMs: number): typeof pg.Client {
  return class extends pg.Client {
    override query(text: unknown, values?: unknown, answer?: unknown): never {
      // With pg's own promise, every query's parameters and rows stay until a full garbage collection.
      return (
        answer
          ? this.send(text, values, answer as Answer)
          : new Promise((resolve, reject) =>
              this.send(text, values, (error, result) => (error ? reject(error) : resolve(result))),
            )
      ) as never;
    }

    private send(text: unknown, values: unknown, answer: Answer): void {
      const timer = patienceMs > 0 ? setTimeout(() => void this.end(), patienceMs) : undefined;
      const settle: Answer = (error, result) => {
        clearTimeout(timer);
        answer(error, result);
      };
      Reflect.apply(super.query, this, [asStatement(text), values, settle]);
    }
  };
}
