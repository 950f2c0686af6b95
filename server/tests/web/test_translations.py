from string import Formatter

import pytest

from kastl.web.translations import Translator, load_messages


def collect_placeholders(messages):
    if isinstance(messages, dict):
        return {key: collect_placeholders(value) for key, value in messages.items()}
    return {name for _, name, _, _ in Formatter().parse(messages) if name}


def test_languages_have_same_keys_and_placeholders():
    assert collect_placeholders(load_messages("de")) == collect_placeholders(load_messages("en"))


@pytest.mark.parametrize(
    ("language", "size_bytes", "expected"),
    [("en", 0, "0 B"), ("en", 2_140_000, "2.1 MB"), ("de", 18_400_000_000, "18,4 GB")],
)
def test_size_follows_locale(language, size_bytes, expected):
    assert Translator(language).format_size(size_bytes).split() == expected.split()
