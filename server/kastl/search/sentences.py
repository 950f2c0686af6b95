"""Segmentation of a page into sentences, headings and table rows."""

import re
from collections.abc import Iterator
from itertools import accumulate, pairwise

ABBREVIATION_TEXT = """
    abb abs abschn abt allg anl anm apr approx art aufl aug az bd bgbl bspw bzgl bzw ca cf co corp
    dec dept dez dipl dr einschl etc evtl exkl fa feb ff fig fr geb gem ges ggf hr hrsg inc incl
    ing inkl insb jan jh jhd jr kap kto lit lt ltd mag max min mind mio mr mrd mrs ms mt mtl mwst
    no nov nr oct okt para pkt pos pp prof rd rn sec sep sept sog sr st std stk str tel tsd ust usw
    vgl vol vs ziff zzgl
"""
ABBREVIATIONS = frozenset(ABBREVIATION_TEXT.split())
TERMINATOR_PATTERN = re.compile(r"""[.!?]["'“”’»«)\]]*\s+(?=(\S))""")
LAST_WORD_PATTERN = re.compile(r"(?:\d[.,]?)*\w*$")
# Longer than every abbreviation.
LOOKBEHIND_LENGTH = 12
MAX_ORDINAL_LENGTH = 2


def is_abbreviation(word: str) -> bool:
    """Cover "Abs.", the letters of "z. B." and ordinals as in "1. März"."""
    is_ordinal = word.isdigit() and len(word) <= MAX_ORDINAL_LENGTH
    return is_ordinal or len(word) == 1 or word.lower() in ABBREVIATIONS or word.endswith("str")


def find_sentence_ends(text: str) -> Iterator[int]:
    for match in TERMINATOR_PATTERN.finditer(text):
        offset = match.start()
        last_word = LAST_WORD_PATTERN.findall(text, offset - LOOKBEHIND_LENGTH, offset)[0]
        if not match[1].islower() and not (text[offset] == "." and is_abbreviation(last_word)):
            yield match.end()


def split_sentences(text: str) -> list[tuple[int, int]]:
    """Return the `(start, end)` offsets of each sentence, without surrounding whitespace."""
    # Text extraction joins wrapped lines, so a line break ends a paragraph, heading or row.
    line_ends = accumulate(map(len, text.splitlines(keepends=True)))
    boundaries = sorted({0, *line_ends, *find_sentence_ends(text)})
    spans = []
    for start, end in pairwise(boundaries):
        if sentence := text[start:end].strip():
            sentence_start = text.index(sentence[0], start)
            spans.append((sentence_start, sentence_start + len(sentence)))
    return spans
