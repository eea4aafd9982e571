from datetime import datetime

from pydantic import SecretStr
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.accounts.schemas import AccountRead, AccountUpdate
from stepwell.accounts.service import update_account
from stepwell.auth.models import AuthSession, ProviderIdentity
from stepwell.auth.schemas import DevicePreferences, SessionRead
from stepwell.auth.sessions import start_session


def sign_in_user(
    db_session: AsyncSession,
    user: User,
    preferences: DevicePreferences,
    secret: SecretStr,
    now: datetime,
) -> SessionRead:
    update = AccountUpdate(locale=preferences.locale, timezone=preferences.timezone)
    update_account(user, update, now)
    token = start_session(db_session, user, secret, now)
    return SessionRead(token=token, account=AccountRead.model_validate(user))


async def delete_credentials(db_session: AsyncSession, user: User) -> None:
    """Revoke every token of `user`, and free its provider identities for a new account."""
    for model in (AuthSession, ProviderIdentity):
        await db_session.exec(delete(model).where(col(model.user_id) == user.id))
