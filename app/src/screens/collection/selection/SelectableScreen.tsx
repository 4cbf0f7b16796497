import type { ComponentProps, ReactElement, ReactNode } from "react";
import { IconButton } from "../../../components/IconButton";
import { OfflineNotice } from "../../../components/OfflineNotice";
import { Screen } from "../../../components/Screen";
import { formatCount } from "../../../utils/format";
import { SelectionBar } from "./SelectionBar";

interface SelectableScreenProps extends ComponentProps<typeof SelectionBar> {
  title: string;
  actions: ReactNode;
  children: ReactNode;
}

/** The frame of a grid of one's own cars. While selecting, it counts them and shows the bar. */
export function SelectableScreen({
  title,
  actions,
  children,
  ...bar
}: SelectableScreenProps): ReactElement {
  const { ids, stop } = bar.selection;
  return (
    <Screen
      wide
      title={ids ? `${formatCount(ids.size)} selected` : title}
      actions={ids ? <IconButton icon="close" label="Stop selecting" onPress={stop} /> : actions}
      footer={ids && <SelectionBar {...bar} />}
    >
      <OfflineNotice />
      {children}
    </Screen>
  );
}
