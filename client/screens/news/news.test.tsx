import { fireEvent, screen } from "@testing-library/react-native";
import { backendForTests, launchApp } from "@testing/phone/app";

const backend = backendForTests();

test("the list is empty at first, then has the newest first and opens an article", async () => {
  await launchApp({ path: "/news" });
  expect(await screen.findByText("No news yet")).toBeVisible();

  await backend.publish.news({ title: "Newer story", body: "The latest words." });
  await backend.publish.news({ title: "Older story", publishedAt: "2020-01-01T00:00:00Z" });
  await launchApp({ path: "/news", restart: true });
  const titles = await screen.findAllByText(/ story$/);
  expect(titles.map((title) => title.props.children)).toEqual(["Newer story", "Older story"]);
  fireEvent.press(titles[0]);
  expect(await screen.findByText("The latest words.")).toBeVisible();
});
