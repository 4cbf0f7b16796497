import type { ReactNode } from "react";
import { CarGridSkeleton } from "../../components/cars/CarGridSkeleton";
import { ErrorState } from "../../components/ErrorState";
import { useCollection, useShelf } from "../../services/collection/hooks";

interface WhenDownloadedProps {
  skeleton?: ReactNode;
  children: ReactNode;
}

/** Holds back what is only true of the whole collection, such as "no cars", until it is all here. */
export function WhenDownloaded({
  skeleton = <CarGridSkeleton />,
  children,
}: WhenDownloadedProps): ReactNode {
  const { isComplete, error } = useShelf();
  const collection = useCollection();
  if (isComplete) return children;
  return error ? <ErrorState error={error} onRetry={() => collection.sync()} /> : skeleton;
}
