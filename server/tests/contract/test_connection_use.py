import pytest

from dev.api_samples.catalogue import build_read_calls, build_write_calls


@pytest.mark.commits
async def test_no_operation_holds_a_connection_during_slow_work(
    create_student, providers, engine, monkeypatch
):
    _, client, resources = await create_student()
    connection_counts = set()

    def observe_method(provider, method_name):
        method = getattr(provider, method_name)

        async def count_and_call(*args):
            connection_counts.add((method_name, engine.pool.checkedout()))
            return await method(*args)

        monkeypatch.setattr(provider, method_name, count_and_call)

    observe_method(providers.language_model, "complete_chat")
    observe_method(providers.media_store, "read_object")
    observe_method(providers.media_store, "write_object")
    observe_method(providers.ocr_pool, "read_upload")
    observe_method(providers.solver_pool, "run")

    for call in [*build_read_calls(resources), *build_write_calls(resources)]:
        (await call.send_request(client)).raise_for_status()

    assert connection_counts == {
        ("complete_chat", 0),
        ("read_object", 0),
        ("write_object", 0),
        ("read_upload", 0),
        ("run", 0),
    }
