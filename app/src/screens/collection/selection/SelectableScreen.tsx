import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import {
  use,
  useLayoutEffect,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from "react";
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

/** Gives the tab bar's height, which is undefined while it is hidden. */
function useTabBarUnless(isHidden: boolean): number | undefined {
  const navigation = useNavigation();
  const height = use(BottomTabBarHeightContext);
  useLayoutEffect(() => {
    if (!isHidden) return;
    navigation.setOptions({ tabBarStyle: { display: "none" } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, isHidden]);
  return isHidden ? undefined : height;
}

/** The frame of a grid of one's own cars. While selecting, its bar takes the tab bar's place. */
export function SelectableScreen({
  title,
  actions,
  children,
  ...bar
}: SelectableScreenProps): ReactElement {
  const { ids, stop } = bar.selection;
  const tabBarHeight = useTabBarUnless(ids !== undefined);
  return (
    <BottomTabBarHeightContext value={tabBarHeight}>
      <Screen
        wide
        title={ids ? `${formatCount(ids.size)} selected` : title}
        actions={ids ? <IconButton icon="close" label="Stop selecting" onPress={stop} /> : actions}
        footer={ids && <SelectionBar {...bar} />}
      >
        <OfflineNotice />
        {children}
      </Screen>
    </BottomTabBarHeightContext>
  );
}
