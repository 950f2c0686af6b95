"""Offering `aggregate_table` to the model, and turning its results into sources."""

import asyncio
import json
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from pydantic import Field, ValidationError

from kastl.accounts.models import User
from kastl.assistant.completion import ToolCall
from kastl.assistant.page_selection import PageTextReader
from kastl.assistant.sources import Source
from kastl.assistant.tables.aggregation import aggregate_table
from kastl.assistant.tables.cache import load_cached_tables
from kastl.assistant.tables.description import describe_tables
from kastl.assistant.tables.excerpt import quote_rows
from kastl.assistant.tables.schemas import (
    TOOL_DESCRIPTION,
    TOOL_NAME,
    AggregateArguments,
    AggregateResult,
    TableError,
)
from kastl.assistant.tables.table import Table
from kastl.assistant.tokens import estimate_token_count, take_within_budget
from kastl.context import AppContext
from kastl.documents.derived_blobs import has_workbook
from kastl.drive.models import DriveItem

MAX_SPREADSHEET_COUNT = 5


class ToolArguments(AggregateArguments):
    spreadsheet: int = Field(description="The number of the spreadsheet")


TOOL_DEFINITION = {
    "type": "function",
    "function": {
        "name": TOOL_NAME,
        "description": TOOL_DESCRIPTION,
        "parameters": ToolArguments.model_json_schema(),
    },
}


@dataclass(frozen=True)
class Spreadsheet:
    file: DriveItem
    tables: list[Table]
    page_texts: list[str]
    # One line of JSON for the prompt.
    description: str


async def load_spreadsheets(
    context: AppContext,
    user: User,
    files: Sequence[DriveItem],
    read_page_texts: PageTextReader,
    token_budget: int,
) -> list[Spreadsheet]:
    spreadsheets: list[Spreadsheet] = []
    files_by_id = {file.id: file for file in files if has_workbook(file)}
    for file in islice(files_by_id.values(), MAX_SPREADSHEET_COUNT):
        fields: dict[str, object] = {"spreadsheet": len(spreadsheets) + 1, "file": file.name}
        try:
            tables = await load_cached_tables(context, user, file)
        except TableError as error:
            tables = []
            fields["error"] = str(error)
        lines = describe_tables(tables).split("\n") if tables else []
        lines = take_within_budget(lines, estimate_token_count, token_budget)
        fields |= {"table_count": len(tables), "tables": list(map(json.loads, lines))}
        description = json.dumps(fields, ensure_ascii=False)
        token_budget -= estimate_token_count(description)
        page_texts = await asyncio.to_thread(read_page_texts, file)
        spreadsheets.append(Spreadsheet(file, tables, page_texts, description))
    return spreadsheets


def create_result_source(spreadsheet: Spreadsheet, result: AggregateResult) -> Source:
    """Cite the cell range, and quote rows that went into the result."""
    page, text = quote_rows(spreadsheet.page_texts, spreadsheet.tables, result.sample)
    return Source(
        title=spreadsheet.file.name,
        text=text,
        file=spreadsheet.file,
        page=page,
        sheet_range=f"{result.sheet}!{result.cell_range}",
    )


def run_tool_call(
    spreadsheets: Sequence[Spreadsheet], tool_call: ToolCall, source_number: int
) -> tuple[str, Source | None]:
    """Return the tool message, and the source that it calls `source_number`. Blocks."""
    try:
        if tool_call.name != TOOL_NAME:
            raise TableError(f"unknown tool name={tool_call.name}")
        arguments = ToolArguments.model_validate_json(tool_call.arguments)
        if not 1 <= arguments.spreadsheet <= len(spreadsheets):
            raise TableError(f"unknown spreadsheet={arguments.spreadsheet}")
        spreadsheet = spreadsheets[arguments.spreadsheet - 1]
        result = aggregate_table(spreadsheet.tables, arguments)
    except (TableError, ValidationError) as error:
        return json.dumps({"error": str(error)}, ensure_ascii=False), None
    fields = {"source": source_number, **result.model_dump(exclude_defaults=True)}
    return json.dumps(fields, ensure_ascii=False), create_result_source(spreadsheet, result)
