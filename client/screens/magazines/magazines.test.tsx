import { act, fireEvent, screen } from "@testing-library/react-native";
import { collectionRoutes } from "@shared/routes/collections";
import { backendForTests, launchApp } from "@testing/phone/app";
import { device } from "@testing/phone/mediaModules";
import { upload } from "../../../scripts/demo/upload";

const backend = backendForTests();

/** Only the server reads these; the viewer is a stand-in. */
const uploadPdf = async (words: string) =>
  (await upload(backend.admin, Buffer.from(`%PDF-1.7\n${words}\n%%EOF`))).url;
const publish = async (issueTitle: string) =>
  backend.publish.magazine({ issueTitle, pdfUrl: await uploadPdf(issueTitle) });
const reportPage = (page: number) => act(() => device.pdf!.onPageChanged!(page, 12));
const reportLoaded = (pageCount = 12) =>
  act(() => device.pdf!.onLoadComplete!(pageCount, "", { width: 1, height: 1 }));

async function shownFile() {
  await screen.findByTestId("pdf");
  return Buffer.from(device.disk.get((device.pdf!.source as { uri: string }).uri)!).toString();
}

test("with nothing published, the grid says so", async () => {
  await launchApp({ path: "/magazines" });
  expect(await screen.findByText("No magazines yet")).toBeVisible();
});

test("the reader keeps its page though the viewer reports page 1 while loading", async () => {
  const { id } = await publish("Remembered");
  await launchApp({ path: "/magazines", stores: { lastPages: { [id]: 7 } } });
  fireEvent.press(await screen.findByText("Remembered"));
  await screen.findByTestId("pdf");
  reportPage(1);
  reportLoaded();
  reportPage(1);
  expect(screen.getByText("Page 7 of 12")).toBeVisible();

  await launchApp({ path: `/magazines/${id}`, restart: true });
  await screen.findByTestId("pdf");
  expect(device.pdf!.page).toBe(7);
  reportLoaded();
  fireEvent.press(screen.getByRole("button", { name: "Next page" }));
  expect(device.setPdfPage).toHaveBeenLastCalledWith(8);

  // Swiping back to the cover is a real turn.
  reportPage(2);
  reportPage(1);
  expect(screen.getByText("Page 1 of 12")).toBeVisible();
});

test("a corrected file replaces the copy, which serves until the new one can be had", async () => {
  const issue = await publish("First printing");
  const path = `/magazines/${issue.id}`;
  await launchApp({ path, stores: { lastPages: { [issue.id]: 11 } } });
  expect(await shownFile()).toContain("First printing");

  const body = { ...issue, issueTitle: "Corrected", pdfUrl: await uploadPdf("Second printing") };
  await backend.admin(collectionRoutes.magazines.update, { params: { id: issue.id }, body });
  device.download.mockRejectedValueOnce(new Error("Connection lost"));
  await launchApp({ path, restart: true });
  await screen.findByRole("heading", { name: "Corrected" });
  expect(await shownFile()).toContain("First printing");

  await launchApp({ path, restart: true });
  expect(await shownFile()).toContain("Second printing");
  reportLoaded(10);
  expect(screen.getByText("Page 10 of 10")).toBeVisible();
  expect(device.setPdfPage).toHaveBeenLastCalledWith(10);
});

test("a login page, or a file that the viewer cannot read, shows Retry", async () => {
  const { id } = await publish("Retried");
  device.download.mockResolvedValueOnce(new Response("<html>Sign in to the Wi-Fi</html>"));
  await launchApp({ path: `/magazines/${id}` });
  expect(await screen.findByText(/login page/)).toBeVisible();
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(await shownFile()).toContain("Retried");

  device.disk.set((device.pdf!.source as { uri: string }).uri, new Uint8Array(4));
  act(() => device.pdf!.onError!(new Error("Load pdf failed")));
  expect(screen.getByText("This issue could not be opened")).toBeVisible();
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(await shownFile()).toContain("Retried");
});
