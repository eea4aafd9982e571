import json

from typer.testing import CliRunner

from stepwell.commands.solve import app


def test_each_line_gets_an_answer_or_null():
    lines = "\n".join(json.dumps({"text": text}) for text in ("1/2 + 1/3", "9^9^9^9", "2x + x"))

    result = CliRunner().invoke(app, input=lines)

    answers = [json.loads(line)["finalAnswer"] for line in result.stdout.splitlines()]
    assert answers == [r"$\frac{5}{6}$", None, "$3x$"]
