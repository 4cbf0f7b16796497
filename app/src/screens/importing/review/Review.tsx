import type { ImportOptions, ImportPreview } from "@shelfpark/contract";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ApiError } from "../../../api/errors";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { QueryView } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import { ScrollBody } from "../../../components/ScrollBody";
import { useIsOnline } from "../../../services/connectivity";
import { WhatHappens } from "../WhatHappens";
import { ColumnsStep } from "./ColumnsStep";
import { GapsStep } from "./GapsStep";
import { ImportButton } from "./ImportButton";
import { OutcomeStep } from "./OutcomeStep";
import { ReviewSkeleton } from "./ReviewSkeleton";
import { SourceStep } from "./SourceStep";

interface ReviewProps {
  name: string;
  query: UseQueryResult<ImportPreview>;
  options: ImportOptions;
  importError: Error | null;
  onChange(options: ImportOptions): void;
  onImport(carCount: number): Promise<void>;
  onLeave(): void;
}

export function Review({
  name,
  query,
  options,
  importError,
  onChange,
  onImport,
  onLeave,
}: ReviewProps): ReactElement {
  const isOnline = useIsOnline();
  const choose = (choices: ImportOptions): void => onChange({ ...options, ...choices });

  if (query.error instanceof ApiError && !query.error.isPassing) {
    return (
      <Screen title="Import" onBack={onLeave}>
        <EmptyState
          icon="alert-circle-outline"
          title="This can't be imported"
          hint={query.error.message}
        >
          <Button label="Choose another list" onPress={onLeave} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = isOnline && query.data && (
    <ImportButton
      preview={query.data}
      isUpdating={query.isFetching}
      error={importError}
      onImport={onImport}
    />
  );
  return (
    <Screen title="Import" onBack={onLeave} footer={footer}>
      <QueryView query={query} skeleton={<ReviewSkeleton name={name} onLeave={onLeave} />}>
        {(preview) => {
          const step = { preview, options, choose };
          return (
            <ScrollBody>
              <SourceStep {...step} name={name} onLeave={onLeave} />
              {preview.rowCount > 0 && (
                <>
                  <ColumnsStep {...step} />
                  <GapsStep {...step} />
                  <OutcomeStep {...step} />
                  <WhatHappens />
                </>
              )}
            </ScrollBody>
          );
        }}
      </QueryView>
    </Screen>
  );
}
