import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { adminRoutes } from "@shared/routes/admin";
import { backendForTests, launchApp } from "@testing/phone/app";
import { device } from "@testing/phone/mediaModules";

const backend = backendForTests();
const press = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

afterEach(() => jest.useRealTimers());

test("a stream that is not set, fails or stalls is unavailable, and Retry starts it afresh", async () => {
  await launchApp({ path: "/live" });
  expect(await screen.findByText("Broadcast unavailable")).toBeVisible();

  const streamUrl = "/media/live.m3u8";
  await backend.admin(adminRoutes.putOrganisation, { body: { streamUrl } });
  press("Retry");
  await screen.findByLabelText("Live broadcast");
  const first = device.video!;
  expect(first.uri).toBe(backend.url + streamUrl);
  expect(first.play).toHaveBeenCalled();

  first.report("error");
  expect(screen.getByText("Broadcast unavailable")).toBeVisible();
  press("Open externally");
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(first.uri));

  press("Retry");
  expect(device.video === first).toBe(false);
  jest.useFakeTimers();
  device.video!.report("readyToPlay");
  act(() => jest.advanceTimersByTime(20_000));
  expect(screen.queryByText("Broadcast unavailable")).not.toBeOnTheScreen();
  device.video!.report("loading");
  act(() => jest.advanceTimersByTime(15_000));
  expect(screen.getByText("Broadcast unavailable")).toBeVisible();
});
