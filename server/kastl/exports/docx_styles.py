"""The styles and list definitions of a DOCX export. python-docx has no API for some of them."""

from docx.document import Document
from docx.enum.style import WD_STYLE_TYPE
from docx.oxml.ns import nsdecls, qn
from docx.oxml.parser import parse_xml
from docx.oxml.xmlchemy import BaseOxmlElement
from docx.shared import Pt, RGBColor
from docx.styles.style import ParagraphStyle

from kastl.exports import theme

TABLE_STYLE = "Answer Table"
BOTTOM_BORDER = f'w:val="single" w:sz="4" w:color="{theme.BORDER[1:]}"'
SHADING = f'<w:shd w:val="clear" w:color="auto" w:fill="{theme.FILL[1:]}"/>'


def parse_element(xml: str) -> BaseOxmlElement:
    """Parse constant markup. Text from an answer never passes through this function."""
    element: BaseOxmlElement = parse_xml(f"<root {nsdecls('w', 'r')}>{xml}</root>")[0]
    return element


def parse_color(color: str) -> RGBColor:
    return RGBColor.from_string(color.removeprefix("#"))


def define_paragraph_style(
    document: Document,
    name: str,
    font_size: float,
    spacing: tuple[float, float],
    *,
    color: str = theme.FOREGROUND,
    properties_xml: str = "",
) -> ParagraphStyle:
    """Replace the template's formatting. `spacing` is the space before and after."""
    styles = document.styles
    style: ParagraphStyle = (
        styles[name] if name in styles else styles.add_style(name, WD_STYLE_TYPE.PARAGRAPH)
    )
    style.element.remove_all("w:pPr", "w:rPr")
    style.element.append(parse_element(f"<w:pPr>{properties_xml}</w:pPr>"))
    style.font.name = theme.OFFICE_BODY_FONT
    style.font.size = Pt(font_size)
    style.font.color.rgb = parse_color(color)
    style.paragraph_format.space_before, style.paragraph_format.space_after = map(Pt, spacing)
    return style


def define_styles(document: Document, title_font_size: float, locale: str) -> None:
    body_size, small_size, muted = (
        theme.BODY_FONT_SIZE,
        theme.SMALL_FONT_SIZE,
        theme.MUTED_FOREGROUND,
    )
    rule_xml = f'<w:pBdr><w:bottom {BOTTOM_BORDER} w:space="10"/></w:pBdr>'
    define_paragraph_style(document, "Normal", body_size, (7, 0))
    define_paragraph_style(document, "Title", title_font_size, (0, 0)).font.bold = True
    define_paragraph_style(
        document, "Subtitle", small_size, (4, 12), color=muted, properties_xml=rule_xml
    )
    for level, size in enumerate(theme.HEADING_FONT_SIZES, start=1):
        outline_xml = f'<w:keepNext/><w:outlineLvl w:val="{level - 1}"/>'
        heading_style = define_paragraph_style(
            document, f"Heading {level}", size, (size * 1.3, 0), properties_xml=outline_xml
        )
        heading_style.font.bold = True
    define_paragraph_style(document, "List Paragraph", body_size, (3, 0))
    define_paragraph_style(document, "Quote", body_size, (7, 0), color=muted)
    define_paragraph_style(document, "Note", small_size, (9, 0), color=muted)
    define_paragraph_style(document, "Source Quote", small_size, (2, 0), color=muted)
    define_paragraph_style(document, "Footer", small_size, (0, 0), color=muted)
    define_paragraph_style(document, "Table Text", small_size, (4, 3))
    define_paragraph_style(document, "Table Spacing", 1, (7, 0))
    define_paragraph_style(document, "Rule", 1, (0, 12), properties_xml=rule_xml)
    define_code_style(document)
    define_table_style(document)
    for language in document.styles.element.xpath("w:docDefaults//w:lang"):
        language.set(qn("w:val"), locale.replace("_", "-"))


def define_code_style(document: Document) -> None:
    # A paragraph has no padding other than the distance to its borders.
    borders_xml = "".join(
        f'<w:{side} w:val="single" w:sz="4" w:space="5" w:color="{theme.FILL[1:]}"/>'
        for side in ("top", "left", "bottom", "right")
    )
    style = define_paragraph_style(
        document,
        "Code",
        theme.SMALL_FONT_SIZE,
        (10, 10),
        properties_xml=f"<w:pBdr>{borders_xml}</w:pBdr>{SHADING}",
    )
    style.font.name = theme.OFFICE_MONOSPACE_FONT
    style.paragraph_format.left_indent = style.paragraph_format.right_indent = Pt(5)


def define_table_style(document: Document) -> None:
    padding = f'w:w="{Pt(theme.CELL_PADDING).twips}" w:type="dxa"'
    table_style_xml = f"""
        <w:style w:type="table" w:customStyle="1" w:styleId="AnswerTable">
          <w:name w:val="{TABLE_STYLE}"/>
          <w:tblPr>
            <w:tblBorders><w:bottom {BOTTOM_BORDER}/><w:insideH {BOTTOM_BORDER}/></w:tblBorders>
            <w:tblCellMar><w:left {padding}/><w:right {padding}/></w:tblCellMar>
          </w:tblPr>
          <w:tblStylePr w:type="firstRow">
            <w:rPr><w:b/></w:rPr><w:tcPr>{SHADING}</w:tcPr>
          </w:tblStylePr>
        </w:style>"""
    document.styles.element.append(parse_element(table_style_xml))


def define_list(document: Document, start_number: int | None) -> int:
    """Return the id of a new numbering, so that each list counts from its own start."""
    numbering = document.part.numbering_part.element
    definition_id = len(numbering.xpath("w:abstractNum"))
    number_format, marker = ("bullet", "•") if start_number is None else ("decimal", "%1.")
    definition_xml = f"""
        <w:abstractNum w:abstractNumId="{definition_id}">
          <w:lvl w:ilvl="0">
            <w:start w:val="{start_number or 0}"/>
            <w:numFmt w:val="{number_format}"/>
            <w:lvlText w:val="{marker}"/>
          </w:lvl>
        </w:abstractNum>"""
    numbering.insert(definition_id, parse_element(definition_xml))
    return int(numbering.add_num(definition_id).numId)
