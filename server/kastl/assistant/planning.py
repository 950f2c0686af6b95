"""Rewriting a question into search queries."""

import json
import logging
from typing import Literal, TypeVar

from pydantic import BaseModel, ValidationError

from kastl.assistant.markdown import remove_markers
from kastl.assistant.model_client import CompletionRequest, request_completion
from kastl.assistant.question import Question
from kastl.columns import get_current_time
from kastl.settings import Settings

logger = logging.getLogger(__name__)

PlanT = TypeVar("PlanT", bound=BaseModel)

RECENT_TURN_COUNT = 3
HISTORY_TEXT_LENGTH = 400
MAX_QUERY_COUNT = 4
DEEP_THINK_MAX_QUERY_COUNT = 8
MAX_PLAN_TOKEN_COUNT = 1_024

SEARCH_PLAN_PROMPT = """\
You prepare a keyword search in a user's documents. The input is a conversation as JSON. Do not \
answer it. Reply with one JSON object:
- "queries": up to {max_query_count} short, standalone search queries for "question", half in \
German and half in English, with the words that a matching document would use. Keep names, \
numbers and identifiers, and leave out words that only name the task, such as "sum" or "list". \
Take the subject from "history" only if the question is incomplete without it.
- "whole_documents": true if the question concerns documents as a whole, such as a summary, a \
comparison, or a list or total across all files. False if single passages can answer it.
- "language": the language of "question": "de", "en", or "other" if it is neither or unclear."""

WEB_QUERY_PROMPT = """\
You prepare a web search. Today is {date}. The input holds a user's questions as JSON. Do not \
answer them. Reply with one JSON object whose "query" is a short, standalone search engine query \
for "question", in its language. Take the subject from "history" only if the question is \
incomplete without it. Leave out personal data that the search does not need."""


class SearchPlan(BaseModel):
    queries: list[str]
    whole_documents: bool
    language: Literal["de", "en", "other"]


class WebQueryPlan(BaseModel):
    query: str


async def request_plan(
    settings: Settings,
    plan_type: type[PlanT],
    prompt: str,
    question_text: str,
    history: list[dict[str, str]],
) -> PlanT | None:
    conversation = json.dumps({"history": history, "question": question_text}, ensure_ascii=False)
    messages = [{"role": "system", "content": prompt}, {"role": "user", "content": conversation}]
    request = CompletionRequest(messages, MAX_PLAN_TOKEN_COUNT, response_model=plan_type)
    completion = await request_completion(settings, request)
    try:
        return plan_type.model_validate_json(completion.text)
    except ValidationError:
        logger.warning("model output does not match schema=%s", plan_type.__name__)
        return None


async def plan_search(settings: Settings, question: Question) -> SearchPlan:
    """The first query is always the question itself."""
    history = [
        {
            "question": turn.question_text[:HISTORY_TEXT_LENGTH],
            "answer": remove_markers(turn.answer_text)[:HISTORY_TEXT_LENGTH],
        }
        for turn in question.history[-RECENT_TURN_COUNT:]
    ]
    max_query_count = DEEP_THINK_MAX_QUERY_COUNT if question.deep_think else MAX_QUERY_COUNT
    prompt = SEARCH_PLAN_PROMPT.format(max_query_count=max_query_count)
    plan = await request_plan(settings, SearchPlan, prompt, question.text, history)
    plan = plan or SearchPlan(queries=[], whole_documents=False, language="other")
    queries = [question.text, *plan.queries[:max_query_count]]
    plan.queries = list(dict.fromkeys(filter(str.strip, queries)))
    return plan


async def plan_web_query(settings: Settings, question: Question) -> str:
    """The model sees no answer and no file here, because the query reaches outside engines."""
    history = [
        {"question": turn.question_text[:HISTORY_TEXT_LENGTH]}
        for turn in question.history[-RECENT_TURN_COUNT:]
    ]
    prompt = WEB_QUERY_PROMPT.format(date=get_current_time().date())
    plan = await request_plan(settings, WebQueryPlan, prompt, question.text, history)
    return plan.query if plan and plan.query.strip() else question.text
