"""Builds the part of the response that all kinds of import share."""

from typing import Any

from app.imports.cells import format_cell
from app.imports.columns import list_fields
from app.imports.outcomes import Problem
from app.imports.schemas import FieldMatch, FileColumn, ImportProblem
from app.imports.tables import Table

MAX_LISTED_CHANGES = 200
MAX_LISTED_PROBLEMS = 1000
MAX_VALUE_LENGTH = 100
SAMPLE_ROW_COUNT = 50


def build_report_fields(table: Table) -> dict[str, Any]:
    """Return the fields of ImportReport."""
    outcome = table.outcome
    invalid_rows = {error.row for error in outcome.errors}
    warnings = [warning for warning in outcome.warnings if warning.row not in invalid_rows]
    return {
        "created_count": len(outcome.created),
        "updated_count": len(outcome.updated),
        "unchanged_count": outcome.unchanged_count,
        "invalid_row_count": table.invalid_row_count,
        "created": [change._asdict() for change in outcome.created[:MAX_LISTED_CHANGES]],
        "updated": [change._asdict() for change in outcome.updated[:MAX_LISTED_CHANGES]],
        "error_count": len(outcome.errors),
        "warning_count": len(warnings),
        "errors": list_problems(table, outcome.errors),
        "warnings": list_problems(table, warnings),
        "columns": [describe_column(table, index) for index in range(len(table.headers))],
        "mapping": [
            FieldMatch(field=field, column_index=table.mapping.get(field))
            for field in list_fields(table.kind)
        ],
        "ambiguous_date": table.dates.ambiguous_text,
        "ambiguous_number": table.numbers.ambiguous_text,
    }


def list_problems(table: Table, problems: list[Problem]) -> list[ImportProblem]:
    headers = {
        field: table.headers[index][:MAX_VALUE_LENGTH] for field, index in table.mapping.items()
    }
    return [
        ImportProblem(
            row=problem.row,
            column=headers.get(problem.field) if problem.field else None,
            field=problem.field,
            code=problem.code,
            value=problem.value[:MAX_VALUE_LENGTH],
            first_row=problem.first_row,
        )
        for problem in sorted(problems, key=lambda problem: problem.row)[:MAX_LISTED_PROBLEMS]
    ]


def describe_column(table: Table, index: int) -> FileColumn:
    values = (format_cell(row.get_cell(index)) for row in table.rows[:SAMPLE_ROW_COUNT])
    return FileColumn(
        header=table.headers[index][:MAX_VALUE_LENGTH],
        sample=next(filter(None, values), "")[:MAX_VALUE_LENGTH],
    )
