from datetime import date
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from stepwell.curriculum import TopicId
from stepwell.database import build_enum_type, define_user_id_field


class PlanTaskKind(StrEnum):
    REVIEW = "review"
    PRACTICE = "practice"
    PAPER = "paper"


class StudyPlan(SQLModel, table=True):
    __tablename__ = "study_plans"

    user_id: UUID = define_user_id_field(primary_key=True)
    # TopicId values.
    topic_ids: list[str] = Field(sa_type=JSONB)
    daily_minutes: int
    # The Monday of the week that the user's tasks belong to.
    week_start: date
    # The days that have been given a review task, so that a moved one is not added again.
    review_days: list[int] = Field(default_factory=list, sa_type=JSONB)


class PlanTask(SQLModel, table=True):
    __tablename__ = "plan_tasks"

    user_id: UUID = define_user_id_field(primary_key=True)
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # 0 is Monday.
    day: int
    order: int
    kind: PlanTaskKind = Field(sa_type=build_enum_type(PlanTaskKind))
    topic_id: TopicId | None = Field(default=None, sa_type=build_enum_type(TopicId))
    est_min: int
    done: bool = False
