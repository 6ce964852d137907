import { fireEvent, screen } from "@testing-library/react-native";
import { adminRoutes } from "@shared/routes/admin";
import { backendForTests, launchApp } from "@testing/phone/app";

const backend = backendForTests();

test("the calculator works for the age group that has a rate, and saves the estimate", async () => {
  await backend.admin(adminRoutes.putRate, { params: { ageGroup: "child" }, body: { fixedAnnual: 60 } });
  await launchApp({ path: "/calculator", session: await backend.newMember() });
  expect(await screen.findByText(/No contribution rate has been published for this age group/)).toBeVisible();
  expect(screen.getByLabelText("Income amount")).toBeDisabled();

  fireEvent.press(screen.getByRole("radio", { name: "Child" }));
  fireEvent.changeText(screen.getByLabelText("Income amount"), "0");
  expect(screen.getByTestId("estimate")).toHaveTextContent("Per month$0.00Per year$0.00");
  expect(screen.getByText(/estimate only.* a fixed \$60\.00 a year/)).toBeVisible();

  fireEvent.changeText(screen.getByLabelText("Income amount"), "$20");
  fireEvent.press(screen.getByRole("button", { name: "Save estimate" }));
  expect(await screen.findByText("$5.00 a month, $60.00 a year")).toBeVisible();
});
