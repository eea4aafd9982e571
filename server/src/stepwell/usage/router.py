from fastapi import APIRouter

from stepwell.auth.dependencies import AuthenticatedUser
from stepwell.dependencies import CurrentTime, DbSession
from stepwell.usage import service
from stepwell.usage.schemas import UsageRead

router = APIRouter(tags=["usage"])


@router.get("/usage")
async def get_usage(db_session: DbSession, user: AuthenticatedUser, now: CurrentTime) -> UsageRead:
    return await service.get_usage(db_session, user, now)
