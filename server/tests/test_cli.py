import json
import os
import subprocess
import sys
from pathlib import Path

import pytest

COMMAND_PATH = Path(sys.executable).with_name("stepwell")


@pytest.mark.parametrize(
    ("command", "line", "expected"),
    [
        ("solve", {"text": "2x+5=7"}, '"finalAnswer": "$x = 1$"'),
        ("validate-steps", {"text": "2x+5=7", "stepLines": ["2x=12"]}, '"status": "incorrect"'),
        ("ocr", {"file": "missing.jpg"}, '"error": "missing.jpg: '),
    ],
    ids=["solve", "validate-steps", "ocr"],
)
def test_json_lines_command_needs_no_settings_or_database_library(command, line, expected):
    result = subprocess.run(
        [COMMAND_PATH, command],
        input=json.dumps(line),
        env={"PATH": os.environ["PATH"], "PYTHONPROFILEIMPORTTIME": "1"},
        capture_output=True,
        encoding="utf-8",
    )

    assert expected in result.stdout
    assert "sqlalchemy" not in result.stderr
