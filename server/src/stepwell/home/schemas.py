from typing import Annotated

from pydantic import Field

from stepwell.quests.schemas import QuestOverview
from stepwell.study_plan.schemas import StudyPlanRead
from stepwell.usage.schemas import UsageRead


class HomeRead(QuestOverview):
    usage: UsageRead
    due_card_count: Annotated[int, Field(description="The cards that can be reviewed now.")]
    plan: Annotated[StudyPlanRead | None, Field(description="Null until the user sets one up.")]
