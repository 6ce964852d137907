import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { Sheet } from "./Sheet";

const Stack = createNativeStackNavigator();

test("a sheet closes when a link opens another screen over its own", async () => {
  const navigation = createNavigationContainerRef<{ Linked: undefined }>();
  const onClose = jest.fn();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="First">
          {() => (
            <Sheet title="Choose" onClose={onClose}>
              {null}
            </Sheet>
          )}
        </Stack.Screen>
        <Stack.Screen name="Linked">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(onClose).not.toHaveBeenCalled();
  await act(async () => navigation.navigate("Linked"));
  expect(onClose).toHaveBeenCalledTimes(1);
});
