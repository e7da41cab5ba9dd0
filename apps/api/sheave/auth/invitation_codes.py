import hmac
from datetime import timedelta

from pydantic import SecretStr

from sheave.codes import generate_code, normalize_code
from sheave.firm_context import WriteContext
from sheave.models import Invitation, Role

INVITATION_LIFETIME = timedelta(days=7)


def hash_invitation_code(secret: SecretStr, code: str) -> str:
    # A code has only 40 bits, so an unkeyed hash could be reversed by brute force.
    key = secret.get_secret_value().encode()
    return hmac.new(key, normalize_code(code).encode(), "sha256").hexdigest()


async def issue_invitation(
    context: WriteContext,
    secret: SecretStr,
    *,
    email: str,
    role: Role,
    display_name: str = "",
) -> tuple[Invitation, str]:
    """Return a new invitation and its code, which is not stored."""
    code = generate_code()
    invitation = Invitation(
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
