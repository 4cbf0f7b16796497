import { EXPORT_MEDIA_TYPES, exportFileName, routes, type ExportFormat } from "@shelfpark/contract";
import { download, DownloadError, type DownloadedFile } from "../services/platform/downloads";
import type { ApiClient } from "./client";
import { ApiError, ExplainedError } from "./errors";
import { contacts } from "./http";

interface ExportRequest {
  format: ExportFormat;
  handle: string | null;
  signal: AbortSignal;
  onProgress(bytes: number): void;
}

/** A phone's download keeps no body of a refusal, so the words are the app's own. */
function explain({ status }: DownloadError): Error {
  if (status === undefined) {
    return new ExplainedError(
      "The export stopped before it was complete. Check your connection and free space, then try again.",
    );
  }
  const message =
    status === 429
      ? "Too many exports are running right now. Try again in a minute."
      : "Shelfpark can't make your export right now. Try again soon.";
  return new ApiError(status, "export_refused", message);
}

export function downloadExport(
  api: ApiClient,
  { format, handle, signal, onProgress }: ExportRequest,
): Promise<DownloadedFile> {
  return api.withToken((accessToken) =>
    download({
      url: `${api.serverUrl}${routes.exportCollection.path}?format=${format}`,
      headers: { Authorization: `Bearer ${accessToken}` },
      name: exportFileName(handle, format, new Date()),
      type: EXPORT_MEDIA_TYPES[format],
      signal,
      onProgress,
    }).catch((error: unknown) => {
      if (signal.aborted || !(error instanceof DownloadError)) throw error;
      if (error.status === undefined) contacts.emit(false);
      throw explain(error);
    }),
  );
}
