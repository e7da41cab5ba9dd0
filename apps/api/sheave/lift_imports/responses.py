from openpyxl.utils import get_column_letter

from sheave.lift_imports.columns import list_field_matches
from sheave.lift_imports.limits import MAX_LISTED_PROBLEMS
from sheave.lift_imports.parsing import ParsedFile
from sheave.lift_imports.problems import Problem
from sheave.lift_imports.records import RegistryChanges
from sheave.lift_imports.schemas import (
    ImportColumn,
    ImportPreview,
    ImportProblem,
    ImportSummary,
)
from sheave.lift_imports.tables import Table
from sheave.limits import MAX_NAME_LENGTH

SAMPLE_VALUE_COUNT = 3
SAMPLED_ROW_COUNT = 200


def build_summary(
    file: ParsedFile, changes: RegistryChanges, problems: list[Problem]
) -> ImportSummary:
    return ImportSummary(
        row_count=len(file.table.rows),
        skipped_row_count=sum(
            lift_type.row_count
            for lift_type in file.lift_types
            if lift_type.mapping == "skip"
        ),
        invalid_row_count=len(
            {problem.row_number for problem in problems if problem.scope == "row"}
        ),
        lifts=changes.lifts.count_records(),
        buildings=changes.buildings.count_records(),
        contacts=changes.contacts.count_records(),
        problem_count=len(problems),
        problems=locate_problems(file, problems[:MAX_LISTED_PROBLEMS]),
    )


def build_preview(file: ParsedFile, summary: ImportSummary) -> ImportPreview:
    return ImportPreview(
        **dict(summary),
        open_questions=file.open_questions,
        sheet_names=file.table.sheet_names,
        sheet_name=file.table.sheet_name,
        header_row_number=file.table.header.number,
        columns=list_columns(file.table),
        fields=list_field_matches(file.table.header.cells, file.column_indexes),
        lift_types=file.lift_types,
        date_order=file.date_order,
        ambiguous_date=file.ambiguous_date,
    )


def locate_problems(file: ParsedFile, problems: list[Problem]) -> list[ImportProblem]:
    rows = {row.number: row for row in file.table.rows}
    located_problems = []
    for problem in problems:
        column_index = file.column_indexes.get(problem.field) if problem.field else None
        located_problems.append(
            ImportProblem(
                row_number=problem.row_number,
                column_index=column_index,
                field=problem.field,
                text=rows[problem.row_number].get_text(column_index)[:MAX_NAME_LENGTH],
                message=problem.message,
                scope=problem.scope,
            )
        )
    return located_problems


def list_columns(table: Table) -> list[ImportColumn]:
    return [
        ImportColumn(
            index=index,
            letter=get_column_letter(index + 1),
            header=header[:MAX_NAME_LENGTH],
            sample_values=list_sample_values(table, index),
        )
        for index, header in enumerate(table.header.cells)
    ]


def list_sample_values(table: Table, column_index: int) -> list[str]:
    texts = (row.get_text(column_index) for row in table.rows[:SAMPLED_ROW_COUNT])
    distinct_texts = dict.fromkeys(text[:MAX_NAME_LENGTH] for text in texts if text)
    return list(distinct_texts)[:SAMPLE_VALUE_COUNT]
