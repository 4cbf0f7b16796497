import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ComponentType, type ReactElement } from "react";
import { CollectionScreen } from "../screens/collection/CollectionScreen";
import { CommunityScreen } from "../screens/community/CommunityScreen";
import { ExploreScreen } from "../screens/explore/ExploreScreen";
import { useIncomingNotifications } from "../screens/notifications/useIncomingNotifications";
import { usePurchaseRecovery } from "../screens/paywall/usePurchase";
import { useQuotaPrompt } from "../screens/paywall/useQuotaPrompt";
import { ProfileScreen } from "../screens/profile/ProfileScreen";
import { useServices } from "../services/appServices";
import { coveredScreens } from "../services/platform/coveredScreens";
import { containerOptions } from "./containerOptions";
import { createLinking } from "./linking";
import { stackScreens } from "./stackScreens";
import { TabBar } from "./TabBar";
import type { TabParams } from "./types";

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator<TabParams>();

function Tabs(): ReactElement {
  // The tabs stay mounted under every other screen.
  useIncomingNotifications();
  useQuotaPrompt();
  usePurchaseRecovery();
  return (
    <Tab.Navigator
      initialRouteName="Collection"
      backBehavior="initialRoute"
      screenLayout={coveredScreens.layout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

/** One stack over the tabs. */
export function CollectorNavigator(): ReactElement {
  const { serverUrl } = useServices();
  const linking = useMemo(() => createLinking(serverUrl), [serverUrl]);
  return (
    <NavigationContainer linking={linking} {...containerOptions}>
      <Stack.Navigator
        screenLayout={coveredScreens.layout}
        screenOptions={{ headerShown: false, presentation: coveredScreens.presentation }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(stackScreens).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
