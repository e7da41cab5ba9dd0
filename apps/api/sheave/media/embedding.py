"""Files that travel inside a document instead of being linked from it."""

from base64 import b64encode
from dataclasses import dataclass, field
from typing import Literal
from uuid import uuid4


def encode_data_url(media_type: str, content: bytes) -> str:
    return f"data:{media_type};base64,{b64encode(content).decode()}"


@dataclass(frozen=True)
class EmbeddedImage:
    name: str
    subtype: Literal["jpeg", "png"]
    content: bytes
    content_id: str = field(default_factory=lambda: f"{uuid4().hex}@sheave")

    def get_data_url(self) -> str:
        return encode_data_url(f"image/{self.subtype}", self.content)

    def get_content_id_url(self) -> str:
        """Return the URL for a mail body. Most mail clients block data URLs."""
        return f"cid:{self.content_id}"
