import axios from "axios";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

interface Download {
  url: string;
  headers: Record<string, string>;
  name: string;
  type: string;
  signal: AbortSignal;
  onProgress(bytes: number): void;
}

export interface DownloadedFile {
  name: string;
  bytes: number;
  /** Opens the phone's share sheet, or saves the file among the browser's downloads. */
  offer(): Promise<void>;
}

export class DownloadError extends Error {
  constructor(
    /** The status of a refusal. A download that broke off has none. */
    readonly status: number | undefined,
    cause: unknown,
  ) {
    super("A download failed.", { cause });
  }
}

export const hasShareSheet = Platform.OS !== "web";

const phoneFolder = (): Directory => new Directory(Paths.cache, "downloads");

/** Not when the share sheet closes: on Android, the chosen app may still be reading the file. */
export function discardDownloads(): void {
  if (hasShareSheet && phoneFolder().exists) phoneFolder().delete();
}

/** Straight to disk, since a ZIP of photos can be larger than a phone's memory. */
async function onPhone({
  url,
  headers,
  name,
  type,
  signal,
  onProgress,
}: Download): Promise<DownloadedFile> {
  discardDownloads();
  phoneFolder().create();
  const { uri, size } = await File.downloadFileAsync(url, new File(phoneFolder(), name), {
    headers,
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  }).catch((error: Error) => {
    discardDownloads();
    // Expo gives the status only in its message.
    throw new DownloadError(
      Number(/status:? (\d{3})/.exec(error.message)?.[1]) || undefined,
      error,
    );
  });
  return { name, bytes: size, offer: () => shareAsync(uri, { mimeType: type, dialogTitle: name }) };
}

const STALL_MS = 60_000;
const SAVING_GRACE_MS = 60_000;

async function saveBlob(blob: Blob, name: string): Promise<void> {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), SAVING_GRACE_MS);
}

/** A plain link would need the token in its address, so the page fetches the file itself. */
async function inBrowser({
  url,
  headers,
  name,
  signal,
  onProgress,
}: Download): Promise<DownloadedFile> {
  const stalled = new AbortController();
  const watch = (): number => window.setTimeout(() => stalled.abort(), STALL_MS);
  let timer = watch();
  const { data } = await axios
    .get<Blob>(url, {
      headers,
      responseType: "blob",
      signal: AbortSignal.any([signal, stalled.signal]),
      onDownloadProgress({ loaded }) {
        clearTimeout(timer);
        timer = watch();
        onProgress(loaded);
      },
    })
    .catch((error: unknown) => {
      throw new DownloadError(
        axios.isAxiosError(error) ? error.response?.status : undefined,
        error,
      );
    })
    .finally(() => clearTimeout(timer));
  return { name, bytes: data.size, offer: () => saveBlob(data, name) };
}

export const download = hasShareSheet ? onPhone : inBrowser;
