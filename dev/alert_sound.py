"""`npm run generate:sound`: synthesize the hold alert's sound in assets/."""

import math
import struct
import wave
from pathlib import Path

OUTPUT_PATH = Path(__file__).parents[1] / "assets" / "hold_alert.wav"
SAMPLE_RATE_HZ = 22_050
PEAK_AMPLITUDE = 0.95 * 32_767
TONE_SECONDS = 0.125
# Fading each tone in and out avoids clicks.
FADE_SECONDS = 0.008
# One second of tones in the range where a phone's speaker is loudest. 0 is a pause.
FREQUENCIES_HZ = [1760, 1319, 1760, 1319, 1760, 1319, 0, 0]
REPEAT_COUNT = 3
# Saturation adds the harmonics that carry over engine noise.
SATURATION = 2.0


def synthesize_tone(frequency_hz: int) -> list[int]:
    samples = []
    for index in range(round(TONE_SECONDS * SAMPLE_RATE_HZ)):
        seconds = index / SAMPLE_RATE_HZ
        gain = min(1, seconds / FADE_SECONDS, (TONE_SECONDS - seconds) / FADE_SECONDS)
        level = math.tanh(SATURATION * math.sin(math.tau * frequency_hz * seconds))
        samples.append(round(PEAK_AMPLITUDE * gain * level))
    return samples


def write_alert_sound() -> None:
    with wave.open(str(OUTPUT_PATH), "wb") as output_file:
        output_file.setnchannels(1)
        output_file.setsampwidth(2)
        output_file.setframerate(SAMPLE_RATE_HZ)
        for frequency_hz in FREQUENCIES_HZ * REPEAT_COUNT:
            samples = synthesize_tone(frequency_hz)
            output_file.writeframes(struct.pack(f"{len(samples)}h", *samples))


if __name__ == "__main__":
    write_alert_sound()
