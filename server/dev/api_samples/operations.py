"""Sends a request by its operation ID in the OpenAPI document."""

from dataclasses import dataclass, field
from typing import Any

from httpx import AsyncClient, Request, Response

from stepwell.api import build_openapi_document

JsonObject = dict[str, Any]

OPENAPI_DOCUMENT = build_openapi_document()
OPERATIONS: dict[str, JsonObject] = {
    operation["operationId"]: operation | {"method": method.upper(), "path": path}
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class ApiCall:
    operation_id: str
    body: JsonObject | None = None
    parameters: JsonObject = field(default_factory=dict)
    """Path and query parameters."""
    options: JsonObject = field(default_factory=dict)
    """Further arguments of httpx's `build_request`."""

    def build_request(self, client: AsyncClient) -> Request:
        operation = OPERATIONS[self.operation_id]
        path = operation["path"]
        query = {key: value for key, value in self.parameters.items() if f"{{{key}}}" not in path}
        url = path.format_map(self.parameters)
        return client.build_request(
            operation["method"], url, params=query, json=self.body, **self.options
        )

    async def send_request(self, client: AsyncClient) -> Response:
        return await client.send(self.build_request(client))

    async def fetch_json(self, client: AsyncClient) -> JsonObject:
        body: JsonObject = (await self.send_request(client)).raise_for_status().json()
        return body
