import {
  routes,
  type ImportOptions,
  type ImportPreview,
  type ImportResult,
  type PastImport,
  type UndoResult,
} from "@shelfpark/contract";
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "../services/account";
import type { FilePart } from "./http";

/** A chosen file or a pasted list. */
export interface ImportSource {
  /** Differs each time, since a file may have changed under the same name. */
  chosenAt: number;
  name: string;
  file: FilePart;
}

interface ImportRequest {
  source: ImportSource;
  options: ImportOptions;
  onProgress(fraction: number): void;
}

const pastKey = ["imports", "past"] as const;

// The largest file takes minutes to send on a phone's connection.
const timeoutMs = 10 * 60_000;

export function useImportPreview(
  { chosenAt, file }: ImportSource,
  options: ImportOptions,
): UseQueryResult<ImportPreview> {
  const api = useApi();
  const body = { options: JSON.stringify(options) };
  return useQuery({
    queryKey: ["imports", "preview", chosenAt, options],
    queryFn: ({ signal }) => api.call(routes.previewImport, { body, file, signal, timeoutMs }),
    placeholderData: keepPreviousData,
    // Each fetch sends the whole file, so it happens only when a choice changes.
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: 0,
  });
}

export function usePastImports(): PastImport[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: pastKey,
    queryFn: ({ signal }) => api.call(routes.listImports, { signal }),
  });
  return data?.items ?? [];
}

function useImportsChange<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // Also after a failure: it may have been only the reply that was lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: pastKey }),
  });
}

export function useCreateImport(): UseMutationResult<ImportResult, Error, ImportRequest> {
  const api = useApi();
  return useImportsChange(({ source: { file }, options, onProgress }) => {
    const body = { options: JSON.stringify(options) };
    return api.call(routes.createImport, { body, file, onProgress, timeoutMs });
  });
}

export function useUndoImport(): UseMutationResult<UndoResult, Error, string> {
  const api = useApi();
  return useImportsChange((id) => api.call(routes.undoImport, { params: { id }, timeoutMs }));
}
