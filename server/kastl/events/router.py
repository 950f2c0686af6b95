from fastapi import APIRouter
from sse_starlette import EventSourceResponse

from kastl.auth.dependencies import CurrentUser, DeviceSessionId
from kastl.context import ContextDependency
from kastl.events import service
from kastl.events.schemas import LiveEvent

router = APIRouter(tags=["events"])


@router.get("/events", responses={200: {"model": LiveEvent, "description": "Server-sent events"}})
async def stream_events(
    user: CurrentUser, device_session_id: DeviceSessionId, context: ContextDependency
) -> EventSourceResponse:
    return EventSourceResponse(service.stream_events(context, user.id, device_session_id))
