import type { ReactElement } from "react";
import { RowsSkeleton } from "../../../components/Skeleton";
import { FileRow } from "../FileRow";
import { StepCard } from "../StepCard";

/** A large file takes a while to send, so this says what is being waited for. */
export function ReviewSkeleton({ name, onLeave }: { name: string; onLeave(): void }): ReactElement {
  return (
    <>
      <StepCard number={1} title="Your list">
        <FileRow name={name} detail="Finding your cars…" action="Cancel" onPress={onLeave} />
      </StepCard>
      <RowsSkeleton />
    </>
  );
}
