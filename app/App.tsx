import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ToastProvider } from "./src/components/Toast";
import { Root } from "./src/navigation/Root";
import { ServicesContext, type AppServices } from "./src/services/appServices";

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ToastProvider>
          <Root />
        </ToastProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
