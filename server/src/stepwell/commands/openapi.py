import json
from pathlib import Path

import typer

app = typer.Typer()


@app.command("openapi")
def write_openapi_file(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    # Deferred: importing every router would add seconds to the other commands' start-up.
    from stepwell.api import build_openapi_document

    document = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
