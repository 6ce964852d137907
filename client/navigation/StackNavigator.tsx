import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { adminRoutes } from "./adminRoutes";
import { memberRoutes } from "./memberRoutes";
import { TabNavigator } from "./TabNavigator";
import type { StackParams } from "./types";

const Stack = createNativeStackNavigator<StackParams>();

export function StackNavigator(): ReactElement {
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries({ ...memberRoutes, ...adminRoutes }).map(([name, { title, screen }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackParams}
          component={screen as ComponentType<object>}
          options={{ title }}
          // A link to another item opens a new screen, not the old one with its state.
          getId={({ params }) => (params && "id" in params ? String(params.id) : undefined)}
        />
      ))}
    </Stack.Navigator>
  );
}
