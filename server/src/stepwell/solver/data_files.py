"""Loads the YAML tables that ship inside the solver package."""

from importlib.resources import files
from typing import Any

import yaml


def load_tables(directory_name: str) -> dict[str, Any]:
    """Return the content of each YAML file in `directory_name`, keyed by the file's stem."""
    paths = sorted(files("stepwell.solver").joinpath(directory_name).iterdir(), key=str)
    return {
        # The base loader keeps every scalar a string: "on" and "no" are words, not booleans.
        path.name.removesuffix(".yaml"): yaml.load(path.read_bytes(), yaml.CBaseLoader)
        for path in paths
        if path.name.endswith(".yaml")
    }
