import type { FilePart } from "../../api/http";
import { ExplainedError } from "../../api/errors";
import type { Lock } from "../../utils/lock";

export interface TextStore {
  keys(): Promise<string[]>;
  get(keys: string[]): Promise<(string | null | undefined)[]>;
  set(entries: [key: string, text: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Tells of the keys that another browser tab writes. Gives the function that stops. */
  watch(listener: (keys: string[]) => void): () => void;
}

export interface OpenFile {
  uri: string;
  close(): void;
}

export interface FileStore {
  names(): Promise<string[]>;
  copy(name: string, localUri: string): Promise<void>;
  download(name: string, url: string): Promise<void>;
  open(name: string): Promise<OpenFile | undefined>;
  remove(names: string[]): Promise<void>;
}

/** One account's part of a phone or a browser. */
export interface Device {
  texts: TextStore;
  /** Photos taken here, which may exist nowhere else. */
  photos: FileStore;
  thumbnails: FileStore;
  /** A lock that holds across browser tabs. */
  lock(name: string): Lock;
  filePart(uri: string): Promise<FilePart>;
  newId(): string;
}

class DeviceFullError extends ExplainedError {
  constructor(cause: unknown) {
    super("There's no room to save on this device. Free some space, then try again.", { cause });
  }
}

export function explainFailedWrite(cause: unknown): never {
  throw new DeviceFullError(cause);
}
