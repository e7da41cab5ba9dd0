from uuid import UUID

import sqlalchemy as sa
from pydantic import SecretStr
from sqlmodel import col

from sheave.auth.invitation_codes import (
    derive_first_code,
    hash_invitation_code,
    issue_invitation,
    match_outstanding_invitations,
    replace_invitation_code,
)
from sheave.errors import ConflictError
from sheave.firm_context import FirmContext, WriteContext
from sheave.invitations.schemas import (
    InvitationCreate,
    InvitationState,
    IssuedInvitation,
)
from sheave.models import Invitation, MailState, User


async def create_invitation(
    context: WriteContext, secret: SecretStr, request: InvitationCreate
) -> tuple[IssuedInvitation, bool]:
    """Return the invitation with a usable code, and whether that code is a repeat."""
    await require_no_account(context, request.email)
    values = request.model_dump(exclude={"id"})
    invitation = await context.find_record(Invitation, request.id)
    if invitation is None:
        invitation, code = await issue_invitation(
            context, secret, invitation_id=request.id, **values
        )
    else:
        require_outstanding(invitation)
        code = derive_first_code(secret, invitation.id)
        if (
            invitation.model_dump(include=set(values)) == values
            and invitation.code_hash == hash_invitation_code(secret, code)
            and invitation.expires_at > context.now
        ):
            return build_issued_invitation(invitation, code), True
        # The form was corrected before the retry, or the first code no longer works.
        invitation.sqlmodel_update(values)
        code = await replace_invitation_code(context, secret, invitation)

    await revoke_other_invitations(context, invitation)
    invitation.mail_state = MailState.SENDING
    await context.save(invitation)
    return build_issued_invitation(invitation, code), False


async def resend_invitation(
    context: WriteContext, secret: SecretStr, invitation_id: UUID
) -> IssuedInvitation:
    invitation = await context.get_record(Invitation, invitation_id)
    require_outstanding(invitation)
    invitation.mail_state = MailState.SENDING
    code = await replace_invitation_code(context, secret, invitation)
    return build_issued_invitation(invitation, code)


async def revoke_invitation(context: WriteContext, invitation_id: UUID) -> None:
    invitation = await context.get_record(Invitation, invitation_id)
    if invitation.revoked_at is None:
        require_outstanding(invitation)
        invitation.revoked_at = context.now
        await context.save(invitation)


async def revoke_other_invitations(
    context: WriteContext, invitation: Invitation
) -> None:
    """Keep one code per address, so that an earlier role cannot still be claimed."""
    await context.session.exec(
        sa.update(Invitation)
        .where(
            context.match_firm(Invitation),
            match_outstanding_invitations(),
            col(Invitation.email) == invitation.email,
            col(Invitation.id) != invitation.id,
        )
        .values(revoked_at=context.now)
    )


async def require_no_account(context: FirmContext, email: str) -> None:
    # An account in another firm is reported only at sign-up.
    statement = context.select_records(User).where(User.email == email)
    user = (await context.session.exec(statement)).first()
    if user is not None:
        advice = "" if user.active else " Reactivate it instead."
        raise ConflictError(
            "email_taken", f"{email} already has an account in your firm.{advice}"
        )


def require_outstanding(invitation: Invitation) -> None:
    if invitation.used_at is not None:
        raise ConflictError("invitation_used", "This invitation has already been used.")
    if invitation.revoked_at is not None:
        raise ConflictError("invitation_revoked", "This invitation has been revoked.")


def build_issued_invitation(invitation: Invitation, code: str) -> IssuedInvitation:
    return IssuedInvitation(
        **invitation.model_dump(), state=InvitationState.PENDING, code=code
    )
