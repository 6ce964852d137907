import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement } from "react";
import { CrashBoundary } from "@/components/CrashBoundary";
import { DashboardScreen } from "@/screens/dashboard/DashboardScreen";
import { tabRoutes } from "./memberRoutes";
import { TabBar } from "./TabBar";
import type { TabParams } from "./types";

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      <Tabs.Screen name="Home" component={DashboardScreen} />
      {Object.entries(tabRoutes).map(([name, { title, screen }]) => (
        <Tabs.Screen
          key={name}
          name={name as keyof TabParams}
          component={screen as ComponentType<object>}
          options={{ title }}
        />
      ))}
    </Tabs.Navigator>
  );
}
