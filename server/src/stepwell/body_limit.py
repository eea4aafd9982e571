from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from stepwell.error_handlers import build_error_response
from stepwell.errors import ErrorBody

MAX_IMAGE_BYTES = 5 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096
MAX_BODY_BYTES = MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES
TOO_LARGE_BODY = ErrorBody(
    code="request_entity_too_large", message=f"Request body exceeds {MAX_BODY_BYTES} bytes"
)


class BodyLimitMiddleware:
    """Starlette's body limit, with a JSON 413 instead of plain text for a large Content-Length."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and get_content_length(scope) > MAX_BODY_BYTES:
            await build_error_response(413, TOO_LARGE_BODY)(scope, receive, send)
        else:
            await self.app(scope, receive, send)


def get_content_length(scope: Scope) -> int:
    return int(Headers(scope=scope).get("content-length", "0"))
