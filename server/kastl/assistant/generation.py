"""The model calls of an answer, with the tool calls between them."""

import asyncio
import math
import time

from kastl.assistant.completion import Completion
from kastl.assistant.draft import AnswerDraft
from kastl.assistant.model_client import CompletionRequest, request_completion
from kastl.assistant.prompts import PromptInputs, build_messages
from kastl.assistant.schemas import AnswerPhase
from kastl.assistant.spreadsheet_tool import TOOL_DEFINITION, run_tool_call
from kastl.assistant.tokens import ChatMessage
from kastl.errors import ApiError, ErrorCode
from kastl.settings import Settings

MAX_ANSWER_TOKEN_COUNT = 4_096
DEEP_THINK_MAX_ANSWER_TOKEN_COUNT = 32_768
MAX_TOOL_ROUND_COUNT = 6
MAX_TOOL_CALL_COUNT_PER_ROUND = 12


async def stream_into_draft(
    settings: Settings, request: CompletionRequest, draft: AnswerDraft
) -> Completion:
    earlier_text = f"{draft.model_text.rstrip()}\n\n".lstrip()
    earlier_thinking_seconds = draft.details.thinking_seconds or 0
    start_time = time.monotonic()

    def update_draft(completion: Completion) -> None:
        draft.model_text = earlier_text + completion.text
        if completion.is_reasoning:
            elapsed_seconds = math.ceil(time.monotonic() - start_time)
            draft.details.thinking_seconds = earlier_thinking_seconds + elapsed_seconds

    draft.phase = AnswerPhase.THINKING
    return await request_completion(settings, request, update_draft)


async def run_tool_calls(
    completion: Completion, draft: AnswerDraft, inputs: PromptInputs
) -> list[ChatMessage]:
    """Add each result to the draft's sources, and return the messages of this round."""
    draft.phase = AnswerPhase.CALCULATING
    tool_calls = list(completion.tool_calls_by_index.values())[:MAX_TOOL_CALL_COUNT_PER_ROUND]
    encoded_calls = [
        {
            "id": tool_call.id,
            "type": "function",
            "function": {"name": tool_call.name, "arguments": tool_call.arguments},
        }
        for tool_call in tool_calls
    ]
    messages: list[ChatMessage] = [
        {"role": "assistant", "content": completion.text, "tool_calls": encoded_calls}
    ]
    for tool_call in tool_calls:
        content, source = await asyncio.to_thread(
            run_tool_call, inputs.spreadsheets, tool_call, len(draft.sources) + 1
        )
        if source:
            draft.sources.append(source)
        messages.append({"role": "tool", "tool_call_id": tool_call.id, "content": content})
    return messages


async def generate_text(settings: Settings, draft: AnswerDraft, inputs: PromptInputs) -> None:
    draft.model_text = ""
    messages = build_messages(draft, inputs)
    deep_think = draft.question.deep_think
    max_token_count = DEEP_THINK_MAX_ANSWER_TOKEN_COUNT if deep_think else MAX_ANSWER_TOKEN_COUNT
    for round_index in range(MAX_TOOL_ROUND_COUNT + 1):
        # Omitting the tool forces an answer. Ollama has no `tool_choice`.
        offers_tool = inputs.spreadsheets and round_index < MAX_TOOL_ROUND_COUNT
        tools = [TOOL_DEFINITION] if offers_tool else []
        request = CompletionRequest(messages, max_token_count, deep_think, tools)
        completion = await stream_into_draft(settings, request, draft)
        draft.details.truncated = completion.finish_reason == "length"
        if draft.details.truncated or not (offers_tool and completion.tool_calls_by_index):
            break
        messages += await run_tool_calls(completion, draft, inputs)
    if not completion.text:
        raise ApiError(
            ErrorCode.MODEL_FAILED, f"no answer text with finish_reason={completion.finish_reason}"
        )
