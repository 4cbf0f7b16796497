import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { SignIn } from "@shelfpark/contract";
import { QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { createQueryClient } from "../api/queryClient";
import { AddressScreen } from "../screens/signIn/AddressScreen";
import { CodeScreen } from "../screens/signIn/CodeScreen";
import { WelcomeScreen } from "../screens/signIn/WelcomeScreen";
import type { Departure } from "../services/account";
import { containerOptions } from "./containerOptions";

const Stack = createNativeStackNavigator<{
  Welcome: undefined;
  Address: undefined;
  Code: { email: string };
}>();

interface GuestNavigatorProps {
  departure: Departure | undefined;
  signIn(input: SignIn): Promise<void>;
}

/** It has no links of its own, so that a shared link is still there after signing in. */
export function GuestNavigator({ departure, signIn }: GuestNavigatorProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer {...containerOptions}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Welcome">
            {({ navigation }) => (
              <WelcomeScreen
                departure={departure}
                onSignIn={() => navigation.navigate("Address")}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="Address">
            {({ navigation }) => (
              <AddressScreen onCodeSent={(email) => navigation.navigate("Code", { email })} />
            )}
          </Stack.Screen>
          <Stack.Screen name="Code">
            {({ route }) => <CodeScreen email={route.params.email} signIn={signIn} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
