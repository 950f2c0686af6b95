"""The parsed tables of recently used spreadsheets, so that a further question does not wait."""

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.assistant.tables.reader import load_tables
from kastl.assistant.tables.table import Table
from kastl.context import AppContext
from kastl.documents.derived_blobs import WORKBOOK_BLOB_NAME, FileBlobs
from kastl.documents.parser_process import run_in_parser_executor
from kastl.drive.models import DriveItem
from kastl.expiring_cache import ExpiringCache

MAX_CACHED_CELL_COUNT = 1_000_000


def count_cells(tables: list[Table]) -> int:
    return sum(len(row.cells) for table in tables for row in table.rows)


# The content of a file never changes, so its id identifies the tables.
TABLE_CACHE = ExpiringCache(MAX_CACHED_CELL_COUNT, count_cells)


async def load_cached_tables(context: AppContext, user: User, file: DriveItem) -> list[Table]:
    """Requires `has_workbook(file)`."""

    def load_file_tables() -> list[Table]:
        blobs = FileBlobs(context.blob_store, unwrap_user_key(context, user), file)
        return load_tables(blobs.read_blob(WORKBOOK_BLOB_NAME))

    return await TABLE_CACHE.get_value(file.id, lambda: run_in_parser_executor(load_file_tables))
