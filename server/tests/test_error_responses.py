from sqlalchemy.exc import OperationalError

from stepwell.body_limit import MAX_BODY_BYTES
from stepwell.dependencies import open_db_session
from tests.factories.users import build_auth_headers, insert_user


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


def fail_db_session(app, error):
    def raise_error():
        raise error

    app.dependency_overrides[open_db_session] = raise_error


async def test_missing_token_is_unauthorized(client):
    response = await client.get("/usage")

    assert get_status_and_code(response) == (401, "unauthorized")


async def test_unknown_path_is_not_found(client):
    response = await client.get("/unknown")

    assert get_status_and_code(response) == (404, "not_found")


async def test_validation_error_names_field_without_value(client, db_session):
    user = await insert_user(db_session)

    response = await client.patch(
        "/account", json={"timezone": "Mars/Olympus"}, headers=build_auth_headers(user)
    )

    assert response.json() == {
        "code": "invalid_request",
        "message": "body.timezone: Value error, timezone must be an IANA time zone name",
    }


async def test_oversized_body_is_refused(client):
    response = await client.post("/sync", content=bytes(MAX_BODY_BYTES + 1))

    assert get_status_and_code(response) == (413, "request_entity_too_large")


async def test_oversized_chunked_body_is_refused(client):
    async def stream_body():
        yield bytes(MAX_BODY_BYTES + 1)

    response = await client.post("/sync", content=stream_body())

    assert response.status_code == 413


async def test_database_failure_is_service_unavailable(app, client):
    fail_db_session(app, OperationalError("SELECT 1", None, ConnectionError()))

    response = await client.get("/health")

    assert get_status_and_code(response) == (503, "service_unavailable")


async def test_unhandled_error_is_json(app, client):
    fail_db_session(app, RuntimeError())

    response = await client.get("/health")

    assert get_status_and_code(response) == (500, "internal_error")
