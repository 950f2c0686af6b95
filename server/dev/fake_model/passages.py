"""Scoring the sentences of the prompt's sources against a question."""

import math
import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from dev.api_client import JsonObject
from dev.fake_model.vocabulary import extract_keywords, extract_stems, find_glossary_entry
from kastl.search.sentences import split_sentences
from kastl.search.words import compute_stems, extract_words

AMOUNT_REGEX = r"(?:€|EUR|\$) ?\d(?:[\d.,]*\d)?|\d(?:[\d.,]*\d)? ?(?:€|%|(?:EUR|Euros?)\b)"
DATE_REGEX = (
    r"\b\d{1,2}\.? (?:J[aä]n|Feb|M[aä]r|Apr|Ma[iy]|Ju[nl]|Aug|Sep|O[ck]t|Nov|De[cz])[a-z]*"
    r"(?: \d{4})?|\b\d{1,2}\.\d{1,2}\.\d{4}"
)
DURATION_REGEX = (
    r"\b(?:\d+|one|two|three|four|five|six|twelve|eine[mnr]?|zwei|drei|vier|fünf|sechs|zwölf) "
    r"(?:working )?(?:hour|day|week|month|year|stunde|arbeitstag|werktag|tag|woche|monat|jahr)\w*"
    r"['’]?"
)
FACT_PATTERN = re.compile(f"{AMOUNT_REGEX}|{DATE_REGEX}|{DURATION_REGEX}", re.IGNORECASE)
# What a question of each form expects to find in its answer.
ANSWER_REGEXES_BY_QUESTION_REGEX = {
    r"\b(how much|wie (hoch|viel)|cost|price|total|amount|rent|kostet|betrag)\b": AMOUNT_REGEX,
    r"\b(who|parties|wer)\b": r"\b(GmbH|AG|KG|OG|Ltd|Inc|Mr|Ms|Mrs|Dr|Herr|Frau)\b",
    r"\b(when|how long|period|wann|wie lange?)\b|deadline|frist": f"{DATE_REGEX}|{DURATION_REGEX}",
    r"\b(how many|wie viele)\b": r"\d",
}

MAX_HEADING_WORD_COUNT = 7
MIN_COMPOUND_PART_LENGTH = 5
# Weights of a keyword that occurs near the sentence instead of in it.
HEADING_WEIGHT = 0.6
PAGE_WEIGHT = 0.3
INHERITED_KEYWORD_WEIGHT = 0.3
MIN_MATCHED_SHARE = 0.25


@dataclass(frozen=True, eq=False)
class Passage:
    source: JsonObject
    text: str
    is_heading: bool
    stems: set[str]
    # The stems of the file name and of the preceding heading.
    heading_stems: set[str]
    page_stems: set[str]


def is_heading(text: str) -> bool:
    has_value = re.search(r"[^\W\d].*\d", text)
    return len(text.split()) <= MAX_HEADING_WORD_COUNT and text[-1] not in ".!?" and not has_value


def list_passages(sources: Sequence[JsonObject]) -> list[Passage]:
    passages = []
    for source in sources:
        page_stems = extract_stems(source["text"])
        heading_stems = title_stems = extract_stems(source["file"])
        for start, end in split_sentences(source["text"]):
            text = " ".join(source["text"][start:end].split())
            passage = Passage(
                source, text, is_heading(text), extract_stems(text), heading_stems, page_stems
            )
            passages.append(passage)
            if passage.is_heading:
                heading_stems = title_stems | passage.stems
    return passages


def compute_match_weight(passage: Passage, keyword_stems: set[str]) -> float:
    long_stems = [stem for stem in keyword_stems if len(stem) >= MIN_COMPOUND_PART_LENGTH]
    is_in_compound = any(part in stem for part in long_stems for stem in passage.stems)
    if keyword_stems & passage.stems or is_in_compound:
        return 1
    if keyword_stems & passage.heading_stems:
        return HEADING_WEIGHT
    return PAGE_WEIGHT if keyword_stems & passage.page_stems else 0


def extract_keyword_stems(keyword: str) -> set[str]:
    """An identifier such as "RE-2026/0815" matches only as a whole, and a word by its synonyms."""
    if any(map(str.isdigit, keyword)):
        return set(compute_stems(extract_words(keyword)[-1]))
    return extract_stems(" ".join([keyword, *find_glossary_entry(keyword)]))


def compute_matched_shares(passages: Sequence[Passage], keywords: Sequence[str]) -> list[float]:
    """Return the share of `keywords` that each passage matches. Rare keywords count more."""
    scores = [0.0] * len(passages)
    match_counts: Counter[int] = Counter()
    total_rarity = 0.0
    for keyword in keywords:
        stems = extract_keyword_stems(keyword)
        weights = [compute_match_weight(passage, stems) for passage in passages]
        rarity = math.log(2 + len(passages) / (weights.count(1) or len(passages)))
        scores = [score + rarity * weight for score, weight in zip(scores, weights, strict=True)]
        match_counts.update(index for index, weight in enumerate(weights) if weight)
        total_rarity += rarity
    # One rare keyword among many is a coincidence.
    return [
        score / total_rarity if match_counts[index] > MIN_MATCHED_SHARE * len(keywords) else 0
        for index, score in enumerate(scores)
    ]


def compute_form_factor(passage: Passage, question: str) -> float:
    """Prefer the kind of value that `question` asks for, then any value, and avoid headings."""
    if passage.is_heading:
        return 0.4
    for question_regex, answer_regex in ANSWER_REGEXES_BY_QUESTION_REGEX.items():
        is_asked = re.search(question_regex, question, re.IGNORECASE)
        if is_asked and re.search(answer_regex, passage.text, re.IGNORECASE):
            return 1.5
    return 1.15 if FACT_PATTERN.search(passage.text) else 1


def rank_passages(
    passages: Sequence[Passage], question: str, inherited_keywords: Sequence[str]
) -> list[tuple[float, Passage]]:
    """Return the passages that match `question` with their scores, best first."""
    shares = compute_matched_shares(passages, extract_keywords(question) or inherited_keywords)
    inherited_shares = compute_matched_shares(passages, inherited_keywords)
    scored_passages = []
    for passage, share, inherited_share in zip(passages, shares, inherited_shares, strict=True):
        if share >= MIN_MATCHED_SHARE:
            score = share + INHERITED_KEYWORD_WEIGHT * inherited_share
            scored_passages.append((score * compute_form_factor(passage, question), passage))
    return sorted(scored_passages, key=lambda scored_passage: -scored_passage[0])
