from fastapi import APIRouter

from sheave.auth.schemas import UserResponse
from sheave.dependencies import PrincipalDep, WriteContextDep
from sheave.users import service
from sheave.users.schemas import ProfileUpdate

router = APIRouter(tags=["users"])


@router.patch("/users/me")
async def update_profile(
    body: ProfileUpdate, context: WriteContextDep, principal: PrincipalDep
) -> UserResponse:
    user = await service.update_profile(context, principal.user_id, body)
    return UserResponse.model_validate(user)
