"""Calls of `aggregate_table` for a question, and the answer from their results."""

import re
from decimal import Decimal

from babel.dates import get_month_names
from babel.numbers import format_decimal

from dev.api_client import JsonObject
from dev.fake_model.planning import find_inherited_keywords
from dev.fake_model.prompt import Prompt
from dev.fake_model.quoting import escape_markdown
from dev.fake_model.vocabulary import (
    REGEXES_BY_OPERATION,
    extract_keywords,
    extract_stems,
    find_matching_key,
)

REGEXES_BY_PERIOD = {"month": "month|monat", "quarter": "quart", "year": "year|jahr"}
GROUPING_PATTERN = re.compile(r"\b(?:by|per|each|pro|nach|je) (\w+)", re.IGNORECASE)
AMOUNT_NAME_PATTERN = re.compile("total|amount|gross|summe|betrag|gesamt|brutto", re.IGNORECASE)
YEAR_PATTERN = re.compile(r"\b20\d\d\b")
MAX_CANDIDATE_FILTER_COUNT = 8


def count_shared_stems(text: str, other_text: str) -> int:
    return len(extract_stems(text) & extract_stems(other_text))


def list_columns(table: JsonObject, column_type: str) -> list[JsonObject]:
    return [column for column in table["columns"] if column["type"] == column_type]


def join_table_names(table: JsonObject) -> str:
    return " ".join([table["table"], *(column["name"] for column in table["columns"])])


def select_value_column(table: JsonObject, question: str) -> str | None:
    """Prefer the column that the question names, then an amount, then the last numeric one."""
    return max(
        (str(column["name"]) for column in reversed(list_columns(table, "number"))),
        key=lambda name: (
            count_shared_stems(name, question),
            bool(AMOUNT_NAME_PATTERN.search(name)),
        ),
        default=None,
    )


def build_grouping(table: JsonObject, question: str) -> JsonObject:
    for word in GROUPING_PATTERN.findall(question):
        for column in table["columns"]:
            if count_shared_stems(column["name"], word):
                return {"group_by": column["name"]}
        period = find_matching_key(REGEXES_BY_PERIOD, word)
        if period and (date_columns := list_columns(table, "date")):
            return {"group_by": date_columns[0]["name"], "group_period": period}
    return {}


def build_date_filters(prompt: Prompt, table: JsonObject) -> list[JsonObject]:
    """A month without a year refers to the year of the first row."""
    month_numbers = [
        number
        for number, name in get_month_names(locale=prompt.language).items()
        if name in extract_keywords(prompt.question)
    ]
    date_columns = list_columns(table, "date")
    if not date_columns or not (month_numbers or YEAR_PATTERN.search(prompt.question)):
        return []
    years = YEAR_PATTERN.findall(" ".join([prompt.question, *date_columns[0]["samples"]]))
    value = "-".join([*years[:1], *(f"{number:02}" for number in month_numbers[:1])])
    return [{"column": date_columns[0]["name"], "operator": "eq", "value": value}]


def build_candidate_filters(prompt: Prompt, table: JsonObject, file_name: str) -> list[JsonObject]:
    """Any keyword that occurs in the sheet's cells can be a value of any text column."""
    page_text = " ".join(source["text"] for source in prompt.sources)
    cell_stems = extract_stems(page_text) - extract_stems(f"{file_name} {join_table_names(table)}")
    return [
        {"column": column["name"], "operator": "contains", "value": keyword}
        for keyword in extract_keywords(GROUPING_PATTERN.sub("", prompt.question))
        if extract_stems(keyword) & cell_stems
        and not keyword.isdigit()
        and not find_matching_key(REGEXES_BY_OPERATION, keyword)
        for column in list_columns(table, "text")
    ][:MAX_CANDIDATE_FILTER_COUNT]


def plan_tool_calls(prompt: Prompt) -> list[JsonObject]:
    """Return the arguments of one call for each candidate filter, then of one without any."""
    inherited_keywords = find_inherited_keywords(prompt.question, prompt.earlier_questions)
    question = " ".join([prompt.question, *inherited_keywords])
    operation = find_matching_key(REGEXES_BY_OPERATION, prompt.question)
    operation = operation or find_matching_key(REGEXES_BY_OPERATION, question)
    spreadsheets = [
        spreadsheet
        for spreadsheet in prompt.spreadsheets
        if spreadsheet["tables"] and spreadsheet["file"] == prompt.sources[0].get("file")
    ]
    if prompt.calculations or not operation or not spreadsheets:
        return []
    table = max(
        spreadsheets[0]["tables"],
        key=lambda table: (
            count_shared_stems(join_table_names(table), question),
            table["row_count"],
        ),
    )
    arguments = {
        "spreadsheet": spreadsheets[0]["spreadsheet"],
        "table": table["table"],
        "operation": operation,
        "column": None if operation == "count" else select_value_column(table, question),
        "filters": build_date_filters(prompt, table),
        **build_grouping(table, prompt.question),
    }
    filtered_calls = [
        arguments | {"filters": [*arguments["filters"], row_filter]}
        for row_filter in build_candidate_filters(prompt, table, spreadsheets[0]["file"])
    ]
    return [*filtered_calls, arguments]


def format_value(prompt: Prompt, value: str | None, unit: str) -> str:
    if not re.fullmatch(r"-?[\d.]+", value or ""):
        return value or "–"
    number = Decimal(value or 0)
    pattern = "#,##0" if number == number.to_integral_value() else "#,##0.00##"
    return f"{format_decimal(number, pattern, prompt.format_phrase('locale'))} {unit}".strip()


def format_group_table(prompt: Prompt, arguments: JsonObject, result: JsonObject) -> str:
    rows = [(arguments["group_by"], result["column"] or prompt.format_phrase("rows"))]
    rows += [
        (group["key"], format_value(prompt, group["value"], result.get("unit", "")))
        for group in result["groups"]
    ]
    header, *lines = (
        f"| {escape_markdown(key)} | {escape_markdown(value)} |" for key, value in rows
    )
    return "\n".join([header, "| --- | ---: |", *lines])


def compose_calculated_answer(prompt: Prompt) -> str:
    """Report the first call that matched any row."""
    matching_calls = (call for call in prompt.calculations if call[1].get("row_count"))
    arguments, result = next(matching_calls, prompt.calculations[-1])
    if "error" in result:
        return prompt.format_phrase("calculation_failed", error=escape_markdown(result["error"]))
    sentence = prompt.format_phrase(
        "result",
        operation=prompt.format_phrase(result["operation"], column=result["column"]),
        condition="".join(
            prompt.format_phrase("condition", value=row_filter["value"])
            for row_filter in arguments["filters"]
        ),
        value=format_value(prompt, result["value"], result.get("unit", "")),
        source=result["source"],
    )
    notes = [prompt.format_phrase("range", **result)]
    if excluded_rows := result.get("excluded_rows"):
        counts = ", ".join(f"{rows['row_count']} ({rows['reason']})" for rows in excluded_rows)
        notes.append(prompt.format_phrase("excluded", rows=counts))
    tables = [format_group_table(prompt, arguments, result)] if "groups" in result else []
    return "\n\n".join([sentence, *tables, " ".join([*notes, *result.get("notes", [])])])
