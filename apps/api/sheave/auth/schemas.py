from typing import Annotated
from uuid import UUID

from pydantic import AliasChoices, Field, StringConstraints

from sheave.models import Role
from sheave.schemas import ApiModel, Email, ShortText

Password = Annotated[str, StringConstraints(min_length=1, max_length=128)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]


class SignUpRequest(ApiModel):
    code: ShortText
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: Password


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
