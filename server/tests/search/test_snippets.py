import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kastl.search.snippets import select_snippet


@pytest.mark.parametrize(
    "sentence",
    [
        "Die Kaution ist fällig.",
        "Nach § 16 Abs. 2 MRG ist die Kaution fällig.",
        "Sicherheiten, z. B. Kaution oder Bürgschaft, sind fällig.",
        "Die Kaution ist am 1. März fällig.",
        "Dr. Huber erhält die Kaution inkl. Zinsen in der Hauptstr. 4 zurück.",
        "Die Kaution beträgt EUR 1.200,50.",
        "Die Kaution ist fällig am 31.12.2026.",
    ],
)
def test_snippet_is_the_whole_matching_sentence(sentence):
    page_text = f"Die Miete ist hoch. {sentence} Tiere sind erlaubt."

    assert select_snippet(page_text, "Kaution") == sentence


def test_table_row_is_a_snippet():
    assert (
        select_snippet("Paper 12.00\nTotal 52.00\nThank you", "The total is 52.00") == "Total 52.00"
    )


def test_snippet_spans_two_sentences_that_both_match():
    page_text = "Keys are free. The deposit is 900. It is refunded in May. Pets are allowed."

    snippet = select_snippet(page_text, "The deposit of 900 is refunded in May.")

    assert snippet == "The deposit is 900. It is refunded in May."


def test_long_sentence_is_cut_around_the_match():
    page_text = "filler " * 100 + "deposit" + " filler" * 100

    snippet = select_snippet(page_text, "deposit", max_length=60)

    assert set(snippet.split()) == {"filler", "deposit"}


def test_first_sentence_is_returned_without_a_match():
    assert select_snippet("Keys are free. Pets are allowed.", "deposit") == "Keys are free."


@settings(derandomize=True, deadline=None, database=None)
@given(page_text=st.text(), target_text=st.text(), max_length=st.integers(2, 30))
def test_snippet_is_a_substring_within_the_length_limit(page_text, target_text, max_length):
    page_text += target_text

    snippet = select_snippet(page_text, target_text, max_length)

    assert snippet in page_text
    assert len(snippet) <= max_length
