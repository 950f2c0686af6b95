"""The `aggregate_table` tool."""

from collections.abc import Callable, Mapping
from datetime import date
from decimal import Decimal
from functools import partial

from kastl.assistant.tables.cells import CellType, compute_text_key, format_cell
from kastl.assistant.tables.description import MAX_TABLE_COUNT, describe_row, describe_value
from kastl.assistant.tables.numbers import CURRENCIES, Amount
from kastl.assistant.tables.schemas import (
    AggregateArguments,
    AggregateResult,
    GroupResult,
    Operation,
    Period,
    TableError,
)
from kastl.assistant.tables.selection import (
    MAX_EXAMPLE_COUNT,
    RowSelection,
    find_column,
    get_column,
)
from kastl.assistant.tables.table import Column, Row, RowSample, Table

MAX_GROUP_COUNT = 60
# More than a page of the preview holds.
MAX_QUOTED_ROW_COUNT = 200
AVERAGE_DECIMAL_PLACES = 6
EMPTY_GROUP_KEY = "(empty)"

# Computes the result of a non-empty list of rows.
Reducer = Callable[[list[Row]], Decimal | date]


def get_table(tables: list[Table], arguments: AggregateArguments) -> Table:
    if not tables:
        raise TableError("workbook has no data rows")
    matches = tables
    if arguments.table:
        key = compute_text_key(arguments.table)
        matches = [
            table
            for table in tables
            if key in (compute_text_key(table.name), compute_text_key(table.sheet_name))
        ]
    filter_columns = (row_filter.column for row_filter in arguments.filters)
    for column_name in (arguments.column, arguments.group_by, *filter_columns):
        if len(matches) > 1 and column_name:
            matches = [table for table in matches if find_column(table, column_name)]
    if len(matches) != 1:
        names = [table.name for table in tables[:MAX_TABLE_COUNT]]
        raise TableError(f"table={arguments.table!r} does not select exactly one of {names}")
    return matches[0]


def reduce_amounts(operation: Operation, amounts: Mapping[int, Amount], rows: list[Row]) -> Decimal:
    values = [amounts[row.number].value for row in rows]
    if operation in ("minimum", "maximum"):
        return min(values) if operation == "minimum" else max(values)
    total = sum(values, Decimal(0))
    if operation == "average":
        return Decimal(f"{total / len(values):.{AVERAGE_DECIMAL_PLACES}f}").normalize()
    return total


def get_common_unit(column: Column, amounts: Mapping[int, Amount]) -> str:
    units = sorted({amount.unit for amount in amounts.values()} - {""})
    if len(units) > 1:
        raise TableError(
            f"column={column.name!r} mixes the units {units}: select one with a contains filter"
        )
    return units[0] if units else ""


def create_reducer(
    selection: RowSelection, operation: Operation, column: Column | None
) -> tuple[Reducer, str]:
    """Narrow `selection` to the rows with a value, and return the reducer and the values' unit."""
    if operation == "count":
        if column is None:
            selection.exclude_caption_rows()
        else:
            selection.read_cells(column)
        return lambda rows: Decimal(len(rows)), ""
    if column is None:
        raise TableError(f"operation={operation!r} requires a column")
    if column.cell_type is CellType.DATE and operation in ("minimum", "maximum"):
        dates = selection.read_dates(column)
        select_date = min if operation == "minimum" else max
        return lambda rows: select_date(dates[row.number] for row in rows), ""
    amounts = selection.read_amounts(column)
    return partial(reduce_amounts, operation, amounts), get_common_unit(column, amounts)


def format_period(day: date, period: Period) -> str:
    if period == "quarter":
        return f"{day.year}-Q{(day.month + 2) // 3}"
    return day.strftime({"year": "%Y", "month": "%Y-%m", "day": "%Y-%m-%d"}[period])


def read_group_keys(
    selection: RowSelection, column: Column, period: Period | None
) -> dict[int, str]:
    """Return each row's group. Spellings that differ only in case share the first one."""
    if period is not None:
        dates = selection.read_dates(column)
        return {row_number: format_period(day, period) for row_number, day in dates.items()}
    spellings: dict[str, str] = {}
    keys = {}
    for row in selection.rows:
        text = format_cell(row.cells.get(column.number, EMPTY_GROUP_KEY))
        keys[row.number] = spellings.setdefault(compute_text_key(text), text)
    return keys


def compute_groups(
    rows: list[Row], keys: Mapping[int, str], reduce_rows: Reducer, operation: Operation
) -> list[GroupResult]:
    """Return the groups by descending value, or by ascending value for a minimum."""
    rows_by_key: dict[str, list[Row]] = {}
    for row in rows:
        rows_by_key.setdefault(keys[row.number], []).append(row)
    values = {key: reduce_rows(group_rows) for key, group_rows in rows_by_key.items()}
    return [
        GroupResult(
            key=describe_value(key), value=format_cell(values[key]), row_count=len(rows_by_key[key])
        )
        for key in sorted(values, key=lambda key: values[key], reverse=operation != "minimum")
    ]


def list_suspected_row_notes(table: Table, rows: list[Row]) -> list[str]:
    row_numbers = {row.number for row in rows}
    rows_by_role = {"header": table.suspected_header_rows, "subtotal": table.suspected_total_rows}
    return [
        f"included, but could be a {role}: {describe_row(row)}"
        for role, suspected_rows in rows_by_role.items()
        for row in suspected_rows
        if row.number in row_numbers
    ][:MAX_EXAMPLE_COUNT]


def find_extremum_row(rows: list[Row], reduce_rows: Reducer) -> Row:
    extremum = reduce_rows(rows)
    return next(row for row in rows if reduce_rows([row]) == extremum)


def reduce_unsuspected_rows(table: Table, rows: list[Row], reduce_rows: Reducer) -> str | None:
    """Return None if none or all of `rows` are suspected."""
    suspected_rows = table.suspected_header_rows + table.suspected_total_rows
    suspected_numbers = {row.number for row in suspected_rows}
    other_rows = [row for row in rows if row.number not in suspected_numbers]
    return format_cell(reduce_rows(other_rows)) if 0 < len(other_rows) < len(rows) else None


def list_currency_notes(table: Table, rows: list[Row]) -> list[str]:
    notes = []
    for column in table.columns:
        cells = (row.cells.get(column.number) for row in rows)
        currencies = sorted(CURRENCIES & {cell for cell in cells if isinstance(cell, str)})
        if len(currencies) > 1:
            notes.append(f"the overall value mixes {currencies}: filter or group by {column.name}")
    return notes


def aggregate_table(tables: list[Table], arguments: AggregateArguments) -> AggregateResult:
    table = get_table(tables, arguments)
    column = get_column(table, arguments.column) if arguments.column else None
    selection = RowSelection(table, arguments)
    for row_filter in arguments.filters:
        selection.apply_filter(row_filter)
    group_keys, period = None, None
    if arguments.group_by:
        group_column = get_column(table, arguments.group_by)
        if group_column.cell_type is CellType.DATE or arguments.group_period:
            period = arguments.group_period or "day"
        group_keys = read_group_keys(selection, group_column, period)
    reduce_rows, unit = create_reducer(selection, arguments.operation, column)

    rows = selection.rows
    notes = selection.notes + list_suspected_row_notes(table, rows)
    quoted_rows = rows[:MAX_QUOTED_ROW_COUNT]
    if rows and arguments.operation in ("minimum", "maximum"):
        quoted_rows = [find_extremum_row(rows, reduce_rows)]
        notes.append(f"first {arguments.operation} in {describe_row(quoted_rows[0])}")
    groups = (
        compute_groups(rows, group_keys, reduce_rows, arguments.operation) if group_keys else []
    )
    if arguments.operation != "count":
        notes += list_currency_notes(table, rows)
    if table.name != table.sheet_name:
        notes.append("the sheet has other tables, which are not included")
    if len(groups) > MAX_GROUP_COUNT:
        notes.append(f"only the top {MAX_GROUP_COUNT} of {len(groups)} groups are listed")
    elif period is not None:
        groups.sort(key=lambda group: group.key)
    return AggregateResult(
        sheet=table.sheet_name,
        cell_range=table.format_range(column, column) if column else table.cell_range,
        operation=arguments.operation,
        column=column.name if column else None,
        value=format_cell(reduce_rows(rows)) if rows or arguments.operation == "count" else None,
        value_without_suspected_rows=reduce_unsuspected_rows(table, rows, reduce_rows),
        unit=unit,
        row_count=len(rows),
        groups=groups[:MAX_GROUP_COUNT],
        excluded_rows=selection.excluded_rows,
        notes=notes,
        sample=RowSample(table, column, quoted_rows),
    )
