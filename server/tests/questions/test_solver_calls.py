from operator import truediv

from structlog.testing import capture_logs

from stepwell.questions.solver_calls import try_solver_call


async def test_unexpected_exception_is_logged_and_treated_as_declined(providers):
    with capture_logs() as log_entries:
        result = await try_solver_call(providers.solver_pool, truediv, 1, 0)

    assert result is None
    assert [entry["event"] for entry in log_entries] == ["solver_call_failed"]
