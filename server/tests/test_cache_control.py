import pytest

from tests.factories.users import build_auth_headers, insert_user


@pytest.mark.parametrize(
    ("path", "expected"), [("/account", "no-store"), ("/bank", "private, no-cache")]
)
async def test_response_is_not_stored_unless_its_route_allows_it(
    client, db_session, path, expected
):
    response = await client.get(path, headers=build_auth_headers(await insert_user(db_session)))

    assert response.headers["Cache-Control"] == expected
