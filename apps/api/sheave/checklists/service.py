from uuid import UUID

from sheave.checklists.item_ids import resolve_item_ids
from sheave.checklists.queries import get_template
from sheave.checklists.schemas import ChecklistItem, TemplateCreate, TemplateUpdate
from sheave.checklists.starter_templates import build_starter_templates
from sheave.errors import ConflictError
from sheave.firm_context import WriteContext
from sheave.models import ChecklistTemplate, TemplateVersion
from sheave.pluralization import format_count


async def create_template(
    context: WriteContext, request: TemplateCreate
) -> ChecklistTemplate:
    if existing_template := await context.find_record(ChecklistTemplate, request.id):
        # The template may have been edited between a lost response and this retry.
        update = TemplateUpdate(name=request.name, items=request.items)
        await update_template(context, request.id, update)
        return existing_template
    template = ChecklistTemplate(id=request.id, firm_id=context.firm_id)
    items = [ChecklistItem.model_validate(item) for item in request.items]
    await save_version(context, template, request.name, items)
    return template


async def create_starter_templates(context: WriteContext) -> None:
    for request in build_starter_templates():
        await create_template(context, request)


async def update_template(
    context: WriteContext, template_id: UUID, update: TemplateUpdate
) -> None:
    """Add a version, unless `update` equals the current one."""
    current = await get_template(context, template_id)
    name = update.name or current.name
    items = current.items
    if update.items is not None:
        items = resolve_item_ids(update.items, current.items)
    if (name, items) == (current.name, current.items):
        return
    template = await context.get_record(ChecklistTemplate, template_id)
    template.version += 1
    await save_version(context, template, name, items)


async def save_version(
    context: WriteContext,
    template: ChecklistTemplate,
    name: str,
    items: list[ChecklistItem],
) -> None:
    await context.save(template)
    await context.save(
        TemplateVersion(
            firm_id=context.firm_id,
            template_id=template.id,
            version=template.version,
            name=name,
            items=[item.model_dump(mode="json") for item in items],
        )
    )


async def delete_template(context: WriteContext, template_id: UUID) -> None:
    template = await context.get_record(ChecklistTemplate, template_id)
    if template.archived_at is not None:
        return
    current = await get_template(context, template_id)
    if plan_count := current.active_plan_count:
        raise ConflictError(
            "template_in_use",
            f"{current.name} is used by {format_count(plan_count, 'active plan')}. "
            "Give each plan another checklist, or deactivate it, first.",
            {"planCount": plan_count},
        )
    template.archived_at = context.now
    await context.save(template)
