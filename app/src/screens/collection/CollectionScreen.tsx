import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function CollectionScreen(): ReactElement {
  return <Screen title="Collection">{null}</Screen>;
}
