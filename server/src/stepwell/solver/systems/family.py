"""Reads a question about simultaneous equations and assembles its solution and check."""

from collections.abc import Callable, Sequence
from dataclasses import replace
from functools import partial, reduce

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.drawing.builders import draw_within_limits
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import join_statements
from stepwell.solver.equations.reading import (
    SOLVING_CONCEPTS,
    asks_for_solutions,
    list_equations,
    list_words_between,
    prefers_decimals,
    read_assignment,
)
from stepwell.solver.equations.structure import get_degree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.question import Question
from stepwell.solver.solution import (
    Family,
    MessageArgument,
    Phrase,
    Solution,
    SolverStep,
)
from stepwell.solver.systems.back_substitution import solve_by_reduction
from stepwell.solver.systems.checks import check_solutions
from stepwell.solver.systems.elimination import reduce_by_elimination
from stepwell.solver.systems.general_solution import derive_general_solution
from stepwell.solver.systems.matrices import solve_with_determinants, solve_with_matrix
from stepwell.solver.systems.model import Assignment, Outcome, Reduction, System, list_assignments
from stepwell.solver.systems.plotting import draw_system
from stepwell.solver.systems.substitution import reduce_by_substitution

MAX_DEGREES_BY_SIZE = {2: 2, 3: 1}
READABLE_COORDINATES = range(-20, 21)
LINEAR_METHODS = {"matrix", "cramers_rule"}


def reduce_by_easiest_method(system: System) -> Reduction | None:
    has_subject = any(item.sides[0] in system.variables for item in system.equations)
    if system.is_linear() and not has_subject:
        return reduce_by_elimination(system)
    if has_subject or any(polynomial.is_linear for polynomial in system.list_polynomials()):
        return reduce_by_substitution(system)
    return reduce_by_elimination(system) or reduce_by_substitution(system)


def solve_by_graphing(system: System) -> Outcome:
    """Draw both graphs. Algebra follows unless the intersections are grid points."""
    outcome = solve_by_reduction(system, reduce_by_easiest_method)
    graph_steps = show_graph("systems.draw_graphs", system, outcome.solutions)
    if not graph_steps:
        raise UnsupportedQuestionError("The graphs of the system cannot be drawn")
    values = (value for solution in outcome.solutions or () for value in solution.values())
    is_readable = all(tree.get_number_value(value) in READABLE_COORDINATES for value in values)
    steps = [*list_rearranging_steps(system), *graph_steps, *([] if is_readable else outcome.steps)]
    return replace(outcome, steps=steps)


def list_rearranging_steps(system: System) -> list[SolverStep]:
    output, symbol = system.variables[1], system.symbols[1]
    shown: list[tree.Node] = []
    for equation, polynomial in zip(system.equations, system.list_polynomials(), strict=True):
        coefficient = polynomial.diff(symbol).as_expr()
        if equation.sides[0] == output or not coefficient.is_Rational or coefficient == 0:
            shown.append(equation)
        else:
            value = terms.build_polynomial(symbol - polynomial.as_expr() / coefficient)
            shown.append(tree.build_equation(output, tree.Highlight(value)))
    step = SolverStep(
        "systems.rearrange_for_graph", {"variable": output}, join_statements(shown, "system")
    )
    return [] if shown == system.equations else [step]


METHODS: dict[str, Callable[[System], Outcome]] = {
    "substitution": partial(solve_by_reduction, reduce_system=reduce_by_substitution),
    "elimination": partial(solve_by_reduction, reduce_system=reduce_by_elimination),
    "matrix": solve_with_matrix,
    "cramers_rule": solve_with_determinants,
    "graphing": solve_by_graphing,
    "graph": solve_by_graphing,
}


def solve_system_question(question: Question) -> Solution | None:
    system = read_system(question)
    if system is None or (question.concepts & LINEAR_METHODS and not system.is_linear()):
        return None
    method = next((concept for concept in METHODS if concept in question.concepts), None)
    outcome = (
        METHODS[method](system) if method else solve_by_reduction(system, reduce_by_easiest_method)
    )
    check = check_solutions(system, outcome.solutions)
    steps = list(outcome.steps)
    if outcome.solutions is None:
        steps += derive_general_solution(system, outcome.pivots)
    if not any(step.message_key == "systems.draw_graphs" for step in steps):
        steps += show_graph("systems.show_graph", system, outcome.solutions)
    return Solution(steps, state_answer(outcome.solutions), check, TopicId.SIMULTANEOUS_EQUATIONS)


def read_system(question: Question) -> System | None:
    equations = list_equations(question)
    variables = tree.get_variables(*question.statements)
    named = [item for item in variables if item in question.statements]
    if len(variables) != len(equations) or len(variables) not in MAX_DEGREES_BY_SIZE:
        return None
    if named not in ([], variables) or all(map(read_assignment, equations)):
        return None
    degrees = [get_degree(item, variable) for item in equations for variable in variables]
    if not asks_for_common_solution(question, equations) or not set(degrees) <= {0, 1, 2}:
        return None
    system = System(equations, variables, prefers_decimals(question, *equations))
    is_supported = all(
        0 < polynomial.total_degree() <= MAX_DEGREES_BY_SIZE[len(variables)]
        and all(coefficient.is_Rational for coefficient in polynomial.coeffs())
        for polynomial in system.list_polynomials()
    )
    return system if is_supported else None


def asks_for_common_solution(question: Question, equations: Sequence[tree.Node]) -> bool:
    """False for "write … as a matrix" and for "check that x = 3 satisfies …"."""
    needs_instruction = question.concepts & {"line", *METHODS}
    has_instruction = question.concepts & {"solve", "intersection"}
    is_one_list = set(list_words_between(question, equations)) <= {"and", "line"}
    return (
        asks_for_solutions(question)
        and is_one_list
        and bool(has_instruction or not needs_instruction)
    )


def show_graph(
    message_key: str, system: System, solutions: Sequence[Assignment] | None
) -> list[SolverStep]:
    is_planar = len(system.variables) == 2
    graph = draw_within_limits(draw_system, system, solutions or []) if is_planar else None
    if graph is None:
        return []
    points = tuple(tree.Point(tuple(item[v] for v in system.variables)) for item in solutions or ())
    if solutions is None:
        relationship = "same_line"
    else:
        relationship = (
            f"{'lines' if system.is_linear() else 'curves'}_{'meet' if points else 'miss'}"
        )
    arguments = {"relationship": Phrase(f"systems.{relationship}", {"points": points})}
    return [SolverStep(message_key, arguments, None, graph)]


def state_answer(solutions: Sequence[Assignment] | None) -> MessageArgument:
    if not solutions:
        return Phrase("systems.infinitely_many" if solutions is None else "equations.no_solution")
    alternatives: list[MessageArgument] = list(map(list_assignments, solutions))
    return reduce(lambda a, b: Phrase("systems.either", {"a": a, "b": b}), alternatives)


SYSTEM_FAMILY = Family(
    SOLVING_CONCEPTS | {"system", "line", "intersection", *METHODS}, solve_system_question
)
