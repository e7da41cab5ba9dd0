from sheave.checklists.schemas import TemplateCreate
from sheave.checklists.starter_templates import build_starter_templates
from sheave.firm_context import WriteContext
from sheave.models import ChecklistTemplate, TemplateVersion


async def create_template(
    context: WriteContext, request: TemplateCreate
) -> ChecklistTemplate:
    template = ChecklistTemplate(id=request.id, firm_id=context.firm_id)
    await context.save(template)
    await context.save(
        TemplateVersion(
            firm_id=context.firm_id,
            template_id=template.id,
            version=template.version,
            name=request.name,
            items=[item.model_dump(mode="json") for item in request.items],
        )
    )
    return template


async def create_starter_templates(context: WriteContext) -> None:
    for request in build_starter_templates():
        await create_template(context, request)
