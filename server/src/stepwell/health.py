from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from stepwell.dependencies import DbSession
from stepwell.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(db_session: DbSession) -> HealthRead:
    await db_session.exec(select(1))
    return HealthRead()
