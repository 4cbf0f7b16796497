import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useBlockingError } from "../api/useBlockingError";
import { ErrorPage } from "./ErrorPage";
import { ScrollBody } from "./ScrollBody";
import { RowsSkeleton } from "./Skeleton";

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** One thing from the server, with its loading, error and offline states. */
export function QueryView<Data>({
  query,
  skeleton = <RowsSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const error = useBlockingError(query);
  if (error) return <ErrorPage error={error} onRetry={query.refetch} />;
  return query.data === undefined ? <ScrollBody>{skeleton}</ScrollBody> : children(query.data);
}
