"""Rendering of the public pages of a link."""

import logging
from collections.abc import Callable, Coroutine
from functools import partial
from typing import Any
from urllib.parse import urlencode

from fastapi import Request, Response
from fastapi.routing import APIRoute

from kastl.documents.file_types import MimeType
from kastl.drive.schemas import FolderResponse, ItemResponse
from kastl.error_handlers import convert_exception
from kastl.errors import ErrorCode
from kastl.sharing.access import LinkAccess
from kastl.sharing.admission import admit_public_request
from kastl.sharing.labels import build_title, format_location, has_long_question, list_notices
from kastl.sharing.markdown import parse_markdown, sanitize_url
from kastl.sharing.service import PUBLIC_PATH_PREFIX
from kastl.sharing.snapshots import AnswerSnapshot
from kastl.web.pages import render_page
from kastl.web.translations import LANGUAGE_PARAMETER, Translator, negotiate_language

logger = logging.getLogger(__name__)

CATEGORIES_BY_MIME_TYPE: dict[str, str] = {
    MimeType.PDF: "pdf",
    **dict.fromkeys((MimeType.DOCX, MimeType.DOC, MimeType.ODT), "document"),
    **dict.fromkeys((MimeType.XLSX, MimeType.XLS, MimeType.ODS, MimeType.CSV), "table"),
}


def render_public_page(
    request: Request, template_name: str, /, status_code: int = 200, **values: object
) -> Response:
    response = render_page(request, f"sharing/{template_name}", status_code, **values)
    response.headers["Content-Security-Policy"] += "; media-src 'self'"
    return response


class PublicPageRoute(APIRoute):
    """Answers a failure with a page. Every cause of "not found" gives the same response."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_public_request(request: Request) -> Response:
            try:
                async with admit_public_request(request):
                    return await handle_request(request)
            except Exception as error:
                code = convert_exception(error).code
                if code is ErrorCode.RANGE_NOT_SATISFIABLE:
                    raise
                if code is ErrorCode.RATE_LIMITED:
                    return render_public_page(request, "error.html", code.status_code)
                if code.status_code < 500:
                    return render_public_page(request, "not_found.html", 404)
                logger.exception("public request failed: code=%s", code)
                return render_public_page(request, "error.html", code.status_code)

        return handle_public_request


def build_link_url(request: Request, token: str, *segments: object, **parameters: str) -> str:
    # A recipient gets no cookie, so each URL carries the chosen language.
    if LANGUAGE_PARAMETER in request.query_params:
        parameters[LANGUAGE_PARAMETER] = negotiate_language(request)
    path = "/".join([PUBLIC_PATH_PREFIX, token, *map(str, segments)])
    return f"{path}?{urlencode(parameters)}" if parameters else path


def categorize_item(item: ItemResponse) -> str:
    if isinstance(item, FolderResponse):
        return "folder"
    if item.mime_type.startswith("image/"):
        return "image"
    return CATEGORIES_BY_MIME_TYPE.get(item.mime_type, "other")


def render_link_page(
    request: Request, access: LinkAccess, template_name: str, /, **values: object
) -> Response:
    return render_public_page(
        request,
        template_name,
        200,
        expires_at=access.link.expires_at,
        build_link_url=partial(build_link_url, request, access.token),
        categorize_item=categorize_item,
        **values,
    )


def render_answer_page(request: Request, access: LinkAccess, answer: AnswerSnapshot) -> Response:
    translator = Translator(negotiate_language(request))
    return render_link_page(
        request,
        access,
        "answer.html",
        answer=answer,
        title=build_title(answer),
        has_long_question=has_long_question(answer),
        blocks=parse_markdown(answer.text, [citation.number for citation in answer.citations]),
        notices=list_notices(translator, answer),
        format_location=partial(format_location, translator),
        sanitize_url=sanitize_url,
    )
