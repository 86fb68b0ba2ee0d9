import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Vibration } from "react-native";

import holdAlertSound from "@/assets/hold_alert.wav";
import { ALARM_VIBRATION_PATTERN_MS } from "@/constants/shifts";

const KEEP_AWAKE_TAG = "shift";

/** Uses `Vibration`, because iOS plays no haptic under the camera or in Low Power Mode. */
export function startAlarm(): () => void {
  let player: AudioPlayer | undefined;
  let isStopped = false;

  async function playSound(): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: "duckOthers",
    });
    if (isStopped) return;
    player = createAudioPlayer(holdAlertSound);
    player.loop = true;
    player.play();
  }

  Vibration.vibrate(ALARM_VIBRATION_PATTERN_MS, true);
  // iOS can deny the audio session during a call. The vibration continues.
  playSound().catch((error: unknown) =>
    console.warn("Cannot play the alarm sound", error),
  );
  return () => {
    isStopped = true;
    Vibration.cancel();
    player?.pause();
    player?.remove();
    player?.release();
  };
}

export function keepScreenAwake(): () => void {
  // Android rejects both calls once its activity has been destroyed.
  const logFailure = (error: unknown): void =>
    console.info("Cannot change the keep-awake state", error);
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logFailure);
  return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logFailure);
}
