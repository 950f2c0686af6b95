"""The start page of the account, and its signed-in devices."""

from typing import Annotated
from uuid import UUID

from fastapi import Form, Request, Response

from kastl.auth import sessions
from kastl.auth.pages.dependencies import CurrentPrincipal
from kastl.auth.pages.forms import render_form
from kastl.auth.pages.routing import Notice, create_page_router, create_redirect
from kastl.auth.passkeys import list_passkeys
from kastl.context import SessionDependency

router = create_page_router("/account")


@router.get("")
async def show_overview(
    request: Request,
    principal: CurrentPrincipal,
    session: SessionDependency,
    notice: Notice | None = None,
) -> Response:
    return render_form(
        request,
        "auth/overview.html",
        user=principal.user,
        passkey_count=len(await list_passkeys(session, principal.user.id)),
        device_count=len(await sessions.list_sessions(session, principal.user.id)),
        notice_name=notice,
    )


@router.get("/devices")
async def show_devices(
    request: Request,
    principal: CurrentPrincipal,
    session: SessionDependency,
    notice: Notice | None = None,
) -> Response:
    return render_form(
        request,
        "auth/devices.html",
        device_sessions=await sessions.list_sessions(session, principal.user.id),
        current_session_id=principal.device_session.id,
        notice_name=notice,
    )


@router.post("/devices")
async def revoke_devices(
    principal: CurrentPrincipal,
    session: SessionDependency,
    device_session_id: Annotated[UUID | None, Form()] = None,
) -> Response:
    """Without `device_session_id`, revoke every session except the current one."""
    if device_session_id is None:
        await sessions.revoke_other_sessions(
            session, principal.user.id, principal.device_session.id
        )
    else:
        await sessions.revoke_session(session, principal.user.id, device_session_id)
    await session.commit()
    notice = Notice.DEVICE_REVOKED if device_session_id else Notice.OTHER_DEVICES_REVOKED
    return create_redirect("/account/devices", notice=notice)
