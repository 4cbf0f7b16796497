import { reloadAppAsync } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { Component, type ErrorInfo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { reportCrash } from "../services/crashes/crashReports";
import { forgetLink } from "../services/platform/address";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Page } from "./Page";
import { ScrollBody } from "./ScrollBody";

function restart(): Promise<void> {
  // Or else a browser would open the screen that broke again.
  forgetLink();
  return reloadAppAsync();
}

/** Stands in for an app that failed to draw, and offers a restart. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown, { componentStack }: ErrorInfo): void {
    SplashScreen.hide();
    void reportCrash(error, componentStack);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Page background="card">
        <ScrollBody contentContainerStyle={styles.centered}>
          <EmptyState
            icon="construct-outline"
            title="Shelfpark has stalled"
            hint="Something went wrong in the app. Every car you've saved is safe."
          >
            <Button label="Restart" onPress={restart} />
          </EmptyState>
        </ScrollBody>
      </Page>
    );
  }
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: "center" } });
