"""Base class and field types shared by every request and response body."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    """A body with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        # A response always contains its defaulted fields, so generated types mark them required.
        json_schema_serialization_defaults_required=True,
    )


def describe_validation_errors(errors: Sequence[ErrorDetails]) -> str:
    """Name each invalid field and its constraint, without the submitted value."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc'])) or 'input'}: {error['msg']}" for error in errors
    )


def convert_to_utc(timestamp: datetime) -> datetime:
    return timestamp.astimezone(UTC)


def remove_null_characters(text: str) -> str:
    """Remove U+0000, which PostgreSQL rejects in text and jsonb values."""
    return text.replace("\x00", "")


Timestamp = Annotated[
    AwareDatetime, Field(ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP), AfterValidator(convert_to_utc)
]

Storable = AfterValidator(remove_null_characters)
"""Annotation for client or model text that is written to the database."""
