from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from stepwell.accounts.models import User
from stepwell.auth.sessions import authenticate_session, decode_session_id
from stepwell.dependencies import AppSettings, CurrentTime, DbSession

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_session_id(credentials: BearerCredentials, settings: AppSettings) -> UUID:
    return decode_session_id(credentials.credentials, settings.session_secret)


SessionId = Annotated[UUID, Depends(get_session_id)]


async def get_authenticated_user(
    session_id: SessionId, db_session: DbSession, now: CurrentTime
) -> User:
    return await authenticate_session(db_session, session_id, now)


AuthenticatedUser = Annotated[User, Depends(get_authenticated_user)]
