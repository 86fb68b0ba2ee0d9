"""The odometer, the VIN label and the cabin."""

from cmath import rect
from math import radians
from random import Random

from dev.server.seed.pictures.canvas import (
    Canvas,
    Point,
    create_gradient,
    darken_colour,
)
from dev.server.seed.pictures.exterior import (
    PAINT_COLOURS,
    Vehicle,
    draw_mirrored_boxes,
)
from dev.server.seed.pictures.street import draw_street

BACKLIGHT_COLOUR = "#7FC4FF"
GAUGE_START_DEGREES = 140
GAUGE_SWEEP_DEGREES = 260


def draw_odometer(odometer: int) -> bytes:
    canvas = Canvas(create_gradient("#23252E", "#0D0E13"))
    canvas.draw_box((10, 48, 390, 256), "#30333E", 74)
    canvas.draw_box((16, 54, 384, 250), "#08090E", 70)
    draw_gauge(canvas, (108, 136), range(0, 9), "RPM x1000")
    draw_gauge(canvas, (292, 136), range(0, 161, 20), "MPH")
    canvas.draw_text((200, 100), "P", 18, "#6FD693")
    canvas.draw_box((128, 200, 272, 238), "#13283D", 7)
    canvas.draw_text((138, 220), "ODO", 8, BACKLIGHT_COLOUR, "lm")
    canvas.draw_text((264, 219), f"{odometer} mi", 18, "#EAF5FF", "rm")
    return canvas.encode_jpeg()


def draw_gauge(canvas: Canvas, center: Point, values: range, unit: str) -> None:
    def get_point(radius: float, degrees: float) -> Point:
        point = complex(*center) + rect(radius, radians(degrees))
        return point.real, point.imag

    canvas.draw_circle(center, 68, "#12151F")
    angles = (GAUGE_START_DEGREES, GAUGE_START_DEGREES + GAUGE_SWEEP_DEGREES)
    canvas.draw_arc(center, 68, angles, BACKLIGHT_COLOUR, 2)
    for value in values:
        angle = GAUGE_START_DEGREES + GAUGE_SWEEP_DEGREES * value / values[-1]
        canvas.draw_line([get_point(58, angle), get_point(65, angle)], "#EAF5FF", 1.6)
        canvas.draw_text(get_point(47, angle), str(value), 8, "#EAF5FF")
    canvas.draw_text(get_point(44, 90), unit, 6, "#8A93A6")
    canvas.draw_line([center, get_point(39, GAUGE_START_DEGREES)], "#FF5247", 2.4)
    canvas.draw_circle(center, 8, "#30333E")


def draw_vin_label(vehicle: Vehicle, vin: str, description: str) -> bytes:
    paint = PAINT_COLOURS[vehicle.colour]
    canvas = Canvas(
        create_gradient(darken_colour(paint, 0.8), darken_colour(paint, 0.4))
    )
    canvas.draw_glow((205, 150), 200, "#FFF6DC")
    canvas.draw_box((-20, -10, 26, 310), "#14151B", 12)
    canvas.draw_box((32, -10, 35, 310), "#00000040")
    for y in (32, 268):
        canvas.draw_circle((350, y), 9, "#00000050")
        canvas.draw_circle((350, y - 1), 6, "#AEB4BF")
    canvas.draw_box((64, 72, 356, 236), "#00000050", 9)
    canvas.draw_box((62, 68, 354, 232), "#F7F5EC", 9)
    canvas.draw_text((78, 88), description.upper(), 11, "#15161C", "lm")
    canvas.draw_line([(78, 101), (338, 101)], "#15161C", 0.8)
    canvas.draw_text(
        (78, 113), "SAMPLE LABEL OF A FICTIONAL VEHICLE", 7, "#4A4C55", "lm"
    )
    canvas.draw_text((78, 140), f"VIN {vin}", 20.5, "#15161C", "lm")
    random = Random(vin)
    for x in range(78, 338, 4):
        canvas.draw_box((x, 162, x + random.choice((0.8, 1.4, 2.8)), 216), "#15161C")
    return canvas.encode_jpeg()


def draw_cabin(vehicle: Vehicle) -> bytes:
    canvas = Canvas(draw_street(2))
    canvas.draw_ellipse((10, 140, 390, 200), PAINT_COLOURS[vehicle.colour])
    frame = [(-6, 176), (34, 8), (366, 8), (406, 176)]
    canvas.draw_line(frame, "#191A21", 30)
    draw_mirrored_boxes(canvas, (-10, -10, 24, 100), "#191A21", 0)
    canvas.draw_box((197, 20, 203, 38), "#191A21")
    canvas.draw_box((168, 34, 232, 54), "#191A21", 8)
    canvas.draw_box((172, 38, 228, 50), "#3B4670", 5)
    canvas.draw_box((0, 200, 400, 300), "#101117")
    canvas.draw_box((-20, 156, 420, 238), "#2C2E39", 26)
    canvas.draw_box((0, 206, 400, 208), "#7FC4FF70")
    canvas.draw_box((168, 166, 246, 300), "#1D1E27", 9)
    canvas.draw_box((175, 173, 239, 209), "#17395A", 4)
    canvas.draw_text((207, 191), "FM 98.7", 9, BACKLIGHT_COLOUR)
    for x in (186, 207, 228):
        canvas.draw_circle((x, 224), 6, "#565B69")
    canvas.draw_box((200, 248, 214, 282), "#565B69", 7)
    for x in (260, 344):
        canvas.draw_box((x, 176, x + 36, 194), "#14151B", 5)
        canvas.draw_box((x + 4, 184, x + 32, 186), "#565B69")
    canvas.draw_box((56, 166, 144, 198), "#0A0B10", 14)
    for x in (82, 118):
        canvas.draw_arc((x, 184), 12, (140, 400), BACKLIGHT_COLOUR, 1.6)
    canvas.draw_arc((100, 206), 60, (0, 360), "#4A4E5C", 10)
    canvas.draw_box((46, 202, 154, 216), "#4A4E5C", 5)
    canvas.draw_box((92, 210, 108, 260), "#4A4E5C")
    canvas.draw_box((78, 194, 122, 230), "#565B69", 14)
    canvas.draw_circle((100, 211), 6, "#C5CAD3")
    draw_mirrored_boxes(canvas, (28, 272, 158, 330), "#3A3C48", 22)
    return canvas.encode_jpeg()
