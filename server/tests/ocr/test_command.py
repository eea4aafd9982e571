import json

from typer.testing import CliRunner

from stepwell.commands.ocr import app
from tests.ocr.drawing import Canvas


def read_files(*paths):
    lines = "\n".join(json.dumps({"file": str(path), "locale": "en"}) for path in paths)
    return [json.loads(line) for line in CliRunner().invoke(app, input=lines).stdout.splitlines()]


def test_command_prints_the_reading(tmp_path):
    Canvas().write_text("2x + 3 = 7").image.save(tmp_path / "question.png")

    (output,) = read_files(tmp_path / "question.png")

    assert output.keys() == {"ocrText", "ocrConfidence", "elapsedMs"}
    assert output["ocrText"] == "2x+3=7"


def test_each_unreadable_file_gives_one_error_line(tmp_path):
    (tmp_path / "notes.txt").write_text("2x+3=7")

    outputs = read_files(tmp_path / "missing.png", tmp_path / "notes.txt")

    assert [list(output) for output in outputs] == [["error"], ["error"]]
