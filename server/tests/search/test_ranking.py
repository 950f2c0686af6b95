from uuid import uuid4

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kastl.search.ranking import ScopedShard
from kastl.search.retrieval import score_queries
from kastl.search.shard import build_shard

OTHER_PAGES = ["Die Miete ist monatlich im Voraus fällig.", "The tenant returns all keys."]


def build_scoped_shard(page_texts_by_name):
    shard = build_shard({uuid4(): page_texts for page_texts in page_texts_by_name.values()})
    return ScopedShard(shard, np.arange(len(page_texts_by_name)), list(page_texts_by_name))


def score_file(page_texts, *queries, limit=10):
    return score_queries([build_scoped_shard({"a.pdf": page_texts})], queries, limit)


def list_pages(page_texts, *queries, limit=10):
    return [result.page for result in score_file(page_texts, *queries, limit=limit)]


@pytest.mark.parametrize(
    ("query", "text"),
    [
        ("Voranmeldung", "Die Umsatzsteuervoranmeldung ist eingereicht."),
        ("Kündigungsfrist", "Für die Kündigung gilt eine Frist von drei Monaten."),
        ("Umsatzsteuervoranmeldung", "Die Umsatzsteuer-Voranmeldung ist eingereicht."),
        ("Paechter", "Der Pächter zahlt."),
        ("Pächter", "Der PAECHTER zahlt."),
        ("Pachter", "Der Pa\u0308chter zahlt."),
        ("Strasse", "Die Straße ist gesperrt."),
        ("Dvorak", "Dvořák unterschreibt."),
        ("Verträge", "Der Vertrag endet."),
        ("policies", "The policy ends."),
        ("When did we pay?", "It was paid on Monday."),
        ("Betriebskosten", "Die Betriebs-\nkosten steigen."),
        ("Betriebskosten", "Die Be\xadtriebs\xadkosten steigen."),
        ("Versicherung", "Die Versicherunq zahlt."),
        ("office", "The o\ufb03ce is closed."),
        ("email", "Send an E-Mail."),
        ("RE-2024/0815", "Rechnung Nr. RE-2024/0815."),
        ("re20240815", "Rechnung Nr. RE-2024/0815."),
        ("0815", "Rechnung Nr. RE-2024/0815."),
        ("1234,56", "Summe: 1.234,56 €"),
        ("12.50", "Summe: 12,50 €"),
        ("1250", "Summe: 1.250 €"),
        ("31.12.26", "Fällig am 31.12.26."),
        ("311226", "Fällig am 31.12.26."),
        ("re202415", "Rechnung Nr. RE-2024/15."),
    ],
)
def test_other_form_of_a_word_is_found(query, text):
    [result] = score_file([*OTHER_PAGES, text], query)

    assert (result.page, result.is_relevant) == (3, True)


@pytest.mark.parametrize(
    ("query", "worse_text", "better_text"),
    [
        ("RE-2024/0815", "RE-2023/0815 und RE-2024/0816", "Siehe dazu Rechnung RE-2024/0815"),
        ("Steuer", "Die Umsatzsteuer steigt.", "Die Steuer steigt."),
        (
            "deposit refund",
            "A deposit is due. Keys are free. No refund.",
            "A deposit refund is due. Keys are free. No.",
        ),
    ],
    ids=["exact identifier", "whole word", "same sentence"],
)
def test_closer_match_ranks_first(query, worse_text, better_text):
    assert list_pages([worse_text, better_text], query) == [2, 1]


def test_similar_number_does_not_match():
    assert list_pages(["Auftrag 20240816"], "20240815") == []


@pytest.mark.parametrize("query", ["1250", "125,0"])
def test_same_digits_with_another_decimal_mark_position_do_not_match(query):
    assert list_pages(["Die Miete beträgt 12,50 Euro."], query) == []


def test_stopword_of_the_other_language_is_a_keyword():
    assert list_pages(["The rent is due.", "The war is over."], "When was the war?") == [2]


def test_file_name_counts_towards_the_score():
    scoped = build_scoped_shard({"Berger.pdf": ["The rent is 5."], "Huber.pdf": ["The rent is 7."]})

    results = score_queries([scoped], ["What rent does Huber pay?"], 10)

    assert results[0].file_id.bytes == scoped.shard.file_ids[1].tobytes()


def test_scores_do_not_depend_on_the_division_into_shards():
    files = {"a.pdf": ["The rent is due.", *OTHER_PAGES], "b.pdf": ["The rent includes keys."]}
    divisions = [[files], [{name: page_texts} for name, page_texts in files.items()]]

    merged_scores, divided_scores = (
        [result.score for result in score_queries(shards, ["rent and keys"], 10)]
        for shards in ([*map(build_scoped_shard, division)] for division in divisions)
    )

    assert divided_scores == pytest.approx(merged_scores)


def test_each_query_contributes_its_pages():
    assert sorted(list_pages(OTHER_PAGES, "Miete", "tenant")) == [1, 2]


def test_vague_query_does_not_displace_its_rewrite():
    page_texts = [*["Termine 2024"] * 50, "Der Umsatz lag im Jahr 2024 bei 80.000 Euro."]

    assert 51 in list_pages(page_texts, "Und 2024?", "Umsatz 2024", limit=2)


def test_page_with_one_incidental_word_is_not_relevant():
    results = score_file(OTHER_PAGES, "Which keys open the presidential palace of Peru?")

    assert [result.is_relevant for result in results] == [False]


def test_many_equally_good_pages_are_relevant():
    invoices = {f"{index}.pdf": [f"Invoice {index}\nTotal: 40 euros"] for index in range(100)}

    results = score_queries([build_scoped_shard(invoices)], ["What is the invoice total?"], 10)

    assert [result.is_relevant for result in results] == [True] * 10


@settings(derandomize=True, deadline=None, database=None)
@given(page_texts=st.lists(st.text(), max_size=3), query=st.text())
def test_any_text_is_ranked_with_positive_scores(page_texts, query):
    shard = build_scoped_shard({"empty.pdf": [], "a.pdf": [*page_texts, query]})

    results = score_queries([shard], [query], 10, is_incomplete=True)

    assert all(result.score > 0 for result in results)
