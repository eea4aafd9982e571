from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.billing.models import Entitlement, EntitlementState, Tier

PLUS_STATES = {EntitlementState.ACTIVE, EntitlementState.GRACE}


async def get_tier(db_session: AsyncSession, user: User, now: datetime) -> Tier:
    entitlement = await db_session.get(Entitlement, user.id)
    if entitlement and entitlement.state in PLUS_STATES and now < entitlement.expires_at:
        return Tier.PLUS
    return Tier.FREE
