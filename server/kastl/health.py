"""Liveness and readiness endpoints."""

import os

from fastapi import APIRouter
from sqlmodel import select

from kastl.accounts.models import User
from kastl.context import ContextDependency, SessionDependency
from kastl.errors import ApiError, ErrorCode

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
async def check_readiness(context: ContextDependency, session: SessionDependency) -> dict[str, str]:
    await session.exec(select(User.id).limit(1))
    if not os.access(context.settings.storage_directory, os.W_OK):
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "storage_directory is not writable")
    return {"status": "ok"}
