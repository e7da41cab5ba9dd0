import math

from PIL import Image, ImageDraw, ImageOps


def draw_door_photo() -> Image.Image:
    gradient = Image.linear_gradient("L").resize((1200, 900))
    image = ImageOps.colorize(gradient, "#8E949B", "#34383D")
    canvas = ImageDraw.Draw(image)
    for x in (300, 620, 940):
        canvas.line([(x + 50, 0), (x - 50, 900)], "#24272B", width=26)
    return image


def draw_signature() -> Image.Image:
    image = Image.new("L", (900, 400), "white")
    points = [
        (
            120 + step * 1.6 + 40 * math.cos(step / 9),
            210 - 90 * math.sin(step / 9) * math.cos(step / 70),
        )
        for step in range(400)
    ]
    ImageDraw.Draw(image).line(points, "black", width=5, joint="curve")
    return image
