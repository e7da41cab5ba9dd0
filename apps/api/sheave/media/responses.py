import mimetypes

from fastapi import Response

from sheave.adapters.storage import MediaStorage
from sheave.firm_context import FirmContext


class ImageResponse(Response):
    media_type = "image/*"


async def create_image_response(
    context: FirmContext, storage: MediaStorage, key: str
) -> ImageResponse:
    # Slow storage must not hold a database connection.
    await context.session.close()
    media_type, _ = mimetypes.guess_type(key)
    return ImageResponse(
        await storage.read_file(key),
        media_type=media_type,
        headers={
            "Cache-Control": "private, max-age=31536000, immutable",
            "Vary": "Authorization",
            "X-Content-Type-Options": "nosniff",
        },
    )
