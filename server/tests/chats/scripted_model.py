"""A model server that records requests and replays the responses that a test has added."""

import asyncio
import json
import threading

import pytest
from fastapi import FastAPI
from fastapi.responses import JSONResponse, StreamingResponse

from dev.fake_model.app import build_chunks, encode_chunk
from dev.fake_model.prompt import parse_prompt
from dev.servers import serve_in_thread

# A stream step that waits for `resume_stream`.
PAUSE = object()


class ScriptedModel:
    """Plans, and answers without an added response, come from the development fake."""

    def __init__(self):
        self.plan_requests = []
        self.answer_requests = []
        self.plan_texts = []
        self.stream_cancelled = threading.Event()
        self._stream_resumed = threading.Event()
        self._responses = []

    @property
    def last_prompt(self):
        return parse_prompt(self.answer_requests[-1]["messages"])

    def add_chunks(self, *chunks):
        self._responses.append(self._create_stream_response(chunks))

    def add_text(self, *steps, finish_reason="stop"):
        chunks = [step if step is PAUSE else encode_chunk({"content": step}) for step in steps]
        self.add_chunks(*chunks, encode_chunk({}, finish_reason))

    def add_tool_call(self, **arguments):
        function = {"name": "aggregate_table", "arguments": json.dumps(arguments)}
        self.add_chunks(encode_chunk({"tool_calls": [{"function": function}]}, "tool_calls"))

    def add_error(self, status_code, **error):
        self._responses.append(JSONResponse({"error": error}, status_code))

    def resume_stream(self):
        self._stream_resumed.set()

    def handle_request(self, body: dict):
        if "response_format" in body:
            self.plan_requests.append(body)
            if self.plan_texts:
                chunk = encode_chunk({"content": self.plan_texts.pop(0)}, "stop")
                return self._create_stream_response([chunk])
        else:
            self.answer_requests.append(body)
            if self._responses:
                return self._responses.pop(0)
        return self._create_stream_response(build_chunks(body))

    def _create_stream_response(self, chunks):
        return StreamingResponse(self._stream_chunks(chunks), media_type="text/event-stream")

    async def _stream_chunks(self, chunks):
        for chunk in chunks:
            if chunk is not PAUSE:
                yield chunk
                continue
            try:
                await asyncio.to_thread(self._stream_resumed.wait)
            except asyncio.CancelledError:
                self.stream_cancelled.set()
                raise


@pytest.fixture
def scripted_model(context):
    model = ScriptedModel()
    app = FastAPI()
    app.post("/v1/chat/completions")(model.handle_request)
    with serve_in_thread(app) as base_url:
        context.settings.model_base_url = f"{base_url}/v1"
        yield model
        model.resume_stream()
