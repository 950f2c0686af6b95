"""Typesetting of the sample documents: headings, paragraphs, tables and `---` for a new page."""

from io import BytesIO
from xml.sax.saxutils import escape

import docx
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, PageBreak, Paragraph, SimpleDocTemplate, Table

from dev.samples.office import serialize_office_file

MARGIN = 64
ACCENT_COLOR = "#1f3a5f"
BODY_STYLE = ParagraphStyle("body", fontName="Times-Roman", fontSize=17, leading=25, spaceAfter=10)
STYLES_BY_HEADING_LEVEL = [
    BODY_STYLE,
    BODY_STYLE.clone(
        "title", fontName="Times-Bold", fontSize=27, leading=46, textColor=ACCENT_COLOR
    ),
    BODY_STYLE.clone("heading", fontName="Times-Bold", fontSize=18, spaceBefore=20, spaceAfter=3),
]


def parse_heading(block: str) -> tuple[int, str]:
    """Return the heading level, which is 0 for a paragraph, and the text."""
    text = block.lstrip("#")
    return len(block) - len(text), text.strip()


def create_table(block: str) -> Table:
    header, _, *rows = (
        [cell.strip() for cell in line.split("|")[1:-1]] for line in block.splitlines()
    )
    column_width = (A4[0] - 2 * MARGIN - 12) / len(header)
    table = Table([header, *rows], column_width, rowHeights=28, spaceBefore=12, spaceAfter=18)
    table.setStyle(
        [
            ("FONT", (0, 0), (-1, -1), "Helvetica", 13),
            ("FONT", (0, 0), (-1, 0), "Helvetica-Bold", 13),
            ("TEXTCOLOR", (0, 0), (-1, 0), ACCENT_COLOR),
            ("BACKGROUND", (0, 0), (-1, 0), "#e9eef5"),
            ("LINEBELOW", (0, 1), (-1, -1), 0.5, "#ccd3dd"),
            ("ALIGN", (1, 0), (-1, -1), "RIGHT"),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ]
    )
    return table


def create_flowable(block: str) -> Flowable:
    if block == "---":
        return PageBreak()
    if block.startswith("|"):
        return create_table(block)
    level, text = parse_heading(block)
    return Paragraph(escape(text), STYLES_BY_HEADING_LEVEL[level])


def draw_page_frame(canvas: Canvas, _template: SimpleDocTemplate) -> None:
    canvas.setFillColor(ACCENT_COLOR)
    canvas.rect(0, A4[1] - 14, A4[0], 14, stroke=0, fill=1)
    canvas.setFont("Helvetica", 9)
    canvas.drawCentredString(A4[0] / 2, 36, str(canvas.getPageNumber()))


def render_pdf(markdown: str) -> bytes:
    output = BytesIO()
    template = SimpleDocTemplate(output, pagesize=A4, leftMargin=MARGIN, rightMargin=MARGIN)
    flowables = [create_flowable(block) for block in markdown.strip().split("\n\n")]
    template.build(flowables, onFirstPage=draw_page_frame, onLaterPages=draw_page_frame)
    return output.getvalue()


def render_docx(markdown: str) -> bytes:
    document = docx.Document()
    for level, text in map(parse_heading, markdown.split("\n\n")):
        document.add_paragraph(text, ("Normal", "Title", "Heading 1")[level])
    return serialize_office_file(document)
