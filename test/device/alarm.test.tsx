import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";

import { startAlarm } from "@/lib/device/alarm";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

async function startPlayingAlarm() {
  const stopAlarm = startAlarm();
  await jest.advanceTimersByTimeAsync(0);
  const player = jest.mocked(createAudioPlayer).mock.results[0]!.value;
  return { stopAlarm, player };
}

test("the alarm repeats its vibration, and loops its sound in silent mode too", async () => {
  const { player } = await startPlayingAlarm();

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

test("stopping the alarm ends the vibration and releases the player", async () => {
  const { stopAlarm, player } = await startPlayingAlarm();

  stopAlarm();

  expect(Vibration.cancel).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});

test("an alarm that is stopped at once never plays", async () => {
  startAlarm()();
  await jest.advanceTimersByTimeAsync(0);

  expect(createAudioPlayer).not.toHaveBeenCalled();
});
