from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from stepwell.bank.schemas import Topic
from stepwell.curriculum import TopicId
from stepwell.schemas import ApiModel
from stepwell.study_plan.allocation import BLOCK_MINUTES
from stepwell.study_plan.models import PlanTaskKind

DAYS_PER_WEEK = 7
MIN_DAILY_MINUTES = 10
MAX_DAILY_MINUTES = 90

DayIndex = Annotated[int, Field(ge=0, le=DAYS_PER_WEEK - 1, description="0 is Monday.")]


class StudyPlanSettings(ApiModel):
    topic_ids: Annotated[list[TopicId], Field(min_length=1, max_length=len(TopicId))]
    daily_minutes: Annotated[
        int, Field(ge=MIN_DAILY_MINUTES, le=MAX_DAILY_MINUTES, multiple_of=BLOCK_MINUTES)
    ]


class PlanTaskRead(ApiModel):
    id: UUID
    day: DayIndex
    order: Annotated[int, Field(description="Sorts the tasks of one day; it may have gaps.")]
    kind: PlanTaskKind
    topic: Annotated[Topic | None, Field(description="Set for a practice task.")]
    mastery: Annotated[float | None, Field(description="Of `topic`, once it has been started.")]
    est_min: int
    done: bool


class StudyPlanRead(ApiModel):
    settings: StudyPlanSettings
    week_start: date
    tasks: list[PlanTaskRead]
