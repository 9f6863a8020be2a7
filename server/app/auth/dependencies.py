"""Authentication, permission checks and the business lock, as route dependencies."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass, replace
from datetime import UTC, datetime
from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.audit.service import lock_business
from app.auth.sign_ins import load_context
from app.core.context import Context
from app.core.database import force_custom_plans
from app.core.dependencies import SessionDep
from app.core.errors import NotAuthenticatedError
from app.core.permissions import Permission
from app.core.security import AccessClaims, decode_access_token

MAX_WRITERS_PER_BUSINESS = 2

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_claims(request: Request, credentials: Credentials) -> AccessClaims:
    if credentials is None:
        raise NotAuthenticatedError("the Authorization header holds no bearer token")
    return decode_access_token(request.app.state.settings, credentials.credentials)


ClaimsDep = Annotated[AccessClaims, Depends(get_claims)]


async def limit_writers(request: Request, claims: ClaimsDep) -> AsyncIterator[AccessClaims]:
    """Queue a business's writes before they take a connection, so they cannot hold the pool."""
    if request.method == "GET":
        yield claims
        return
    semaphore = request.app.state.write_semaphores.setdefault(
        claims.business_id, asyncio.Semaphore(MAX_WRITERS_PER_BUSINESS)
    )
    async with semaphore:
        yield claims


# FastAPI walks a dependency's whole tree at each use, even if cached, so this one is kept small.
def get_context(
    request: Request,
    claims: Annotated[AccessClaims, Depends(limit_writers, scope="function")],
    session: SessionDep,
) -> Context:
    context = load_context(session, request.app.state.settings, claims)
    if request.method == "GET":
        force_custom_plans(session)
    return context


ReadContext = Annotated[Context, Depends(get_context)]


def begin_write(context: ReadContext) -> Context:
    """Lock the business. A route with slow work to do first takes ReadContext and calls this."""
    lock_business(context.session)
    return replace(context, now=datetime.now(UTC))


WriteContext = Annotated[Context, Depends(begin_write)]


@dataclass(frozen=True)
class PermissionCheck:
    permission: Permission

    async def __call__(self, context: ReadContext) -> None:
        context.actor.require_permission(self.permission)


def require_permission(permission: Permission) -> Any:
    return Depends(PermissionCheck(permission))


async def allow_anonymous() -> None:
    """Declare that a route needs no access token."""


PUBLIC = Depends(allow_anonymous)
