import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "./src/components/CrashBoundary";
import { ToastProvider } from "./src/components/Toast";
import { Root } from "./src/navigation/Root";
import { ServicesContext, type AppServices } from "./src/services/appServices";
import { startCrashReports } from "./src/services/crashes/crashReports";
import { sentryDsn } from "./src/services/platform/sentryDsn";

startCrashReports(sentryDsn(process.env.EXPO_PUBLIC_SENTRY_DSN));

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ToastProvider>
          <CrashBoundary>
            <Root />
          </CrashBoundary>
        </ToastProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
