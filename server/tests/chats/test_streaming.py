import asyncio
import json
from datetime import timedelta

import pytest
from sqlmodel import update

from dev.chat_client import ask_question, send_question, wait_for_answer
from dev.servers import find_free_port
from kastl.chats.models import Message, MessageRole, MessageState
from kastl.chats.streaming import stream_answer_events
from kastl.columns import get_current_time
from tests.chats.scripted_model import PAUSE

TIMEOUT_SECONDS = 30


@pytest.fixture
async def orphaned_answer(client, session, chat_id):
    """A streaming answer without a writer, as a killed API process leaves it."""
    answer = await ask_question(client, chat_id, "Hello")
    await session.exec(
        update(Message)
        .where(Message.role == MessageRole.ASSISTANT)
        .values(state=MessageState.STREAMING, heartbeat_at=get_current_time() - timedelta(hours=1))
    )
    await session.commit()
    return answer


async def test_stream_sends_tokens_then_citations_then_state(ask_about_pages, read_events):
    answer = await ask_about_pages("Rent?", "The rent is 900 euros.")

    events = await read_events(answer["id"])

    assert events == [
        ("token", {"type": "token", "text": answer["text"], "replace": True}),
        ("citation", {"type": "citation", **answer["citations"][0]}),
        ("state", {"type": "state", "state": "complete", "message": answer}),
    ]


async def test_reconnect_sends_the_saved_text_and_then_the_rest(
    context, user, device_session_id, model, paused_answer
):
    tokens = []

    async for event in stream_answer_events(context, user, device_session_id, paused_answer["id"]):
        model.resume_stream()
        if event.event == "token":
            tokens.append(json.loads(event.data))

    assert [(token["text"], token["replace"]) for token in tokens] == [
        ("First sentence.", True),
        (" Second sentence.", False),
    ]


async def test_stream_starts_with_the_phase(context, user, device_session_id, paused_answer):
    events = stream_answer_events(context, user, device_session_id, paused_answer["id"])

    event = await anext(events)
    await events.aclose()

    assert (event.event, json.loads(event.data)["phase"]) == ("status", "writing")


async def test_deep_think_answer_completes_after_the_stream_disconnects(
    client, context, user, device_session_id, chat_id, model
):
    model.add_text("<think>Checking", PAUSE, "</think>Done.")
    answer = await send_question(client, chat_id, "Hello", deepThink=True)
    events = stream_answer_events(context, user, device_session_id, answer["id"])
    await anext(events)

    await events.aclose()
    model.resume_stream()

    answer = await wait_for_answer(client, answer["id"])
    assert (answer["state"], answer["text"], answer["deepThink"]) == ("complete", "Done.", True)


async def test_deep_think_records_the_thinking_time(client, chat_id):
    answer = await ask_question(client, chat_id, "Hello", deepThink=True)

    assert answer["thinkingSeconds"] >= 1


@pytest.mark.parametrize("deep_think", [True, False])
async def test_reasoning_before_a_split_end_tag_is_not_saved(client, chat_id, model, deep_think):
    model.add_text("Private reasoning. </th", "ink>\n\nThe answer.")

    answer = await ask_question(client, chat_id, "Hello", deepThink=deep_think)

    assert answer["text"] == "The answer."


async def test_stop_during_untagged_reasoning_saves_none_of_it(client, chat_id, model):
    model.add_text("Private reasoning. ", PAUSE)
    answer = await send_question(client, chat_id, "Hello", deepThink=True)
    await client.wait_until(f"/messages/{answer['id']}", lambda message: message["thinkingSeconds"])

    stopped = await client.post_json(f"/messages/{answer['id']}/stop")

    assert stopped["text"] == ""


async def test_stop_keeps_the_text_so_far(client, context, model, paused_answer):
    await client.post_json(f"/messages/{paused_answer['id']}/stop")
    model.resume_stream()
    await asyncio.gather(*context.background_tasks)

    answer = await client.get_json(f"/messages/{paused_answer['id']}")

    assert (answer["state"], answer["text"]) == ("stopped", "First sentence.")


async def test_stop_cancels_the_model_request(client, model, paused_answer):
    await client.post_json(f"/messages/{paused_answer['id']}/stop")

    assert await asyncio.to_thread(model.stream_cancelled.wait, TIMEOUT_SECONDS)


async def test_deleting_the_chat_cancels_the_model_request(client, chat_id, model, paused_answer):
    await client.delete(f"/chats/{chat_id}")

    assert await asyncio.to_thread(model.stream_cancelled.wait, TIMEOUT_SECONDS)


async def test_stop_leaves_a_complete_answer_unchanged(client, chat_id):
    answer = await ask_question(client, chat_id, "Hello")

    assert await client.post_json(f"/messages/{answer['id']}/stop") == answer


async def test_stopped_attempt_cannot_overwrite_its_regeneration(client, model, paused_answer):
    path = f"/messages/{paused_answer['id']}"
    model.add_text("New ", PAUSE, "answer.")
    await client.post_json(f"{path}/stop")

    await client.post_json(f"{path}/regenerate")
    model.resume_stream()

    assert (await wait_for_answer(client, paused_answer["id"]))["text"] == "New answer."


async def test_regenerating_an_older_answer_ignores_later_turns(
    client, chat_id, model, monkeypatch
):
    start_time = get_current_time()
    monkeypatch.setattr("kastl.assistant.prompts.get_current_time", lambda: start_time)
    answer = await ask_question(client, chat_id, "First")
    await ask_question(client, chat_id, "Second")

    await client.post_json(f"/messages/{answer['id']}/regenerate")
    await wait_for_answer(client, answer["id"])

    assert model.answer_requests[-1] == model.answer_requests[0]


async def test_unreachable_model_fails_the_answer(client, context, chat_id):
    context.settings.model_base_url = f"http://127.0.0.1:{find_free_port()}/v1"

    answer = await ask_question(client, chat_id, "Hello")

    assert (answer["state"], answer["errorCode"]) == ("error", "model_unavailable")


async def test_model_failure_in_mid_answer_keeps_the_text(client, chat_id, model):
    model.add_text("First sentence. ", finish_reason=None)

    answer = await ask_question(client, chat_id, "Hello")

    assert (answer["errorCode"], answer["text"]) == ("model_failed", "First sentence.")


async def test_interrupted_inline_reasoning_is_not_saved(client, context, chat_id, model):
    context.settings.model_always_reasons = True
    model.add_text("The user greets me. ", finish_reason=None)

    answer = await ask_question(client, chat_id, "Hello")

    assert (answer["errorCode"], answer["text"]) == ("model_failed", "")


async def test_stream_ends_after_logout(
    client, context, user, device_session_id, model, paused_answer
):
    events = stream_answer_events(context, user, device_session_id, paused_answer["id"])
    await anext(events)

    await client.post("/auth/logout")
    model.resume_stream()

    assert "Second sentence" not in "".join([event.data async for event in events])


async def test_retry_clears_the_error(client, chat_id, model):
    model.add_error(500)
    failed = await ask_question(client, chat_id, "Hello")

    await client.post_json(f"/messages/{failed['id']}/regenerate")

    answer = await wait_for_answer(client, failed["id"])
    assert (failed["state"], answer["state"], answer["errorCode"]) == ("error", "complete", None)


async def test_token_limit_marks_the_answer_as_truncated(client, chat_id, model):
    model.add_text("A long answer", finish_reason="length")

    answer = await ask_question(client, chat_id, "Hello")

    assert (answer["state"], answer["truncated"]) == ("complete", True)


async def test_shutdown_interrupts_the_answer(client, context, paused_answer):
    await context.cancel_background_tasks()

    answer = await client.get_json(f"/messages/{paused_answer['id']}")

    assert (answer["state"], answer["errorCode"]) == ("error", "answer_interrupted")


async def test_periodic_task_fails_an_orphaned_answer(client, run_tasks, orphaned_answer):
    await run_tasks("chats.fail_expired_answers")

    answer = await client.get_json(f"/messages/{orphaned_answer['id']}")

    assert (answer["state"], answer["errorCode"]) == ("error", "answer_interrupted")


async def test_periodic_task_ignores_a_live_answer(client, run_tasks, paused_answer):
    await run_tasks("chats.fail_expired_answers")

    assert (await client.get_json(f"/messages/{paused_answer['id']}"))["state"] == "streaming"


async def test_stream_fails_an_orphaned_answer(read_events, orphaned_answer):
    *_, (_, last_payload) = await read_events(orphaned_answer["id"])

    assert last_payload["state"] == "error"


async def test_complete_answer_publishes_answer_ready(client, context, user, chat_id):
    expected = {"type": "answer_ready", "id": chat_id}
    events = []

    with context.notification_listener.subscribe(user.id) as queue:
        await ask_question(client, chat_id, "Hello")
        while expected not in events:
            events.append(json.loads(await asyncio.wait_for(queue.get(), TIMEOUT_SECONDS)))

    assert events[-2:] == [{"type": "chat_changed", "id": chat_id}, expected]
