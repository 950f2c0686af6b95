"""The chat completions route, in the stream format of llama.cpp."""

import asyncio
import json
import re
from collections.abc import AsyncIterator

from fastapi import FastAPI
from fastapi.responses import StreamingResponse

from dev.api_client import JsonObject
from dev.fake_model.calculation import compose_calculated_answer, plan_tool_calls
from dev.fake_model.file_totals import compose_sum_of_files
from dev.fake_model.planning import create_search_plan, create_web_query_plan
from dev.fake_model.prompt import Prompt, parse_prompt
from dev.fake_model.quoting import compose_quoted_answer
from kastl.assistant.planning import SearchPlan
from kastl.assistant.tables.schemas import TOOL_NAME

WORD_DELAY_SECONDS = 0.03


def encode_chunk(delta: JsonObject, finish_reason: str | None = None) -> str:
    choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
    return f"data: {json.dumps({'object': 'chat.completion.chunk', 'choices': [choice]})}\n\n"


def split_into_deltas(field_name: str, text: str) -> list[JsonObject]:
    return [{field_name: word} for word in re.findall(r"\s*\S+", text)]


def build_tool_call_delta(index: int, arguments: JsonObject) -> JsonObject:
    function = {"name": TOOL_NAME, "arguments": json.dumps(arguments)}
    tool_call = {"index": index, "id": f"call_{index}", "type": "function", "function": function}
    return {"tool_calls": [tool_call]}


def build_plan_deltas(body: JsonObject) -> list[JsonObject]:
    conversation = json.loads(body["messages"][-1]["content"])
    earlier_questions = [turn["question"] for turn in conversation["history"]]
    is_search_plan = body["response_format"]["json_schema"]["name"] == SearchPlan.__name__
    create_plan = create_search_plan if is_search_plan else create_web_query_plan
    return [{"content": create_plan(conversation["question"], earlier_questions).model_dump_json()}]


def compose_answer(prompt: Prompt) -> str:
    if prompt.calculations:
        return compose_calculated_answer(prompt)
    return compose_sum_of_files(prompt) or compose_quoted_answer(prompt)


def build_answer_deltas(body: JsonObject) -> list[JsonObject]:
    prompt = parse_prompt(body["messages"])
    deltas = []
    thinking_enabled = body.get("chat_template_kwargs", {}).get("enable_thinking")
    if thinking_enabled or body.get("reasoning_effort") == "high":
        reasoning = prompt.format_phrase("reasoning", source_count=len(prompt.sources))
        deltas = split_into_deltas("reasoning_content", reasoning)
    if tool_calls := plan_tool_calls(prompt):
        return deltas + [build_tool_call_delta(*tool_call) for tool_call in enumerate(tool_calls)]
    return deltas + split_into_deltas("content", compose_answer(prompt))


def build_chunks(body: JsonObject) -> list[str]:
    deltas = build_plan_deltas(body) if "response_format" in body else build_answer_deltas(body)
    finish_reason = "tool_calls" if "tool_calls" in deltas[-1] else "stop"
    return [*map(encode_chunk, deltas), encode_chunk({}, finish_reason) + "data: [DONE]\n\n"]


async def stream_chunks(chunks: list[str]) -> AsyncIterator[str]:
    for chunk in chunks:
        await asyncio.sleep(WORD_DELAY_SECONDS)
        yield chunk


def create_fake_model_app() -> FastAPI:
    app = FastAPI()

    @app.post("/v1/chat/completions")
    def create_chat_completion(body: JsonObject) -> StreamingResponse:
        return StreamingResponse(stream_chunks(build_chunks(body)), media_type="text/event-stream")

    return app
