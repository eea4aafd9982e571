"""Plain-text views of bank items for the reviewer's commands."""

from stepwell.bank.models import BankItem
from stepwell.bank.schemas import CHOICE_LETTERS, ItemStatus
from stepwell.bank.service import build_practice_item
from stepwell.locales import Locale


def format_heading(item: BankItem) -> str:
    if item.retired_at is not None:
        status = ItemStatus.RETIRED.value
    elif item.verification_method is None:
        status = ItemStatus.UNVERIFIED.value
    else:
        verifier = f"{item.verification_method} {item.reviewer_name or ''}".rstrip()
        status = f"{ItemStatus.VERIFIED} ({verifier})"
    label = f"{item.topic_id}/{item.pattern}/{item.variant_number}"
    return f"{item.id}\t{label}\tdifficulty {item.difficulty}\t{status}"


def format_row(item: BankItem) -> str:
    prompt = " ".join(str(item.content[Locale.EN]["prompt"]).split())
    return f"{format_heading(item)}\t{prompt}"


def format_item(item: BankItem, locale: Locale) -> str:
    content = build_practice_item(item, locale)
    choices = zip(CHOICE_LETTERS, content.choices or [], strict=False)
    lines = [
        format_heading(item),
        content.prompt,
        *(f"{letter}. {text}" for letter, text in choices),
    ]
    lines.append(f"Key: {' | '.join([content.answer_key, *content.accepted_answers])}")
    lines.append(f"Answer: {content.display_answer}")
    if item.stated_math is not None:
        lines.append(f"Stated maths ({item.stated_math['kind']}): {item.stated_math['text']}")
    for step in content.solution_steps:
        lines.append(f"{step.index + 1}. {step.title}: {step.body}")
        lines += [f"   $${step.formula}$$"] if step.formula else []
        lines += [f"   [{step.visual.kind}] {step.visual.spec['alt']}"] if step.visual else []
    return "\n".join(lines)
