from sheave.schemas import ApiModel, Email


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetResponse(ApiModel):
    """The same whether or not `email` has an account."""

    email: str
