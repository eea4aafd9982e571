from typer.testing import CliRunner

from stepwell.cli import build_app


def test_list_says_when_no_report_matches(settings):
    runner = CliRunner(env={"DATABASE_URL": settings.database_url})

    result = runner.invoke(
        build_app(), ["reports", "list", "--kind", "tutorReply", "--reason", "wrong"]
    )

    assert result.stdout == "No reports.\n"
