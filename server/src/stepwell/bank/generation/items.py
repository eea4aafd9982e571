"""Turns template files into unverified bank items."""

import hashlib
import json
from collections.abc import Iterator, Sequence
from concurrent.futures import ProcessPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from typing import Any
from uuid import UUID, uuid5

import yaml
from pydantic import TypeAdapter, ValidationError

from stepwell.bank.generation.content import build_content, list_synonyms
from stepwell.bank.generation.patterns import parse_pattern, read_yaml
from stepwell.bank.generation.variants import Variant, draw_variants
from stepwell.bank.models import BankItem
from stepwell.bank.stated_math import StatedMath
from stepwell.curriculum import TopicId
from stepwell.locales import Locale
from stepwell.schemas import describe_validation_errors
from stepwell.solver.dispatch import dispatch_question
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.question import read_question
from stepwell.solver.solution import SolverStep

# Changing the namespace changes every item ID, which detaches students' attempts from their items.
ITEM_ID_NAMESPACE = UUID("6f0d3c52-8a1b-4e57-9c34-2b7e5d1a90f4")
TEMPLATE_FILE = TypeAdapter(dict[str, dict[str, Any]])


class TemplateError(Exception):
    """The message names the file, the pattern and the item."""


@contextmanager
def locate_errors(location: str) -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        raise TemplateError(f"{location}: {describe_validation_errors(error.errors())}") from None
    except KeyError as error:
        raise TemplateError(f"{location}: {error} is not defined in shared.yaml") from None
    except (OSError, TypeError, ValueError, UnsupportedQuestionError, yaml.YAMLError) as error:
        raise TemplateError(f"{location}: {error}") from None


def build_items(paths: Sequence[Path]) -> list[BankItem]:
    """Build the files in parallel, or raise TemplateError for the first invalid one."""
    items: dict[UUID, BankItem] = {}
    with ProcessPoolExecutor() as executor:
        for path, file_items in zip(paths, executor.map(build_file_items, paths), strict=True):
            for item in file_items:
                if items.setdefault(item.id, item) is not item:
                    raise TemplateError(f"{path}: pattern {item.pattern} is also in another file")
    return list(items.values())


def build_file_items(path: Path) -> list[BankItem]:
    with locate_errors(str(path)):
        topic_id = TopicId(path.stem)
        patterns = TEMPLATE_FILE.validate_python(read_yaml(path))
    items = []
    for pattern_name, fields in patterns.items():
        with locate_errors(f"{path}: pattern {pattern_name}"):
            pattern = parse_pattern(fields)
        variants = draw_variants(pattern, seed=f"{topic_id}/{pattern_name}")
        for variant_number in range(1, pattern.count + 1):
            with locate_errors(f"{path}: pattern {pattern_name}, item {variant_number}"):
                items.append(build_item(topic_id, pattern_name, variant_number, next(variants)))
    return items


def build_item(
    topic_id: TopicId, pattern_name: str, variant_number: int, variant: Variant
) -> BankItem:
    solver_steps = solve_variant(variant)
    content = {
        locale.value: build_content(variant, solver_steps, locale).model_dump(mode="json")
        for locale in Locale
    }
    stated = state_math(variant)
    stated_math = stated.model_dump(mode="json") if stated else None
    label = f"{topic_id}/{pattern_name}/{variant_number}"
    hashed_fields = [label, variant.pattern.difficulty, content, stated_math]
    return BankItem(
        id=uuid5(ITEM_ID_NAMESPACE, label),
        topic_id=topic_id,
        pattern=pattern_name,
        variant_number=variant_number,
        difficulty=variant.pattern.difficulty,
        content=content,
        stated_math=stated_math,
        content_hash=hashlib.blake2b(
            json.dumps(hashed_fields).encode(), digest_size=16
        ).hexdigest(),
    )


def solve_variant(variant: Variant) -> Sequence[SolverStep]:
    if variant.pattern.question is None:
        return []
    question = variant.parameters.fill_math(variant.pattern.question)
    try:
        return dispatch_question(read_question(question)).steps
    except UnsupportedQuestionError as error:
        raise ValueError(f"the solver declined {question!r}: {error}") from error


def state_math(variant: Variant) -> StatedMath | None:
    pattern = variant.pattern
    if pattern.check is None or variant.math is None:
        return None
    return StatedMath(
        kind=pattern.check,
        text=variant.math,
        unknown=pattern.unknown,
        decimal_place_count=pattern.decimal_places,
        choices=variant.choices,
        sign_words=[
            [word for locale in Locale for word in list_synonyms(word_name, locale)]
            for word_name in pattern.sign_words or ()
        ],
    )
