from typing import Annotated
from uuid import UUID

from pydantic import Field

from stepwell.bank.schemas import PracticeItem, Topic
from stepwell.curriculum import TopicId
from stepwell.locales import Locale
from stepwell.schemas import ApiModel, Storable

SET_SIZE = 5
MAX_ANSWER_LENGTH = 200

AnswerText = Annotated[str, Field(max_length=MAX_ANSWER_LENGTH), Storable]


class PracticeTopic(Topic):
    mastery: Annotated[float | None, Field(description="0 to 1; null before the first attempt.")]
    item_count: Annotated[int, Field(description="Verified items in the bank.")]
    reviewed_item_count: Annotated[int, Field(description="Those that a person verified.")]


class PracticeTopicList(ApiModel):
    topics: list[PracticeTopic]


class PracticeItemList(ApiModel):
    items: list[PracticeItem]


class AiSetCreate(ApiModel):
    id: Annotated[UUID, Field(description="Chosen by the client; the idempotency key.")]
    topic_id: TopicId
    locale: Annotated[Locale | None, Field(description="Defaults to the user's locale.")] = None
