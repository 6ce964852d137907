import { setAudioModeAsync } from "expo-audio";
import { device } from "@testing/phone/mediaModules";
import { startSound } from "./audio";

async function start() {
  const report = jest.fn();
  const sound = startSound(
    { uri: "https://example.org/a.mp3", title: "Talk", startAt: 90, speed: 1 },
    report,
  );
  return { sound, player: device.audio!, phase: () => report.mock.lastCall[0] };
}

test("an episode that buffers as it starts is waiting, not paused", async () => {
  const { player, phase } = await start();
  await player.report({ isLoaded: true, isBuffering: true });
  expect(phase()).toBe("waiting");
});

test("a pause holds while the episode buffers", async () => {
  const { sound, player, phase } = await start();
  await player.report({ isLoaded: true });
  await player.report({ isBuffering: true });
  expect(phase()).toBe("waiting");
  sound.pause();
  await player.report({});
  expect(phase()).toBe("paused");
});

test("a pause from the lock screen is followed, buffering or not", async () => {
  const { player, phase } = await start();
  await player.report({ isLoaded: true });
  expect(phase()).toBe("playing");
  await player.report({ playing: false, isBuffering: true });
  expect(phase()).toBe("paused");
});

test("resuming takes the audio session back from whatever played meanwhile", async () => {
  const { sound, player } = await start();
  await player.report({ isLoaded: true });
  sound.pause();
  jest.mocked(setAudioModeAsync).mockClear();
  sound.play();
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ interruptionMode: "doNotMix" }));
});
