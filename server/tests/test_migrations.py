import os
import subprocess
import sys

from dev.databases import SERVER_DIRECTORY


def test_migrations_match_models(settings):
    result = subprocess.run(
        [sys.executable, "-m", "alembic", "check"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": settings.database_url},
        capture_output=True,
        text=True,
    )

    assert result.stdout.strip() == "No new upgrade operations detected."
