import type { ComponentProps, ReactElement } from "react";
import { ErrorState } from "./ErrorState";
import { ScrollBody } from "./ScrollBody";

/** An error in place of a screen's whole body. It scrolls, so that large text can't hide Retry. */
export function ErrorPage(props: ComponentProps<typeof ErrorState>): ReactElement {
  return (
    <ScrollBody>
      <ErrorState {...props} />
    </ScrollBody>
  );
}
