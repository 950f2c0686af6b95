"""The steps of an answer: plan, retrieve, search the web and generate."""

import asyncio
import json
from functools import partial

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.assistant.attachments import load_images, wait_for_attachments
from kastl.assistant.draft import AnswerDraft
from kastl.assistant.generation import generate_text
from kastl.assistant.page_selection import select_pages
from kastl.assistant.planning import plan_search, plan_web_query
from kastl.assistant.prompts import PromptInputs, build_history, build_messages
from kastl.assistant.retrieval import Retrieval, retrieve_pages
from kastl.assistant.schemas import AnswerPhase
from kastl.assistant.sources import Source, estimate_source_token_count
from kastl.assistant.spreadsheet_tool import TOOL_DEFINITION, load_spreadsheets
from kastl.assistant.tokens import (
    estimate_message_token_count,
    estimate_token_count,
    take_within_budget,
)
from kastl.assistant.web_search import sanitize_query, search_web
from kastl.context import AppContext
from kastl.documents.derived_blobs import read_page_texts
from kastl.errors import ApiError, ErrorCode
from kastl.settings import Settings

# Shares of the model's context. Pages get what the other parts leave of PROMPT_SHARE, and the
# rest of the context is for reasoning, tool results and the answer.
PROMPT_SHARE = 0.7
HISTORY_SHARE = 0.15
WEB_SHARE = 0.1
SPREADSHEET_SHARE = 0.15
IMAGE_SHARE = 0.25
HISTORY_SHARE_WITHOUT_FILES = 0.5

WEB_RESULT_LIMIT = 6
DEEP_THINK_WEB_RESULT_LIMIT = 12


def compute_token_budget(settings: Settings, share: float) -> int:
    return int(settings.model_context_tokens * share)


async def search_files(context: AppContext, user: User, draft: AnswerDraft) -> Retrieval:
    attachments = await wait_for_attachments(context, user.id, draft.question)
    draft.phase = AnswerPhase.SEARCHING
    plan = await plan_search(context.settings, draft.question)
    draft.details.search_queries = plan.queries
    if plan.language != "other":
        draft.language = plan.language
    return await retrieve_pages(context, user, draft.question, plan, attachments)


async def find_web_sources(settings: Settings, draft: AnswerDraft) -> list[Source]:
    if not draft.question.web_search:
        return []
    draft.phase = AnswerPhase.SEARCHING
    results = None
    if settings.searxng_base_url:
        draft.details.web_query = sanitize_query(await plan_web_query(settings, draft.question))
        results = await search_web(settings.searxng_base_url, draft.details.web_query)
    if results is None:
        draft.details.web_search_failed = True
        return []
    limit = DEEP_THINK_WEB_RESULT_LIMIT if draft.question.deep_think else WEB_RESULT_LIMIT
    token_budget = compute_token_budget(settings, WEB_SHARE)
    return take_within_budget(results[:limit], estimate_source_token_count, token_budget)


async def answer_without_files(settings: Settings, draft: AnswerDraft) -> None:
    draft.sources = await find_web_sources(settings, draft)
    token_budget = compute_token_budget(settings, HISTORY_SHARE_WITHOUT_FILES)
    await generate_text(settings, draft, PromptInputs(build_history(draft.question, token_budget)))


async def answer_from_files(context: AppContext, user: User, draft: AnswerDraft) -> None:
    retrieval = await search_files(context, user, draft)
    draft.details.coverage = retrieval.compute_coverage([])
    files = [*retrieval.relevant_files, *retrieval.scope_files]
    if draft.question.hub_id and not files:
        return

    get_budget = partial(compute_token_budget, context.settings)
    read_texts = partial(read_page_texts, context.blob_store, unwrap_user_key(context, user))
    draft.sources = web_sources = await find_web_sources(context.settings, draft)
    inputs = PromptInputs(
        build_history(draft.question, get_budget(HISTORY_SHARE)),
        await load_spreadsheets(context, user, files, read_texts, get_budget(SPREADSHEET_SHARE)),
        await load_images(context, user, retrieval.attachments, get_budget(IMAGE_SHARE)),
    )
    page_budget = get_budget(PROMPT_SHARE)
    page_budget -= estimate_message_token_count(build_messages(draft, inputs))
    if inputs.spreadsheets:
        page_budget -= estimate_token_count(json.dumps(TOOL_DEFINITION))

    async def generate_with_pages(token_budget: int) -> None:
        pages = await asyncio.to_thread(select_pages, retrieval, read_texts, token_budget)
        if files and not pages and not inputs.spreadsheets:
            raise ApiError(ErrorCode.CONTEXT_OVERFLOW, f"no page fits token_budget={token_budget}")
        draft.sources = [*pages, *web_sources]
        draft.details.coverage = retrieval.compute_coverage(draft.sources)
        await generate_text(context.settings, draft, inputs)
        draft.details.coverage = retrieval.compute_coverage(draft.sources)

    try:
        await generate_with_pages(page_budget)
    except ApiError as error:
        if error.code is not ErrorCode.CONTEXT_OVERFLOW:
            raise
        # The model's tokenizer needs more tokens for this text than estimated.
        await generate_with_pages(page_budget // 2)


async def answer_question(context: AppContext, user: User, draft: AnswerDraft) -> None:
    """Fill `draft`, or raise ApiError. No database connection is held during a model call."""
    if draft.question.has_file_scope:
        await answer_from_files(context, user, draft)
    else:
        await answer_without_files(context.settings, draft)
    draft.is_finished = True
