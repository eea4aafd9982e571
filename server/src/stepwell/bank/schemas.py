from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from stepwell.curriculum import Subject, TopicId
from stepwell.locales import Locale
from stepwell.schemas import ApiModel
from stepwell.steps import Step

CHOICE_LETTERS = "ABCD"


class AnswerType(StrEnum):
    NUMBER = "number"
    CHOICE = "choice"
    EXPRESSION = "expression"
    TEXT = "text"


class AnswerForm(StrEnum):
    """A notation that the prompt requires; an equal value in another notation is incorrect."""

    FRACTION = "fraction"
    DECIMAL = "decimal"
    EXPANDED = "expanded"
    FACTORED = "factored"
    SIMPLIFIED = "simplified"


class ItemOrigin(StrEnum):
    BANK = "bank"
    AI = "ai"


class ItemStatus(StrEnum):
    UNVERIFIED = "unverified"
    VERIFIED = "verified"
    RETIRED = "retired"


class VerificationMethod(StrEnum):
    AUTOMATIC = "automatic"
    REVIEWER = "reviewer"


class LocalizedText(ApiModel):
    en: str
    zh_hans: Annotated[str, Field(alias="zh-Hans")]
    zh_hant: Annotated[str, Field(alias="zh-Hant")]

    def get_text(self, locale: Locale) -> str:
        return {Locale.EN: self.en, Locale.ZH_HANS: self.zh_hans, Locale.ZH_HANT: self.zh_hant}[
            locale
        ]


class Topic(ApiModel):
    id: TopicId
    subject: Subject
    name: LocalizedText


class ItemContent(ApiModel):
    """One item in one language: what the student reads and what marking needs."""

    prompt: Annotated[str, Field(description="Rich text; may end with one display formula.")]
    answer_type: AnswerType
    answer_key: Annotated[
        str,
        Field(description='Keyboard notation ("7/4", "x^2 + 3x"), a choice letter, or a word.'),
    ]
    display_answer: Annotated[str, Field(description="Rich text, including the unit.")]
    choices: Annotated[
        list[str] | None, Field(description="Rich text without letters, in the order A to D.")
    ] = None
    solution_steps: list[Step]
    unit: Annotated[
        str | None, Field(description='The unit that the prompt names, such as "cm²" or "%".')
    ] = None
    required_form: AnswerForm | None = None
    accepted_answers: list[str] = Field(default=[], description="Other keys that are correct.")
    math_text: Annotated[
        str | None,
        Field(description="The prompt's equation or expression in keyboard notation, if any."),
    ] = None


class PracticeItem(ItemContent):
    id: UUID
    topic_id: TopicId
    origin: ItemOrigin
    verified: bool
    verification_method: VerificationMethod | None


class BankRead(ApiModel):
    topics: list[Topic]
    items: list[PracticeItem]
