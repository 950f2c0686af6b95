"""Search plans made from the keywords of a question."""

import re
from collections.abc import Sequence

from dev.fake_model.vocabulary import (
    REGEXES_BY_OPERATION,
    SUMMARY_PATTERN,
    detect_language,
    extract_keywords,
    find_glossary_entry,
    find_matching_key,
)
from kastl.assistant.planning import SearchPlan, WebQueryPlan

FOLLOW_UP_PATTERN = re.compile(
    r"^(and|also|what about|how about|und|auch|was ist mit)\b|"
    r"\b(it|that|them|dafür|davon|dazu)\W*$",
    re.IGNORECASE,
)
ALL_FILES_PATTERN = re.compile(
    r"\b(sum|add|total|list|compare|summ\w+|addiere|liste|vergleiche)\b.*\b(all|every|alle[rn]?)\b",
    re.IGNORECASE,
)


def find_inherited_keywords(question: str, earlier_questions: Sequence[str]) -> list[str]:
    """Return the subject of a follow-up question. Its own numbers replace earlier ones."""
    keywords = extract_keywords(question)
    if not earlier_questions or (keywords and not FOLLOW_UP_PATTERN.search(question)):
        return []
    *older_questions, previous_question = earlier_questions
    inherited = find_inherited_keywords(previous_question, older_questions)
    inherited += extract_keywords(previous_question)
    has_number = any(map(str.isdigit, keywords))
    return [keyword for keyword in inherited if not (has_number and keyword.isdigit())]


def list_query_keywords(question: str, earlier_questions: Sequence[str]) -> list[str]:
    keywords = find_inherited_keywords(question, earlier_questions) + extract_keywords(question)
    return list(dict.fromkeys(keywords))


def create_search_plan(question: str, earlier_questions: Sequence[str]) -> SearchPlan:
    keywords = list_query_keywords(question, earlier_questions)
    entries = list(map(find_glossary_entry, keywords))
    queries = [
        " ".join(keywords),
        " ".join(word for word in keywords if not find_matching_key(REGEXES_BY_OPERATION, word)),
        " ".join(english.split()[0] for english, _ in entries),
        " ".join(german.split()[0] for _, german in entries),
    ]
    return SearchPlan(
        queries=queries,
        whole_documents=any(
            pattern.search(question) for pattern in (SUMMARY_PATTERN, ALL_FILES_PATTERN)
        ),
        language=detect_language(question),
    )


def create_web_query_plan(question: str, earlier_questions: Sequence[str]) -> WebQueryPlan:
    return WebQueryPlan(query=" ".join(list_query_keywords(question, earlier_questions)))
