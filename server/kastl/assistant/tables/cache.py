"""The parsed tables of recently used spreadsheets, so that a further question does not wait."""

import asyncio
import threading
from uuid import UUID

from cachetools import TTLCache, cached

from kastl.assistant.tables.reader import load_tables
from kastl.assistant.tables.table import Table
from kastl.documents.parser_process import run_in_parser_executor

CACHE_LIFETIME_SECONDS = 15 * 60
MAX_CACHED_CELL_COUNT = 1_000_000


def count_cells(tables: list[Table]) -> int:
    return sum(len(row.cells) for table in tables for row in table.rows)


TABLE_CACHE: TTLCache[object, list[Table]] = TTLCache(
    MAX_CACHED_CELL_COUNT, CACHE_LIFETIME_SECONDS, getsizeof=count_cells
)
CACHE_CONDITION = threading.Condition()


@cached(TABLE_CACHE, key=lambda file_id, _workbook: file_id, condition=CACHE_CONDITION)
def load_file_tables(_file_id: UUID, workbook: bytes) -> list[Table]:
    """The content of a file never changes, so its id identifies the workbook."""
    return load_tables(workbook)


def evict_expired_tables() -> None:
    with CACHE_CONDITION:
        TABLE_CACHE.expire()


async def load_cached_tables(file_id: UUID, workbook: bytes) -> list[Table]:
    tables = await run_in_parser_executor(load_file_tables, file_id, workbook)
    # The cache evicts only when it is written to, so an idle process would keep purged cells.
    asyncio.get_running_loop().call_later(CACHE_LIFETIME_SECONDS + 1, evict_expired_tables)
    return tables
