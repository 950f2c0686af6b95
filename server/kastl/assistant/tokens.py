"""Token estimates. The protocol has no tokenizer endpoint that all model servers share."""

import json
import string
from collections.abc import Callable, Iterable
from typing import Any, TypeVar

ItemT = TypeVar("ItemT")
ChatMessage = dict[str, Any]

BYTES_PER_TOKEN = 3
IMAGE_TOKEN_COUNT = 1_600
MESSAGE_OVERHEAD_TOKEN_COUNT = 8


def estimate_token_count(text: str) -> int:
    """Overestimate German and English prose. Many tokenizers spend one token on each digit."""
    digit_count = sum(map(text.count, string.digits))
    return digit_count + (len(text.encode(errors="replace")) - digit_count) // BYTES_PER_TOKEN


def estimate_message_token_count(messages: Iterable[ChatMessage]) -> int:
    token_count = 0
    for message in messages:
        content = message["content"]
        parts = [{"text": content}] if isinstance(content, str) else content
        token_count += MESSAGE_OVERHEAD_TOKEN_COUNT
        token_count += estimate_token_count(json.dumps(message.get("tool_calls", [])))
        token_count += sum(
            estimate_token_count(part["text"]) if "text" in part else IMAGE_TOKEN_COUNT
            for part in parts
        )
    return token_count


def take_within_budget(
    items: Iterable[ItemT], count_tokens: Callable[[ItemT], int], token_budget: int
) -> list[ItemT]:
    """Return the longest prefix of `items` that fits."""
    prefix = []
    for item in items:
        token_budget -= count_tokens(item)
        if token_budget < 0:
            break
        prefix.append(item)
    return prefix
