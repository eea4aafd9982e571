from typing import Annotated
from uuid import UUID

from pydantic import Field

from stepwell.bank.schemas import ItemContent
from stepwell.questions.schemas import SolutionCreate
from stepwell.schemas import ApiModel
from stepwell.solver.working.api import MAX_LINE_COUNT, MAX_LINE_LENGTH


class WorkingLines(ApiModel):
    step_lines: Annotated[
        list[Annotated[str, Field(max_length=MAX_LINE_LENGTH)]],
        Field(min_length=1, max_length=MAX_LINE_COUNT),
    ]


class QuestionWorking(SolutionCreate, WorkingLines):
    pass


class SimilarItem(ItemContent):
    id: UUID


class SimilarQuestion(ApiModel):
    item: Annotated[SimilarItem | None, Field(description="Null if none could be made.")]
