"""Colours, text styles and page geometry. Lengths are in points."""

from dataclasses import dataclass

PAGE_WIDTH = 612
PAGE_HEIGHT = 792
MARGIN = 44
BOTTOM_MARGIN = 48
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
CONTENT_RIGHT = PAGE_WIDTH - MARGIN
GAP = 10

INK = "#111111"
SECONDARY_INK = "#5A5852"
WHITE = "#FFFFFF"
SURFACE = "#F5F4F0"
STONE = "#ECEAE4"
BORDER = "#D0CEC6"
AMBER = "#F5B95F"


@dataclass(frozen=True)
class Tone:
    foreground: str
    background: str


NEUTRAL = Tone(SECONDARY_INK, "#E2E0DA")
SUCCESS = Tone("#14662F", "#D6EADA")
WARNING = Tone("#8F4A00", "#F5E3C8")
DANGER = Tone("#B01C1C", "#F5DAD6")


@dataclass(frozen=True)
class TextStyle:
    size: float
    weight: int = 400
    colour: str = INK
    letter_spacing: float = 0
    line_spacing: float = 1.35
    is_monospace: bool = False

    @property
    def line_height(self) -> float:
        return self.size * self.line_spacing


TITLE = TextStyle(24, weight=700)
HEADING = TextStyle(13, weight=700)
VALUE = TextStyle(10.5, weight=600)
BODY = TextStyle(10)
DETAIL = TextStyle(9.5, colour=SECONDARY_INK)
CAPTION = TextStyle(8, colour=SECONDARY_INK)
LABEL = TextStyle(
    7, weight=700, colour=SECONDARY_INK, letter_spacing=0.7, line_spacing=1.7
)
# The monospace font has a slashed zero, so a plate or VIN cannot be misread.
IDENTIFIER = TextStyle(11, is_monospace=True)
CHECKSUM = TextStyle(6.5, colour=SECONDARY_INK, is_monospace=True)
