import {
  errorReplySchema,
  routePath,
  type Route,
  type RouteReply,
  type RouteRequest,
} from "@shelfpark/contract";
import axios, { type AxiosResponse } from "axios";
import { createSignal } from "../utils/signal";
import { ApiError, OfflineError } from "./errors";

// A weak signal counts as offline, so no request waits for long.
const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** Tells after each request whether our server, in working order, answered it. */
export const contacts = createSignal<boolean>();

/** A phone's FormData takes a file by its address, and a browser's by its bytes. */
export type FilePart = Blob | { uri: string; name: string; type: string };

interface Extras {
  /** For a route that takes an upload. */
  file?: FilePart;
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
  timeoutMs?: number;
}

type ApiRequest<R extends Route> = RouteRequest<R> & Extras;
export type Call = <R extends Route>(route: R, request: ApiRequest<R>) => Promise<RouteReply<R>>;

type AnyRequest = Extras & Partial<Record<"params" | "query" | "body", Record<string, unknown>>>;

function toForm({ body = {}, file }: AnyRequest): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value !== undefined) form.append(name, String(value));
  }
  form.append("file", file as Blob);
  return form;
}

function toFailure({ status, data, headers }: AxiosResponse): Error {
  const retryAfterMs = Number(headers["retry-after"]) * 1000 || undefined;
  const error = errorReplySchema.safeParse(data).data?.error;
  if (error) return new ApiError(status, error.code, error.message, error.fields, retryAfterMs);

  // Not our server's words, but a proxy's or a Wi-Fi sign-in page's: never take them as a refusal.
  const failure = new ApiError(
    status,
    "unavailable",
    "Shelfpark can't be reached right now. Try again soon.",
    {},
    retryAfterMs,
  );
  return failure.isPassing || status === 413 ? failure : new OfflineError();
}

/** One request. It fails with an ApiError or an OfflineError, unless it is aborted. */
export async function send<R extends Route>(
  serverUrl: string,
  accessToken: string | undefined,
  route: R,
  request: ApiRequest<R>,
): Promise<RouteReply<R>> {
  const { params, query, body, signal, timeoutMs, onProgress } = request as AnyRequest;
  const response = await axios
    .request({
      method: route.method,
      url: serverUrl + routePath(route, params),
      params: query,
      paramsSerializer: { indexes: null },
      data: route.upload ? toForm(request as AnyRequest) : body,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        "Content-Type": route.upload ? "multipart/form-data" : "application/json",
      },
      timeout: timeoutMs ?? (route.upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
      signal,
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      validateStatus: null,
    })
    .catch((error: unknown) => {
      if (!axios.isAxiosError(error) || axios.isCancel(error)) throw error;
      contacts.emit(false);
      throw new OfflineError();
    });

  const isOurs = route.response ? typeof response.data === "object" : response.status === 204;
  const failure = response.status >= 300 || !isOurs ? toFailure(response) : undefined;
  contacts.emit(response.status < 500 && !(failure instanceof OfflineError));
  if (failure) throw failure;
  return route.response ? response.data : (undefined as RouteReply<R>);
}
