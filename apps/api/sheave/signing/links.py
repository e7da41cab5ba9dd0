"""Signing links: their tokens, and whether one may still be used."""

from base64 import urlsafe_b64encode
from dataclasses import dataclass
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import select

from sheave.auth.digests import compute_keyed_digest
from sheave.auth.links import (
    UnknownLinkError,
    UnusableLinkError,
    build_public_url,
    hash_link_token,
)
from sheave.firm_context import FirmContext, begin_read
from sheave.models import Firm, Job, SignRequest, SignRequestState
from sheave.services import Services
from sheave.settings import Settings

USED_STATES = (SignRequestState.APPROVED, SignRequestState.DECLINED)


@dataclass(frozen=True)
class SigningLink:
    sign_request: SignRequest
    job: Job
    firm: Firm
    is_expired: bool

    @property
    def is_used(self) -> bool:
        return self.sign_request.state in USED_STATES

    def require_usable(self) -> None:
        if self.sign_request.state == SignRequestState.APPROVED:
            raise UnusableLinkError("sign_link_used_to_approve", self.firm)
        if self.sign_request.state == SignRequestState.DECLINED:
            raise UnusableLinkError("sign_link_used_to_decline", self.firm)
        if self.job.signed_at is not None:
            raise UnusableLinkError("sign_link_already_signed", self.firm)
        if self.is_expired:
            raise UnusableLinkError("sign_link_expired", self.firm)
        if self.sign_request.state != SignRequestState.PENDING:
            raise UnusableLinkError("sign_link_replaced", self.firm)


def derive_signing_token(secret: SecretStr, sign_request_id: UUID) -> str:
    """Derive the token, so that a repeated request can return it without storing it."""
    digest = compute_keyed_digest(secret, f"sign request {sign_request_id}")
    return urlsafe_b64encode(digest).decode().rstrip("=")


def build_signing_url(settings: Settings, sign_request_id: UUID) -> str:
    token = derive_signing_token(settings.jwt_secret, sign_request_id)
    return build_public_url(settings, f"/sign/{token}")


async def authenticate_signing_token(services: Services, token: str) -> SigningLink:
    """Return the link of `token`, usable or not, or raise 404."""
    statement = select(SignRequest).where(
        SignRequest.token_hash == hash_link_token(token)
    )
    async with services.database.open_read_session() as session:
        sign_request = (await session.exec(statement)).first()
    if sign_request is None:
        raise UnknownLinkError("sign_link_unknown")
    async with begin_read(services, sign_request.firm_id) as context:
        return await get_signing_link(context, sign_request.id)


async def get_signing_link(context: FirmContext, sign_request_id: UUID) -> SigningLink:
    sign_request = await context.get_record(SignRequest, sign_request_id)
    return SigningLink(
        sign_request=sign_request,
        job=await context.get_record(Job, sign_request.job_id),
        firm=await context.get_firm(),
        # The stored state lags the clock until the scheduled clean-up runs.
        is_expired=sign_request.expires_at <= context.now,
    )
