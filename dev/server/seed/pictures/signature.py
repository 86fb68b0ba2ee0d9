"""A handwritten-looking signature that is the same for the same name."""

from functools import cache
from math import cos, sin, tau
from random import Random

from dev.server.seed.pictures.canvas import Canvas, Point, create_gradient

INK_COLOUR = "#111111"
PAD_HEIGHT = 160
BASELINE_Y = 102
SLANT = 0.35
POINTS_PER_LETTER = 28


@cache
def draw_signature(signer_name: str) -> bytes:
    random = Random(signer_name)
    canvas = Canvas(create_gradient("#FFFFFF", "#FFFFFF", PAD_HEIGHT))
    letter_width = 270 / (len(signer_name) + 2)
    x = 50.0
    for word in signer_name.split():
        stroke: list[Point] = []
        for letter in word:
            width = letter_width * (2 if letter.isupper() else random.uniform(0.8, 1.2))
            stroke += trace_letter(x, width, get_letter_height(letter, random))
            x += width
        canvas.draw_line(stroke, INK_COLOUR, 2)
        x += letter_width
    underline = [(70 + step * 7, 130 - 14 * sin(step / 22)) for step in range(40)]
    canvas.draw_line(underline, INK_COLOUR, 1.6)
    return canvas.encode_jpeg()


def get_letter_height(letter: str, random: Random) -> float:
    if letter.isupper():
        return random.uniform(54, 70)
    if letter in "bdfhklt":
        return random.uniform(34, 46)
    if letter in "gjpqy":
        return -random.uniform(24, 32)
    return random.uniform(8, 20)


def trace_letter(x: float, width: float, height: float) -> list[Point]:
    """Return one arch of a slanted trochoid, which loops when it is tall."""
    points = []
    for step in range(POINTS_PER_LETTER):
        progress = step / POINTS_PER_LETTER
        rise = height * (1 - cos(progress * tau)) / 2
        advance = x + width * progress + abs(height) * 0.22 * sin(progress * tau)
        points.append((advance + rise * SLANT, BASELINE_Y - rise - advance * 0.03))
    return points
