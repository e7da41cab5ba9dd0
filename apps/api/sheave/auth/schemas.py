from typing import Annotated
from uuid import UUID

from pydantic import AliasChoices, Field, StringConstraints

from sheave.models import Role
from sheave.schemas import ApiModel, Email, ShortText

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

Password = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)
]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
]


class SignUpRequest(ApiModel):
    code: ShortText
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: Password


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class UserResponse(ApiModel):
    uid: UUID = Field(validation_alias=AliasChoices("uid", "id"))
    firm_id: UUID
    email: str
    display_name: str
    role: Role
    active: bool


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
