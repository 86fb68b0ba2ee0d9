"""The desert street at night, behind every exterior view."""

from functools import cache
from random import Random

from PIL import Image

from dev.server.seed.pictures.canvas import HEIGHT, WIDTH, Canvas, create_gradient

HORIZON_Y = 186
LAMP_COLOUR = "#FFD58A"
SILHOUETTE_COLOUR = "#11162B"


@cache
def draw_street(variant: int) -> Image.Image:
    random = Random(variant)
    canvas = Canvas(create_gradient("#090E24", "#5B4A7A"))
    draw_sky(canvas, random)
    for peak_y, colour in ((104, "#292A52"), (134, "#1C2040")):
        ridge = [(x, peak_y + random.uniform(0, 44)) for x in range(-40, 480, 44)]
        canvas.draw_polygon([*ridge, (480, HEIGHT), (-40, HEIGHT)], colour, 7)
    draw_house(canvas, random.uniform(-24, 6))
    draw_cactus(canvas, random.uniform(326, 346))
    canvas.draw_box((0, HORIZON_Y, WIDTH, HEIGHT), "#2B2D3D")
    canvas.draw_box((0, HORIZON_Y, WIDTH, HORIZON_Y + 7), "#3B3C50")
    for x in range(-20, WIDTH, 90):
        canvas.draw_box((x, 281, x + 48, 284), "#C9A55C70", 1)
    draw_street_lamp(canvas)
    if variant % 2:
        canvas.flip_horizontally()
    return canvas.image


def draw_sky(canvas: Canvas, random: Random) -> None:
    for _ in range(60):
        position = (random.uniform(0, WIDTH), random.uniform(0, 120))
        canvas.draw_circle(position, random.uniform(0.3, 0.8), "#FFFFFFB0")
    moon_position = (random.uniform(50, 150), random.uniform(32, 50))
    canvas.draw_glow(moon_position, 26, "#C9D4FF")
    canvas.draw_circle(moon_position, 10, "#F4F0DC")


def draw_house(canvas: Canvas, x: float) -> None:
    canvas.draw_box((x, 140, x + 100, HORIZON_Y), "#343150")
    roof = [(x - 8, 142), (x + 22, 120), (x + 78, 120), (x + 108, 142)]
    canvas.draw_polygon(roof, SILHOUETTE_COLOUR, 2)
    for offset in (28, 39):
        canvas.draw_box((x + offset, 149, x + offset + 10, 164), "#F5B95F", 1)


def draw_cactus(canvas: Canvas, x: float) -> None:
    for left, top, right, bottom in (
        (-4, 104, 4, 196),
        (-16, 124, -10, 152),
        (-16, 146, 0, 152),
        (10, 114, 16, 140),
        (0, 134, 16, 140),
    ):
        canvas.draw_box((x + left, top, x + right, bottom), SILHOUETTE_COLOUR, 3)


def draw_street_lamp(canvas: Canvas) -> None:
    canvas.draw_polygon([(338, 44), (354, 44), (420, 240), (130, 240)], "#FFD58A12")
    canvas.draw_ellipse((10, 204, 420, 272), "#FFD58A16")
    canvas.draw_line([(386, 190), (386, 48), (378, 40), (346, 40)], "#0C1020", 3)
    canvas.draw_glow((346, 44), 28, LAMP_COLOUR)
    canvas.draw_box((335, 40, 357, 46), LAMP_COLOUR, 3)
