from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from sse_starlette import EventSourceResponse

from kastl.auth.dependencies import CurrentUser, DeviceSessionId
from kastl.chats import lifecycle, messages, queries, questions, service
from kastl.chats.schemas import (
    AnswerEvent,
    ChatPage,
    ChatResponse,
    CreateChatRequest,
    MessagePage,
    MessagePair,
    MessageResponse,
    RenameChatRequest,
    SendMessageRequest,
)
from kastl.chats.streaming import stream_answer_events
from kastl.context import ContextDependency, ReadSessionDependency, SessionDependency
from kastl.documents.previews import create_highlighted_preview
from kastl.pagination import DEFAULT_PAGE_SIZE, PageSize
from kastl.storage.responses import BINARY_RESPONSES
from kastl.web.translations import negotiate_language

router = APIRouter(tags=["chats"])


@router.get("/chats")
async def list_chats(
    user: CurrentUser,
    context: ContextDependency,
    session: ReadSessionDependency,
    hub_id: Annotated[UUID | None, Query(alias="hubId")] = None,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> ChatPage:
    return await service.list_chats(context, session, user, hub_id, cursor, limit)


@router.post("/chats", status_code=201)
async def create_chat(
    body: CreateChatRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> ChatResponse:
    await service.create_chat(context, session, user, body.id, body.hub_id)
    await session.commit()
    return await service.load_chat(context, session, user, body.id)


@router.get("/chats/{chat_id}")
async def get_chat(
    chat_id: UUID, user: CurrentUser, context: ContextDependency, session: ReadSessionDependency
) -> ChatResponse:
    return await service.load_chat(context, session, user, chat_id)


@router.patch("/chats/{chat_id}")
async def rename_chat(
    chat_id: UUID,
    body: RenameChatRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> ChatResponse:
    await service.rename_chat(context, session, user, chat_id, body.title)
    await session.commit()
    return await service.load_chat(context, session, user, chat_id)


@router.delete("/chats/{chat_id}", status_code=204)
async def delete_chat(chat_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await service.delete_chat(session, user.id, chat_id)
    await session.commit()


@router.get("/chats/{chat_id}/messages")
async def list_messages(
    chat_id: UUID,
    user: CurrentUser,
    context: ContextDependency,
    session: ReadSessionDependency,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> MessagePage:
    """List the messages, newest first."""
    return await messages.list_messages(context, session, user, chat_id, cursor, limit)


@router.post("/chats/{chat_id}/messages", status_code=201)
async def send_message(
    chat_id: UUID,
    body: SendMessageRequest,
    request: Request,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> MessagePair:
    language = negotiate_language(request)
    pair = await questions.send_question(context, session, user, chat_id, body, language)
    await session.commit()
    return pair


@router.get("/messages/{message_id}")
async def get_message(
    message_id: UUID, user: CurrentUser, context: ContextDependency, session: ReadSessionDependency
) -> MessageResponse:
    return await messages.load_message(context, session, user, message_id)


@router.get(
    "/messages/{message_id}/stream",
    responses={200: {"model": AnswerEvent, "description": "Server-sent events"}},
)
async def stream_message(
    message_id: UUID,
    user: CurrentUser,
    device_session_id: DeviceSessionId,
    context: ContextDependency,
    session: ReadSessionDependency,
) -> EventSourceResponse:
    """Send `status` and `token` events, then each `citation`, then one `state`."""
    await queries.get_message(session, user.id, message_id)
    return EventSourceResponse(stream_answer_events(context, user, device_session_id, message_id))


@router.post("/messages/{message_id}/stop")
async def stop_answer(
    message_id: UUID, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> MessageResponse:
    await lifecycle.stop_answer(session, user.id, message_id)
    await session.commit()
    return await messages.load_message(context, session, user, message_id)


@router.post("/messages/{message_id}/regenerate")
async def regenerate_answer(
    message_id: UUID,
    request: Request,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> MessageResponse:
    """Generate the answer again under the same id. Also retries a failed answer."""
    await questions.regenerate_answer(
        context, session, user, message_id, negotiate_language(request)
    )
    await session.commit()
    return await messages.load_message(context, session, user, message_id)


@router.get("/citations/{citation_id}/preview", response_class=Response, responses=BINARY_RESPONSES)
async def get_citation_preview(
    citation_id: UUID, user: CurrentUser, context: ContextDependency
) -> Response:
    """Return a copy of the cited file's preview, PDF or JPEG, with the snippet highlighted."""
    async with context.create_read_session() as session:
        file, page, snippet = await messages.load_cited_passage(context, session, user, citation_id)
    content, media_type = await create_highlighted_preview(context, user, file, page, snippet)
    return Response(content, media_type=media_type)
