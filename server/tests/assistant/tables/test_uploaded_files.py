from uuid import UUID

import pytest

from kastl.assistant.tables.aggregation import aggregate_table
from kastl.assistant.tables.cache import load_cached_tables
from kastl.assistant.tables.schemas import AggregateArguments
from kastl.drive.queries import get_file


@pytest.fixture
def process_file(session, user, client, run_tasks):
    async def process_file(name, content):
        file_id = UUID((await client.upload_file(name, content))["id"])
        await run_tasks()
        return await get_file(session, user.id, file_id)

    return process_file


@pytest.fixture
def sum_uploaded_file(context, user, process_file):
    async def sum_uploaded_file(name, content):
        tables = await load_cached_tables(context, user, await process_file(name, content))
        return aggregate_table(tables, AggregateArguments(operation="sum", column="Betrag")).value

    return sum_uploaded_file


async def test_workbook_of_a_file_is_parsed_once(context, user, process_file):
    file = await process_file("Belege.csv", b"Betrag\n5")

    tables = await load_cached_tables(context, user, file)

    assert await load_cached_tables(context, user, file) is tables


async def test_formulas_without_cached_values_are_computed(build_workbook, sum_uploaded_file):
    rows = [["Menge", "Preis", "Betrag"], [3, 19.99, "=A2*B2"], [7, 0.1, "=A3*B3"]]
    assert await sum_uploaded_file("Belege.xlsx", build_workbook(Belege=rows)) == "60.67"


async def test_german_csv_is_read_like_a_workbook(sum_uploaded_file):
    content = "Belege\r\n\r\nName;Betrag\r\nMüller;1.234,56 €\r\nHuber;1.000\r\n".encode("cp1252")
    assert await sum_uploaded_file("Belege.csv", content) == "2234.56"
