import type { ReactElement, ReactNode } from "react";
import { ScrollBody } from "../../components/ScrollBody";
import { RowsSkeleton } from "../../components/Skeleton";
import { WhenDownloaded } from "../collection/WhenDownloaded";

/** Holds back a claim that there is no such car until the whole collection is on the device. */
export function OnceShelfLoaded({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollBody>
      <WhenDownloaded skeleton={<RowsSkeleton count={4} />}>{children}</WhenDownloaded>
    </ScrollBody>
  );
}
