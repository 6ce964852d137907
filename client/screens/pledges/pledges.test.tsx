import { fireEvent, screen } from "@testing-library/react-native";
import { adminRoutes } from "@shared/routes/admin";
import { backendForTests, launchApp } from "@testing/phone/app";

const backend = backendForTests();

test("each tab shows its own pledge, at a font size that is remembered", async () => {
  const body = { originalText: "نص تجريبي", englishText: "Sample words" };
  await backend.admin(adminRoutes.putPledge, { params: { id: "youth" }, body });
  await launchApp({ path: "/pledges" });
  expect(await screen.findByText(body.originalText)).toHaveStyle({
    fontFamily: "Amiri",
    writingDirection: "rtl",
  });
  fireEvent.press(screen.getByRole("button", { name: "Increase font size" }));
  fireEvent.press(screen.getByRole("tab", { name: "Children" }));
  expect(screen.getByText("Pledge not yet published")).toBeVisible();

  await launchApp({ path: "/pledges", restart: true });
  expect(await screen.findByText(body.englishText)).toHaveStyle({ fontSize: 20 });
});
