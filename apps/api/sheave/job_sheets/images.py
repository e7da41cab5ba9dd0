"""Loads the images that the mailed copy and the PDF of a job sheet embed."""

import asyncio
import logging
from uuid import UUID

from sqlmodel import col

from sheave.adapters.storage import MediaNotFoundError, MediaStorage
from sheave.firm_context import FirmContext
from sheave.job_sheets.view import SheetView
from sheave.media.embedding import EmbeddedImage
from sheave.models import Photo

logger = logging.getLogger(__name__)

# Bounds the size of a mail. The sheet says where it omits photos.
MAX_EMBEDDED_PHOTOS = 100


async def load_sheet_images(
    context: FirmContext, storage: MediaStorage, sheet: SheetView
) -> dict[UUID, EmbeddedImage]:
    """Return thumbnails and the signature by record id. Closes `context.session`."""
    photo_ids = sheet.photo_ids[:MAX_EMBEDDED_PHOTOS]
    photos = await context.session.exec(
        context.select_records(Photo).where(col(Photo.id).in_(photo_ids))
    )
    thumbnail_keys = {photo.id: photo.thumbnail_key for photo in photos}
    # Slow storage must not hold a database connection.
    await context.session.close()

    thumbnails = await asyncio.gather(
        *(read_thumbnail(storage, thumbnail_keys[photo_id]) for photo_id in photo_ids)
    )
    images = {
        photo_id: EmbeddedImage(f"photo-{index + 1}", "jpeg", thumbnail)
        for index, photo_id in enumerate(photo_ids)
        if (thumbnail := thumbnails[index]) is not None
    }
    if sheet.signature is not None:
        content = await storage.read_file(sheet.signature.image_key)
        images[sheet.signature.id] = EmbeddedImage("signature", "png", content)
    return images


async def read_thumbnail(storage: MediaStorage, key: str) -> bytes | None:
    """Return None for a missing file, so that the rest of the sheet stays readable."""
    try:
        return await storage.read_file(key)
    except MediaNotFoundError:
        logger.exception("job sheet omits a missing thumbnail")
        return None
