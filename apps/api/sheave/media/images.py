"""Validates and re-encodes uploaded images, which also drops their metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from sheave.errors import ApiError, ContentTooLargeError, InvalidInputError
from sheave.limits import MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS, MEGABYTE

PHOTO_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 480
SIGNATURE_EDGE_PIXELS = 1200
JPEG_QUALITY = 85
# The smallest difference in grey level, out of 255, between ink and paper.
MIN_SIGNATURE_CONTRAST = 64

# A decoded image can take 200 MB, so the thread count bounds the worker's memory.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


@dataclass(frozen=True)
class EncodedPhoto:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


class TooManyPixelsError(InvalidInputError):
    def __init__(self) -> None:
        megapixels = MAX_IMAGE_PIXELS // 1_000_000
        super().__init__(
            "image_too_large", f"An image can have at most {megapixels} megapixels."
        )


async def prepare_photo(content: bytes) -> EncodedPhoto:
    """Return an upright JPEG and its thumbnail."""
    return await asyncio.wrap_future(image_executor.submit(encode_photo, content))


async def prepare_signature(content: bytes) -> bytes:
    """Return a greyscale PNG, or raise 422 if the drawing is blank."""
    return await asyncio.wrap_future(image_executor.submit(encode_signature, content))


def encode_photo(content: bytes) -> EncodedPhoto:
    image = decode_image(content, PHOTO_EDGE_PIXELS)
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return EncodedPhoto(
        content=encode_image(image, "JPEG"),
        thumbnail_content=encode_image(thumbnail, "JPEG"),
        width=image.width,
        height=image.height,
    )


def encode_signature(content: bytes) -> bytes:
    image = decode_image(content, SIGNATURE_EDGE_PIXELS).convert("L")
    grey_levels = [level for level, count in enumerate(image.histogram()) if count]
    if max(grey_levels) - min(grey_levels) < MIN_SIGNATURE_CONTRAST:
        raise InvalidInputError("signature_blank", "Draw a signature in the box.")
    return encode_image(image, "PNG")


def decode_image(content: bytes, max_edge_pixels: int) -> Image.Image:
    """Return the upright pixels on white, scaled down to `max_edge_pixels`."""
    if len(content) > MAX_IMAGE_BYTES:
        raise ContentTooLargeError(
            "content_too_large",
            f"An image can be at most {MAX_IMAGE_BYTES // MEGABYTE} MB.",
        )
    try:
        source = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise TooManyPixelsError
        source.thumbnail((max_edge_pixels, max_edge_pixels))
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    except ApiError:
        raise
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except Exception as error:
        # Pillow's decoders raise many exception types for a corrupt file.
        raise InvalidInputError(
            "image_invalid", "This file is not a readable JPEG, PNG or WebP image."
        ) from error
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=JPEG_QUALITY)
    return buffer.getvalue()
