import type { ClientFrame, ServerFrame } from "@shelfpark/contract";
import { createSignal } from "../utils/signal";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const IDLE_MS = 25_000;
const ANSWER_MS = 10_000;

/** "connected" comes with every new line. Whatever happened before it has to be fetched. */
export type SocketEvent = ServerFrame | { type: "connected" } | { type: "disconnected" };
export type SocketListener<Type> = (event: Extract<SocketEvent, { type: Type }>) => void;

interface SocketOptions {
  dial(): Promise<WebSocket>;
  /** A WebSocket doesn't say why it failed to open. This renews the token, if that was why. */
  checkAccess(): Promise<unknown>;
}

/** The app's line to /ws, which it keeps open from `start` to `stop`. */
export class Socket {
  isConnected = false;
  private readonly events = createSignal<SocketEvent>();
  private line?: WebSocket;
  private failures = 0;
  private isAnswerDue = false;
  /** Counts hang-ups, so that a step that was awaited across one is dropped. */
  private turn = 0;
  /** There is one next step at any time: to dial, to ping, or to give up on an answer. */
  private nextStep?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SocketOptions) {}

  /** Dials at once or, if there is a line, makes sure that it still works. */
  start(): void {
    if (this.line) this.send({ type: "ping" });
    else void this.dial();
  }

  stop(): void {
    const { line, isConnected } = this;
    clearTimeout(this.nextStep);
    this.turn += 1;
    this.line = undefined;
    this.isConnected = false;
    if (line) {
      line.onopen = line.onmessage = line.onclose = null;
      line.close();
    }
    if (isConnected) this.events.emit({ type: "disconnected" });
  }

  /** Does nothing while disconnected. */
  send(frame: ClientFrame): void {
    if (!this.isConnected) return;
    this.line?.send(JSON.stringify(frame));
    // A dead line can look open for minutes. Every frame but "read" is sure of an answer.
    if (frame.type !== "read" && !this.isAnswerDue) this.awaitAnswer();
  }

  /** Gives the function that stops listening. */
  on<Type extends SocketEvent["type"]>(type: Type, listener: SocketListener<Type>): () => void {
    return this.events.subscribe((event) => {
      if (event.type === type) listener(event as Extract<SocketEvent, { type: Type }>);
    });
  }

  private async dial(): Promise<void> {
    this.stop();
    const { turn } = this;
    const line = await this.options.dial();
    if (turn !== this.turn) return line.close();

    this.line = line;
    this.awaitAnswer();
    line.onclose = () => void this.redial();
    line.onopen = () => {
      this.isConnected = true;
      this.rest();
      this.events.emit({ type: "connected" });
    };
    line.onmessage = ({ data }) => {
      // Only now, so that a server which accepts and at once closes is still backed off from.
      this.failures = 0;
      this.rest();
      this.events.emit(JSON.parse(data));
    };
  }

  private async redial(): Promise<void> {
    const wasRefused = !this.isConnected;
    this.stop();
    const { turn } = this;
    if (wasRefused) await this.options.checkAccess().catch(() => undefined);
    if (turn !== this.turn) return;
    // The jitter keeps a restarted server from getting all of its phones back at once.
    const longest = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    this.schedule(() => void this.dial(), longest * (0.25 + 0.75 * Math.random()));
  }

  private awaitAnswer(): void {
    this.isAnswerDue = true;
    this.schedule(() => void this.redial(), ANSWER_MS);
  }

  private rest(): void {
    this.isAnswerDue = false;
    this.schedule(() => this.send({ type: "ping" }), IDLE_MS);
  }

  private schedule(step: () => void, delayMs: number): void {
    clearTimeout(this.nextStep);
    this.nextStep = setTimeout(step, delayMs);
  }
}
