import asyncio
import gzip
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from stepwell.auth.dependencies import AuthenticatedUser
from stepwell.bank import service
from stepwell.bank.schemas import BankRead
from stepwell.curriculum import TopicId
from stepwell.dependencies import DbSession
from stepwell.locales import Locale

router = APIRouter(tags=["bank"])


@router.get(
    "/bank",
    response_model=BankRead,
    responses={304: {"description": "If-None-Match has the current ETag."}},
)
async def get_bank(
    request: Request,
    db_session: DbSession,
    user: AuthenticatedUser,
    topic_id: Annotated[TopicId | None, Query(alias="topicId")] = None,
    locale: Annotated[Locale | None, Query(description="Defaults to the user's locale.")] = None,
) -> Response:
    """Return every topic, and the verified items of `topicId` or of all topics."""
    selection = service.BankSelection(locale or user.locale, topic_id)
    version = await service.compute_version(db_session, selection)
    headers = {"ETag": f'W/"{version}"', "Cache-Control": "private, no-cache"}
    if f'"{version}"' in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)

    body = await service.load_compressed_bank(db_session, selection, version)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers |= {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    else:
        body = await asyncio.to_thread(gzip.decompress, body)
    return Response(body, media_type="application/json", headers=headers)
