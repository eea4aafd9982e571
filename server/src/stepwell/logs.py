"""JSON logs with a request ID, and without students' text, e-mail addresses, codes or tokens."""

import logging
import sys
import time
import traceback
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo, Processor

from stepwell.error_handlers import build_error_response
from stepwell.errors import ErrorBody

INTERNAL_ERROR_BODY = ErrorBody(code="internal_error", message="Unhandled server error")

logger = structlog.get_logger()


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Return the stack and exception type. The message is omitted because it can quote input."""
    exception_type, _exception, stack = exc_info
    return "".join(traceback.format_tb(stack)) + exception_type.__qualname__


def redact_library_record(record: logging.LogRecord) -> bool:
    """Keep only the first line, because asyncio appends an exception's message below it."""
    record.msg, record.args = record.getMessage().partition("\n")[0], None
    # Uvicorn logs each WebSocket handshake with the client's IP address and query string.
    return '"WebSocket ' not in record.msg


def configure_logging(min_level: int = logging.INFO) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_message),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors,
        wrapper_class=structlog.make_filtering_bound_logger(min_level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
    )

    library_handler = logging.StreamHandler()
    library_handler.addFilter(redact_library_record)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors]
        )
    )
    logging.basicConfig(handlers=[library_handler], level=logging.WARNING, force=True)
    logging.getLogger("uvicorn").handlers = [library_handler]
    # Uvicorn's access log contains query strings; RequestLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").handlers = []


class RequestLogMiddleware:
    """Logs each HTTP request once, and answers an unhandled exception with a JSON 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("unhandled_error")
            if status_code is None:
                response = build_error_response(
                    HTTPStatus.INTERNAL_SERVER_ERROR, INTERNAL_ERROR_BODY
                )
                await response(scope, receive, send_with_request_id)

        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status_code=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
