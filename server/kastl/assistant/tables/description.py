"""Short descriptions of tables and rows for the model."""

import json

from kastl.assistant.markdown import truncate_text
from kastl.assistant.tables.cells import CellValue, format_cell
from kastl.assistant.tables.table import Column, Row, Table

MAX_TABLE_COUNT = 20
MAX_COLUMN_COUNT = 50
MAX_VALUE_LENGTH = 60
MAX_ROW_LENGTH = 120
SAMPLE_COUNT = 4


def describe_value(value: CellValue) -> str:
    return truncate_text(format_cell(value), MAX_VALUE_LENGTH)


def describe_row(row: Row) -> str:
    values = " | ".join(map(describe_value, row.cells.values()))
    return f"row {row.number}: {truncate_text(values, MAX_ROW_LENGTH)}"


def list_samples(table: Table, column: Column) -> list[str]:
    samples: dict[CellValue, None] = {}
    for row in table.rows:
        if column.number in row.cells:
            samples[row.cells[column.number]] = None
        if len(samples) == SAMPLE_COUNT:
            break
    return list(map(describe_value, samples))


def describe_table(table: Table) -> dict[str, object]:
    description: dict[str, object] = {
        "table": table.name,
        "range": table.cell_range,
        "row_count": len(table.rows),
        "columns": [
            {"name": column.name, "type": column.cell_type, "samples": list_samples(table, column)}
            for column in table.columns[:MAX_COLUMN_COUNT]
        ],
    }
    if len(table.columns) > MAX_COLUMN_COUNT:
        description["omitted_column_count"] = len(table.columns) - MAX_COLUMN_COUNT
    return description


def describe_tables(tables: list[Table]) -> str:
    """Return one JSON object a line."""
    descriptions = [describe_table(table) for table in tables[:MAX_TABLE_COUNT]]
    if len(tables) > MAX_TABLE_COUNT:
        descriptions[-1]["omitted_table_count"] = len(tables) - MAX_TABLE_COUNT
    return "\n".join(json.dumps(description, ensure_ascii=False) for description in descriptions)
