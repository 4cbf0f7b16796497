import type { ExportFormat } from "@shelfpark/contract";
import { useEffect, useRef, useState } from "react";
import { downloadExport } from "../../api/exports";
import { useMe } from "../../api/me";
import { useToast } from "../../components/Toast";
import { useApi } from "../../services/account";
import type { DownloadedFile } from "../../services/platform/downloads";

type ExportState =
  | { step: "idle" }
  | { step: "running"; bytes: number }
  | { step: "ready"; file: DownloadedFile }
  | { step: "failed"; error: unknown };

export interface Exporting {
  state: ExportState;
  start(format: ExportFormat): void;
  /** Stops an export that is under way, or forgets how the last one ended. */
  reset(): void;
}

/** One export at a time, which stops when its screen closes. */
export function useExport(): Exporting {
  const api = useApi();
  const toast = useToast();
  const { handle } = useMe();
  const [state, setState] = useState<ExportState>({ step: "idle" });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function end(outcome: ExportState): void {
    running.current?.abort();
    running.current = undefined;
    setState(outcome);
  }

  function start(format: ExportFormat): void {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (bytes: number): void => {
      if (!signal.aborted) setState({ step: "running", bytes });
    };
    onProgress(0);
    downloadExport(api, { format, handle, signal, onProgress }).then(
      (file) => {
        if (signal.aborted) return;
        end({ step: "ready", file });
        file.offer().catch(toast.showError);
      },
      (error: unknown) => {
        if (!signal.aborted) end({ step: "failed", error });
      },
    );
  }

  return { state, start, reset: () => end({ step: "idle" }) };
}
