"""The API process of development: the production app, the /dev routes and CORS."""

import logging

import typer
import uvicorn
from starlette.middleware.cors import CORSMiddleware

from dev.pausable_task_queue import PausableTaskQueue
from dev.routes import router
from kastl.app import create_app
from kastl.context import create_context
from kastl.settings import load_settings


def serve_api(host: str, port: int) -> None:
    logging.basicConfig(level=logging.WARNING)
    context = create_context(load_settings())
    context.task_queue = PausableTaskQueue(context)
    app = create_app(context)
    app.include_router(router)
    # The browser preview has another origin than the API. A phone needs no CORS.
    app_with_cors = CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    uvicorn.run(app_with_cors, host=host, port=port, log_config=None, timeout_graceful_shutdown=1)


if __name__ == "__main__":
    typer.run(serve_api)
