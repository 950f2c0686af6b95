from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from kastl.auth.dependencies import CurrentUser
from kastl.chats.messages import load_finished_answer
from kastl.context import ContextDependency
from kastl.documents.file_types import MimeType
from kastl.exports.service import ExportFormat, build_file_name, export_answer
from kastl.sharing.snapshots import build_snapshot
from kastl.storage.responses import BINARY_RESPONSES, build_content_disposition
from kastl.web.translations import Translator, negotiate_language

router = APIRouter(tags=["exports"])


@router.get("/messages/{message_id}/export", response_class=Response, responses=BINARY_RESPONSES)
async def export_message(
    message_id: UUID,
    export_format: Annotated[ExportFormat, Query(alias="format")],
    request: Request,
    user: CurrentUser,
    context: ContextDependency,
) -> Response:
    """The labels and dates of the file follow the Accept-Language header."""
    async with context.create_read_session() as session:
        answer = await load_finished_answer(context, session, user, message_id)
    translator = Translator(negotiate_language(request))
    file_name = build_file_name(translator, answer.chat_title, export_format)
    return Response(
        await export_answer(translator, build_snapshot(answer), export_format),
        media_type=MimeType[export_format.name],
        headers={"Content-Disposition": build_content_disposition(file_name)},
    )
