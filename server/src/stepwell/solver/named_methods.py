"""A method that a question names must be the method that its steps show."""

from collections.abc import Collection, Iterable, Mapping
from typing import TypeVar

from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.solution import SolverStep

Method = TypeVar("Method")


def check_named_methods(
    named_methods: Collection[Method],
    rule_keys_by_method: Mapping[Method, set[str]],
    steps: Iterable[SolverStep],
) -> None:
    """Decline unless `steps` use one of the rules of each of `named_methods`."""
    shown_keys = {step.message_key for step in steps}
    for method, rule_keys in rule_keys_by_method.items():
        if method in named_methods and rule_keys.isdisjoint(shown_keys):
            raise UnsupportedQuestionError(f"The steps do not use the named method {method}")
