import type { ServerFrame } from "@shelfpark/contract";
import type { Logger } from "pino";
import { WebSocket } from "ws";
import type { Viewer } from "../context";

const HEARTBEAT_MS = 30_000;
const CLOSE_GRACE_MS = 2000;
const MAX_WAITING_FRAMES = 16;
const MAX_UNSENT_BYTES = 1024 * 1024;

const CLOSE_CODES = { shutting_down: 1001, catch_up: 1013, access_ended: 4401 } as const;
type CloseReason = keyof typeof CLOSE_CODES;

/** A frame that may still be loading, and may turn out to be nothing. */
export type DueFrame = ServerFrame | Promise<ServerFrame | undefined>;

interface ConnectionOptions {
  log: Logger;
  /** Gives 0 if the next frame may be handled, or else the milliseconds to wait. */
  pace(): number;
  /** Never rejects: a failure is an error frame. */
  answer(text: string): Promise<ServerFrame | undefined>;
}

/** One open socket. Frames keep their order both ways, and neither way can pile up. */
export class Connection {
  readonly closed: Promise<void>;
  private incoming = Promise.resolve();
  private outgoing = Promise.resolve();
  private waitingFrames = 0;
  private state: "open" | "draining" | "closing" = "open";
  private isAlive = true;
  private endPause?: () => void;

  constructor(
    private readonly socket: WebSocket,
    readonly viewer: Viewer,
    private readonly options: ConnectionOptions,
  ) {
    const heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS);
    this.closed = new Promise((resolve) => socket.once("close", () => resolve()));
    void this.closed.then(() => clearInterval(heartbeat));

    socket.on("error", (err) => options.log.debug({ err }, "A socket broke the protocol"));
    socket.on("pong", () => (this.isAlive = true));
    // Answered in turn, so that a flood of pings meets the same limits as any other.
    socket.on("ping", (data) => this.take(() => this.canWrite() && socket.pong(data)));
    socket.on("message", (data) =>
      this.take(async () => {
        const reply = await options.answer(data.toString());
        if (reply) this.send(reply);
      }),
    );
  }

  send(frame: DueFrame): void {
    this.outgoing = Promise.allSettled([frame, this.outgoing]).then(([due]) => {
      if (due.status === "rejected") {
        // Going on would leave a gap that the client can't know of.
        this.options.log.warn({ err: due.reason }, "A frame could not be loaded");
        this.close("catch_up");
      } else if (due.value && this.canWrite()) {
        this.socket.send(JSON.stringify(due.value));
      }
    });
  }

  /** Takes no more frames, and resolves once those that were taken have been handled. */
  drain(): Promise<void> {
    if (this.state === "open") this.state = "draining";
    this.endPause?.();
    return this.incoming;
  }

  /** Resolves once every frame passed to `send` has been written. */
  flush(): Promise<void> {
    return this.outgoing;
  }

  close(reason: CloseReason): void {
    this.state = "closing";
    this.endPause?.();
    this.socket.close(CLOSE_CODES[reason], reason);
    setTimeout(() => this.socket.terminate(), CLOSE_GRACE_MS).unref();
  }

  private take(handle: () => unknown): void {
    if (this.state !== "open") return;
    // TCP then slows the sender down, and nothing has to be refused.
    if (++this.waitingFrames > MAX_WAITING_FRAMES) this.socket.pause();
    this.incoming = this.incoming.then(async () => {
      await this.waitForAllowance();
      this.isAlive = true;
      if (this.state !== "closing") await handle();
      if (--this.waitingFrames === 0) this.socket.resume();
    });
  }

  private async waitForAllowance(): Promise<void> {
    while (this.state !== "closing") {
      const wait = this.options.pace();
      if (wait === 0) return;
      // A flood holds up no shutdown, and doesn't outlive its socket. It was never acknowledged.
      if (this.state === "draining" || this.socket.readyState !== WebSocket.OPEN) {
        this.state = "closing";
        return;
      }
      await new Promise<void>((resolve) => {
        this.endPause = resolve;
        setTimeout(resolve, wait).unref();
      });
    }
  }

  /** Drops a client that has stopped reading. */
  private canWrite(): boolean {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    return this.socket.readyState === WebSocket.OPEN;
  }

  private beat(): void {
    if (!this.isAlive) return this.socket.terminate();
    this.isAlive = false;
    this.socket.ping();
  }
}
