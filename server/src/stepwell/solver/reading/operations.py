"""Builds one expression from a question that states its operation in words."""

import re
from collections.abc import Callable

from stepwell.solver import tree
from stepwell.solver.question import CONNECTIVES, Question
from stepwell.solver.rules.shapes import build_multiplication
from stepwell.solver.tree import Node

OPERATION_CONCEPTS = frozenset(
    {"add", "subtract", "difference", "multiply", "divide", "plus", "minus", "times", "divided_by"}
    | {"squared", "cubed", "square_root", "cube_root", "reciprocal", "additive_inverse"}
    | {"absolute_value", "power_of", "more_than", "less_than"}
)
STRUCTURAL_WORDS = OPERATION_CONCEPTS | CONNECTIVES | {"#", "number", "integers"}
INTERROGATIVE = re.compile(r"^what (is |(?=#))| (is|is what|what)$")
# Words that may surround a complete expression without changing it, as in "Add or subtract: …".
BARE_EXPRESSION = re.compile(
    r"((add|subtract|difference|multiply|divide|number|integers|and|or|of|to|as|from|by|for) )*"
    r"#( (of|to|as|and))*"
)
ADDITIVE_INSTRUCTION = re.compile("(add|subtract|difference) (of )?#")


def build_fraction_of(*factors: Node) -> Node | None:
    """Read "3/4 of 12" and "12的3/4", but not "3 of 5", which could mean 3/5."""
    has_fraction = any(
        value and value.denominator != 1 for value in map(tree.get_number_value, factors)
    )
    return build_multiplication(*factors) if has_fraction else None


WORDED_OPERATIONS: dict[str, Callable[..., Node | None]] = {
    r"add (of )?(# )+and #|add # to #|#( plus #)+|# and # add": lambda *terms: tree.Sum(terms),
    r"# more_than #": lambda change, start: tree.Sum((start, change)),
    r"subtract # from #|# less_than #": lambda change, start: tree.build_difference(start, change),
    r"difference of # and #|# minus #|from # subtract #|# and # of difference": (
        tree.build_difference
    ),
    r"multiply (of )?# (and|by) #|#( times #)+|# and # of multiply": build_multiplication,
    r"divide # by #|divide of # and #|# divided_by #( of divide)?": tree.Division,
    r"# of #": build_fraction_of,
    r"# power_of #|# of # power_of": tree.Power,
    r"squared #|# (of )?squared": lambda base: tree.Power(base, tree.TWO),
    r"cubed #|# (of )?cubed": lambda base: tree.Power(base, tree.build_number(3)),
    r"square_root #|# of square_root": tree.Root,
    r"cube_root #|# of cube_root": lambda radicand: tree.Root(radicand, 3),
    r"reciprocal (of )?#|# of reciprocal": lambda value: tree.Division(tree.ONE, value),
    r"absolute_value #|# of absolute_value": tree.Absolute,
    r"additive_inverse (of )?#|# of additive_inverse": tree.Negation,
}


def read_expression(question: Question) -> Node | None:
    """Return the single expression that `question` is about, or None if there is none."""
    match question.parts:
        # A trailing "where x ≠ 3" only repeats the domain.
        case (*parts, "when" | "for", tree.Relation(_, ("≠",))) | (
            *parts,
            tree.Relation(_, ("≠",)),
        ):
            question = Question(tuple(parts))
    statements = question.statements
    unsupported = (tree.Relation, tree.Point, tree.Ratio, tree.PlusMinus, tree.Application)
    if any(
        tree.contains_type(item, *unsupported, tree.Derivative, tree.Integral)
        for item in statements
    ):
        return None
    words = INTERROGATIVE.sub("", question.outline).split()
    outline = " ".join(word for word in words if word in STRUCTURAL_WORDS)
    if BARE_EXPRESSION.fullmatch(outline):
        lacks_term = ADDITIVE_INSTRUCTION.match(outline) and not tree.contains_type(
            statements[0], tree.Sum
        )
        return None if lacks_term else statements[0]
    if has_ambiguous_operand(outline, statements):
        return None
    for pattern, build_expression in WORDED_OPERATIONS.items():
        if re.fullmatch(f"(add or subtract )?(to )?(and )?({pattern})( and| as)?", outline):
            return build_expression(*statements)
    return None


def has_ambiguous_operand(outline: str, statements: tuple[Node, ...]) -> bool:
    """True for "2 + 3 times 4", "-3 squared", "the square root of 16 + 9" and "x less than 5"."""
    if "_than" in outline and tree.get_variables(*statements):
        return True
    # In "12 divided by 2 × 3", the words may apply to the first number of the calculation only.
    if sum(map(is_plain_calculation, statements)) == 1:
        return True
    if re.match("#.*(squared|cubed|power_of)", outline):
        compound_types = (tree.Sum, tree.Negation, tree.Product, tree.Quotient)
        return any(isinstance(item, compound_types) for item in statements)
    is_delimited = len(statements) > 1 and not outline.startswith("#")
    return not is_delimited and any(isinstance(item, tree.Sum) for item in statements)


def is_plain_calculation(node: Node) -> bool:
    numbers = (tree.get_number_value(child) for child in tree.get_children(node))
    return isinstance(node, tree.Sum | tree.Product | tree.Division) and None not in numbers
