"""Office files that refer to a file or a server which the test provides."""

from io import BytesIO

import docx
import pytest
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml.ns import qn
from fastapi import FastAPI, Response
from PIL import Image

from dev.samples.images import build_text_image, encode_image
from dev.samples.office import build_opendocument, build_xlsx, serialize_office_file
from dev.servers import serve_in_thread

LINKED_TEXT = "Vertraulich"


@pytest.fixture
def requested_paths():
    return []


@pytest.fixture(params=["file", "http"])
def base_url(request, tmp_path, requested_paths):
    (tmp_path / "linked.txt").write_text(LINKED_TEXT)
    (tmp_path / "linked.png").write_bytes(build_text_image(LINKED_TEXT, "PNG"))
    server = FastAPI()

    @server.api_route("/{name}", methods=["GET", "HEAD", "OPTIONS", "PROPFIND"])
    def get_linked_file(name: str):
        requested_paths.append(name)
        return Response((tmp_path / name).read_bytes())

    with serve_in_thread(server) as server_url:
        yield server_url if request.param == "http" else tmp_path.as_uri()


def build_docx_with_linked_image(base_url):
    document = docx.Document()
    placeholder = BytesIO(encode_image(Image.new("RGB", (400, 560))))
    run = document.add_paragraph().add_run()
    run.add_picture(placeholder)
    [blip] = run.element.xpath(".//a:blip")
    del blip.attrib[qn("r:embed")]
    url = f"{base_url}/linked.png"
    blip.set(qn("r:link"), document.part.relate_to(url, RELATIONSHIP_TYPE.IMAGE, is_external=True))
    return serialize_office_file(document)


def build_odt_with_frame(element_name, url):
    frame = (
        '<draw:frame svg:width="15cm" svg:height="21cm">'
        f'<draw:{element_name} xlink:href="{url}"/></draw:frame>'
    )
    return build_opendocument("text", f"<text:p>{frame}</text:p>")


def build_odt_with_linked_image(base_url):
    return build_odt_with_frame("image", f"{base_url}/linked.png")


def build_odt_with_linked_object(base_url):
    return build_odt_with_frame("object", f"{base_url}/linked.txt")


def build_odt_with_floating_frame(base_url):
    return build_odt_with_frame("floating-frame", f"{base_url}/linked.txt")


def build_odt_with_linked_section(base_url):
    source = f'<text:section-source xlink:href="{base_url}/linked.txt" text:filter-name="Text"/>'
    return build_opendocument(
        "text", f'<text:section text:name="a">{source}<text:p/></text:section>'
    )


def build_odp_with_linked_image(base_url):
    return build_opendocument(
        "presentation",
        '<draw:page><draw:frame svg:width="11cm" svg:height="15cm">'
        f'<draw:image xlink:href="{base_url}/linked.png"/></draw:frame></draw:page>',
    )


def build_xlsx_with_external_formulas(base_url):
    url = f"{base_url}/linked.txt"
    return build_xlsx([[f'=_xlfn.WEBSERVICE("{url}")'], [f"=INDIRECT(\"'{url}'#$Sheet1.A1\")"]])


@pytest.mark.parametrize(
    "build_file",
    [
        build_docx_with_linked_image,
        build_odt_with_linked_image,
        build_odt_with_linked_object,
        build_odt_with_floating_frame,
        build_odt_with_linked_section,
        build_odp_with_linked_image,
        build_xlsx_with_external_formulas,
    ],
)
async def test_link_is_not_followed(extract_page_texts, base_url, requested_paths, build_file):
    page_texts = await extract_page_texts("document", build_file(base_url))

    assert LINKED_TEXT not in "".join(page_texts)
    assert requested_paths == []


async def test_macro_is_not_executed(extract_page_texts):
    scripts = """
        <office:script script:language="ooo:Basic" xmlns:ooo="http://openoffice.org/2004/office">
        <ooo:libraries><ooo:library-embedded ooo:name="Standard"><ooo:module ooo:name="Module">
        <ooo:source-code>Sub Main
            ThisComponent.Text.String = "Executed"
        End Sub</ooo:source-code>
        </ooo:module></ooo:library-embedded></ooo:libraries></office:script>
        <office:event-listeners xmlns:dom="http://www.w3.org/2001/xml-events"
            xmlns:ooo="http://openoffice.org/2004/office">
        <script:event-listener script:language="ooo:script" script:event-name="dom:load" xlink:href=
            "vnd.sun.star.script:Standard.Module.Main?language=Basic&amp;location=document"/>
        </office:event-listeners>"""
    content = build_opendocument("text", "<text:p>Original</text:p>", scripts)

    assert await extract_page_texts("a.odt", content) == ["Original"]
