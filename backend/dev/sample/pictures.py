"""The sample's pictures and 360° panoramas, drawn in code."""

import io
import random
from collections.abc import Callable
from functools import cache, partial
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageOps

# The database cannot know the dev API's address, so the dev entry substitutes it for this one.
PICTURE_BASE_URL = "https://pictures.invalid/"

PHOTO_SIZE = (1440, 960)
PANORAMA_SIZE = (4096, 2048)


class Palette(NamedTuple):
    zenith: str
    horizon: str
    hills: str
    towers: tuple[str, ...]
    windows: str
    ground: str


DAY = Palette(
    "#3f8fd8", "#dff0fa", "#6f9f8c", ("#8fa6b8", "#c9d3d9", "#5f7d96"), "#eef6fb", "#2b6f8f"
)
DUSK = Palette(
    "#3b3a78", "#ffb27a", "#6a4f78", ("#3a3355", "#4c4068", "#2b2745"), "#ffd98a", "#2a2c55"
)
NIGHT = Palette(
    "#060b22", "#27407a", "#111c3a", ("#0d1530", "#182548", "#223260"), "#ffe28f", "#070d20"
)
STREET = DAY._replace(towers=("#d9a58b", "#e8d6b3", "#9dbfb4"), windows="#44566b", ground="#55595f")


def make_picture_url(name: str) -> str:
    return f"{PICTURE_BASE_URL}{name}.jpg"


@cache
def render_picture(name: str) -> bytes:
    """Return the JPEG of a name in `PICTURES`."""
    buffer = io.BytesIO()
    PICTURES[name]().save(buffer, "JPEG", quality=88)
    return buffer.getvalue()


def _fill_gradient(size: tuple[int, int], top: str, bottom: str) -> Image.Image:
    return ImageOps.colorize(Image.linear_gradient("L").resize(size), top, bottom)


def _draw_city(size: tuple[int, int], palette: Palette, horizon_share: float) -> Image.Image:
    """Draw towers before hills, mirrored in the water or road below. The two edges join up."""
    width, height = size
    horizon = round(height * horizon_share)
    skyline = _fill_gradient((width, horizon), palette.zenith, palette.horizon)
    draw, generator = ImageDraw.Draw(skyline), random.Random(width)
    ridge = [(x, horizon - generator.randint(200, 330)) for x in range(240, width - 120, 240)]
    edge = horizon - 220
    draw.polygon([(0, horizon), (0, edge), *ridge, (width, edge), (width, horizon)], palette.hills)
    for left in range(0, width - 63, 64):
        top = horizon - generator.choice([110, 150, 190, 240, 300, 420])
        draw.rectangle((left + 2, top, left + 60, horizon), generator.choice(palette.towers))
        for y in range(top + 12, horizon - 12, 18):
            for x in range(left + 9, left + 54, 12):
                if generator.random() < 0.55:
                    draw.rectangle((x, y, x + 6, y + 8), palette.windows)

    ground = Image.new("RGB", (width, height - horizon), palette.ground)
    picture = Image.new("RGB", size)
    picture.paste(skyline)
    picture.paste(
        Image.blend(ground, ImageOps.flip(skyline).resize(ground.size), 0.2), (0, horizon)
    )
    return picture


def _draw_cafe() -> Image.Image:
    picture = _fill_gradient(PHOTO_SIZE, "#c58f5c", "#8d5a34")
    draw = ImageDraw.Draw(picture)
    for y in range(120, PHOTO_SIZE[1], 160):
        draw.line((0, y, PHOTO_SIZE[0], y), "#7d4f2d", 3)
    draw.circle((735, 500), 335, "#6b4226")
    draw.circle((720, 480), 330, "#f4efe6")
    draw.rounded_rectangle((900, 435, 1090, 525), 45, "#2f7f79")
    for radius, colour in ((240, "#2f7f79"), (220, "#fbf8f1"), (196, "#8a4f24"), (170, "#b9793f")):
        draw.circle((720, 480), radius, colour)
    for y, radius in ((540, 86), (470, 64), (415, 42)):
        draw.circle((720, y), radius, "#fbf3e2", outline="#b9793f", width=7)
    return picture


def _draw_garden() -> Image.Image:
    picture = _fill_gradient(PHOTO_SIZE, DAY.zenith, "#ffffff")
    draw, generator = ImageDraw.Draw(picture), random.Random(0)
    draw.rectangle((0, 620, *PHOTO_SIZE), "#7db564")
    draw.ellipse((260, 720, 1180, 920), "#6fb7d6")
    for x in range(40, PHOTO_SIZE[0], 170):
        crown_y = generator.randint(340, 470)
        draw.rectangle((x - 10, crown_y, x + 10, 660), "#6b4a32")
        for _ in range(7):
            centre = (x + generator.randint(-65, 65), crown_y + generator.randint(-65, 55))
            draw.circle(centre, 62, generator.choice(["#2f7045", "#3f8a50", "#5aa35b"]))
    return picture


PICTURES: dict[str, Callable[[], Image.Image]] = {
    "harbour-day": partial(_draw_city, PHOTO_SIZE, DAY, 0.66),
    "harbour-dusk": partial(_draw_city, PHOTO_SIZE, DUSK, 0.66),
    "harbour-night": partial(_draw_city, PHOTO_SIZE, NIGHT, 0.66),
    "street": partial(_draw_city, PHOTO_SIZE, STREET, 0.8),
    "cafe": _draw_cafe,
    "garden": _draw_garden,
    "panorama-day": partial(_draw_city, PANORAMA_SIZE, STREET, 0.5),
    "panorama-dusk": partial(_draw_city, PANORAMA_SIZE, DUSK, 0.5),
}
