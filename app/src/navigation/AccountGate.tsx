import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useMeQuery } from "../api/me";
import { SocketProvider } from "../api/SocketProvider";
import { ErrorState } from "../components/ErrorState";
import { colors } from "../constants/theme";
import { CreateProfileScreen } from "../screens/signIn/CreateProfileScreen";
import { ChatUpkeep } from "../services/chat/ChatUpkeep";
import { CollectorNavigator } from "./CollectorNavigator";
import { SuspendedNavigator } from "./SuspendedNavigator";

/** Shows a signed-in user what their account is ready for. */
export function AccountGate(): ReactElement {
  const { data: me, error, refetch } = useMeQuery();
  if (me?.suspended) return <SuspendedNavigator />;
  if (me?.handle === null) return <CreateProfileScreen />;
  if (me) {
    return (
      <SocketProvider>
        <ChatUpkeep />
        <CollectorNavigator />
      </SocketProvider>
    );
  }
  return (
    <View style={styles.waiting}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: "center", backgroundColor: colors.page },
});
