"""An answer as a Word document, with Word's own headings, lists and tables."""

from io import BytesIO

import docx
from docx.document import Document
from docx.enum.section import WD_ORIENTATION
from docx.enum.table import WD_TABLE_ALIGNMENT
from docx.enum.text import WD_PARAGRAPH_ALIGNMENT, WD_TAB_ALIGNMENT
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml.ns import qn
from docx.shared import Pt
from docx.text.paragraph import Paragraph

from kastl.columns import get_current_time
from kastl.exports import theme
from kastl.exports.document import ExportDocument, ExportSource, split_list_item
from kastl.exports.docx_styles import (
    TABLE_STYLE,
    define_list,
    define_styles,
    parse_color,
    parse_element,
)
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
)


def add_spans(paragraph: Paragraph, spans: list[Span]) -> None:
    for span in spans:
        run = paragraph.add_run(span.text)
        # None inherits from the paragraph's style, whereas False overrides it.
        run.font.bold = span.is_bold or None
        run.font.italic = span.is_italic or None
        run.font.strike = span.is_struck or None
        if span.is_code:
            run.font.name = theme.OFFICE_MONOSPACE_FONT
        if span.url or span.citation_number is not None:
            run.font.color.rgb = parse_color(theme.ACCENT)
        if span.url:
            relationship_id = paragraph.part.relate_to(
                span.url, RELATIONSHIP_TYPE.HYPERLINK, is_external=True
            )
            hyperlink = parse_element(f'<w:hyperlink r:id="{relationship_id}"/>')
            run.element.addprevious(hyperlink)
            hyperlink.append(run.element)


class BodyWriter:
    def __init__(self, document: Document, content_width: float) -> None:
        self._document = document
        self._content_width = content_width

    def add_paragraph(self, spans: list[Span], style_name: str, indent: float = 0) -> Paragraph:
        paragraph = self._document.add_paragraph(style=style_name)
        if indent:
            paragraph.paragraph_format.left_indent = Pt(indent)
        add_spans(paragraph, spans)
        return paragraph

    def _add_list(self, block: ListBlock, indent: float) -> None:
        numbering_id = define_list(self._document, block.start_number)
        for item in block.items:
            spans, remaining_blocks = split_list_item(item)
            paragraph_format = self.add_paragraph(spans, "List Paragraph", indent).paragraph_format
            paragraph_format.first_line_indent = Pt(-theme.INDENT)
            numbering = paragraph_format.element.get_or_add_pPr().get_or_add_numPr()
            numbering.get_or_add_ilvl().val = 0
            numbering.get_or_add_numId().val = numbering_id
            self.add_blocks(remaining_blocks, "List Paragraph", indent)

    def _add_table(self, block: TableBlock) -> None:
        # A table has no outer margin, and Word merges adjacent tables.
        self.add_paragraph([], "Table Spacing").paragraph_format.keep_with_next = True
        widths = compute_column_widths(block, self._content_width)
        table = self._document.add_table(0, len(widths), TABLE_STYLE)
        table.alignment = WD_TABLE_ALIGNMENT.CENTER
        table.autofit = False
        for column, width in zip(table.columns, widths, strict=True):
            column.width = Pt(width)
        # Assigning `paragraph.style` would search all styles once for each cell.
        style_id = self._document.styles["Table Text"].style_id
        for row in block.rows:
            cells = table.add_row().cells
            for cell, spans, alignment in zip(cells, row, block.alignments, strict=True):
                [paragraph] = cell.paragraphs
                paragraph.paragraph_format.element.style = style_id
                paragraph.alignment = WD_PARAGRAPH_ALIGNMENT.from_xml(alignment)
                add_spans(paragraph, spans)
        table.rows[0]._tr.get_or_add_trPr().append(parse_element("<w:tblHeader/>"))
        self.add_paragraph([], "Table Spacing")

    def add_blocks(self, blocks: list[Block], style_name: str, indent: float) -> None:
        for block in blocks:
            match block:
                case ParagraphBlock():
                    self.add_paragraph(block.spans, style_name, indent)
                case HeadingBlock():
                    self.add_paragraph(block.spans, f"Heading {block.level}", indent)
                case CodeBlock():
                    self.add_paragraph([Span(block.text)], "Code", indent)
                case QuoteBlock():
                    self.add_blocks(block.blocks, "Quote", increase_indent(indent))
                case ListBlock():
                    self._add_list(block, increase_indent(indent))
                case TableBlock():
                    for table in split_wide_table(block, self._content_width):
                        self._add_table(table)
                case RuleBlock():
                    self.add_paragraph([], "Rule", indent)

    def add_source(self, source: ExportSource) -> None:
        marker = Span(f"[{source.number}]\t", citation_number=source.number)
        paragraph = self.add_paragraph(
            [marker, *source.build_spans()], "Normal", theme.SOURCE_INDENT
        )
        paragraph.paragraph_format.first_line_indent = Pt(-theme.SOURCE_INDENT)
        if source.snippet:
            paragraph.paragraph_format.keep_with_next = True
            self.add_paragraph(
                [Span(source.snippet, is_italic=True)], "Source Quote", theme.SOURCE_INDENT
            )


def configure_pages(document: Document, width: float, height: float) -> None:
    [section] = document.sections
    section.orientation = WD_ORIENTATION.LANDSCAPE if width > height else WD_ORIENTATION.PORTRAIT
    section.page_width, section.page_height = Pt(width), Pt(height)
    section.left_margin = section.right_margin = Pt(theme.PAGE_MARGIN)
    section.top_margin = section.bottom_margin = Pt(theme.PAGE_MARGIN)
    [footer] = section.footer.paragraphs
    footer.paragraph_format.tab_stops.add_tab_stop(
        Pt(width - 2 * theme.PAGE_MARGIN), WD_TAB_ALIGNMENT.RIGHT
    )
    wordmark_font = footer.add_run("Kastl").font
    wordmark_font.bold = True
    wordmark_font.color.rgb = parse_color(theme.ACCENT)
    page_number = parse_element('<w:fldSimple w:instr="PAGE"><w:r><w:t>1</w:t></w:r></w:fldSimple>')
    footer.add_run("\t").element.addnext(page_number)


def set_properties(document: Document, title: str) -> None:
    properties = document.core_properties
    properties.title = title
    properties.author = "Kastl"
    properties.comments = ""
    properties.created = properties.modified = get_current_time()
    # The template targets Word 2010, which later versions open in compatibility mode.
    for setting in document.settings.element.xpath("//*[@w:name='compatibilityMode']"):
        setting.set(qn("w:val"), "15")


def write_docx(document: ExportDocument) -> bytes:
    page_width, page_height = select_page_size(document)
    word_document = docx.Document()
    define_styles(word_document, document.question_font_size, document.translator.locale)
    configure_pages(word_document, page_width, page_height)
    set_properties(word_document, document.title)

    writer = BodyWriter(word_document, page_width - 2 * theme.PAGE_MARGIN)
    writer.add_paragraph([Span(document.question)], "Title")
    writer.add_paragraph([Span(document.subtitle)], "Subtitle")
    writer.add_blocks(document.blocks, "Normal", 0)
    for notice in document.notices:
        writer.add_paragraph([Span(notice)], "Note")
    if document.sources:
        writer.add_paragraph([Span(document.sources_heading)], "Heading 2")
    for source in document.sources:
        writer.add_source(source)

    output = BytesIO()
    word_document.save(output)
    return output.getvalue()
