import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { exportScreens } from "../screens/exporting/stack";
import { settingsScreens } from "../screens/settings/stack";
import { SuspendedScreen } from "../screens/settings/SuspendedScreen";
import { containerOptions } from "./containerOptions";

const Stack = createNativeStackNavigator();
const stillOpen = { ...exportScreens, DeleteAccount: settingsScreens.DeleteAccount };

/** A suspended collector can still take their collection and leave. */
export function SuspendedNavigator(): ReactElement {
  return (
    <NavigationContainer {...containerOptions}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Suspended" component={SuspendedScreen} />
        {Object.entries(stillOpen).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
