from fastapi import Request, Response

from kastl.auth.clients import CurrentClient
from kastl.auth.pages.dependencies import ReauthenticatedPrincipal
from kastl.auth.pages.forms import render_form
from kastl.auth.pages.routing import create_page_router
from kastl.columns import get_current_time
from kastl.context import ContextDependency, SessionDependency
from kastl.retention.export import build_export_members
from kastl.sharing.archives import create_archive_response

router = create_page_router("/account/export")


@router.get("")
async def show_account_export(request: Request, principal: ReauthenticatedPrincipal) -> Response:
    return render_form(request, "retention/export.html", user=principal.user)


@router.post("")
async def download_account_export(
    principal: ReauthenticatedPrincipal,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    members = await build_export_members(context, session, principal.user, client.language)
    return create_archive_response(members, f"Kastl {get_current_time().date()}.zip")
