"""One parser for the chat completion streams of vLLM, llama.cpp and Ollama."""

from dataclasses import dataclass, field

from pydantic import BaseModel, JsonValue, ValidationError

from kastl.errors import ApiError, ErrorCode

THINK_START_TAG = "<think>"
THINK_END_TAG = "</think>"
# Substrings of llama.cpp's error type and of vLLM's and Ollama's error messages.
CONTEXT_OVERFLOW_PHRASES = ("exceed_context_size_error", "context length", "maximum model length")


class FunctionDelta(BaseModel):
    name: str | None = None
    arguments: str | None = None


class ToolCallDelta(BaseModel):
    index: int = 0
    id: str | None = None
    function: FunctionDelta = FunctionDelta()


class Delta(BaseModel):
    content: str | None = None
    reasoning: str | None = None
    reasoning_content: str | None = None
    tool_calls: list[ToolCallDelta] | None = None


class Choice(BaseModel):
    delta: Delta = Delta()
    finish_reason: str | None = None


class Chunk(BaseModel):
    choices: list[Choice] | None = None
    error: JsonValue = None


@dataclass
class ToolCall:
    id: str
    name: str = ""
    arguments: str = ""


def convert_error_body(body: str, description: str) -> ApiError:
    """`body` stays out of the message, because a model server can quote the prompt in it."""
    is_overflow = any(phrase in body for phrase in CONTEXT_OVERFLOW_PHRASES)
    code = ErrorCode.CONTEXT_OVERFLOW if is_overflow else ErrorCode.MODEL_FAILED
    return ApiError(code, description)


@dataclass
class Completion:
    """The chunks of one response so far. Reasoning is detected, but never exposed."""

    thinking_enabled: bool
    content: str = ""
    has_reasoning_deltas: bool = False
    tool_calls_by_index: dict[int, ToolCall] = field(default_factory=dict)
    finish_reason: str | None = None

    def add_chunk(self, data: str) -> None:
        try:
            chunk = Chunk.model_validate_json(data)
        except ValidationError as error:
            raise ApiError(ErrorCode.MODEL_FAILED, "model stream has a malformed chunk") from error
        if chunk.error is not None:
            raise convert_error_body(data, "model stream has an error chunk")
        for choice in chunk.choices or ():
            delta = choice.delta
            self.content += delta.content or ""
            self.has_reasoning_deltas |= bool(delta.reasoning or delta.reasoning_content)
            self.finish_reason = choice.finish_reason or self.finish_reason
            for fragment in delta.tool_calls or ():
                tool_call = self.tool_calls_by_index.setdefault(
                    fragment.index, ToolCall(fragment.id or f"call_{fragment.index}")
                )
                tool_call.name = fragment.function.name or tool_call.name
                tool_call.arguments += fragment.function.arguments or ""

    @property
    def is_reasoning(self) -> bool:
        if self.has_reasoning_deltas:
            return not self.content.strip()
        if not self.content or THINK_END_TAG in self.content:
            return False
        if self.content.lstrip().startswith(THINK_START_TAG):
            return True
        # A chat template can put the start tag in the prompt. Only the end tag or a regular
        # finish then shows whether the content is reasoning.
        return self.thinking_enabled and self.finish_reason != "stop"

    @property
    def text(self) -> str:
        if self.is_reasoning:
            return ""
        if self.has_reasoning_deltas:
            return self.content.lstrip()
        return self.content.split(THINK_END_TAG, 1)[-1].lstrip()
