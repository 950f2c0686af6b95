"""An answer as a PDF."""

from collections.abc import Iterator
from dataclasses import replace
from html import escape
from io import BytesIO
from typing import Any

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_LEFT, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    HRFlowable,
    PageTemplate,
    Paragraph,
    Table,
    XPreformatted,
)

from kastl.exports import theme
from kastl.exports.document import ExportDocument, ExportSource, format_list_marker, split_list_item
from kastl.exports.fonts import BOLD_FONT, REGULAR_FONT, load_font, measure_width, split_font_runs
from kastl.exports.page_layout import (
    compute_column_widths,
    increase_indent,
    select_page_size,
    split_wide_table,
)
from kastl.sharing.markdown import (
    Block,
    CodeBlock,
    HeadingBlock,
    ListBlock,
    ParagraphBlock,
    QuoteBlock,
    RuleBlock,
    Span,
    TableBlock,
    join_text,
)

ALIGNMENTS = {"left": TA_LEFT, "center": TA_CENTER, "right": TA_RIGHT}
CODE_PADDING = 8
# A heading starts a new page when less than this height remains.
MIN_SECTION_HEIGHT = 90
# A longer header could fill the page on which it is repeated.
MAX_REPEATED_HEADER_LENGTH = 60

BODY_STYLE = ParagraphStyle(
    "body",
    fontName=REGULAR_FONT,
    fontSize=theme.BODY_FONT_SIZE,
    leading=theme.BODY_FONT_SIZE * 1.5,
    textColor=HexColor(theme.FOREGROUND),
    spaceBefore=7,
    bulletFontName=REGULAR_FONT,
    bulletFontSize=theme.BODY_FONT_SIZE,
    allowWidows=0,
)


def derive_style(parent: ParagraphStyle, **attributes: Any) -> ParagraphStyle:  # noqa: ANN401
    return ParagraphStyle(parent.name, parent, **attributes)


SMALL_STYLE = derive_style(
    BODY_STYLE, fontSize=theme.SMALL_FONT_SIZE, leading=theme.SMALL_FONT_SIZE * 1.4
)
CAPTION_STYLE = derive_style(SMALL_STYLE, textColor=theme.MUTED_FOREGROUND)


def render_span(span: Span) -> str:
    markup = "".join(
        f'<font name="{font.fontName}">{escape(text)}</font>'
        for font, text in split_font_runs(span)
    )
    if span.is_struck:
        markup = f"<strike>{markup}</strike>"
    if span.citation_number is not None:
        return f'<a href="#source-{span.citation_number}" color="{theme.ACCENT}">{markup}</a>'
    if span.url:
        return f'<a href="{escape(span.url)}" color="{theme.ACCENT}">{markup}</a>'
    return markup


def render_spans(spans: list[Span], *, is_bold: bool = False) -> str:
    markup = "".join(render_span(replace(span, is_bold=is_bold or span.is_bold)) for span in spans)
    return markup.replace("\n", "<br/>")


def render_rule() -> Flowable:
    return HRFlowable(
        width="100%", thickness=0.5, color=theme.BORDER, spaceBefore=12, spaceAfter=12
    )


def render_heading(block: HeadingBlock, style: ParagraphStyle) -> Iterator[Flowable]:
    size = theme.HEADING_FONT_SIZES[block.level - 1]
    yield CondPageBreak(MIN_SECTION_HEIGHT)
    yield Paragraph(
        render_spans(block.spans, is_bold=True),
        derive_style(style, fontSize=size, leading=size * 1.3, spaceBefore=size * 1.3),
    )


def render_code(block: CodeBlock, indent: float, frame_width: float) -> Flowable:
    character_width = measure_width(Span("0", is_code=True), theme.SMALL_FONT_SIZE)
    line_length = int((frame_width - indent - 2 * CODE_PADDING) / character_width)
    lines = [
        line[offset : offset + line_length]
        for line in block.text.expandtabs(4).split("\n")
        for offset in range(0, len(line) or 1, line_length)
    ]
    style = derive_style(
        SMALL_STYLE,
        backColor=theme.FILL,
        borderPadding=CODE_PADDING,
        leftIndent=indent + CODE_PADDING,
        rightIndent=CODE_PADDING,
        spaceBefore=2 * CODE_PADDING,
        spaceAfter=2.5 * CODE_PADDING,
    )
    return XPreformatted(render_span(Span("\n".join(lines), is_code=True)), style)


def render_table(block: TableBlock, width: float) -> Flowable:
    styles = [derive_style(SMALL_STYLE, alignment=ALIGNMENTS[name]) for name in block.alignments]
    cells = [
        [
            Paragraph(render_spans(cell, is_bold=row_index == 0), style)
            for cell, style in zip(row, styles, strict=True)
        ]
        for row_index, row in enumerate(block.rows)
    ]
    header_length = max(len(join_text(cell)) for cell in block.rows[0])
    return Table(
        cells,
        compute_column_widths(block, width),
        style=[
            ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("BACKGROUND", (0, 0), (-1, 0), theme.FILL),
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, theme.BORDER),
            *(
                (f"{side}PADDING", (0, 0), (-1, -1), theme.CELL_PADDING)
                for side in ("LEFT", "RIGHT", "TOP", "BOTTOM")
            ),
        ],
        repeatRows=int(header_length <= MAX_REPEATED_HEADER_LENGTH),
        splitInRow=1,
        hAlign="RIGHT",
        spaceBefore=10,
        spaceAfter=10,
    )


def render_list(block: ListBlock, style: ParagraphStyle, frame_width: float) -> Iterator[Flowable]:
    indent = increase_indent(style.leftIndent)
    item_style = derive_style(
        style, leftIndent=indent, bulletIndent=indent - 6, bulletAnchor="end", spaceBefore=3
    )
    for index, item in enumerate(block.items):
        spans, remaining_blocks = split_list_item(item)
        marker = format_list_marker(block, index)
        yield Paragraph(render_spans(spans) or "&nbsp;", item_style, marker)
        yield from render_blocks(remaining_blocks, item_style, frame_width)


def render_blocks(
    blocks: list[Block], style: ParagraphStyle, frame_width: float
) -> Iterator[Flowable]:
    for block in blocks:
        match block:
            case ParagraphBlock():
                yield Paragraph(render_spans(block.spans), style)
            case HeadingBlock():
                yield from render_heading(block, style)
            case CodeBlock():
                yield render_code(block, style.leftIndent, frame_width)
            case QuoteBlock():
                quote_style = derive_style(
                    style,
                    leftIndent=increase_indent(style.leftIndent),
                    textColor=theme.MUTED_FOREGROUND,
                )
                yield from render_blocks(block.blocks, quote_style, frame_width)
            case ListBlock():
                yield from render_list(block, style, frame_width)
            case TableBlock():
                width = frame_width - style.leftIndent
                yield from (render_table(table, width) for table in split_wide_table(block, width))
            case RuleBlock():
                yield render_rule()


def render_source(source: ExportSource) -> Iterator[Flowable]:
    yield CondPageBreak(MIN_SECTION_HEIGHT / 2)
    yield Paragraph(
        f'<a name="source-{source.number}"/>{render_spans(source.build_spans())}',
        derive_style(BODY_STYLE, leftIndent=theme.SOURCE_INDENT, bulletColor=theme.ACCENT),
        f"[{source.number}]",
    )
    yield Paragraph(
        render_spans([Span(source.snippet, is_italic=True)]),
        derive_style(CAPTION_STYLE, leftIndent=theme.SOURCE_INDENT, spaceBefore=1),
    )


def render_document(document: ExportDocument, frame_width: float) -> Iterator[Flowable]:
    size = document.question_font_size
    title_style = derive_style(BODY_STYLE, fontSize=size, leading=size * 1.3)
    yield Paragraph(render_spans([Span(document.question)], is_bold=True), title_style)
    yield Paragraph(render_spans([Span(document.subtitle)]), CAPTION_STYLE)
    yield render_rule()
    yield from render_blocks(document.blocks, BODY_STYLE, frame_width)
    for notice in document.notices:
        yield Paragraph(render_spans([Span(notice)]), CAPTION_STYLE)
    if document.sources:
        yield from render_heading(HeadingBlock(2, [Span(document.sources_heading)]), BODY_STYLE)
    for source in document.sources:
        yield from render_source(source)


def draw_footer(canvas: Canvas, template: BaseDocTemplate) -> None:
    baseline = theme.PAGE_MARGIN / 2
    canvas.saveState()
    canvas.setFont(load_font(BOLD_FONT).fontName, theme.SMALL_FONT_SIZE)
    canvas.setFillColor(theme.ACCENT)
    canvas.drawString(theme.PAGE_MARGIN, baseline, "Kastl")
    canvas.setFont(REGULAR_FONT, theme.SMALL_FONT_SIZE)
    canvas.setFillColor(theme.MUTED_FOREGROUND)
    right_edge = template.pagesize[0] - theme.PAGE_MARGIN
    canvas.drawRightString(right_edge, baseline, str(canvas.getPageNumber()))
    canvas.restoreState()


def write_pdf(document: ExportDocument) -> bytes:
    page_size = select_page_size(document)
    frame_width, frame_height = (length - 2 * theme.PAGE_MARGIN for length in page_size)
    frame = Frame(theme.PAGE_MARGIN, theme.PAGE_MARGIN, frame_width, frame_height, 0, 0, 0, 0)
    output = BytesIO()
    template = BaseDocTemplate(
        output,
        pagesize=page_size,
        pageTemplates=[PageTemplate(frames=[frame], onPageEnd=draw_footer)],
        initialFontName=load_font(REGULAR_FONT).fontName,
        title=document.title,
        subject=document.subtitle,
        author="Kastl",
        creator="Kastl",
        lang=document.translator.language,
    )
    template.build(list(render_document(document, frame_width)))
    return output.getvalue()
