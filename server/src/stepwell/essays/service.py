from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.errors import IdConflictError, NotFoundError
from stepwell.essays.coaching import build_content
from stepwell.essays.models import EssayResult
from stepwell.essays.schemas import EssayCreate, EssayRead
from stepwell.moderation.self_harm import mentions_self_harm
from stepwell.providers.container import Providers
from stepwell.tutor.reservations import MeteredRequest, answer_request


@dataclass(frozen=True)
class EssayRequest(MeteredRequest[EssayResult]):
    body: EssayCreate

    def get_reservation_key(self) -> UUID:
        # Follow-ups of one refusal share a key, so that only one of them can be the first.
        return self.body.refusal_id or self.request_id

    async def find_result(self) -> EssayResult | None:
        result = await self.db_session.get(EssayResult, (self.user.id, self.request_id))
        if result and result.request_hash != compute_request_hash(self.body):
            raise IdConflictError("Essay request", self.request_id)
        return result

    async def is_free(self) -> bool:
        if self.body.refusal_id is None:
            return mentions_self_harm(self.body.prompt)
        follow_ups = select(EssayResult).filter_by(
            user_id=self.user.id, refusal_id=self.body.refusal_id
        )
        return not await self.db_session.scalar(select(follow_ups.exists()))

    async def build_result(self) -> EssayResult:
        content = await build_content(self.providers.language_model, self.body, self.user.locale)
        return EssayResult(
            user_id=self.user.id,
            id=self.request_id,
            refusal_id=self.body.refusal_id,
            mode=self.body.mode,
            prompt=self.body.prompt,
            request_hash=compute_request_hash(self.body),
            content=content.model_dump(mode="json"),
            created_at=self.now,
        )


async def request_essay_help(
    db_session: AsyncSession, providers: Providers, user: User, body: EssayCreate, now: datetime
) -> EssayRead:
    if body.refusal_id is not None:
        await require_refusal(db_session, user.id, body.refusal_id, body.prompt)
    request = EssayRequest(db_session, providers, user, now, body.id or uuid4(), body)
    return build_essay_read(await answer_request(request))


async def require_refusal(
    db_session: AsyncSession, user_id: UUID, refusal_id: UUID, prompt: str
) -> None:
    result = await db_session.get(EssayResult, (user_id, refusal_id))
    if result is None or result.prompt != prompt or not build_essay_read(result).refused:
        raise NotFoundError("Refusal of this prompt", refusal_id)


def compute_request_hash(body: EssayCreate) -> str:
    return sha256(body.model_dump_json(exclude={"id"}).encode()).hexdigest()


def build_essay_read(result: EssayResult) -> EssayRead:
    return EssayRead.model_validate(
        {**result.content, "id": result.id, "mode": result.mode, "prompt": result.prompt}
    )
