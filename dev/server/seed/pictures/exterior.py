"""A vehicle seen from the front, the rear and the sides."""

from dataclasses import dataclass
from functools import cache
from typing import Literal

from dev.server.seed.pictures.canvas import WIDTH, Box, Canvas, Point, darken_colour
from dev.server.seed.pictures.street import draw_street

BodyStyle = Literal["sedan", "suv", "pickup"]

PAINT_COLOURS = {
    "Black": "#474B57",
    "Blue": "#3569C4",
    "Gray": "#858B96",
    "Green": "#3F8062",
    "Orange": "#E07B2E",
    "Red": "#C8372F",
    "Silver": "#BCC2CB",
    "White": "#EEEDE8",
}
GLASS_COLOUR = "#18233F"
TRIM_COLOUR = "#15161C"
SHADOW_COLOUR = "#07081099"
HEADLAMP_COLOUR = "#FFF1C4"
TAIL_LAMP_COLOUR = "#FF5247"


@dataclass(frozen=True)
class BodyShape:
    roof_y: float
    belt_y: float
    wheel_radius: float
    door_edges: tuple[float, float, float]
    outline: list[Point]
    windows: list[Point]


# fmt: off
BODY_SHAPES: dict[BodyStyle, BodyShape] = {
    "sedan": BodyShape(
        roof_y=112, belt_y=168, wheel_radius=24, door_edges=(134, 212, 268),
        outline=[(34, 222), (32, 190), (46, 176), (122, 166), (168, 130), (262, 129),
                 (314, 163), (364, 168), (368, 200), (362, 222)],
        windows=[(132, 168), (172, 137), (258, 136), (302, 166)],
    ),
    "suv": BodyShape(
        roof_y=94, belt_y=158, wheel_radius=27, door_edges=(136, 206, 266),
        outline=[(35, 218), (33, 176), (44, 163), (120, 155), (156, 113), (340, 112),
                 (364, 158), (367, 218)],
        windows=[(130, 157), (161, 121), (332, 120), (348, 153)],
    ),
    "pickup": BodyShape(
        roof_y=88, belt_y=154, wheel_radius=28, door_edges=(134, 196, 254),
        outline=[(33, 216), (32, 162), (42, 153), (116, 149), (146, 109), (252, 108),
                 (257, 151), (260, 152), (368, 152), (368, 216)],
        windows=[(124, 152), (151, 116), (244, 116), (247, 152)],
    ),
}
# fmt: on


@dataclass(frozen=True)
class Vehicle:
    body_style: BodyStyle
    colour: str


@cache
def draw_side_view(vehicle: Vehicle, side: Literal["left", "right"]) -> bytes:
    shape, paint = BODY_SHAPES[vehicle.body_style], PAINT_COLOURS[vehicle.colour]
    belt_y, sill_y = shape.belt_y, shape.outline[0][1]
    canvas = Canvas(draw_street(0 if side == "left" else 2))
    canvas.draw_ellipse((18, 228, 382, 250), SHADOW_COLOUR)
    canvas.draw_polygon(shape.outline, paint, 12)
    canvas.draw_box((34, sill_y - 16, 366, sill_y), darken_colour(paint, 0.72), 7)
    canvas.draw_box((62, belt_y + 15, 350, belt_y + 17), "#FFFFFF38", 1)
    canvas.draw_polygon(shape.windows, GLASS_COLOUR, 6)
    window_y = shape.windows[1][1]
    glare = [(180, window_y), (191, window_y), (172, belt_y - 2), (161, belt_y - 2)]
    canvas.draw_polygon(glare, "#FFFFFF1C")
    for x in shape.door_edges:
        canvas.draw_line([(x, belt_y), (x, sill_y - 4)], darken_colour(paint, 0.6), 0.8)
    for x in shape.door_edges[1:]:
        canvas.draw_box((x - 4, window_y - 1, x - 0.5, belt_y), paint)
        canvas.draw_box((x - 20, belt_y + 7, x - 7, belt_y + 10), TRIM_COLOUR, 1.5)
    canvas.draw_box((134, belt_y - 9, 149, belt_y + 1), darken_colour(paint, 0.8), 4)
    canvas.draw_box((36, belt_y + 15, 58, belt_y + 23), HEADLAMP_COLOUR, 4)
    canvas.draw_box((353, belt_y + 9, 366, belt_y + 22), TAIL_LAMP_COLOUR, 3)
    for x in (96, 302):
        draw_wheel(canvas, (x, 240 - shape.wheel_radius), shape.wheel_radius)
    if side == "right":
        canvas.flip_horizontally()
    return canvas.encode_jpeg()


def draw_wheel(canvas: Canvas, center: Point, radius: float) -> None:
    canvas.draw_arc(center, radius + 5, (170, 370), "#0B0C11", 7)
    canvas.draw_circle(center, radius, "#1B1C23")
    canvas.draw_circle(center, radius * 0.64, "#C5CAD3")
    for angle in range(0, 360, 72):
        canvas.draw_arc(center, radius * 0.56, (angle, angle + 44), "#30333D", 8)
    canvas.draw_circle(center, 2.5, "#6C717D")


@cache
def draw_front_view(vehicle: Vehicle) -> bytes:
    canvas = draw_end_view(vehicle, street_variant=1)
    canvas.draw_box((156, 172, 244, 200), TRIM_COLOUR, 7)
    for y in (179, 186, 193):
        canvas.draw_line([(162, y), (238, y)], "#50545F", 1.4)
    canvas.draw_circle((200, 186), 6, "#C5CAD3")
    draw_mirrored_boxes(canvas, (110, 172, 150, 188), HEADLAMP_COLOUR, 6)
    for x in (128, 272):
        canvas.draw_glow((x, 180), 32, HEADLAMP_COLOUR)
        canvas.draw_circle((x, 180), 5.5, "#FFFFFF")
    canvas.draw_box((150, 212, 250, 223), TRIM_COLOUR, 5)
    draw_mirrored_boxes(canvas, (116, 213, 134, 220), "#F5B95F", 3)
    return canvas.encode_jpeg()


def draw_rear_view(vehicle: Vehicle, plate: str) -> bytes:
    canvas = draw_end_view(vehicle, street_variant=0)
    canvas.draw_box((146, 164, 254, 203), "#00000022", 5)
    draw_mirrored_boxes(canvas, (108, 170, 142, 187), TAIL_LAMP_COLOUR, 5)
    for x in (125, 275):
        canvas.draw_glow((x, 178), 30, TAIL_LAMP_COLOUR)
    draw_mirrored_boxes(canvas, (128, 180, 139, 184), "#FFE6DA", 2)
    canvas.draw_box((171, 173, 229, 198), "#F6F1E2", 3)
    canvas.draw_text((200, 178.5), "ARIZONA", 4.5, "#8F4A00")
    canvas.draw_text((200, 189), plate, 10.5, "#14402F")
    draw_mirrored_boxes(canvas, (116, 214, 138, 218), "#A32620", 2)
    return canvas.encode_jpeg()


def draw_end_view(vehicle: Vehicle, street_variant: int) -> Canvas:
    """Draw the parts that look the same from the front and the rear."""
    paint = PAINT_COLOURS[vehicle.colour]
    roof_y = BODY_SHAPES[vehicle.body_style].roof_y
    glass_y = roof_y + 8
    canvas = Canvas(draw_street(street_variant))
    canvas.draw_ellipse((80, 238, 320, 262), SHADOW_COLOUR)
    draw_mirrored_boxes(canvas, (108, 210, 140, 252), "#101117", 7)
    cabin = [(112, 164), (138, roof_y), (262, roof_y), (288, 164)]
    canvas.draw_polygon(cabin, darken_colour(paint, 0.92), 14)
    glass = [(123, 152), (143, glass_y), (257, glass_y), (277, 152)]
    canvas.draw_polygon(glass, GLASS_COLOUR, 8)
    draw_mirrored_boxes(canvas, (154, 134, 178, 156), "#0E1428", 7)
    glare = [(212, glass_y), (232, glass_y), (208, 152), (188, 152)]
    canvas.draw_polygon(glare, "#FFFFFF18")
    draw_mirrored_boxes(canvas, (92, 142, 116, 155), darken_colour(paint, 0.8), 5)
    canvas.draw_polygon([(100, 228), (103, 152), (297, 152), (300, 228)], paint, 20)
    canvas.draw_box((128, 158, 272, 160), "#FFFFFF40", 1)
    canvas.draw_box((99, 205, 301, 230), darken_colour(paint, 0.72), 10)
    return canvas


def draw_mirrored_boxes(canvas: Canvas, box: Box, colour: str, radius: float) -> None:
    left, top, right, bottom = box
    canvas.draw_box(box, colour, radius)
    canvas.draw_box((WIDTH - right, top, WIDTH - left, bottom), colour, radius)
