"""The sample invoices and the sample budget."""

from decimal import Decimal
from typing import NamedTuple

from babel.numbers import format_currency
from openpyxl.styles import Alignment, Font, PatternFill

from dev.samples.office import create_workbook, serialize_office_file
from dev.seed.layout import render_pdf

VAT_RATE = Decimal("0.2")


class Invoice(NamedTuple):
    issuer: str
    number: str
    date: str
    net_prices: dict[str, int]


INVOICES_BY_NAME = {
    "Druckerei Oktober.pdf": Invoice(
        "Druckerei Papierflieger OG",
        "RE-2026/0815",
        "14. Oktober 2026",
        {"Visitenkarten, 1.200 Stück": 186, "Portfolio, 150 Hefte": 740, "Zustellung": 18},
    ),
    "IT-Wartung November.pdf": Invoice(
        "Netzwerkstatt Donaufeld GmbH",
        "2026-1142",
        "30. November 2026",
        {"Wartungspauschale November": 640, "Zwei Zusatzstunden": 230},
    ),
    "Büromöbel November.pdf": Invoice(
        "Tischlerei Zirbenspan KG",
        "A-26-377",
        "19. November 2026",
        {"Besprechungstisch aus Eiche": 2150, "Sechs Stühle": 1440, "Montage": 160},
    ),
    "Reinigung Dezember.pdf": Invoice(
        "Glanzwerk Gebäudeservice KG",
        "GW-9034",
        "31. Dezember 2026",
        {"Unterhaltsreinigung Dezember": 420, "Seife und Papierhandtücher": 34},
    ),
}

QUARTERLY_BUDGETS = {
    "Salaries": (118_000, 121_500, 121_500, 124_000),
    "Rent and operating costs": (9_720, 9_720, 9_720, 9_720),
    "IT maintenance": (1_920, 1_920, 1_920, 1_920),
    "Software": (3_400, 2_100, 2_100, 2_600),
    "Equipment": (1_500, 9_600, 1_200, 2_000),
    "Cleaning": (1_260, 1_260, 1_260, 1_260),
    "Insurance": (1_920, 0, 0, 0),
    "Marketing": (4_000, 6_500, 3_000, 5_500),
    "Travel": (1_800, 2_900, 1_400, 2_400),
    "Training": (2_700, 2_700, 1_800, 3_600),
}


def format_price(amount: Decimal | int) -> str:
    return format_currency(amount, "EUR", locale="de")


def build_invoice(invoice: Invoice) -> bytes:
    net_total = sum(invoice.net_prices.values())
    total = net_total * (1 + VAT_RATE)
    amounts = invoice.net_prices | {"Umsatzsteuer 20 %": total - net_total, "Gesamtbetrag": total}
    rows = "".join(f"\n| {label} | {format_price(amount)} |" for label, amount in amounts.items())
    blocks = [
        f"# {invoice.issuer}",
        "An die Studio Nordlicht GmbH, Werkhofgasse 12, 1070 Wien",
        f"## Rechnung {invoice.number} vom {invoice.date}",
        f"| Leistung | Betrag |\n| --- | --- |{rows}",
        f"Bitte überweisen Sie den Gesamtbetrag von {format_price(total)} innerhalb von 14 Tagen "
        "unter Angabe der Rechnungsnummer. Vielen Dank für Ihren Auftrag!",
    ]
    return render_pdf("\n\n".join(blocks))


def build_budget() -> bytes:
    rows = [(name, *amounts, sum(amounts)) for name, amounts in QUARTERLY_BUDGETS.items()]
    workbook = create_workbook([("Category", "Q1", "Q2", "Q3", "Q4", "Amount"), *rows])
    sheet = workbook.worksheets[0]
    sheet.title = "Budget 2027"
    sheet.sheet_format.defaultRowHeight = 26
    sheet.sheet_format.customHeight = True
    for row in sheet.iter_rows():
        for cell in row:
            cell.number_format = '"€" #,##0'
            side = "left" if cell.column == 1 else "right"
            cell.alignment = Alignment(horizontal=side, vertical="center", indent=1)
    for cell in sheet[1]:
        cell.font = Font(name="Calibri", bold=True, color="FFFFFF")
        cell.fill = PatternFill("solid", fgColor="1E7A4C")
    return serialize_office_file(workbook)
