import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { memberRoutes } from "@shared/routes/member";
import { backendForTests, launchApp, setConnected } from "@testing/phone/app";

const backend = backendForTests();
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole("button", { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test("a message to an office is drafted offline, survives a restart, and is read-only once submitted", async () => {
  const member = await backend.newMember();
  const office = await backend.publish.officer({ officeTitle: "Treasurer" });
  await launchApp({ path: "/directory", session: member });
  await press(/Treasurer/);
  await press("Send message");
  setConnected(false);
  await type("Subject", "Receipts");
  await type("Body", "Where do I find mine?");
  await press("Submit");
  expect(await screen.findByText(/You're offline/)).toBeVisible();

  await launchApp({ path: "/letters", restart: true });
  await press(/^Receipts/);
  expect(await screen.findByLabelText("Body")).toHaveDisplayValue("Where do I find mine?");
  await press("Submit");
  expect(await screen.findByText(/cannot be edited/)).toBeVisible();
  expect(screen.queryByLabelText("Body")).toBeNull();
  expect((await member.api(memberRoutes.letters)).items).toMatchObject([{ officerId: office.id }]);

  await press("Back");
  expect(await screen.findByText("Submitted")).toBeVisible();
  expect(screen.queryByText("Draft")).toBeNull();
});

test("a draft that the device cannot store says so, until it can", async () => {
  await launchApp({ path: "/letters/compose", session: await backend.newMember() });
  await type("Subject", "Stored");
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("database or disk is full"));
  fireEvent.changeText(screen.getByLabelText("Body"), "Not stored");
  expect(await screen.findByText(/could not store your draft/)).toBeVisible();

  await press("Save draft");
  expect(await screen.findByText("Draft")).toBeVisible();
  expect(screen.queryByText(/could not store your draft/)).toBeNull();
});
