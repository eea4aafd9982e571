"""What the language model is asked for when the solver declines a question."""

from typing import Annotated

from pydantic import (
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from stepwell.curriculum import TopicId
from stepwell.generation.prompts import RICH_TEXT_RULES
from stepwell.schemas import ApiModel
from stepwell.steps import Visual

MAX_STEP_COUNT = 20
MAX_CLAIM_COUNT = 12

# Examples take a fifth of the tokens that the five JSON Schemas would.
VISUAL_EXAMPLES = (
    '{"kind":"graph","spec":{"alt":"…","xRange":{"min":-3,"max":5},"yRange":{"min":-5,"max":5},'
    '"curves":[{"coefficients":[1,-2,-3]}],"points":[{"position":[3,0],"label":"(3, 0)"}]}}',
    '{"kind":"geometry","spec":{"alt":"…","polygons":[{"vertices":[[0,0],[4,0],[0,3]],'
    '"sideLabels":["4","c","3"]}],"circles":[{"center":[1,1],"radius":1}],'
    '"segments":[{"start":[0,0],"end":[0,-2],"label":"F","arrow":true}],'
    '"angles":[{"vertex":[4,0],"start":[0,0],"end":[0,3],"label":"37°"}]}}',
    '{"kind":"numberline","spec":{"alt":"…","range":{"min":-2,"max":6},"intervals":[{"start":2}],'
    '"points":[{"value":2,"label":"2","included":false}]}}',
    '{"kind":"table","spec":{"alt":"…","headers":["x","y"],"rows":[{"cells":["1","5"]}]}}',
    '{"kind":"whiteboard","spec":{"alt":"…","frames":[{"title":"…","caption":"…"}],'
    '"blocks":[{"frame":0,"spans":[{"text":"2x = "},{"text":"6","highlighted":true}]}]}}',
)

SYSTEM_PROMPT = "\n".join(
    [
        "You are a teacher. Explain the homework question in 2 to 8 steps that show the method, "
        "one move a step.",
        RICH_TEXT_RULES,
        "Set uncertain, and say why in uncertaintyNote, if the question is ambiguous or "
        "incomplete, if you assume anything, or if you may be wrong.",
        "Never write an essay, story or paragraph for the student to hand in: give steps for "
        "planning it. If the text is not schoolwork, say so in one step. If it suggests self-harm "
        "or danger, kindly point the student to a trusted adult or a local helpline.",
        "An attached image is the student's photo. Use its figures. The student corrected the "
        "text, so where the two differ, the text is right.",
        "Add a visual only where a teacher would draw one. Its labels are short plain text, never "
        "LaTeX, and alt describes it. These are the only forms:",
        *VISUAL_EXAMPLES,
    ]
)


def replace_invalid_value(replacement: object) -> WrapValidator:
    """Return a validator for a field that must not reject the whole output."""

    def validate_value(value: object, handler: ValidatorFunctionWrapHandler) -> object:
        try:
            return handler(value)
        except ValidationError:
            return replacement

    return WrapValidator(validate_value)


RequiredText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
Claims = Annotated[list[Annotated[str, Field(max_length=500)]], Field(max_length=MAX_CLAIM_COUNT)]


class ModelStep(ApiModel):
    title: Annotated[RequiredText, Field(max_length=200, description="Rich text, a few words.")]
    body: Annotated[str, Field(max_length=3000, description="Rich text, one to three sentences.")]
    formula: Annotated[
        str | None,
        Field(
            max_length=1000,
            description=r"LaTeX without dollar signs; \hl{…} marks the term that changed.",
        ),
    ] = None
    # The app shows "Diagram unavailable" for an unknown kind.
    visual: Annotated[Visual | None, replace_invalid_value(Visual(kind="invalid", spec={}))] = None


class ModelSolution(ApiModel):
    steps: Annotated[list[ModelStep], Field(min_length=1, max_length=MAX_STEP_COUNT)]
    equations: Claims = Field(
        default=[],
        description='The equations behind a numeric answer, such as "2x+5=7" or "120/1.5=80", '
        "with single-letter unknowns and no units. The last one gives the answer.",
    )
    assignments: Claims = Field(
        default=[], description='The value of each unknown in equations, such as "x=1".'
    )
    final_answer: Annotated[
        RequiredText, Field(max_length=1500, description="Rich text: the answer alone.")
    ]
    uncertain: bool
    uncertainty_note: Annotated[str | None, Field(max_length=1000)] = None
    topic_id: Annotated[TopicId | None, replace_invalid_value(None)] = None
