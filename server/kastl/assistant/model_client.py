"""Requests to the operator's OpenAI-compatible model server."""

import json
import ssl
from collections.abc import Callable
from dataclasses import dataclass, field
from functools import cache
from typing import Any

import httpx2
from pydantic import BaseModel

from kastl.assistant.completion import Completion, convert_error_body
from kastl.assistant.tokens import ChatMessage, estimate_message_token_count, estimate_token_count
from kastl.errors import ApiError, ErrorCode
from kastl.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
MIN_OUTPUT_TOKEN_COUNT = 128
UNAVAILABLE_STATUS_CODES = {429, 502, 503, 504}


@dataclass(frozen=True)
class CompletionRequest:
    messages: list[ChatMessage]
    max_token_count: int
    thinking_enabled: bool = False
    tools: list[dict[str, Any]] = field(default_factory=list)
    response_model: type[BaseModel] | None = None


@cache
def get_ssl_context() -> ssl.SSLContext:
    return httpx2.create_ssl_context()


def create_http_client(timeout_seconds: float) -> httpx2.AsyncClient:
    """Ignore proxy variables and follow no redirect, so that only the given host is reached."""
    timeout = httpx2.Timeout(timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS)
    return httpx2.AsyncClient(timeout=timeout, verify=get_ssl_context(), trust_env=False)


def build_request_body(settings: Settings, request: CompletionRequest) -> dict[str, Any]:
    prompt_token_count = estimate_message_token_count(request.messages)
    prompt_token_count += estimate_token_count(json.dumps(request.tools))
    free_token_count = settings.model_context_tokens - prompt_token_count
    # Ollama would truncate such a prompt silently.
    if free_token_count < MIN_OUTPUT_TOKEN_COUNT:
        raise ApiError(
            ErrorCode.CONTEXT_OVERFLOW,
            f"prompt_token_count={prompt_token_count} leaves no output tokens in "
            f"model_context_tokens={settings.model_context_tokens}",
        )
    body: dict[str, Any] = {
        "model": settings.model_name,
        "messages": request.messages,
        "max_tokens": min(request.max_token_count, free_token_count),
        "stream": True,
    }
    if settings.model_server_type == "ollama":
        body["reasoning_effort"] = "high" if request.thinking_enabled else "none"
    else:
        body["chat_template_kwargs"] = {"enable_thinking": request.thinking_enabled}
    if request.tools:
        body["tools"] = request.tools
    if model := request.response_model:
        json_schema = {"name": model.__name__, "schema": model.model_json_schema()}
        body["response_format"] = {"type": "json_schema", "json_schema": json_schema}
        body["temperature"] = 0
    return body


async def check_response_status(response: httpx2.Response) -> None:
    description = f"model server returned status_code={response.status_code}"
    if response.status_code in UNAVAILABLE_STATUS_CODES:
        raise ApiError(ErrorCode.MODEL_UNAVAILABLE, description)
    if not response.is_success:
        await response.aread()
        raise convert_error_body(response.text, description)


async def request_completion(
    settings: Settings,
    request: CompletionRequest,
    on_chunk: Callable[[Completion], None] | None = None,
) -> Completion:
    """Cancelling the call closes the connection, which makes the server abort generation."""
    url = f"{settings.model_base_url}/chat/completions"
    body = build_request_body(settings, request)
    api_key = settings.model_api_key
    headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
    completion = Completion(request.thinking_enabled or settings.model_always_reasons)
    try:
        async with (
            create_http_client(settings.model_timeout_seconds) as client,
            client.stream("POST", url, json=body, headers=headers) as response,
        ):
            await check_response_status(response)
            async for event in httpx2.EventSource(response):
                if event.data not in ("", "[DONE]"):
                    completion.add_chunk(event.data)
                    if on_chunk:
                        on_chunk(completion)
    except httpx2.HTTPError as error:
        is_unavailable = isinstance(error, httpx2.ConnectError | httpx2.TimeoutException)
        code = ErrorCode.MODEL_UNAVAILABLE if is_unavailable else ErrorCode.MODEL_FAILED
        raise ApiError(code, f"model request failed: error_type={type(error).__name__}") from error
    if completion.finish_reason not in ("stop", "length", "tool_calls"):
        raise ApiError(ErrorCode.MODEL_FAILED, "model stream ended without a valid finish_reason")
    return completion
