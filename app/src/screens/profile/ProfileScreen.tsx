import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function ProfileScreen(): ReactElement {
  return <Screen title="Profile">{null}</Screen>;
}
