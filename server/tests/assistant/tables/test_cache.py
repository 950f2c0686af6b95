from uuid import uuid4

from kastl.assistant.tables.cache import load_cached_tables


async def test_workbook_of_a_file_is_parsed_once(build_workbook):
    file_id, workbook = uuid4(), build_workbook(Belege=[["Betrag"], [5]])

    tables = await load_cached_tables(file_id, workbook)

    assert await load_cached_tables(file_id, workbook) is tables
