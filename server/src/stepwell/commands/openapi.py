import json
from pathlib import Path

import typer

from stepwell.api import build_openapi_document

app = typer.Typer()


@app.command("openapi")
def write_openapi_file(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    document = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
