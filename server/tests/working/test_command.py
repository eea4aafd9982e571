import json

from typer.testing import CliRunner

from stepwell.cli import build_app


def test_validate_steps_writes_one_result_per_line():
    rows = [
        {"text": "2x+5=7", "stepLines": ["2x=2", "x=1"], "locale": "en"},
        {"text": "2x+5=7", "stepLines": ["2x=2", "x=4"], "locale": "zh-Hant"},
        {"text": "Why is the sky blue?", "stepLines": ["x=4"]},
    ]

    result = CliRunner().invoke(
        build_app(), ["validate-steps"], input="\n".join(map(json.dumps, rows))
    )

    outputs = map(json.loads, result.stdout.splitlines())
    assert [(output["status"], output["firstErrorIndex"]) for output in outputs] == [
        ("correct", None),
        ("incorrect", 1),
        ("unsupported", None),
    ]
