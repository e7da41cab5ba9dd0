"""Mailed links whose token is the only credential."""

import hashlib

from sheave.errors import ApiError
from sheave.models import Firm
from sheave.settings import Settings


class UnusableLinkError(ApiError):
    """`code` names the template under templates/pages that explains the refusal."""

    status_code = 410

    def __init__(self, code: str, firm: Firm | None = None) -> None:
        super().__init__(code, "This link cannot be used.")
        # A copy, because a rollback expires the attributes of `firm`.
        self.firm = firm.model_dump(include={"name", "phone"}) if firm else None


class UnknownLinkError(UnusableLinkError):
    status_code = 404


def hash_link_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def build_public_url(settings: Settings, path: str) -> str:
    return str(settings.public_url).rstrip("/") + path
