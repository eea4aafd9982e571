"""Finds or creates the account that a completed sign-in belongs to."""

from datetime import datetime

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.auth.models import ProviderGrant, ProviderIdentity
from stepwell.auth.schemas import DevicePreferences


async def lock_identifier(db_session: AsyncSession, identifier: str) -> None:
    """Serialise transactions on `identifier`, which may have no row to lock yet."""
    await db_session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(identifier, 0))))


async def find_user_by_email(db_session: AsyncSession, email: str) -> User | None:
    users = await db_session.exec(
        select(User).where(
            User.email == email,
            col(User.is_email_verified),
            col(User.deletion_requested_at).is_(None),
        )
    )
    return users.first()


async def create_user(
    db_session: AsyncSession,
    email: str,
    preferences: DevicePreferences,
    now: datetime,
    *,
    is_email_verified: bool,
) -> User:
    user = User(
        email=email,
        is_email_verified=is_email_verified,
        locale=preferences.locale,
        timezone=preferences.timezone,
        created_at=now,
    )
    db_session.add(user)
    await db_session.flush()
    return user


async def resolve_email_user(
    db_session: AsyncSession, verified_email: str, preferences: DevicePreferences, now: datetime
) -> User:
    await lock_identifier(db_session, verified_email)
    return await find_user_by_email(db_session, verified_email) or await create_user(
        db_session, verified_email, preferences, now, is_email_verified=True
    )


async def resolve_provider_user(
    db_session: AsyncSession, grant: ProviderGrant, preferences: DevicePreferences, now: datetime
) -> User:
    """Match by provider and subject, then by e-mail address if the provider verified it."""
    await lock_identifier(db_session, f"{grant.provider}:{grant.subject}")
    identity = await db_session.get(ProviderIdentity, (grant.provider, grant.subject))
    if identity:
        return await db_session.get_one(User, identity.user_id)

    if grant.is_email_verified:
        user = await resolve_email_user(db_session, grant.email, preferences, now)
    else:
        user = await create_user(db_session, grant.email, preferences, now, is_email_verified=False)
    db_session.add(
        ProviderIdentity(provider=grant.provider, subject=grant.subject, user_id=user.id)
    )
    return user
