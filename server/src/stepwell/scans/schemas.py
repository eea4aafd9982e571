from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from stepwell.schemas import ApiModel

MIN_CROP_AREA = 0.1
ROUNDING_TOLERANCE = 1e-6

UnitFraction = Annotated[float, Field(ge=0, le=1)]


class CropRect(ApiModel):
    """Fractions of the original photo's width and height."""

    x: UnitFraction
    y: UnitFraction
    w: UnitFraction
    h: UnitFraction

    @model_validator(mode="after")
    def check_bounds(self) -> Self:
        if max(self.x + self.w, self.y + self.h) > 1 + ROUNDING_TOLERANCE:
            raise ValueError("x + w and y + h must be at most 1")
        if self.w * self.h < MIN_CROP_AREA - ROUNDING_TOLERANCE:
            raise ValueError(f"w * h must be at least {MIN_CROP_AREA}")
        return self


class TextSpan(ApiModel):
    """Code-point offsets; `end` is exclusive."""

    start: int
    end: int


class RecognizedText(ApiModel):
    ocr_text: str
    ocr_confidence: float
    low_confidence_spans: list[TextSpan]


class ScanRead(RecognizedText):
    id: UUID
    questions: Annotated[
        list[RecognizedText],
        Field(description="One item per question in the crop; empty when no text was found."),
    ]
