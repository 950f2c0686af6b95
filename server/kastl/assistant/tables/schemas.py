"""Arguments, result and error of the `aggregate_table` tool. The model reads the descriptions."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field, SkipValidation

from kastl.assistant.tables.dates import DateOrder
from kastl.assistant.tables.numbers import DecimalSeparator
from kastl.assistant.tables.table import RowSample

TOOL_NAME = "aggregate_table"
TOOL_DESCRIPTION = (
    "Compute an exact sum, count, average, minimum or maximum over every row of a spreadsheet "
    "table. Total and subtotal rows are excluded automatically. In the answer, state the sheet, "
    "the cell range, the excluded rows and the notes of the result, and "
    "value_without_suspected_rows if it is present."
)

Operation = Literal["sum", "count", "average", "minimum", "maximum"]
Period = Literal["day", "month", "quarter", "year"]


class TableError(Exception):
    """The message is a tool result for the model. It can quote cells, so it is never logged."""


class RowFilter(BaseModel):
    model_config = ConfigDict(extra="forbid", coerce_numbers_to_str=True)

    column: str
    operator: Literal["eq", "ne", "gt", "gte", "lt", "lte", "contains", "empty", "not_empty"]
    value: str = Field(
        default="",
        description="Text, a number such as 1234.5, or a date as YYYY, YYYY-MM or YYYY-MM-DD",
    )


class AggregateArguments(BaseModel):
    # A misspelled key such as "filter" would otherwise produce the unfiltered result.
    model_config = ConfigDict(extra="forbid", coerce_numbers_to_str=True)

    table: str | None = Field(default=None, description="Table name; optional for a single table")
    operation: Operation
    column: str | None = Field(default=None, description="Column name; omit it to count rows")
    filters: list[RowFilter] = Field(default=[], max_length=10, description="All must match")
    group_by: str | None = Field(default=None, description="Column name")
    group_period: Period | None = Field(default=None, description="If group_by contains dates")
    decimal_separator: DecimalSeparator | None = Field(
        default=None, description="Only after an error about an ambiguous number"
    )
    date_order: DateOrder | None = Field(
        default=None, description="Only after an error about an ambiguous date"
    )


class GroupResult(BaseModel):
    key: str
    value: str | None
    row_count: int


class ExcludedRows(BaseModel):
    reason: str
    row_count: int
    examples: list[str]


class AggregateResult(BaseModel):
    sheet: str
    cell_range: str
    operation: Operation
    column: str | None
    value: str | None
    value_without_suspected_rows: str | None = None
    unit: str = ""
    row_count: int
    groups: list[GroupResult] = []
    excluded_rows: list[ExcludedRows] = []
    notes: list[str] = []
    # For the citation. The model does not receive it.
    sample: SkipValidation[RowSample] = Field(exclude=True, repr=False)
