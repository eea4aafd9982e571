import re
from uuid import uuid4

import pytest

from stepwell.api import build_openapi_document
from tests.factories.auth import build_bearer_headers

PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /legal/{document}",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/exchange",
    "GET /auth/providers",
    "GET /auth/providers/{provider}/authorize",
    "GET /auth/providers/{provider}/callback",
    "POST /auth/providers/{provider}/callback",
    # Authenticated by its signature instead.
    "POST /billing/events",
}


@pytest.mark.parametrize("headers", [{}, build_bearer_headers("invalid")], ids=str)
async def test_only_public_operations_answer_without_a_valid_token(client, headers):
    open_operations = set()
    for path, operations in build_openapi_document()["paths"].items():
        url = re.sub(r"\{\w+\}", str(uuid4()), path)
        for method in map(str.upper, operations):
            response = await client.request(method, url, headers=headers)
            if response.status_code != 401:
                open_operations.add(f"{method} {path}")

    assert open_operations == PUBLIC_OPERATIONS
