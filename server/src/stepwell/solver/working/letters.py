"""Replaces the letters that a student introduces, as in "a = 1" and "let u = x²"."""

from dataclasses import replace

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.limits import check_magnitude, check_node_count
from stepwell.solver.reading.parser import parse_statement
from stepwell.solver.tree import Node, Relation, Variable
from stepwell.solver.working.clauses import Clause, get_sides, list_comparisons, list_items
from stepwell.solver.working.discriminant import DISCRIMINANT, find_false_discriminant
from stepwell.solver.working.problem import Problem

COEFFICIENTS = frozenset(map(Variable, "abc"))
DISCRIMINANT_NAME = Variable("D")
DISCRIMINANT_NAMES = frozenset({DISCRIMINANT_NAME, DISCRIMINANT})
GENERAL_QUADRATIC = parse_statement("a x^2 + b x + c = 0")
UNSUPPORTED_TYPES = (tree.Application, tree.Derivative, tree.Integral, tree.Point)


class LetterResolver:
    """Rewrites clauses, in order, so that they have only the letters of the question."""

    def __init__(self, problem: Problem) -> None:
        self.unknown = problem.unknown
        self.letters = set(tree.get_variables(problem.statement))
        self.definitions: dict[Node, Node] = dict(problem.given_values.items())
        self.subject: Node | None = problem.unknown
        self.comparisons = list_comparisons(problem.statement)
        for letter in self.letters:
            # Phone keyboards capitalise, and the parser takes e and i for constants.
            for spelling in {parse_statement(letter.name), Variable(letter.name.swapcase())}:
                if spelling not in self.letters:
                    self.definitions[spelling] = self.definitions.get(letter, letter)

    def resolve_clause(self, clause: Clause) -> list[Clause]:
        """Raise UnsupportedQuestionError if `clause` has a letter without a definition."""
        if self.unknown:
            clause = self.add_subjects(clause, self.unknown)
        names = {get_sides(item)[0] for item in list_items(clause.statement)}
        statement = clause.statement and self.resolve_statement(clause.statement, clause)
        rejected = (self.resolve_statement(item, clause) for item in clause.rejected)
        resolved = replace(clause, statement=statement, rejected=tuple(filter(None, rejected)))
        self.comparisons += list_comparisons(statement) if statement else []
        claim = self.unknown and self.find_implied_claim(names, self.unknown)
        return [resolved, Clause(clause.line_index, claim)] if claim else [resolved]

    def find_implied_claim(self, names: set[Node], unknown: Variable) -> Node | None:
        """Giving values to a, b and c, or to the discriminant, is a claim about the equation."""
        if names & COEFFICIENTS and self.definitions.keys() >= COEFFICIENTS:
            substitutes = filter(tree.get_variables, reversed(self.definitions.values()))
            values = self.definitions | {Variable("x"): next(substitutes, unknown)}
            return tree.substitute_nodes(GENERAL_QUADRATIC, values)
        if names & DISCRIMINANT_NAMES and DISCRIMINANT_NAME in self.definitions:
            return find_false_discriminant(self.comparisons, self.definitions[DISCRIMINANT_NAME])
        return None

    def add_subjects(self, clause: Clause, unknown: Variable) -> Clause:
        """Complete the 3 of "x = 2, 3", and a line such as "= 3", with the last left side."""
        items = [*list_items(clause.statement), *clause.rejected]
        names = {item.sides[0] for item in items if isinstance(item, Relation)}
        if unknown in names & COEFFICIENTS and len(names & COEFFICIENTS) > 1:
            raise UnsupportedQuestionError("A coefficient has the name of the unknown")
        if not names and not clause.leading_operator:
            self.subject = items[-1]
            return clause

        def add_subject(item: Node) -> Node:
            if isinstance(item, tree.Compound):
                return tree.map_children(item, add_subject)
            if isinstance(item, Relation):
                self.subject = item.sides[0]
                return item
            return Relation((self.subject or unknown, item), (clause.leading_operator or "=",))

        self.subject = next(iter(names)) if len(names) == 1 else self.subject
        statement = clause.statement and add_subject(clause.statement)
        rejected = tuple(map(add_subject, clause.rejected))
        return replace(clause, statement=statement, rejected=rejected)

    def resolve_statement(self, statement: Node, clause: Clause) -> Node | None:
        """Return None for a statement that only defines a letter or quotes a formula."""
        if isinstance(statement, tree.Compound):
            resolved = (self.resolve_statement(item, clause) for item in statement.items)
            items = tuple(filter(None, resolved))
            return replace(statement, items=items) if items else None
        if isinstance(statement, Relation) and (
            set(statement.operators) <= {"=", "≈"} or statement.sides[0] in DISCRIMINANT_NAMES
        ):
            return self.resolve_equation(statement, clause)
        return self.require_known(self.substitute_letters(statement))

    def resolve_equation(self, equation: Relation, clause: Clause) -> Node | None:
        if clause.is_aside and self.is_new_name(equation.sides[-1]):
            equation = Relation(equation.sides[::-1], equation.operators[::-1])
        if self.unknown and equation.sides[0] == DISCRIMINANT:
            equation = Relation((DISCRIMINANT_NAME, *equation.sides), ("=", *equation.operators))
        name = equation.sides[0]
        is_named = self.is_new_name(name)
        sides = {
            index: self.require_known(side)
            for index, side in enumerate(map(self.substitute_letters, equation.sides))
            if not (is_named and index == 0) and not self.is_quoted_formula(side)
        }
        values = tuple(sides.values())
        is_definition = is_named and bool(self.unknown or clause.is_aside)
        if is_definition and values and equation.operators[min(sides) - 1] == "=":
            self.define_letter(name, values[0])
        if len(values) > 1:
            return Relation(values, tuple(equation.operators[index - 1] for index in sides)[1:])
        return None if is_definition or self.unknown else values[0]

    def define_letter(self, name: Node, value: Node) -> None:
        if not tree.get_variables(value) and name not in {*COEFFICIENTS, DISCRIMINANT_NAME}:
            raise UnsupportedQuestionError("A letter that is not in the question has a value")
        self.definitions[name] = value

    def is_new_name(self, side: Node) -> bool:
        if not isinstance(side, Variable | tree.Application):
            return False
        if tree.get_variables(self.definitions.get(side, tree.ZERO)):
            return False
        return self.letters.isdisjoint({Variable(side.name), Variable(side.name.swapcase())})

    def is_quoted_formula(self, side: Node) -> bool:
        """True for b² - 4ac in the working of an equation that has not listed a, b and c."""
        undefined = set(tree.get_variables(side)) - self.letters
        return bool(self.unknown and undefined) and undefined <= {*COEFFICIENTS, DISCRIMINANT_NAME}

    def substitute_letters(self, node: Node) -> Node:
        match node:
            case tree.Application(name, Node() as factor, 0):
                node = tree.Product((parse_statement(name), factor))
        return self.definitions.get(node) or tree.map_children(node, self.substitute_letters)

    def require_known(self, node: Node) -> Node:
        has_undefined_letter = not self.letters.issuperset(tree.get_variables(node))
        if has_undefined_letter or tree.contains_type(node, *UNSUPPORTED_TYPES):
            raise UnsupportedQuestionError("The line has an undefined letter or notation")
        check_node_count(node)
        check_magnitude(node)
        return node
