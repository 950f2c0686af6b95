"""Removal of an Office package's references to other files and URLs. Runs in a parser process.

LibreOffice Impress loads linked images even when its profile forbids links.
"""

from io import BytesIO
from pathlib import PurePosixPath
from xml.sax.saxutils import XMLGenerator
from xml.sax.xmlreader import AttributesImpl
from zipfile import ZipFile

from defusedxml.sax import parseString

from kastl.documents.office_packages import replace_entries

LINKING_ENTRY_SUFFIXES = (".rels", "content.xml", "styles.xml")
# A chart uses the last two to refer to its own data and to the document that contains it.
SELF_REFERENCE_TARGETS = frozenset({"", ".", ".."})


class LinkFilter(XMLGenerator):
    """Copies XML, and empties each link target that is not among `internal_targets`."""

    def __init__(self, output: BytesIO, internal_targets: frozenset[str]) -> None:
        super().__init__(output, "utf-8", short_empty_elements=True)
        self._internal_targets = internal_targets

    def startElement(self, name: str, attrs: AttributesImpl) -> None:  # noqa: N802
        values = dict(attrs.items())
        if values.get("TargetMode", "Internal") != "Internal":
            values["Target"] = ""
        for attribute_name, value in attrs.items():
            if attribute_name.endswith(":href"):
                target = value.partition("#")[0].removeprefix("./").removesuffix("/")
                if target not in self._internal_targets:
                    values[attribute_name] = ""
        super().startElement(name, AttributesImpl(values))


def remove_external_links(content: bytes) -> bytes:
    package = ZipFile(BytesIO(content))
    names = package.namelist()
    directories = (str(PurePosixPath(name).parent) for name in names)
    # An entry whose name is a URL or leaves the package must not legitimize that target.
    internal_targets = SELF_REFERENCE_TARGETS | {
        path
        for path in (*names, *directories)
        if not (":" in path or ".." in path or path.startswith("/"))
    }
    data_by_name = {}
    for name in names:
        if name.lower().endswith(LINKING_ENTRY_SUFFIXES):
            output = BytesIO()
            parseString(package.read(name), LinkFilter(output, internal_targets))
            data_by_name[name] = output.getvalue()
    return replace_entries(content, data_by_name)
