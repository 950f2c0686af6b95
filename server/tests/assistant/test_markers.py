import pytest

from kastl.assistant.citations import resolve_citations
from kastl.assistant.markdown import MARKDOWN_PARSER, disable_links, remove_incomplete_suffix
from kastl.assistant.sources import Source
from kastl.assistant.support import Quotation

SOURCES = [Source(title=title, text="") for title in "ABC"]


def resolve_text(text):
    return resolve_citations(text, SOURCES, lambda source, _: Quotation(source, ""))[0]


def list_claims(text):
    _, quotations = resolve_citations(text, SOURCES, Quotation)
    return [" ".join(quotation.snippet.split()) for quotation in quotations]


def test_markers_are_numbered_in_order_of_appearance():
    assert resolve_text("One [3]. Two [1]. Three [3].") == "One [1]. Two [2]. Three [1]."


@pytest.mark.parametrize(
    "markers",
    [
        "[2][3]",
        " [2] [3]",
        " [2, 3]",
        " [2-3]",
        " [^2][^3]",
        " [Source 2; Quelle 3]",
        "【2】【3】",
        " [2, p. 1][3, pp. 1-2]",
        " [Source 2, page 1; Quelle 3, Seite 1]",
        " [2, S. 4, 1, 3, S. 1]",
        "【2†L1-L2】【3†source】",
        "[2](https://example.com/1)[3]",
    ],
)
def test_marker_spellings_are_normalized(markers):
    assert resolve_text(f"Claim{markers}.") == "Claim [1][2]."


@pytest.mark.parametrize("text", ["Use `rows[2]`.", "```\nrows[9]\n```", "In [2024] or [0]."])
def test_brackets_that_are_no_markers_are_unchanged(text):
    assert resolve_text(text) == text


def test_marker_after_an_unpaired_backtick_is_resolved():
    assert resolve_text("The tenant`s rent is due [3].") == "The tenant`s rent is due [1]."


def test_numbers_in_brackets_are_kept_without_sources():
    assert resolve_citations("Sorted: [1, 2]", [], Quotation) == ("Sorted: [1, 2]", [])


def test_parenthesis_after_a_marker_forms_no_link():
    assert resolve_text("900 euros [1](net)") == "900 euros [1] (net)"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Hello there. Rent is due [1]. Goodbye.", ["Rent is due"]),
        ("Rent is due. [1] Goodbye.", ["Rent is due."]),
        ("Rent is due [1], and dogs bark [2].", ["Rent is due", ", and dogs bark"]),
        ("According to [1] rent is due. Goodbye.", ["According to rent is due."]),
        ("Rent is due [1], [2].", ["Rent is due", "Rent is due"]),
        ("| Item | Price |\n| Desk | 900 [1] |", ["| Desk | 900"]),
    ],
)
def test_claim_is_the_statement_that_carries_the_marker(text, expected):
    assert list_claims(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Rent is due [3, 1]. Dogs bark [9]. Keys [Source 2].",
        "Use `a = rows[3] + 1` for the tenant`s rent [2, p. 3]. Goodbye.",
        "See ![the chart](https://example.com/a.png) and `rows[2]` at https://example.com/b.",
    ],
)
def test_streamed_text_only_grows(text):
    def render_text(model_text):
        return disable_links(resolve_text(model_text), lambda _: False).strip()

    prefixes = [render_text(remove_incomplete_suffix(text[:end])) for end in range(len(text))]

    assert [prefix for prefix in prefixes if not render_text(text).startswith(prefix)] == []


def test_trusted_link_is_kept():
    text = "See [the portal](https://example.com/a_(b)) or https://example.com."

    assert disable_links(text, lambda _: True) == text


def test_image_is_removed_even_with_a_trusted_url():
    assert disable_links("![Chart](https://example.com/a.png)", lambda _: True) == "Chart"


@pytest.mark.parametrize(
    "text",
    [
        "![Chart][a]\n\n[a]: //example.com/a.png",
        "![A [nested] label](//example.com/a.png)",
        "\\` [Details](//example.com/a) `",
        "<mailto:office@example.com>",
    ],
)
def test_unusual_link_spelling_is_disabled(text):
    html = MARKDOWN_PARSER.render(disable_links(text, lambda _: False))

    assert "<a " not in html
    assert "<img " not in html


def test_untrusted_url_after_an_unpaired_backtick_becomes_code():
    text = disable_links("The tenant`s page is https://example.com/a", lambda _: False)

    assert "<code>https://example.com/a</code>" in MARKDOWN_PARSER.render(text)


def test_untrusted_url_loses_its_escapes_as_code():
    assert (
        disable_links(r"https://example.com/a\_b", lambda _: False) == "`https://example.com/a_b`"
    )
