"""Attaches visuals to steps. A visual that exceeds the limits of its spec is left out."""

from collections.abc import Callable
from functools import partial
from typing import ParamSpec, TypeAlias, TypeVar

from pydantic import ValidationError

from stepwell.locales import Locale
from stepwell.solver.catalog import render_text
from stepwell.solver.solution import Phrase, VisualBuilder
from stepwell.visuals import VisualSpec, build_visual

P = ParamSpec("P")
T = TypeVar("T")
Translator: TypeAlias = Callable[[Phrase], str]


def draw_within_limits(draw: Callable[P, T], *args: P.args, **kwargs: P.kwargs) -> T | None:
    """Return the result of `draw`, or None if a spec that it builds is invalid."""
    try:
        return draw(*args, **kwargs)
    except ValidationError:
        return None


def omit_if_oversized(draw: Callable[P, T]) -> Callable[P, T | None]:
    """Decorate `draw` so that each call goes through `draw_within_limits`."""
    return lambda *args, **kwargs: draw_within_limits(draw, *args, **kwargs)


def prepare_visual(build_spec: Callable[[Translator], VisualSpec]) -> VisualBuilder:
    """Validate a spec now, in every locale, so that rendering the solution cannot fail."""
    specs = {locale: build_spec(partial(render_text, locale=locale)) for locale in Locale}
    return lambda locale: build_visual(specs[locale])
