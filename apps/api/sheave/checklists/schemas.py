from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from sheave.limits import MAX_TEMPLATE_ITEMS
from sheave.schemas import ApiModel, Name, Omittable, PatchModel


class ChecklistItem(ApiModel):
    item_id: UUID
    section: str
    text: str
    requires_photo_on_fail: bool


class ChecklistItemInput(ApiModel):
    item_id: UUID = Field(default_factory=uuid4)
    section: Name
    text: Name
    requires_photo_on_fail: bool = False


def reject_duplicate_item_ids(
    items: list[ChecklistItemInput],
) -> list[ChecklistItemInput]:
    if len({item.item_id for item in items}) < len(items):
        raise ValueError("each itemId must be unique within the template")
    return items


TemplateItems = Annotated[
    list[ChecklistItemInput],
    Field(min_length=1, max_length=MAX_TEMPLATE_ITEMS),
    AfterValidator(reject_duplicate_item_ids),
]


class TemplateCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    items: TemplateItems


class TemplateUpdate(PatchModel):
    """`items` replaces the whole list. Send the `itemId` of each item that stays."""

    name: Omittable[Name] = None
    items: Omittable[TemplateItems] = None


class TemplateResponse(ApiModel):
    """One version of a checklist template. `id` is the template's."""

    id: UUID
    firm_id: UUID
    version: int
    name: str
    items: list[ChecklistItem]


class TemplateDetailResponse(TemplateResponse):
    """The current version of a checklist template."""

    active_plan_count: int
