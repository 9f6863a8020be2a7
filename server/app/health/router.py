from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from app.auth.dependencies import PUBLIC
from app.core.dependencies import SessionDep
from app.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health", dependencies=[PUBLIC])
def get_health(session: SessionDep) -> HealthRead:
    session.exec(select(1))
    return HealthRead(status="ok")
