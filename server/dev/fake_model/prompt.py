"""The parsed form of an answer request."""

import json
import tomllib
from dataclasses import dataclass
from pathlib import Path

from dev.api_client import JsonObject
from dev.fake_model.vocabulary import detect_language
from kastl.assistant.prompts import PARTIAL_SOURCES_PROMPT, QUESTION_PREFIX, SOURCES_PROMPT

PHRASES = tomllib.loads(Path(__file__).with_name("phrases.toml").read_text("utf-8"))


@dataclass(frozen=True)
class Prompt:
    system_text: str
    question: str
    earlier_questions: list[str]
    sources: list[JsonObject]
    spreadsheets: list[JsonObject]
    # The arguments and the result of each tool call so far.
    calculations: list[tuple[JsonObject, JsonObject]]

    @property
    def language(self) -> str:
        languages = map(detect_language, [self.question, *reversed(self.earlier_questions)])
        return next((language for language in languages if language in PHRASES), "en")

    @property
    def file_sources(self) -> list[JsonObject]:
        return [source for source in self.sources if "file" in source]

    @property
    def has_partial_sources(self) -> bool:
        return PARTIAL_SOURCES_PROMPT.partition("{")[0] in self.system_text

    def format_phrase(self, name: str, **values: object) -> str:
        return str(PHRASES[self.language][name]).format(**values)


def get_message_text(message: JsonObject) -> str:
    content = message["content"]
    return content if isinstance(content, str) else str(content[-1]["text"])


def parse_prompt(messages: list[JsonObject]) -> Prompt:
    system_text = messages[0]["content"]
    *earlier_questions, question = (
        get_message_text(message) for message in messages if message["role"] == "user"
    )
    records = []
    if SOURCES_PROMPT in system_text:
        lines, _, question = question.partition(f"\n\n{QUESTION_PREFIX}")
        records = list(map(json.loads, lines.split("\n")))
    arguments = [
        json.loads(tool_call["function"]["arguments"])
        for message in messages
        for tool_call in message.get("tool_calls", [])
    ]
    results = [json.loads(message["content"]) for message in messages if message["role"] == "tool"]
    return Prompt(
        system_text=system_text,
        question=question,
        earlier_questions=earlier_questions,
        sources=[record for record in records if "source" in record],
        spreadsheets=[record for record in records if "spreadsheet" in record],
        calculations=list(zip(arguments, results, strict=True)),
    )
