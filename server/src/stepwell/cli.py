"""The `stepwell` command."""

import typer

from stepwell.commands import bank, ocr, openapi, reports, solve, validate_steps

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(solve.app)
app.add_typer(ocr.app)
app.add_typer(validate_steps.app)
app.add_typer(openapi.app)
app.add_typer(bank.app, name="bank")
app.add_typer(reports.app, name="reports")
