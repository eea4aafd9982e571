"""Reads and validates template files. docs/bank.md describes each field."""

from collections import Counter
from functools import cache
from pathlib import Path
from typing import Annotated, Any, Self

import yaml
from pydantic import BaseModel, ConfigDict, Field, model_validator

from stepwell.bank.schemas import CHOICE_LETTERS, AnswerForm, AnswerType, LocalizedText
from stepwell.bank.stated_math import CheckKind

BANK_DIRECTORY = Path(__file__).parent.parent
STARTER_TEMPLATE_DIRECTORY = BANK_DIRECTORY / "templates"
MISTAKE_COUNT = len(CHOICE_LETTERS) - 1


class Pattern(BaseModel):
    model_config = ConfigDict(extra="forbid")

    difficulty: Annotated[int, Field(ge=1, le=3)]
    count: Annotated[int, Field(ge=1, le=100)] = 6

    cases: list[dict[str, str]] = Field(default=[{}], min_length=1)
    parameters: dict[str, str | list[str]] = {}
    require: list[str] = []
    coprime: list[str] = []

    prompt: LocalizedText
    math: str | None = None
    check: CheckKind | None = None
    unknown: str | None = None
    sign_words: tuple[str, str, str] | None = None
    supports_working: bool = False

    setup: LocalizedText | None = None
    setup_shows_math: bool = True
    question: str | None = None
    conclusion: LocalizedText | None = None

    type: AnswerType = AnswerType.NUMBER
    answer: str
    mistakes: list[str] = []
    form: AnswerForm | None = None
    decimal_places: Annotated[int, Field(ge=0, le=6)] | None = None
    unit: str | None = None

    @model_validator(mode="after")
    def check_related_fields(self) -> Self:
        if (self.math is None) != (self.check is None):
            raise ValueError("math and check must be given together")
        if (self.check is CheckKind.SIGN) != (self.sign_words is not None):
            raise ValueError("check=sign and sign_words must be given together")
        if self.setup is None and self.question is None:
            raise ValueError("setup or question is required to produce steps")
        if len(self.mistakes) != (MISTAKE_COUNT if self.type is AnswerType.CHOICE else 0):
            raise ValueError(f"type=choice, and no other type, takes {MISTAKE_COUNT} mistakes")
        return self


class SharedDefinitions(BaseModel):
    tasks: dict[str, dict[str, Any]]
    phrases: dict[str, LocalizedText]
    units: dict[str, LocalizedText]
    words: dict[str, LocalizedText]


class TemplateLoader(yaml.CBaseLoader):
    """Keeps every scalar a string, so that "0.10" and "2:3" stay as they are written."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Any, Any]:
        for key, count in Counter(str(key_node.value) for key_node, _ in node.value).items():
            if count > 1:
                raise ValueError(f"key {key} is repeated after line {node.start_mark.line}")
        return super().construct_mapping(node, deep)


def read_yaml(path: Path) -> object:
    return yaml.load(path.read_bytes(), TemplateLoader)


@cache
def load_shared_definitions() -> SharedDefinitions:
    return SharedDefinitions.model_validate(read_yaml(BANK_DIRECTORY / "shared.yaml"))


def parse_pattern(fields: dict[str, Any]) -> Pattern:
    """Validate `fields` on top of the defaults of the task that they name."""
    defaults = load_shared_definitions().tasks[fields["task"]] if "task" in fields else {}
    own_fields = {name: value for name, value in fields.items() if name != "task"}
    return Pattern.model_validate(defaults | own_fields)


def list_starter_templates() -> list[Path]:
    return sorted(STARTER_TEMPLATE_DIRECTORY.glob("*.yaml"))
