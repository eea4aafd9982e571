from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from stepwell.quests.models import QuestKind
from stepwell.schemas import ApiModel


class QuestDefinition(ApiModel):
    kind: QuestKind
    max_target: int


class QuestRead(ApiModel):
    local_date: date
    kind: QuestKind
    target: int
    progress: int
    completed: bool
    activity_ids: Annotated[
        list[UUID], Field(description="The questions or sync entries that `progress` counts.")
    ]


class StreakRead(ApiModel):
    current: int
    best: int
    recent_dates: Annotated[
        list[date], Field(description="The last seven dates with a completed quest, ascending.")
    ]


class QuestOverview(ApiModel):
    quests: Annotated[list[QuestRead], Field(description="Those of the user's current date.")]
    quest_definitions: Annotated[
        list[QuestDefinition], Field(description="Lets an offline client start a later date.")
    ]
    streak: StreakRead
