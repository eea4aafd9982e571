from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from stepwell.accounts.models import User
from stepwell.auth.sessions import authenticate_session, decode_session_id
from stepwell.dependencies import AppSettings, CurrentTime, DbSession

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_session_id(credentials: BearerCredentials, settings: AppSettings) -> UUID:
    return decode_session_id(credentials.credentials, settings.session_secret)


SessionId = Annotated[UUID, Depends(get_session_id)]


async def get_authenticated_user(
    session_id: SessionId, db_session: DbSession, now: CurrentTime
) -> User:
    return await authenticate_session(db_session, session_id, now)


AuthenticatedUser = Annotated[User, Depends(get_authenticated_user)]


async def get_client_network(request: Request) -> str:
    """Return the subject of per-IP limits: an IPv4 address, or the /64 of an IPv6 address."""
    host = request.client.host if request.client else ""
    with suppress(ValueError):
        address = IPv6Address(host)
        network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return host


ClientNetwork = Annotated[str, Depends(get_client_network)]
