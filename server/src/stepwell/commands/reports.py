import re
import textwrap
from typing import Annotated

import typer

from stepwell.commands.transactions import run_in_transaction
from stepwell.reports import service
from stepwell.reports.models import Report, ReportReason, ReportTargetKind
from stepwell.schemas import convert_to_utc

# A report contains a student's text, which must not send escape sequences to the terminal.
CONTROL_CHARACTER = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")

app = typer.Typer(
    name="reports", help="Read the problems that students reported.", no_args_is_help=True
)


@app.command("list")
def list_reports(
    kind: ReportTargetKind | None = None,
    reason: ReportReason | None = None,
    limit: Annotated[int, typer.Option(min=1)] = 100,
) -> None:
    """Print each report and the content that it is about, newest first."""
    reports = run_in_transaction(
        lambda db_session: service.list_reports(db_session, kind, reason, limit)
    )
    print("\n\n".join(map(format_report, reports)) or "No reports.")


def format_report(report: Report) -> str:
    timestamp = convert_to_utc(report.created_at).isoformat(timespec="seconds")
    content = textwrap.indent(CONTROL_CHARACTER.sub(" ", report.content), "    ")
    return f"{timestamp}\t{report.reason}\t{report.target_kind}\t{report.target_id}\n{content}"
