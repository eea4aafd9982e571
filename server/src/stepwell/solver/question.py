"""A question as the solver reads it: instruction concepts and statements, in their order."""

import re
from dataclasses import dataclass
from functools import cached_property

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.limits import MAX_QUESTION_LENGTH
from stepwell.solver.reading.ambiguities import reject_ambiguous_text
from stepwell.solver.reading.labels import remove_labels
from stepwell.solver.reading.letter_runs import reject_words_in_maths
from stepwell.solver.reading.normalization import normalize_text
from stepwell.solver.reading.parser import parse_statement
from stepwell.solver.reading.segments import Segment, split_segments
from stepwell.solver.reading.separators import (
    insert_missing_separators,
    remove_thousands_separators,
)
from stepwell.solver.reading.vocabulary import find_concepts, split_words
from stepwell.solver.tree import Node

CONNECTIVES = frozenset({"and", "or", "of", "to", "from", "by", "for", "is", "when", "what", "as"})
NOUN = "noun"


@dataclass(frozen=True)
class Question:
    parts: tuple[str | Node, ...]
    """Concept names and statements in reading order, without fillers and punctuation."""
    text: str = ""
    """The normalised text without labels, for a family that depends on the punctuation."""

    @cached_property
    def statements(self) -> tuple[Node, ...]:
        return tuple(part for part in self.parts if isinstance(part, Node))

    @cached_property
    def concepts(self) -> frozenset[str]:
        """The concepts that define the task. CONNECTIVES appear only in `parts` and `outline`."""
        return frozenset(part for part in self.parts if isinstance(part, str)) - CONNECTIVES

    @cached_property
    def outline(self) -> str:
        """`parts` with `#` for each statement, such as "subtract # from #"."""
        return " ".join(part if isinstance(part, str) else "#" for part in self.parts)


def read_question(text: str) -> Question:
    """Read all of `text`, or raise UnsupportedQuestionError."""
    if len(text) > MAX_QUESTION_LENGTH:
        raise UnsupportedQuestionError(f"Question length exceeds {MAX_QUESTION_LENGTH}")
    text = remove_thousands_separators(
        remove_labels(insert_missing_separators(normalize_text(text)))
    )
    reject_ambiguous_text(text)
    segments = split_segments(text)
    reject_words_in_maths(segment.text for segment in segments if segment.is_maths)
    parts = read_parts(segments)
    if parts[:1] == ["is"]:
        raise UnsupportedQuestionError("The question asks for yes or no")
    parts = remove_nouns(Question(tuple(parts)))
    renames = resolve_letters(Question(tuple(parts)).statements)
    if renames:
        parts = [
            tree.substitute_nodes(part, renames) if isinstance(part, Node) else part
            for part in parts
        ]
    return Question(tuple(parts), text)


def read_parts(segments: list[Segment]) -> list[str | Node]:
    """Decline "1 in 4" and "2, also 10": without the filler, the numbers would form one list."""
    parts: list[str | Node] = []
    follows_word = False
    for segment in segments:
        if not segment.is_maths:
            parts += find_concepts(segment.text)
            follows_word = bool(split_words(segment.text))
            continue
        parts.append(parse_statement(segment.text))
        match parts[-2:]:
            case [tree.Number(), tree.Number()] if follows_word:
                raise UnsupportedQuestionError("A filler word relates two numbers")
    return parts


def parse_maths(text: str) -> Node:
    """Read text that is exactly one statement, or raise UnsupportedQuestionError."""
    match read_question(text).parts:
        case (Node() as statement,):
            return statement
    raise UnsupportedQuestionError("The text is not exactly one statement")


def remove_nouns(question: Question) -> list[str | Node]:
    """Drop nouns that describe the maths; decline "the logarithm of 100" and "is √8 a surd"."""
    outline = question.outline
    has_values = len(question.statements) > 1
    is_only_task = question.concepts == {NOUN} and f"of {NOUN}" not in outline and not has_values
    if is_only_task or re.search(f"{NOUN} of #|# of {NOUN}", outline):
        raise UnsupportedQuestionError("A noun in the question may name an unsupported task")
    return [part for part in question.parts if part != NOUN]


def resolve_letters(statements: tuple[Node, ...]) -> dict[Node, Node]:
    """Return replacements for the letters whose meaning depends on the whole question."""
    nodes = [node for statement in statements for node in tree.walk_tree(statement)]
    letters = {node for node in nodes if isinstance(node, tree.Variable | tree.Constant)}
    # Phone keyboards capitalise the first letter. Pairs such as R and r are distinct by convention.
    renames: dict[Node, Node] = {
        tree.Variable(name.upper()): tree.Variable(name)
        for name in "xyz"
        if {tree.Variable(name), tree.Variable(name.upper())} <= letters
    }
    if any(isinstance(node, tree.Relation) for node in nodes):
        if tree.IMAGINARY_UNIT in letters:
            renames[tree.IMAGINARY_UNIT] = tree.Variable("i")
        if tree.EULER_NUMBER in letters and not any(map(implies_euler_number, nodes)):
            renames[tree.EULER_NUMBER] = tree.Variable("e")
    return renames | resolve_products(nodes)


def resolve_products(nodes: list[Node]) -> dict[Node, Node]:
    """`a(4)` is a product, unless the question defines `a` or the letter is f, g or h."""
    subjects = (node.sides[0] for node in nodes if isinstance(node, tree.Relation))
    names = {*"fgh", *(item.name for item in subjects if isinstance(item, tree.Application))}
    products: dict[Node, Node] = {}
    for node in nodes:
        match node:
            case tree.Application(name, Node() as factor, 0) if (
                name.islower() and name not in names
            ):
                products[node] = tree.Product((parse_statement(name), factor))
    return products


def implies_euler_number(node: Node) -> bool:
    is_exponential = isinstance(node, tree.Power) and node.base == tree.EULER_NUMBER
    return is_exponential or isinstance(node, tree.Logarithm | tree.Integral | tree.Application)
