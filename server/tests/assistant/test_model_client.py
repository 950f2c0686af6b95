import pytest

from kastl.assistant.model_client import CompletionRequest, build_request_body, request_completion
from kastl.errors import ApiError
from tests.chats.scripted_model import PAUSE, scripted_model

__all__ = ["scripted_model"]

MESSAGES = [{"role": "user", "content": "Hello"}]


async def request_error_code(settings):
    with pytest.raises(ApiError) as error_info:
        await request_completion(settings, CompletionRequest(MESSAGES, 100))
    return error_info.value.code


@pytest.mark.parametrize(
    ("server_type", "thinking_enabled", "field_name", "expected"),
    [
        ("vllm", True, "chat_template_kwargs", {"enable_thinking": True}),
        ("llama.cpp", False, "chat_template_kwargs", {"enable_thinking": False}),
        ("ollama", True, "reasoning_effort", "high"),
        ("ollama", False, "reasoning_effort", "none"),
    ],
)
def test_thinking_switch_follows_the_server_type(
    context, server_type, thinking_enabled, field_name, expected
):
    context.settings.model_server_type = server_type

    body = build_request_body(context.settings, CompletionRequest(MESSAGES, 100, thinking_enabled))

    assert body[field_name] == expected


def test_max_tokens_leaves_room_for_the_prompt(context):
    context.settings.model_context_tokens = 2_048
    messages = [{"role": "user", "content": "1" * 1_000}]

    body = build_request_body(context.settings, CompletionRequest(messages, 4_096))

    assert 1_000 < body["max_tokens"] < 1_048


@pytest.mark.parametrize(
    ("status_code", "error", "expected"),
    [
        (400, {"message": "This model's maximum context length is 4096"}, "context_overflow"),
        (400, {"type": "exceed_context_size_error"}, "context_overflow"),
        (404, {"message": "model not found"}, "model_failed"),
        (503, {"message": "Loading model"}, "model_unavailable"),
    ],
)
async def test_error_response_maps_to_a_code(context, scripted_model, status_code, error, expected):
    scripted_model.add_error(status_code, **error)

    assert await request_error_code(context.settings) == expected


async def test_stream_without_finish_reason_fails(context, scripted_model):
    scripted_model.add_text("Hello", finish_reason=None)

    assert await request_error_code(context.settings) == "model_failed"


async def test_silent_model_server_times_out(context, scripted_model):
    context.settings.model_timeout_seconds = 0.1
    scripted_model.add_text(PAUSE)

    assert await request_error_code(context.settings) == "model_unavailable"
