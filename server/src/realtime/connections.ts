import type { Connection } from "./connection";

/** The sockets that are open on this server process. */
export class Connections {
  private readonly byUser = new Map<string, Connection[]>();

  add(connection: Connection): void {
    const userId = connection.viewer.id;
    this.byUser.set(userId, [...this.of(userId), connection]);
    void connection.closed.then(async () => {
      // Its last frames are still handled, and a sign-out or a shutdown has to reach those too.
      await connection.drain();
      const others = this.of(userId).filter((other) => other !== connection);
      if (others.length > 0) this.byUser.set(userId, others);
      else this.byUser.delete(userId);
    });
  }

  of(userId: string): readonly Connection[] {
    return this.byUser.get(userId) ?? [];
  }

  all(): Connection[] {
    return [...this.byUser.values()].flat();
  }
}
