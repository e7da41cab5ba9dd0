from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_jpeg(size=(640, 480), **options):
    return encode_image(Image.new("RGB", size, "grey"), "JPEG", **options)


@cache
def create_signature_png():
    image = Image.new("RGBA", (600, 300))
    ImageDraw.Draw(image).line([(50, 200), (200, 80), (500, 220)], "black", width=4)
    return encode_image(image, "PNG")


def create_blank_png():
    return encode_image(Image.new("RGBA", (600, 300)), "PNG")
