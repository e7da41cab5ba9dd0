from datetime import datetime, timedelta
from uuid import UUID, uuid4

import sqlalchemy as sa
from pydantic import SecretStr
from sqlmodel import col

from sheave.auth.digests import compute_keyed_digest
from sheave.codes import CODE_LENGTH, CROCKFORD_ALPHABET, generate_code, normalize_code
from sheave.firm_context import WriteContext
from sheave.models import Invitation, Role

INVITATION_LIFETIME = timedelta(days=7)


def match_outstanding_invitations() -> sa.ColumnElement[bool]:
    """Match those that are neither used nor revoked, even if they have expired."""
    return col(Invitation.used_at).is_(None) & col(Invitation.revoked_at).is_(None)


def match_usable_invitations(now: datetime) -> sa.ColumnElement[bool]:
    return match_outstanding_invitations() & (col(Invitation.expires_at) > now)


def hash_invitation_code(secret: SecretStr, code: str) -> str:
    # A code has only 40 bits, so an unkeyed hash could be reversed by brute force.
    return compute_keyed_digest(secret, normalize_code(code)).hex()


def derive_first_code(secret: SecretStr, invitation_id: UUID) -> str:
    """Derive the code, so that a repeated request can return it without storing it."""
    digest = compute_keyed_digest(secret, f"invitation {invitation_id}")
    return "".join(
        CROCKFORD_ALPHABET[byte % len(CROCKFORD_ALPHABET)]
        for byte in digest[:CODE_LENGTH]
    )


async def issue_invitation(
    context: WriteContext,
    secret: SecretStr,
    *,
    email: str,
    role: Role,
    display_name: str = "",
    invitation_id: UUID | None = None,
) -> tuple[Invitation, str]:
    """Return a new invitation and its code, which is not stored."""
    invitation_id = invitation_id or uuid4()
    code = derive_first_code(secret, invitation_id)
    invitation = Invitation(
        id=invitation_id,
        firm_id=context.firm_id,
        code_hash=hash_invitation_code(secret, code),
        email=email,
        display_name=display_name,
        role=role,
        issued_at=context.now,
        expires_at=context.now + INVITATION_LIFETIME,
    )
    await context.save(invitation)
    return invitation, code


async def replace_invitation_code(
    context: WriteContext, secret: SecretStr, invitation: Invitation
) -> str:
    """Invalidate the invitation's code, and return a new one with a full lifetime."""
    code = generate_code()
    invitation.code_hash = hash_invitation_code(secret, code)
    invitation.issued_at = context.now
    invitation.expires_at = context.now + INVITATION_LIFETIME
    await context.save(invitation)
    return code
