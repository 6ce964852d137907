import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { backendForTests, launchApp } from "@testing/phone/app";
import { MEMBER_PASSWORD } from "@testing/settings";
import { readToken } from "@/platform/tokenStorage";

const backend = backendForTests();

test("a deep link leads through onboarding and sign-in, and the token is kept only in secure storage", async () => {
  const { user } = await backend.newMember();
  const article = await backend.publish.news({ title: "Linked article" });
  await launchApp({ homeState: null, path: `/news/${article.id}` });
  fireEvent.press(screen.getByRole("radio", { name: /^WA/ }));
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));

  fireEvent.changeText(await screen.findByLabelText("E-mail"), ` ${user.email.toUpperCase()} `);
  fireEvent.changeText(screen.getByLabelText("Password"), MEMBER_PASSWORD);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  expect(await screen.findByRole("heading", { name: "Linked article" })).toBeVisible();

  const token = await readToken();
  expect(token).toHaveLength(43);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});
