from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheave.auth.schemas import UserResponse
from sheave.dependencies import PrincipalDep, ReadContextDep, WriteContextDep
from sheave.pagination import Page
from sheave.users import queries, service
from sheave.users.schemas import ProfileUpdate, UserQuery, UserSummary, UserUpdate

router = APIRouter(tags=["users"])
admin_router = APIRouter(tags=["users"])


@router.patch("/users/me")
async def update_profile(
    body: ProfileUpdate, context: WriteContextDep, principal: PrincipalDep
) -> UserResponse:
    user = await service.update_profile(context, principal.user_id, body)
    return UserResponse.model_validate(user)


@admin_router.get("/users")
async def list_users(
    query: Annotated[UserQuery, Query()], context: ReadContextDep
) -> Page[UserSummary]:
    return await queries.list_users(context, query)


@admin_router.get("/users/{id}")
async def get_user(id: UUID, context: ReadContextDep) -> UserSummary:
    return await queries.get_user(context, id)


@admin_router.patch("/users/{id}")
async def update_user(
    id: UUID, body: UserUpdate, context: WriteContextDep
) -> UserSummary:
    await service.update_user(context, id, body)
    return await queries.get_user(context, id)
