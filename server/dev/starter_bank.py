"""The built and checked starter bank, cached because solving every item takes many seconds.

The cache follows the bank's YAML files. After a change to the solver, delete CACHE_PATH.
"""

import hashlib
import json
from concurrent.futures import ProcessPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any
from uuid import UUID

import typer

from dev.databases import SERVER_DIRECTORY
from stepwell.bank.checking import CheckStatus, check_item
from stepwell.bank.generation.items import build_items
from stepwell.bank.generation.patterns import BANK_DIRECTORY, list_starter_templates
from stepwell.bank.models import BankItem

CACHE_PATH = SERVER_DIRECTORY / ".data" / "starter-bank.json"


@dataclass(frozen=True)
class StarterBank:
    items: list[BankItem]
    passed_item_ids: list[UUID]


def load_starter_bank() -> StarterBank:
    sources = b"".join(path.read_bytes() for path in sorted(BANK_DIRECTORY.rglob("*.yaml")))
    source_hash = hashlib.sha256(sources).hexdigest()
    cache = json.loads(CACHE_PATH.read_bytes()) if CACHE_PATH.exists() else {}
    if cache.get("source_hash") != source_hash:
        cache = write_cache(source_hash)
    items = [BankItem.model_validate(fields) for fields in cache["items"]]
    return StarterBank(items, [UUID(item_id) for item_id in cache["passed_item_ids"]])


def write_cache(source_hash: str) -> dict[str, Any]:
    # Standard error, because `dev.export_bank` writes JSON lines to standard output.
    typer.echo("Building the starter bank. This takes about a minute, once.", err=True)
    items = build_items(list_starter_templates())
    with ProcessPoolExecutor() as executor:
        results = zip(items, executor.map(check_item, items), strict=True)
        passed_items = [item for item, result in results if result.status is CheckStatus.PASSED]
    cache = {
        "source_hash": source_hash,
        "items": [item.model_dump(mode="json") for item in items],
        "passed_item_ids": [str(item.id) for item in passed_items],
    }
    CACHE_PATH.parent.mkdir(exist_ok=True)
    # Renaming is atomic, so a server that starts at the same time never reads a partial file.
    with NamedTemporaryFile("w", dir=CACHE_PATH.parent, delete=False) as file:
        file.write(json.dumps(cache))
    Path(file.name).replace(CACHE_PATH)
    return cache
