"""Assembly of the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI

from kastl.auth.router import router as auth_router
from kastl.chats.router import router as chats_router
from kastl.context import AppContext
from kastl.documents.router import router as documents_router
from kastl.drive.router import router as drive_router
from kastl.error_handlers import register_error_handlers
from kastl.errors import ErrorResponse
from kastl.events.router import router as events_router
from kastl.exports.router import router as exports_router
from kastl.health import router as health_router
from kastl.hubs.router import router as hubs_router
from kastl.middleware import BodyLimitMiddleware, PrivacyHeadersMiddleware, RequestLogMiddleware
from kastl.retention.router import router as retention_router
from kastl.scans.router import router as scans_router
from kastl.search.router import router as search_router
from kastl.sharing.router import router as sharing_router
from kastl.uploads.batch_router import router as upload_batches_router
from kastl.uploads.router import router as uploads_router
from kastl.web.router import router as web_router

# Routes that take a raw body set their own `max_body_size`.
MAX_BODY_SIZE_BYTES = 256 * 1024

ROUTERS = (
    health_router,
    web_router,
    auth_router,
    events_router,
    drive_router,
    documents_router,
    uploads_router,
    upload_batches_router,
    scans_router,
    search_router,
    hubs_router,
    chats_router,
    sharing_router,
    exports_router,
    retention_router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with aclosing(context), context.notification_listener.run_in_background():
        yield


def create_unbound_app() -> FastAPI:
    """Return the routes without a context, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Kastl",
        version="1.0.0",
        lifespan=manage_lifespan,
        # The documentation pages would load scripts from a CDN.
        docs=None,
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_SIZE_BYTES)
    app.add_middleware(PrivacyHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(context: AppContext) -> FastAPI:
    app = create_unbound_app()
    app.state.context = context
    return app
