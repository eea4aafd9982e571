from fastapi import APIRouter

from stepwell.auth.dependencies import AuthenticatedUser
from stepwell.dependencies import DbSession
from stepwell.review import service
from stepwell.review.schemas import CardRead
from stepwell.sync.changes import ChangeCursor, ChangePage

router = APIRouter(tags=["review"])


@router.get("/cards")
async def list_card_changes(
    db_session: DbSession, user: AuthenticatedUser, cursor: ChangeCursor = 0
) -> ChangePage[CardRead]:
    return await service.CARD_FEED.load_page(db_session, user.id, cursor)
