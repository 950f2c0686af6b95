from fastapi import APIRouter

from kastl.auth.clients import CurrentClient
from kastl.auth.dependencies import CurrentUser
from kastl.auth.reauthentication import reauthenticate_user
from kastl.context import ContextDependency, ReadSessionDependency, SessionDependency
from kastl.retention import deletion, pages
from kastl.retention.schemas import CreateDeletionRequest, DeletionRequestResponse

router = APIRouter(tags=["retention"])
router.include_router(pages.router)


@router.post("/me/deletion-request")
async def create_deletion_request(
    body: CreateDeletionRequest,
    user: CurrentUser,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> DeletionRequestResponse:
    credential = body.passkey or body.password or ""
    await reauthenticate_user(context.settings, session, user, credential, client.address)
    language = body.language or client.language
    request = await deletion.request_deletion(context, session, user, language)
    await session.commit()
    return DeletionRequestResponse.model_validate(request)


@router.get("/me/deletion-request")
async def get_deletion_request(
    user: CurrentUser, session: ReadSessionDependency
) -> DeletionRequestResponse | None:
    request = await deletion.find_deletion_request(session, user.id)
    return DeletionRequestResponse.model_validate(request) if request else None
