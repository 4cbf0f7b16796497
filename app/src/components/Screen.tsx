import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { Header, type HeaderProps } from "./Header";
import { Page, type PageProps } from "./Page";
import { useBackButton } from "./useBackButton";

function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** A Page under the usual header, which has a back arrow everywhere but on a tab. */
export function Screen({
  title,
  middle,
  actions,
  red,
  onBack,
  children,
  ...page
}: HeaderProps & Omit<PageProps, "header">): ReactElement {
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type === "tab";
  const back = onBack ?? (isTab ? undefined : navigation.goBack);
  useBackButton(onBack);
  return (
    <Page
      {...page}
      header={<Header title={title} middle={middle} actions={actions} red={red} onBack={back} />}
    >
      {red && <LightStatusBar />}
      {children}
    </Page>
  );
}
