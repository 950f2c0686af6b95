from io import BytesIO

import pytest
from openpyxl import Workbook

from kastl.assistant.tables.aggregation import aggregate_table
from kastl.assistant.tables.reader import load_tables
from kastl.assistant.tables.schemas import AggregateArguments


@pytest.fixture
def build_workbook():
    """`build_workbook(SheetName=rows)` returns XLSX bytes."""

    def build_workbook(**rows_by_sheet):
        workbook = Workbook()
        workbook.remove(workbook.active)
        for name, rows in rows_by_sheet.items():
            sheet = workbook.create_sheet(name)
            for row in rows:
                sheet.append(row)
        output = BytesIO()
        workbook.save(output)
        return output.getvalue()

    return build_workbook


@pytest.fixture
def aggregate_rows(build_workbook):
    """Aggregate a sheet of `rows`. The default is the sum of the column "Betrag"."""

    def aggregate_rows(rows, **arguments):
        arguments = AggregateArguments(**{"operation": "sum", "column": "Betrag"} | arguments)
        return aggregate_table(load_tables(build_workbook(Belege=rows)), arguments)

    return aggregate_rows
