"""Gauss–Jordan elimination on the augmented matrix, and Cramer's rule."""

from collections.abc import Collection

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import join_statements
from stepwell.solver.printing import format_latex
from stepwell.solver.solution import MessageArgument, SolverStep
from stepwell.solver.systems.back_substitution import solve_by_reduction
from stepwell.solver.systems.elimination import reduce_by_elimination
from stepwell.solver.systems.model import (
    Assignment,
    Outcome,
    System,
    build_augmented_matrix,
    build_standard_equation,
    list_assignments,
    write_in_standard_form,
)


def format_value(value: sympy.Expr, *, is_highlighted: bool = False) -> str:
    node = terms.build_value(value)
    return format_latex(tree.Highlight(node) if is_highlighted else node)


def format_rows(matrix: sympy.Matrix, changed_rows: Collection[int] = ()) -> str:
    return r" \\ ".join(
        " & ".join(format_value(value, is_highlighted=index in changed_rows) for value in row)
        for index, row in enumerate(matrix.tolist())
    )


def format_augmented(matrix: sympy.Matrix, changed_rows: Collection[int] = ()) -> str:
    columns = "r" * (matrix.cols - 1) + "|r"
    rows = format_rows(matrix, changed_rows)
    return rf"\left[\begin{{array}}{{{columns}}} {rows} \end{{array}}\right]"


def solve_with_matrix(system: System) -> Outcome:
    steps, system = write_in_standard_form(system)
    matrix = build_augmented_matrix(system)
    steps.append(
        SolverStep(
            "systems.write_matrix", {"variables": tuple(system.variables)}, format_augmented(matrix)
        )
    )
    rank = 0
    for column in range(len(system.variables)):
        if any(matrix[rank:, column]):
            steps += make_pivot(matrix, rank, column) + clear_column(matrix, rank, column)
            rank += 1
    if rank < matrix.rows:
        return interpret_zero_rows(matrix, rank, system).prepend_steps(steps)
    solution: Assignment = dict(
        zip(system.variables, map(terms.build_value, matrix[:, -1]), strict=True)
    )
    formula = join_statements(list_assignments(solution), "list")
    return Outcome([*steps, SolverStep("systems.read_matrix", {}, formula)], [solution])


def interpret_zero_rows(matrix: sympy.Matrix, rank: int, system: System) -> Outcome:
    """The rows of the reduced `matrix` from index `rank` have no unknowns."""
    constant = next((value for value in matrix[rank:, -1] if value), sympy.S.Zero)
    arguments = {"statement": tree.build_equation(tree.ZERO, terms.build_value(constant))}
    if constant:
        return Outcome([SolverStep("systems.inconsistent", arguments, None)], [])
    rows = matrix[:rank, :] * sympy.Matrix([*system.symbols, -1])
    equations = (build_standard_equation(sympy.Poly(row, *system.symbols)) for row in rows)
    pivots = [(equation, tree.get_variables(equation)[0]) for equation in equations]
    return Outcome([SolverStep("systems.dependent", arguments, None)], None, pivots)


def make_pivot(matrix: sympy.Matrix, row: int, column: int) -> list[SolverStep]:
    """Put a 1 at (`row`, `column`), changing `matrix` in place."""
    steps = []
    candidates = (index for index in range(row, matrix.rows) if matrix[index, column])
    source = min(candidates, key=lambda index: matrix[index, column] != 1)
    if source != row:
        matrix.row_swap(row, source)
        arguments = {"row": str(row + 1), "other": str(source + 1)}
        steps.append(
            SolverStep("systems.swap_rows", arguments, format_augmented(matrix, (row, source)))
        )
    if (divisor := matrix[row, column]) != 1:
        matrix[row, :] /= divisor
        steps.append(
            SolverStep(
                "systems.scale_row",
                {"row": str(row + 1), "divisor": terms.build_value(divisor)},
                format_augmented(matrix, (row,)),
            )
        )
    return steps


def clear_column(matrix: sympy.Matrix, row: int, column: int) -> list[SolverStep]:
    """Make the other entries of `column` zero, changing `matrix` in place."""
    factors = {i: -value for i, value in enumerate(matrix[:, column]) if value and i != row}
    operations = []
    for index, factor in factors.items():
        matrix[index, :] += factor * matrix[row, :]
        target, source = (tree.Variable(f"R_{number + 1}") for number in (index, row))
        total = tree.Sum((target, terms.build_term(terms.convert_to_fraction(factor), source)))
        operations.append(rf"${format_latex(total)} \to {target.name}$")
    arguments: dict[str, MessageArgument] = {
        "column": str(column + 1),
        "operations": tuple(operations),
    }
    step = SolverStep("systems.clear_column", arguments, format_augmented(matrix, factors))
    return [step] if factors else []


def solve_with_determinants(system: System) -> Outcome:
    steps, system = write_in_standard_form(system)
    augmented = build_augmented_matrix(system)
    coefficients, determinant = augmented[:, :-1], augmented[:, :-1].det()
    steps.append(
        SolverStep("systems.compute_determinant", {}, format_determinant("D", coefficients))
    )
    if determinant == 0:
        steps.append(SolverStep("systems.zero_determinant", {}, None))
        return solve_by_reduction(system, reduce_by_elimination).prepend_steps(steps)
    solution: Assignment = {}
    quotients = []
    for column, variable in enumerate(system.variables):
        replaced = coefficients.copy()
        replaced[:, column] = augmented[:, -1]
        formula = format_determinant(f"D_{{{format_latex(variable)}}}", replaced)
        steps.append(SolverStep("systems.replace_column", {"variable": variable}, formula))
        solution[variable] = terms.build_value(replaced.det() / determinant)
        quotient = tree.Quotient(terms.build_value(replaced.det()), terms.build_value(determinant))
        quotients.append(
            tree.build_equation(variable, quotient, tree.Highlight(solution[variable]))
        )
    arguments = {"determinant": terms.build_value(determinant)}
    step = SolverStep("systems.divide_determinants", arguments, join_statements(quotients, "list"))
    return Outcome([*steps, step], [solution])


def format_determinant(name: str, matrix: sympy.Matrix) -> str:
    value = tree.Highlight(terms.build_value(matrix.det()))
    calculation = format_latex(tree.build_equation(expand_first_row(matrix), value))
    return rf"{name} = \begin{{vmatrix}} {format_rows(matrix)} \end{{vmatrix}} = {calculation}"


def expand_first_row(matrix: sympy.Matrix) -> tree.Node:
    """Write each entry of the first row times its minor, with alternating signs."""
    products = (
        tree.Product((terms.build_value(entry), terms.build_value(matrix.minor(0, column))), True)
        for column, entry in enumerate(matrix[0, :])
    )
    return tree.build_sum(tree.Negation(item) if n % 2 else item for n, item in enumerate(products))
