import { fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { memberRoutes } from "@shared/routes/member";
import { DAY } from "@shared/time/wallClock";
import { fromNow } from "@testing/factories";
import { backendForTests, launchApp, setConnected } from "@testing/phone/app";

const backend = backendForTests();
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole("button", { name }));

test("a member registers from the list and cancels; offline, the try is refused and the typing kept", async () => {
  const member = await backend.newMember();
  await backend.publish.event({ title: "Spring rally", capacity: 2 });
  await launchApp({ path: "/events", session: member });
  await press(/Spring rally/);
  fireEvent.changeText(await screen.findByLabelText("Contact details (optional)"), "0491 570 006");

  setConnected(false);
  await press("Register");
  expect(await screen.findByText(/You're offline/)).toBeVisible();
  setConnected(true);
  await press("Register");
  expect(await screen.findByText("You are registered.")).toBeVisible();
  expect(await screen.findByText("1 place left")).toBeVisible();
  expect((await member.api(memberRoutes.registrations)).items).toMatchObject([{ contact: "0491 570 006" }]);

  await press("Cancel registration");
  await press("Yes, cancel registration");
  expect(await screen.findByText("2 places left")).toBeVisible();
  expect(screen.getByRole("button", { name: "Register" })).toBeVisible();
});

test("a long event that has begun is happening now: Directions works and Register is closed", async () => {
  await backend.publish.event({ title: "Three-day rally", startsAt: fromNow(-DAY), endsAt: fromNow(DAY) });
  await launchApp({ path: "/events" });
  await press(/Three-day rally/);
  await press("Directions");
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({ ios: "maps://?daddr=-33.87,151.21", android: "geo:-33.87,151.21?q=-33.87,151.21" }),
  );
  expect(screen.getByText("Happening now")).toBeVisible();
  expect(screen.getByText("Registration closed when this event started.")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Register" })).toBeNull();
});
