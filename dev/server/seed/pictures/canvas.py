"""An anti-aliased drawing surface of 400 x 300 units."""

from collections.abc import Sequence
from functools import cache
from importlib.resources import files
from io import BytesIO

from PIL import Image, ImageColor, ImageDraw, ImageFont, ImageOps

Point = tuple[float, float]
Box = tuple[float, float, float, float]

WIDTH = 400
HEIGHT = 300
PIXELS_PER_UNIT = 3
# Pillow draws hard edges; reducing an oversized image smooths them.
SUPERSAMPLING_FACTOR = 2
CORNER_SEGMENT_COUNT = 8


class Canvas:
    """Colours are `#RRGGBB`, or `#RRGGBBAA` for alpha blending."""

    def __init__(self, background: Image.Image) -> None:
        self.image = background.copy()
        self._draw = ImageDraw.Draw(self.image, "RGBA")

    def draw_box(self, box: Box, colour: str, radius: float = 0) -> None:
        self._draw.rounded_rectangle(scale_box(box), radius * PIXELS_PER_UNIT, colour)

    def draw_ellipse(self, box: Box, colour: str) -> None:
        self._draw.ellipse(scale_box(box), colour)

    def draw_circle(self, center: Point, radius: float, colour: str) -> None:
        x, y = center
        self.draw_ellipse((x - radius, y - radius, x + radius, y + radius), colour)

    def draw_glow(self, center: Point, radius: float, colour: str) -> None:
        for fraction in (1, 0.75, 0.52):
            self.draw_circle(center, radius * fraction, f"{colour}14")

    def draw_arc(
        self, center: Point, radius: float, angles: Point, colour: str, width: float
    ) -> None:
        x, y = center
        box = scale_box((x - radius, y - radius, x + radius, y + radius))
        self._draw.arc(box, *angles, colour, round(width * PIXELS_PER_UNIT))

    def draw_polygon(
        self, points: Sequence[Point], colour: str, radius: float = 0
    ) -> None:
        self._draw.polygon(scale_points(round_corners(points, radius)), colour)

    def draw_line(self, points: Sequence[Point], colour: str, width: float = 1) -> None:
        pixel_width = round(width * PIXELS_PER_UNIT)
        self._draw.line(scale_points(points), colour, pixel_width, joint="curve")

    def draw_text(
        self, position: Point, text: str, size: float, colour: str, anchor: str = "mm"
    ) -> None:
        [pixel_position] = scale_points([position])
        self._draw.text(pixel_position, text, colour, load_font(size), anchor)

    def flip_horizontally(self) -> None:
        self.image.paste(ImageOps.mirror(self.image))

    def encode_jpeg(self) -> bytes:
        output = BytesIO()
        self.image.reduce(SUPERSAMPLING_FACTOR).save(output, "JPEG", quality=88)
        return output.getvalue()


@cache
def create_gradient(top: str, bottom: str, height: int = HEIGHT) -> Image.Image:
    gradient = ImageOps.colorize(Image.linear_gradient("L"), top, bottom)
    size = (WIDTH * PIXELS_PER_UNIT, height * PIXELS_PER_UNIT)
    return gradient.resize(size, Image.Resampling.NEAREST)


@cache
def load_font(size: float) -> ImageFont.FreeTypeFont:
    path = files("fontpkg_dm_mono") / "files" / "DMMono-Medium.ttf"
    return ImageFont.truetype(str(path), size * PIXELS_PER_UNIT)


def darken_colour(colour: str, factor: float) -> str:
    channels = ImageColor.getrgb(colour)
    return "#" + bytes(round(channel * factor) for channel in channels).hex()


def scale_box(box: Box) -> list[float]:
    return [round(value * PIXELS_PER_UNIT) for value in box]


def scale_points(points: Sequence[Point]) -> list[Point]:
    return [(x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT) for x, y in points]


def round_corners(points: Sequence[Point], radius: float) -> list[Point]:
    """Replace each corner of a polygon with a quadratic Bezier curve."""
    vertices = [complex(*point) for point in points]
    outline = []
    for index, vertex in enumerate(vertices):
        edges = (
            vertices[index - 1] - vertex,
            vertices[index + 1 - len(points)] - vertex,
        )
        start, end = (edge * min(radius / abs(edge), 0.5) for edge in edges)
        for step in range(CORNER_SEGMENT_COUNT + 1):
            progress = step / CORNER_SEGMENT_COUNT
            point = vertex + start * (1 - progress) ** 2 + end * progress**2
            outline.append((point.real, point.imag))
    return outline
