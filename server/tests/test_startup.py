import os
import subprocess
import sys

import pytest

from stepwell.startup import load_settings, require_tesseract
from tests.factories.environment import build_environment


@pytest.fixture
def environment(settings):
    return build_environment(settings)


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("MODEL_NAME", "", "MODEL_NAME is not set"),
        ("DATABASE_URL", "sqlite://", "DATABASE_URL: String should match pattern"),
        ("SESSION_SECRET", "short", "SESSION_SECRET: Value should have at least 32"),
        ("SMTP_URL", "mail.invalid:25", "SMTP_URL: String should match pattern '^smtps?://'"),
        ("GOOGLE_CLIENT_ID", "id", "set all or none of GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET"),
    ],
)
def test_invalid_setting_is_named(monkeypatch, capsys, environment, name, value, expected):
    monkeypatch.setattr(os, "environ", environment | {name: value})

    with pytest.raises(SystemExit):
        load_settings()

    assert capsys.readouterr().err.startswith(f"Stepwell cannot start: {expected}")


def test_missing_tesseract_is_named(monkeypatch, capsys, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(SystemExit):
        require_tesseract()

    assert "install Tesseract with its chi_tra model" in capsys.readouterr().err


def test_release_entry_exits_with_one_line(environment):
    result = subprocess.run(
        [sys.executable, "-c", "import stepwell.main"],
        env=environment | {"SMTP_URL": "", "MAIL_FROM": ""},
        capture_output=True,
        text=True,
    )

    assert result.stderr == "Stepwell cannot start: SMTP_URL is not set; MAIL_FROM is not set\n"
    assert result.returncode == 3
