"""The word lists that stand in for a model's knowledge of German and English."""

import re

from kastl.search.stopwords import STOPWORDS
from kastl.search.words import compute_stems, extract_words

GERMAN_PATTERN = re.compile(
    r"\b(wie|wann|wer|wo|warum|welche\w*|der|die|das|den|dem|des|ist|sind|und|von|für|mit|nach|"
    r"pro|im|ein\w*|ich|wir|bitte|hallo|danke|alle[rn]?|summe|summiere|addiere|liste|vergleiche|"
    r"zeige?|fasse|\w+ung(en)?)\b|[äöüß]",
    re.IGNORECASE,
)
ENGLISH_PATTERN = re.compile(
    r"\b(what|when|who|where|why|which|how|the|is|are|and|of|for|with|does|do|we|our|this|"
    r"please|hello|thanks|summari[sz]e)\b",
    re.IGNORECASE,
)
SUMMARY_PATTERN = re.compile(
    r"\b(summar\w+|overview|(key|main|important) (points|facts)|"
    r"zusammen(fass\w+|\W*$)|fasse?\b|überblick|wichtigsten (punkte|fakten)|worum geht)",
    re.IGNORECASE,
)
# Words that phrase a request instead of naming its subject.
FILLER_PATTERN = re.compile(
    r"all|long|period|happens|give|show|list|find|know|need|explain|mentioned|important|"
    r"(document|file|photo|image|attachment|folder|hub)s?|pdf|hoch|lange?|passiert|geschieht|"
    r"liste|erkläre|wichtig\w*|dokument\w?|datei(en)?|foto|bild|anhang|ordner",
    re.IGNORECASE,
)
WORD_PATTERN = re.compile(r"\w(?:[\w./-]*\w)?")
REGEXES_BY_OPERATION = {
    "average": r"\b(average|mean|durchschnitt|mittelwert)",
    "maximum": r"\b(max|highest|largest|biggest|höchste|größte)",
    "minimum": r"\b(minim|lowest|smallest|niedrigste|kleinste)",
    "count": r"\b(how many|count|wie viele|anzahl)\b",
    "sum": r"\b(total|sum\b|add up|how much|summe|summier|gesamt|insgesamt|wie viel|wie hoch)",
}

# Each entry lists English synonyms, then German ones.
GLOSSARY = [
    ("terminate termination end cancel", "kündigen Kündigung gekündigt beenden"),
    ("notice", "Kündigungsfrist"),
    ("deadline within", "Frist binnen innerhalb"),
    ("begin start", "beginnt Beginn"),
    ("lease tenancy", "Mietvertrag"),
    ("rent", "Miete Mietzins"),
    ("deposit", "Kaution"),
    ("landlord", "Vermieter"),
    ("tenant", "Mieter"),
    ("contract agreement", "Vertrag"),
    ("invoice bill", "Rechnung"),
    ("amount", "Betrag"),
    ("total", "Gesamtbetrag Summe"),
    ("price cost fee", "Preis Kosten kostet Entgelt"),
    ("due payable", "fällig zahlbar"),
    ("revenue turnover", "Umsatz"),
    ("salary", "Gehalt"),
    ("holiday vacation", "Urlaub"),
    ("insurance", "Versicherung"),
    ("deductible", "Selbstbehalt"),
    ("warranty guarantee", "Gewährleistung Garantie"),
    ("liability", "Haftung"),
    ("maintenance", "Wartung"),
    ("electricity", "Strom"),
    ("VAT", "Umsatzsteuer USt"),
]


def find_matching_key(regexes_by_key: dict[str, str], text: str) -> str | None:
    keys = (key for key, regex in regexes_by_key.items() if re.search(regex, text, re.IGNORECASE))
    return next(keys, None)


def detect_language(text: str) -> str:
    """Return `de`, `en` or `other`."""
    difference = len(GERMAN_PATTERN.findall(text)) - len(ENGLISH_PATTERN.findall(text))
    if difference == 0:
        return "other"
    return "de" if difference > 0 else "en"


def extract_stems(text: str) -> set[str]:
    return {stem for word in set(extract_words(text)) - STOPWORDS for stem in compute_stems(word)}


def extract_keywords(text: str) -> list[str]:
    words = WORD_PATTERN.findall(SUMMARY_PATTERN.sub("", text))
    keywords = (
        word for word in words if extract_stems(word) and not FILLER_PATTERN.fullmatch(word)
    )
    return list(dict.fromkeys(keywords))


def find_glossary_entry(keyword: str) -> tuple[str, str]:
    """Return the English and the German synonyms. An unknown keyword is its own translation."""
    stems = extract_stems(keyword)
    entries = (entry for entry in GLOSSARY if stems & extract_stems(" ".join(entry)))
    return next(entries, (keyword, keyword))
