"""An indefinite integral that is still to be found, and its written forms."""

from dataclasses import dataclass
from functools import cached_property

from sympy import Expr, Symbol

from stepwell.solver import tree
from stepwell.solver.calculus.notation import multiply_nodes, write_expression
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.solution import SolverStep
from stepwell.solver.tree import Node

MAX_DEPTH = 7
NEW_LETTERS = "uwzstpq"
ANGLE_LETTERS = "θφα"


@dataclass(frozen=True)
class Integration:
    steps: list[SolverStep]
    antiderivative: Expr


@dataclass(frozen=True)
class Problem:
    integrand: Expr
    variable: Symbol
    outer_variables: tuple[Symbol, ...] = ()
    """The variable of each problem that this one is a part of."""

    @property
    def depth(self) -> int:
        return len(self.outer_variables)

    @cached_property
    def coefficient(self) -> Expr:
        return self.integrand.as_independent(self.variable, as_Add=False)[0]

    @cached_property
    def core(self) -> Expr:
        """The integrand without its constant factor."""
        return self.integrand.as_independent(self.variable, as_Add=False)[1]

    def create_subproblem(self, integrand: Expr, variable: Symbol | None = None) -> "Problem":
        if self.depth == MAX_DEPTH:
            raise UnsupportedQuestionError(f"Integration depth exceeds {MAX_DEPTH}")
        return Problem(integrand, variable or self.variable, (*self.outer_variables, self.variable))

    def choose_symbol(self, letters: str = NEW_LETTERS) -> Symbol:
        """Return the first of `letters` that is not in use."""
        used_symbols = {self.variable, *self.outer_variables, *self.integrand.free_symbols}
        for letter in letters:
            if (symbol := Symbol(letter, positive=True)) not in used_symbols:
                return symbol
        raise UnsupportedQuestionError("No letter is free for a substitution")

    def write_integral(self) -> Node:
        return tree.Integral(write_expression(self.integrand), tree.Variable(self.variable.name))

    def write_factored(self) -> Node:
        """Write the constant factor in front of the integral sign."""
        if self.core == 1:
            sign = -1 if self.integrand.could_extract_minus_sign() else 1
            return multiply_nodes(
                tree.build_number(sign),
                Problem(sign * self.integrand, self.variable).write_integral(),
            )
        return multiply_nodes(
            write_expression(self.coefficient), Problem(self.core, self.variable).write_integral()
        )

    def state_result(self, antiderivative: Expr) -> Node:
        return state_equality(self.write_factored(), write_expression(antiderivative))


def state_equality(old: Node, new: Node) -> Node:
    return tree.build_equation(old, tree.Highlight(new))
