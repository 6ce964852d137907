import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setAudioModeAsync } from "expo-audio";
import { collectionRoutes } from "@shared/routes/collections";
import { backendForTests, launchApp } from "@testing/phone/app";
import { device } from "@testing/phone/mediaModules";
import { useNowPlaying } from "@/stores/nowPlaying";
import { surfRecording } from "../../../scripts/demo/audio";
import { upload } from "../../../scripts/demo/upload";

const backend = backendForTests();
const recording = new Uint8Array(surfRecording(2));
const press = async (name: string) => fireEvent.press(await screen.findByRole("button", { name }));

async function publish(title: string) {
  const { url } = await upload(backend.admin, recording);
  return backend.publish.podcast({ title, audioUrl: url, durationSec: 600 });
}

/** Presses a button that starts the audio, and gives the player that the app makes. */
async function startPlayer(name = "Play") {
  device.audio = undefined;
  await press(name);
  await waitFor(() => expect(device.audio).toBeDefined());
  return device.audio!;
}

afterEach(() => {
  act(() => useNowPlaying.getState().current?.stop());
  device.disk.clear();
});

test("with nothing published, the list says so", async () => {
  await launchApp({ path: "/podcasts" });
  expect(await screen.findByText("No episodes yet")).toBeVisible();
});

test("an episode resumes at its place and speed, in the background, and goes on above the tabs", async () => {
  const { id, audioUrl } = await publish("Resumed");
  await launchApp({
    path: `/podcasts/${id}`,
    stores: { listening: { speed: 1.25, positions: { [id]: 100 } } },
  });
  const player = await startPlayer();
  expect(player.uri).toBe(backend.url + audioUrl);
  await player.report({ isLoaded: true, duration: 600 });
  expect(player.status).toMatchObject({ playing: true, currentTime: 100 });
  expect(player.setPlaybackRate).toHaveBeenLastCalledWith(1.25, "high");
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, { title: "Resumed" }, expect.anything());
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: "doNotMix" }),
  );

  await press("Skip forward 15 seconds");
  expect(player.status.currentTime).toBe(115);
  fireEvent.press(screen.getByRole("radio", { name: "1.5x" }));
  expect(player.setPlaybackRate).toHaveBeenLastCalledWith(1.5, "high");
  fireEvent(screen.getByLabelText("Seek"), "slidingComplete", 300);
  expect(await screen.findByText("5:00")).toBeVisible();

  await press("Back");
  expect(await screen.findByText("Now playing")).toBeVisible();
  // From the lock screen.
  await player.report({ playing: false, currentTime: 302 });
  expect(screen.getByText("Paused")).toBeVisible();
  await press("Stop");
  expect(player.release).toHaveBeenCalled();

  await launchApp({ path: `/podcasts/${id}`, restart: true });
  expect(await screen.findByText("5:02")).toBeVisible();
  const resumed = await startPlayer();
  await resumed.report({ isLoaded: true, duration: 600 });
  await resumed.report({ playing: false, currentTime: 600 }, { didJustFinish: true });
  expect(screen.getByText("0:00")).toBeVisible();
});

test("a failure or a stall shows Retry, and does not lose the place", async () => {
  const { id } = await publish("Failing");
  await launchApp({ path: `/podcasts/${id}`, stores: { listening: { positions: { [id]: 100 } } } });
  await (await startPlayer()).report({}, { error: "Source error" });
  expect(screen.getByText("The audio could not be loaded.")).toBeVisible();

  const player = await startPlayer("Retry");
  await player.report({ isLoaded: true, duration: 600 });
  expect(player.status).toMatchObject({ playing: true, currentTime: 100 });
  expect(screen.queryByText("The audio could not be loaded.")).not.toBeOnTheScreen();

  jest.useFakeTimers();
  act(() => player.emit({ ...player.status, isBuffering: true, timeControlStatus: "playing" }));
  act(() => jest.advanceTimersByTime(30_000));
  jest.useRealTimers();
  expect(screen.getByText("The audio could not be loaded.")).toBeVisible();
  expect(screen.getByText("1:40")).toBeVisible();
});

test.each([
  ["a Wi-Fi login page", () => new Response("<!doctype html><title>Sign in</title>"), /sign in there first/],
  [
    "a file cut off at 30%",
    () =>
      new Response(recording.slice(0, recording.length * 0.3), {
        headers: { "Content-Length": `${recording.length}` },
      }),
    /did not finish/,
  ],
])("%s is not kept as the episode, and Retry gets the real one", async (title, reply, message) => {
  const { id } = await publish(title);
  await launchApp({ path: `/podcasts/${id}` });
  device.download.mockResolvedValueOnce(reply());
  await press(`Download ${title}`);
  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.queryByText("Downloaded")).not.toBeOnTheScreen();
  expect(device.disk.size).toBe(0);

  await press(`Retry download of ${title}`);
  expect(await screen.findByText("Downloaded")).toBeVisible();
  expect([...device.disk.values()].map((file) => file.length)).toEqual([recording.length]);
});

test("a download outlasts its episode's withdrawal and a move of the app's folders, until it is removed", async () => {
  const { id } = await publish("Withdrawn");
  await launchApp({ path: "/podcasts" });
  await press("Download Withdrawn");
  await screen.findByText("Downloaded");

  await backend.admin(collectionRoutes.podcasts.remove, { params: { id } });
  const [[oldUri, bytes]] = device.disk;
  const movedUri = oldUri.replace(device.container, (device.container = "file:///moved"));
  device.disk.clear();
  device.disk.set(movedUri, bytes);

  await launchApp({ path: "/podcasts", restart: true });
  fireEvent.press(await screen.findByText("Withdrawn"));
  expect((await startPlayer()).uri).toBe(movedUri);
  expect(movedUri).toMatch(/\.wav$/);

  await press("Remove download of Withdrawn");
  await press("Remove");
  expect(await screen.findByText("No longer available")).toBeVisible();
  expect(device.disk.size).toBe(0);
});
