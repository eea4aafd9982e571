from datetime import date
from enum import StrEnum
from typing import TYPE_CHECKING, Annotated, Union
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from stepwell.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP, ApiModel, Timestamp
from stepwell.sync.registry import ACTION_HANDLERS

MAX_BATCH_SIZE = 100

if TYPE_CHECKING:
    # mypy cannot evaluate a union that is built from a dictionary's keys.
    SyncAction = ApiModel
else:
    SyncAction = TypeAliasType(
        "SyncAction", Annotated[Union[*ACTION_HANDLERS], Field(discriminator="kind")]
    )


class InvalidAction(ApiModel):
    """Matches any action that fails validation, so that it is rejected without its batch."""

    kind: str


class SyncEntry(ApiModel):
    id: UUID
    occurred_at: Timestamp
    local_date: Annotated[date, Field(ge=MIN_TIMESTAMP.date(), le=MAX_TIMESTAMP.date())]
    action: Annotated[SyncAction | InvalidAction, Field(union_mode="left_to_right")]


class SyncBatch(ApiModel):
    entries: Annotated[list[SyncEntry], Field(max_length=MAX_BATCH_SIZE)]


class SyncStatus(StrEnum):
    APPLIED = "applied"
    DUPLICATE = "duplicate"
    REJECTED = "rejected"


class SyncResult(ApiModel):
    id: UUID
    status: SyncStatus
    error_code: str | None = None


class SyncBatchResult(ApiModel):
    results: list[SyncResult]
