"""Completing the square and the quadratic formula."""

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import Context, Rewrite, rewrite_as_cases, rewrite_sides
from stepwell.solver.equations.rules.balancing import move_terms
from stepwell.solver.equations.rules.polynomial import divide_each_term
from stepwell.solver.equations.structure import has_variable
from stepwell.solver.printing import format_latex
from stepwell.solver.solution import Phrase, SolverStep
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation

FOUR = tree.build_number(4)
DISCRIMINANT_PHRASES = {1: "two_roots", 0: "one_root", -1: "no_roots"}


def name_coefficients(context: Context) -> dict[str, str]:
    """Return the letters of ax² + bx + c. They are capitals if the unknown is a, b or c."""
    letters = "ABC" if context.variable.name in "abc" else "abc"
    return dict(zip("abcx", (*letters, format_latex(context.variable)), strict=True))


def get_coefficients(side: Node, context: Context) -> list[sympy.Expr]:
    return list(sympy.Poly(convert_to_sympy(side), context.symbol).all_coeffs())


def separate_constant(equation: Relation, context: Context) -> Rewrite | None:
    """x² + c = bx  ->  x² - bx = -c, one move at a time"""
    variable = context.variable
    left, right = map(tree.get_terms, equation.sides)
    if moved_terms := [term for term in right if has_variable(term, variable)]:
        return move_terms("linear.gather_unknown", equation, moved_terms, variable, context)
    if moved_terms := [term for term in left if not has_variable(term, variable)]:
        return move_terms("quadratic.separate_constant", equation, moved_terms, variable, context)
    return None


def make_monic(equation: Relation, context: Context) -> Rewrite | None:
    """ax² + bx = c  ->  x² + (b/a)x = c/a"""
    leading = get_coefficients(equation.sides[0], context)[0]
    needs_division = leading.is_Rational and leading != 1
    return divide_each_term(equation, leading, context) if needs_division else None


def add_square_of_half(equation: Relation, context: Context) -> Rewrite | None:
    """x² + bx = c  ->  x² + bx + (b/2)² = c + (b/2)²"""
    left, right = equation.sides
    leading, middle, _ = get_coefficients(left, context)
    if leading != 1:
        return None
    coefficient, half, square = (
        terms.build_value(value, as_decimal=context.as_decimal)
        for value in (middle, middle / 2, middle**2 / 4)
    )
    total = terms.add_terms([*tree.get_terms(right), square], as_decimal=context.as_decimal)
    return rewrite_sides(
        "quadratic.complete_square",
        equation,
        (tree.Sum((*tree.get_terms(left), square)), total),
        coefficient=coefficient,
        half=half,
        calculation=tree.build_equation(tree.Power(half, tree.TWO), square),
        square=square,
    )


def write_as_square(equation: Relation, context: Context) -> Rewrite | None:
    """a²x² + 2abx + b² = c  ->  (ax + b)² = c"""
    left, right = equation.sides
    if has_variable(right, context.variable):
        return None
    a, b, c = get_coefficients(left, context)
    root = sympy.sqrt(a)
    if not root.is_Rational or sympy.expand(b**2 - 4 * a * c) != 0:
        return None
    base = root * context.symbol + b / (2 * root)
    square = tree.Power(terms.build_polynomial(base, as_decimal=context.as_decimal), tree.TWO)
    return rewrite_sides(
        "quadratic.write_as_square", equation, (square, right), trinomial=left, base=square.base
    )


def apply_quadratic_formula(equation: Relation, context: Context) -> Rewrite | None:
    """ax² + bx + c = 0  ->  x = (-b ± √(b² - 4ac))/(2a)"""
    a, b, c = coefficients = get_coefficients(equation.sides[0], context)
    discriminant = sympy.expand(b**2 - 4 * a * c)
    if not discriminant.is_Rational:
        return None
    steps = list_discriminant_steps(coefficients, discriminant, context)
    if discriminant < 0:
        return Rewrite(steps, [])
    radical = tree.Root(terms.build_value(discriminant))
    numerator = tree.Sum((tree.Negation(terms.build_value(b)), tree.PlusMinus(radical)))
    substituted = tree.Quotient(numerator, tree.Product((tree.TWO, terms.build_value(a)), True))
    formula = tree.build_equation(context.variable, tree.Highlight(substituted))
    steps.append(SolverStep("quadratic.apply_formula", name_coefficients(context), formula))
    result = evaluate_formula(a, b, discriminant, context)
    return Rewrite([*steps, *result.steps], result.cases)


def evaluate_formula(
    a: sympy.Expr, b: sympy.Expr, discriminant: sympy.Expr, context: Context
) -> Rewrite:
    radical, root = tree.Root(terms.build_value(discriminant)), sympy.sqrt(discriminant)
    values = dict.fromkeys(terms.build_value((-b + sign * root) / (2 * a)) for sign in (1, -1))
    simplified = terms.build_value(root)
    outcome = "is_zero" if root == 0 else "stays" if simplified == radical else "simplifies"
    leading = [terms.build_value(-b)] if b else []
    tidied = tree.Quotient(
        tree.build_sum([*leading, tree.PlusMinus(simplified)]), terms.build_value(2 * a)
    )
    arguments = {
        "radical": radical,
        "calculation": tree.build_equation(radical, simplified),
        "tidied": tree.build_equation(context.variable, tidied),
    }
    remark = Phrase(f"quadratic.root_{outcome}", arguments)
    cases = [tree.build_equation(context.variable, tree.Highlight(value)) for value in values]
    return rewrite_as_cases("quadratic.evaluate_formula", cases, remark=remark)


def list_discriminant_steps(
    coefficients: list[sympy.Expr], discriminant: sympy.Expr, context: Context
) -> list[SolverStep]:
    a, b, c = values = [terms.build_value(value) for value in coefficients]
    letters = name_coefficients(context)
    assignments = tuple(
        tree.build_equation(tree.Variable(letters[name]), tree.Highlight(value))
        for name, value in zip("abc", values, strict=True)
    )
    calculation = tree.Sum(
        (tree.Power(b, tree.TWO), tree.Negation(tree.Product((FOUR, a, c), True)))
    )
    value = terms.build_value(discriminant)
    conclusion = Phrase(f"quadratic.{DISCRIMINANT_PHRASES[int(sympy.sign(discriminant))]}")
    return [
        SolverStep(
            "quadratic.identify_coefficients",
            letters,
            tree.Compound(assignments, "list"),
        ),
        SolverStep(
            "quadratic.compute_discriminant",
            {**letters, "value": value, "conclusion": conclusion},
            tree.build_equation(calculation, tree.Highlight(value)),
        ),
    ]
