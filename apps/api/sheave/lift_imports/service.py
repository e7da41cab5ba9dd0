import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sheave.errors import ContentTooLargeError, InvalidInputError
from sheave.firm_context import FirmContext, begin_write
from sheave.lift_imports.parsing import ParsedFile, parse_file
from sheave.lift_imports.persistence import (
    load_registry,
    save_changes,
    update_planner_statistics,
)
from sheave.lift_imports.reconciliation import reconcile_file
from sheave.lift_imports.records import RegistryChanges
from sheave.lift_imports.responses import build_preview, build_summary
from sheave.lift_imports.schemas import (
    ImportOptions,
    ImportPreview,
    ImportQuestion,
    ImportSummary,
)
from sheave.limits import MAX_IMPORT_BYTES, MEGABYTE
from sheave.pluralization import format_count
from sheave.services import Services

MIN_LIFTS_TO_ANALYZE = 1000
QUESTION_MESSAGES = {
    ImportQuestion.COLUMNS: "Choose the columns for Lift, Building, Address and Type.",
    ImportQuestion.LIFT_TYPES: "Match each of the file’s lift types, or skip its rows.",
    ImportQuestion.DATE_ORDER: "Choose whether dates have the day or the month first.",
}

# Parsing holds the GIL, so a second thread would only take time from the event loop.
parser_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="lift-import")


async def preview_import(
    context: FirmContext, content: bytes, options: ImportOptions
) -> ImportPreview:
    file = await parse_upload(content, options)
    _, summary = await compute_changes(context, file)
    return build_preview(file, summary)


async def import_lifts(
    services: Services, firm_id: UUID, content: bytes, options: ImportOptions
) -> ImportSummary:
    file = await parse_upload(content, options)
    if file.open_questions:
        raise InvalidInputError(
            "import_incomplete",
            QUESTION_MESSAGES[file.open_questions[0]],
            {"openQuestions": [question.value for question in file.open_questions]},
        )
    async with begin_write(services, firm_id) as context:
        changes, summary = await compute_changes(context, file)
        if summary.problems and not options.skip_problems:
            problem = summary.problems[0]
            raise InvalidInputError(
                "import_has_problems",
                f"This file has {format_count(summary.problem_count, 'problem')}, so "
                f"nothing was imported. Row {problem.row_number}: {problem.message}",
                {"problemCount": summary.problem_count},
            )
        await save_changes(context, changes)
    if summary.lifts.new_count >= MIN_LIFTS_TO_ANALYZE:
        await update_planner_statistics(services.database)
    return summary


async def parse_upload(content: bytes, options: ImportOptions) -> ParsedFile:
    if len(content) > MAX_IMPORT_BYTES:
        raise ContentTooLargeError(
            "content_too_large",
            f"A file can be at most {MAX_IMPORT_BYTES // MEGABYTE} MB. "
            "Split it and import each part.",
        )
    return await asyncio.wrap_future(
        parser_executor.submit(parse_file, content, options)
    )


async def compute_changes(
    context: FirmContext, file: ParsedFile
) -> tuple[RegistryChanges, ImportSummary]:
    registry = await load_registry(context)
    # In `parser_executor`, the firm's lock would be held while other files are parsed.
    changes, problems = await asyncio.to_thread(reconcile_file, file, registry)
    return changes, build_summary(file, changes, problems)
