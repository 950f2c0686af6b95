"""Tokenization, folding and stemming, shared by pages and queries."""

import re
import threading
import unicodedata

import Stemmer

from kastl.search.irregular_forms import BASE_FORMS

# A soft hyphen, PDFium's marks for a hyphenated line end, or a hyphen before a line break.
HYPHENATION = r"[\xad\x02\ufffe]\s*|[-‐‑][ \t]*\r?\n[ \t]*"
ALPHANUMERIC_RUN = r"[^\W_]++(?:[\u0300-\u036f]++[^\W_]*+)*+"
# One word, or several that are joined as in "E-Mail", "RE-2024/0815" and "1.234,56".
TOKEN_PATTERN = re.compile(
    rf"{ALPHANUMERIC_RUN}(?:(?:{HYPHENATION}|[-‐‑/_]|(?<=\d)[.,](?=\d)){ALPHANUMERIC_RUN})*+"
)
WORD_PATTERN = re.compile(r"[^\W_]+")
# The decimal mark of "12,50" or "1,234.5". A repeated mark, as in "31.12.26", is not one.
DECIMAL_NUMBER_PATTERN = re.compile(r"(?:[^,]*\d,|[^.]*\d\.)\d{1,2}")
DIACRITIC_PATTERN = re.compile(r"[\u0300-\u036f]")
UMLAUT_PATTERN = re.compile(r"(?<=[aou])\u0308")
UMLAUT_DIGRAPHS = {"ae": "a", "oe": "o", "ue": "u"}
MAX_WORD_LENGTH = 64


class ThreadStemmers(threading.local):
    """A Stemmer instance must not be shared between threads."""

    def __init__(self) -> None:
        self.german = Stemmer.Stemmer("german", maxCacheSize=0)
        self.english = Stemmer.Stemmer("english", maxCacheSize=0)


STEMMERS = ThreadStemmers()


def fold_text(text: str) -> str:
    """Return `text` in lower case, with umlauts as digraphs and without other diacritics."""
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return DIACRITIC_PATTERN.sub("", UMLAUT_PATTERN.sub("e", decomposed))


def reduce_digraphs(folded_text: str) -> str:
    """Return the form in which "Müller", "Mueller" and "Muller" are equal."""
    for digraph, vowel in UMLAUT_DIGRAPHS.items():
        folded_text = folded_text.replace(digraph, vowel)
    return folded_text


def split_token(token: str) -> list[str]:
    """Return the folded parts of `token`, followed by their concatenation if there are several.

    The concatenation keeps a decimal mark, as a period, so that "12,50" differs from "1250".
    """
    if token.isascii() and token.isalnum():
        return [token.lower()[:MAX_WORD_LENGTH]]
    words = WORD_PATTERN.findall(fold_text(token))
    if len(words) > 1:
        decimal_mark = "." if DECIMAL_NUMBER_PATTERN.fullmatch(token) else ""
        words.append("".join(words[:-1]) + decimal_mark + words[-1])
    return [word[:MAX_WORD_LENGTH] for word in words]


def extract_words(text: str) -> list[str]:
    return [word for token in TOKEN_PATTERN.findall(text) for word in split_token(token)]


def compute_stems(word: str) -> tuple[str, str]:
    """Return the German and the English stem. Using both makes language detection unnecessary."""
    return STEMMERS.german.stemWord(word), STEMMERS.english.stemWord(BASE_FORMS.get(word, word))
