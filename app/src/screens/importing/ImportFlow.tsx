import type { ImportOptions, ImportResult } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { useCreateImport, useImportPreview, type ImportSource } from "../../api/imports";
import { useCollection } from "../../services/collection/hooks";
import { ImportProgress, type Progress } from "./ImportProgress";
import { ImportSummary } from "./ImportSummary";
import { Review } from "./review/Review";

interface ImportFlowProps {
  source: ImportSource;
  onImported(result: ImportResult): void;
  /** Back to choosing a file. */
  onLeave(): void;
}

/** One file, from its preview to its summary. A failed import returns to the same choices. */
export function ImportFlow({ source, onImported, onLeave }: ImportFlowProps): ReactElement {
  const [options, setOptions] = useState<ImportOptions>({});
  const [progress, setProgress] = useState<Progress>();
  // Held here, so that a failed import needn't send the file again for its preview.
  const preview = useImportPreview(source, options);
  const creating = useCreateImport();
  const { sync } = useCollection();

  async function runImport(carCount: number): Promise<void> {
    const onProgress = (sent: number): void => setProgress((now) => now && { ...now, sent });
    setProgress({ carCount, sent: 0 });
    try {
      // The review shows a failure for as long as it holds.
      const result = await creating.mutateAsync({ source, options, onProgress }).catch(() => null);
      if (!result) return;
      onImported(result);
      await sync();
    } finally {
      setProgress(undefined);
    }
  }

  if (progress) return <ImportProgress {...progress} isAdded={creating.isSuccess} />;
  if (creating.data) return <ImportSummary result={creating.data} onLeave={onLeave} />;
  return (
    <Review
      name={source.name}
      query={preview}
      options={options}
      importError={creating.error}
      onChange={setOptions}
      onImport={runImport}
      onLeave={onLeave}
    />
  );
}
