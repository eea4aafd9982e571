from collections import Counter
from collections.abc import Awaitable, Callable, Sequence
from datetime import UTC, datetime
from functools import partial
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.bank import curation
from stepwell.bank.checking import CheckStatus, check_item
from stepwell.bank.generation.items import TemplateError, build_items
from stepwell.bank.generation.patterns import list_starter_templates
from stepwell.bank.listing import format_heading, format_item, format_row
from stepwell.bank.models import BankItem
from stepwell.bank.schemas import ItemStatus
from stepwell.commands.transactions import exit_with_error, run_in_transaction
from stepwell.locales import Locale
from stepwell.practice.mastery import refresh_mastery_for_items

app = typer.Typer(
    name="bank", help="Import, check and publish practice questions.", no_args_is_help=True
)

SELECTOR_HELP = "An item ID, TOPIC, TOPIC/PATTERN or TOPIC/PATTERN/NUMBER."
Selectors = Annotated[list[str], typer.Argument(help=SELECTOR_HELP)]
OptionalSelectors = Annotated[
    list[str] | None, typer.Argument(help=f"{SELECTOR_HELP} Default: all.")
]


@app.command("import")
def import_templates(
    paths: Annotated[list[Path] | None, typer.Argument(help="Default: the starter bank.")] = None,
) -> None:
    """Build items from template files. New and changed items are unverified."""
    try:
        items = build_items(paths or list_starter_templates())
    except TemplateError as error:
        exit_with_error(str(error))

    async def store_items(db_session: AsyncSession) -> curation.ImportSummary:
        summary = await curation.import_items(db_session, items)
        await refresh_mastery_for_items(db_session, summary.changed_ids)
        return summary

    summary = run_in_transaction(store_items)
    print(
        f"added: {summary.added_count}, changed: {len(summary.changed_ids)}, "
        f"unchanged: {summary.unchanged_count}"
    )


@app.command("list")
def list_items(selectors: OptionalSelectors = None, status: ItemStatus | None = None) -> None:
    """Print one tab-separated line per item."""
    for item in load_items(selectors, status):
        print(format_row(item))


@app.command("show")
def show_items(selectors: Selectors, locale: Locale = Locale.EN) -> None:
    """Print the prompt, key and steps of each item."""
    print("\n\n".join(format_item(item, locale) for item in load_items(selectors)))


@app.command("check")
def check_items(selectors: OptionalSelectors = None) -> None:
    """Recompute each key from the item's stated maths. Changes nothing."""
    if CheckStatus.FAILED in report_checks(load_items(selectors)):
        raise typer.Exit(1)


@app.command("verify")
def verify_items(
    selectors: OptionalSelectors = None,
    automatic: Annotated[
        bool, typer.Option("--automatic", help="Publish the unverified items that pass `check`.")
    ] = False,
    reviewer: Annotated[
        str, typer.Option(metavar="NAME", help="Record that this person checked the named items.")
    ] = "",
) -> None:
    """Publish items. An item that fails `check` is never published."""
    reviewer_name = reviewer.strip() or None
    if automatic == (reviewer_name is not None):
        exit_with_error("Pass exactly one of --automatic and --reviewer NAME")
    if reviewer_name is not None and not selectors:
        exit_with_error("--reviewer needs the selectors of the items that the person checked")
    items = load_items(selectors, ItemStatus.UNVERIFIED if automatic else None)
    statuses = report_checks(items)
    publishable = {CheckStatus.PASSED} if automatic else set(CheckStatus) - {CheckStatus.FAILED}
    item_ids = [
        item.id for item, status in zip(items, statuses, strict=True) if status in publishable
    ]
    change_status(item_ids, partial(curation.verify_items, reviewer_name=reviewer_name))
    print(f"verified: {len(item_ids)}")
    if CheckStatus.FAILED in statuses:
        raise typer.Exit(1)


@app.command("retire")
def retire_items(selectors: Selectors) -> None:
    """Stop giving items to students. Past attempts and papers keep them."""
    item_ids = [item.id for item in load_items(selectors)]
    change_status(item_ids, curation.retire_items)
    print(f"retired: {len(item_ids)}")


def load_items(selectors: list[str] | None, status: ItemStatus | None = None) -> Sequence[BankItem]:
    return run_in_transaction(
        partial(curation.find_items, selectors=selectors or [], status=status)
    )


def change_status(item_ids: list[UUID], apply_change: Callable[..., Awaitable[None]]) -> None:
    async def run_change(db_session: AsyncSession) -> None:
        await apply_change(db_session, item_ids, now=datetime.now(UTC))
        await refresh_mastery_for_items(db_session, item_ids)

    run_in_transaction(run_change)


def report_checks(items: Sequence[BankItem]) -> list[CheckStatus]:
    """Check `items`, then print those that do not pass, and the totals."""
    results = [check_item(item) for item in items]
    for item, result in zip(items, results, strict=True):
        if result.status is not CheckStatus.PASSED:
            print(f"{format_heading(item)}\t{result.status}: {result.reason}")
    statuses = [result.status for result in results]
    counts = Counter(statuses)
    print(", ".join(f"{status}: {counts[status]}" for status in CheckStatus))
    return statuses
