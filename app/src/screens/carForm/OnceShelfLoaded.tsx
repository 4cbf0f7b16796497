import type { ReactElement, ReactNode } from "react";
import { ErrorState } from "../../components/ErrorState";
import { ScrollBody } from "../../components/ScrollBody";
import { RowsSkeleton } from "../../components/Skeleton";
import { useCollection, useShelf } from "../../services/collection/hooks";

/** Holds back a claim that there is no such car until the whole collection is on the device. */
export function OnceShelfLoaded({ children }: { children: ReactNode }): ReactElement {
  const { isComplete, error } = useShelf();
  const { sync } = useCollection();
  if (error) return <ErrorState error={error} onRetry={sync} />;
  return <ScrollBody>{isComplete ? children : <RowsSkeleton count={4} />}</ScrollBody>;
}
