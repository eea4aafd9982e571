"""The explanation format that the solver, the language model and the bank all produce.

"Rich text" is Markdown with inline `$…$` and display `$$…$$` LaTeX; a literal dollar sign is `\\$`.
"""

from typing import Annotated, Any

from pydantic import Field

from stepwell.curriculum import TopicId
from stepwell.schemas import ApiModel


class Visual(ApiModel):
    # `kind` and `spec` are free-form so that one invalid visual cannot reject a whole response.
    kind: str
    # JsonValue would call a Python discriminator for every nested value.
    spec: dict[str, Any]


class Step(ApiModel):
    index: int
    title: Annotated[str, Field(description="Rich text, one line.")]
    body: Annotated[str, Field(description="Rich text.")]
    formula: Annotated[
        str | None, Field(description=r"LaTeX without delimiters; \hl{…} marks the changed term.")
    ] = None
    rationale: Annotated[
        str | None, Field(description='Rich text shown under "Why?": why the rule is valid.')
    ] = None
    rule_key: Annotated[
        str | None, Field(description="Solver rule that produced the step; null for other steps.")
    ] = None
    visual: Visual | None = None


class AnswerCheck(ApiModel):
    """A passed check of the final answer."""

    description: Annotated[str, Field(description="Rich text that says what was checked.")]
    formulas: Annotated[list[str], Field(description="LaTeX without delimiters.")]


class Explanation(ApiModel):
    steps: list[Step]
    final_answer: Annotated[str, Field(description="Rich text, such as `$x = 3$ or $x = -1$`.")]
    check: AnswerCheck | None
    uncertain: bool
    uncertainty_note: str | None
    topic_id: TopicId | None
