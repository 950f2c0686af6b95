import json

import pytest

from kastl.assistant.completion import Completion, ToolCall
from kastl.errors import ApiError


def build_chunk(finish_reason=None, **delta):
    return {"choices": [{"index": 0, "delta": delta, "finish_reason": finish_reason}]}


def build_tool_chunk(index, call_id=None, **function):
    return build_chunk(tool_calls=[{"index": index, "id": call_id, "function": function}])


def parse_chunks(*chunks, thinking_enabled=True):
    completion = Completion(thinking_enabled)
    for chunk in chunks:
        completion.add_chunk(json.dumps(chunk))
    return completion


CHUNKS_BY_SHAPE = {
    "vllm": [
        build_chunk(role="assistant", content=""),
        build_chunk(reasoning="Hmm", reasoning_content="Hmm"),
        build_chunk(content="\n\nHello", tool_calls=[]),
        build_chunk("stop", content=" there"),
        {"choices": [], "usage": {"total_tokens": 9}},
    ],
    "llama.cpp": [
        build_chunk(role="assistant", content=None),
        build_chunk(reasoning_content="Hmm"),
        build_chunk(content="Hello there"),
        build_chunk("stop") | {"timings": {"predicted_n": 3}},
    ],
    "ollama": [
        build_chunk(role="assistant", content="", reasoning="Hmm"),
        build_chunk(role="assistant", content="Hello there"),
        build_chunk("stop", role="assistant", content=""),
    ],
    "inline tags": [build_chunk(content=part) for part in "<think>Hmm</think>\nHello there"],
    "end tag only": [build_chunk(content=part) for part in ("Hmm</", "think>Hello there")],
    "no reasoning": [build_chunk(content="Hello there"), build_chunk("stop")],
}


@pytest.mark.parametrize("shape", CHUNKS_BY_SHAPE)
def test_text_is_the_answer_without_reasoning(shape):
    assert parse_chunks(*CHUNKS_BY_SHAPE[shape]).text == "Hello there"


@pytest.mark.parametrize("shape", CHUNKS_BY_SHAPE)
def test_reasoning_is_not_exposed_after_any_chunk(shape):
    chunks = CHUNKS_BY_SHAPE[shape]

    texts = [parse_chunks(*chunks[:count]).text for count in range(len(chunks))]

    assert all("Hello there".startswith(text) for text in texts)


def test_text_is_available_at_once_without_thinking():
    assert parse_chunks(build_chunk(content="Hello"), thinking_enabled=False).text == "Hello"


def test_untagged_reasoning_cut_off_by_the_token_limit_is_not_exposed():
    assert parse_chunks(build_chunk("length", content="Hmm")).text == ""


def test_end_tag_after_separate_reasoning_is_answer_text():
    completion = parse_chunks(build_chunk(reasoning="Hmm"), build_chunk(content="Use </think>."))

    assert completion.text == "Use </think>."


def test_tool_call_fragments_are_joined_by_index():
    completion = parse_chunks(
        build_tool_chunk(0, "a", name="aggregate_table", arguments='{"column":'),
        build_tool_chunk(1, "b", name="aggregate_table", arguments="{}"),
        build_tool_chunk(0, arguments='"Net"}'),
    )

    assert list(completion.tool_calls_by_index.values()) == [
        ToolCall("a", "aggregate_table", '{"column":"Net"}'),
        ToolCall("b", "aggregate_table", "{}"),
    ]


@pytest.mark.parametrize(
    "data", ['{"error": {"message": "zeppelin"}}', '{"error": "zeppelin"}', "zeppelin"]
)
def test_error_or_malformed_chunk_fails_without_quoting_it(data):
    with pytest.raises(ApiError) as error_info:
        Completion(thinking_enabled=False).add_chunk(data)

    assert error_info.value.code == "model_failed"
    assert "zeppelin" not in str(error_info.value)
