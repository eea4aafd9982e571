import psycopg
import pytest
from typer.testing import CliRunner

from stepwell.commands.bank import app
from tests.factories.bank import write_template

PROSE = dict.fromkeys(["en", "zh-Hans", "zh-Hant"], "Name ratio <x>.")
UNCHECKABLE_FIELDS = {"task": None, "math": None, "prompt": PROSE, "setup": PROSE}
FIRST_ITEM = "linear-equations/one-step/1"


@pytest.fixture
def run_bank(settings):
    runner = CliRunner(env={"DATABASE_URL": settings.database_url})
    yield lambda *arguments: runner.invoke(app, list(map(str, arguments)), catch_exceptions=False)
    with psycopg.connect(settings.database_url) as connection:
        connection.execute("DELETE FROM bank_items")


@pytest.fixture
def import_template(run_bank, tmp_path):
    return lambda **fields: run_bank("import", write_template(tmp_path, **fields))


@pytest.fixture
def list_statuses(run_bank):
    return lambda: [line.split("\t")[3] for line in run_bank("list").stdout.splitlines()]


def test_import_does_not_publish(import_template, list_statuses):
    import_template()

    assert list_statuses() == ["unverified", "unverified"]


def test_repeated_import_keeps_the_verification(run_bank, import_template, list_statuses):
    import_template()
    run_bank("verify", "--automatic")

    result = import_template()

    assert result.stdout == "added: 0, changed: 0, unchanged: 2\n"
    assert list_statuses() == ["verified (automatic)"] * 2


def test_changed_content_withdraws_the_verification(run_bank, import_template, list_statuses):
    import_template()
    run_bank("verify", "linear-equations", "--reviewer", "Reviewer A")

    import_template(math="5x = <5*x>")

    assert list_statuses() == ["unverified", "unverified"]


def test_invalid_template_imports_nothing(import_template, list_statuses):
    result = import_template(count=9)

    assert result.exit_code == 1
    assert "linear-equations.yaml: pattern one-step, item 9" in result.stderr
    assert list_statuses() == []


def test_pattern_in_two_files_is_rejected(run_bank, tmp_path):
    path = write_template(tmp_path)

    assert "pattern one-step is also in another file" in run_bank("import", path, path).stderr


def test_check_names_an_incorrect_key(run_bank, import_template):
    import_template(answer="<x+1>")

    result = run_bank("check", FIRST_ITEM)

    assert result.exit_code == 1
    assert f"{FIRST_ITEM}\tdifficulty 1\tunverified\tfailed" in result.stdout


@pytest.mark.parametrize("method", [["--automatic"], ["--reviewer", "Reviewer A"]])
def test_incorrect_key_is_never_published(run_bank, import_template, list_statuses, method):
    import_template(answer="<x+1>")

    result = run_bank("verify", "linear-equations", *method)

    assert (result.exit_code, list_statuses()) == (1, ["unverified", "unverified"])


def test_uncheckable_item_waits_for_a_reviewer(run_bank, import_template, list_statuses):
    import_template(**UNCHECKABLE_FIELDS)

    run_bank("verify", "--automatic")
    run_bank("verify", FIRST_ITEM, "--reviewer", "Reviewer A")

    assert list_statuses() == ["verified (reviewer Reviewer A)", "unverified"]


def test_automatic_verification_keeps_a_reviewers(run_bank, import_template, list_statuses):
    import_template()
    run_bank("verify", FIRST_ITEM, "--reviewer", "Reviewer A")

    run_bank("verify", "--automatic")

    assert list_statuses() == ["verified (reviewer Reviewer A)", "verified (automatic)"]


@pytest.mark.parametrize(
    "arguments",
    [[], ["--reviewer", "A"], [FIRST_ITEM, "--reviewer", " "], ["--automatic", "--reviewer", "A"]],
)
def test_verify_needs_one_explicit_method(run_bank, import_template, list_statuses, arguments):
    import_template()

    result = run_bank("verify", *arguments)

    assert (result.exit_code, list_statuses()) == (1, ["unverified", "unverified"])


def test_retired_item_stays_retired_after_import_and_automatic_verification(
    run_bank, import_template, list_statuses
):
    import_template()
    run_bank("retire", FIRST_ITEM)

    import_template(math="5x = <5*x>")
    run_bank("verify", "--automatic")

    assert list_statuses() == ["retired", "verified (automatic)"]


def test_reviewer_restores_a_retired_item(run_bank, import_template, list_statuses):
    import_template()
    run_bank("retire", "linear-equations/one-step")

    run_bank("verify", FIRST_ITEM, "--reviewer", "Reviewer A")

    assert list_statuses() == ["verified (reviewer Reviewer A)", "retired"]


def test_show_finds_an_item_by_id_in_the_requested_locale(run_bank, import_template):
    import_template(count=1, parameters={"x": 4})
    item_id = run_bank("list").stdout.split("\t")[0]

    result = run_bank("show", item_id, "--locale", "zh-Hant")

    assert "解方程式。\n\n$$3x = 12$$\nKey: 4\n" in result.stdout


def test_selector_without_a_match_is_an_error(run_bank, import_template):
    import_template()

    result = run_bank("retire", "linear")

    assert (result.exit_code, result.stderr) == (1, "Bank item not found: id=linear\n")
