"""The `stepwell` command."""

import sys
from collections.abc import Iterable
from importlib import import_module

import typer

# Each has a module of the same name in `stepwell.commands`.
COMMAND_NAMES = ("solve", "ocr", "validate-steps", "openapi", "bank", "reports")


def build_app(command_names: Iterable[str] = COMMAND_NAMES) -> typer.Typer:
    app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
    for name in command_names:
        app.add_typer(import_module(f"stepwell.commands.{name.replace('-', '_')}").app)
    return app


def main() -> None:
    """Import only the requested command, because the others' libraries take seconds to load."""
    requested_names = [name for name in sys.argv[1:2] if name in COMMAND_NAMES]
    build_app(requested_names or COMMAND_NAMES)()
