from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.errors import IdConflictError
from stepwell.live.events import LiveEventKind, publish_event
from stepwell.moderation.self_harm import mentions_self_harm
from stepwell.providers.container import Providers
from stepwell.questions.service import load_question_rows
from stepwell.tutor.models import TutorExchange
from stepwell.tutor.replies import build_reply
from stepwell.tutor.reservations import MeteredRequest, answer_request
from stepwell.tutor.schemas import TutorMessageCreate, TutorReply
from stepwell.tutor.threads import ThreadContext, build_tutor_reply, load_thread_context
from stepwell.usage.service import get_usage

CONTENT_FIELDS = {"question_id", "step_index", "text"}


@dataclass(frozen=True)
class TutorRequest(MeteredRequest[TutorExchange]):
    body: TutorMessageCreate
    context: ThreadContext

    async def find_result(self) -> TutorExchange | None:
        exchange = await self.db_session.get(TutorExchange, (self.user.id, self.request_id))
        content = self.body.model_dump(include=CONTENT_FIELDS, by_alias=False)
        if exchange and exchange.model_dump(include=CONTENT_FIELDS) != content:
            raise IdConflictError("Tutor message", self.request_id)
        return exchange

    async def is_free(self) -> bool:
        return mentions_self_harm(self.body.text)

    async def build_result(self) -> TutorExchange:
        reply = await build_reply(self.providers, self.context, self.body.text, self.user.locale)
        return TutorExchange(
            **self.body.model_dump(include=CONTENT_FIELDS, by_alias=False),
            user_id=self.user.id,
            id=self.request_id,
            reply_text=reply.text,
            source=reply.source,
            uncertain=reply.uncertain,
            created_at=self.now,
        )

    async def save_result(self, result: TutorExchange) -> None:
        db_session, user = self.db_session, self.user
        # Raises NotFoundError if the question was purged while the reply was being built.
        await load_question_rows(db_session, user.id, result.question_id)
        quota = (await get_usage(db_session, user, self.now)).tutor_messages
        result.remaining_count = max(0, quota.limit - quota.used)
        db_session.add(result)
        await publish_event(db_session, user.id, LiveEventKind.TUTOR_REPLIED, result.question_id)


async def send_message(
    db_session: AsyncSession,
    providers: Providers,
    user: User,
    body: TutorMessageCreate,
    now: datetime,
) -> TutorReply:
    context = await load_thread_context(db_session, user.id, body.question_id, body.step_index)
    request = TutorRequest(db_session, providers, user, now, body.id or uuid4(), body, context)
    return build_tutor_reply(await answer_request(request))
