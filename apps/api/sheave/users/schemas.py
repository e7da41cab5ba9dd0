from sheave.auth.schemas import UserResponse
from sheave.models import Role
from sheave.pagination import SearchQuery
from sheave.schemas import ApiModel, CalendarDate, Name, Omittable, PatchModel


class ProfileUpdate(ApiModel):
    display_name: Name


class UserQuery(SearchQuery):
    active: bool | None = None
    date: CalendarDate | None = None


class UserUpdate(PatchModel):
    role: Omittable[Role] = None
    active: Omittable[bool] = None


class UserSummary(UserResponse):
    """A user with their workload. `dayJobCount` is null unless `date` is given."""

    unclosed_job_count: int
    day_job_count: int | None
