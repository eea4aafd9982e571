"""A local HTTP server that speaks the chat protocol and answers from a script.

Import the `model_server` fixture into a directory's conftest.py to use it.
"""

import json
import threading
from collections import deque
from contextlib import asynccontextmanager
from dataclasses import dataclass, replace
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest
from anyio import to_thread

from stepwell.providers.language_model import ChatCompletionsModel

STALL_TIMEOUT_SECONDS = 0.3
WAIT_TIMEOUT_SECONDS = 30
SHUTDOWN_POLL_SECONDS = 0.01


@dataclass(frozen=True)
class ScriptedResponse:
    status_code: int
    body: object
    is_stalled: bool = False


UNSCRIPTED_RESPONSE = ScriptedResponse(500, {"error": "No response is scripted"})


class ChatRequestHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"
    is_connection_used = False

    def do_POST(self):
        # Imitates a keep-alive timeout that expires just as the next request arrives.
        if self.is_connection_used:
            self.close_connection = True
            return
        self.is_connection_used = True
        request = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        response = self.server.dequeue_response(request)
        self.server.resumed.wait()
        if self.server.stopped.is_set():
            return
        body = json.dumps(response.body).encode()
        self.send_response(response.status_code)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        if response.is_stalled:
            self.wfile.write(body[:1])
            self.server.stopped.wait()
        else:
            self.wfile.write(body)

    def log_message(self, *_args):
        """Suppress the access log."""


class ScriptedModelServer(ThreadingHTTPServer):
    """Sends the enqueued responses in order. `requests` contains the received JSON bodies."""

    request_queue_size = 1024

    def __init__(self, settings, monkeypatch, port):
        super().__init__(("127.0.0.1", port), ChatRequestHandler)
        base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.model = ChatCompletionsModel(settings.model_copy(update={"model_base_url": base_url}))
        self.requests = []
        self.resumed = threading.Event()
        self.resumed.set()
        self.stopped = threading.Event()
        self._monkeypatch = monkeypatch
        self._responses = deque()
        self._request_received = threading.Condition()

    def enqueue_reply(self, output, *, finish_reason="stop", count=1):
        """`output` is a dictionary to encode, or the reply's exact text."""
        content = output if isinstance(output, str) else json.dumps(output)
        message = {"role": "assistant", "content": content}
        body = {"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}
        self._responses.extend([ScriptedResponse(200, body)] * count)

    def enqueue_error(self, status_code=500):
        self._responses.append(ScriptedResponse(status_code, {"error": "Scripted error"}))

    def enqueue_stall(self):
        """Send the start of a body and nothing more, and shorten the client's deadline."""
        self._monkeypatch.setattr(
            "stepwell.generation.service.MODEL_TIMEOUT_SECONDS", STALL_TIMEOUT_SECONDS
        )
        self._responses.append(ScriptedResponse(200, {}, is_stalled=True))

    def enable_vision(self):
        self.model.vision_model_name = "test-vision-model"

    def pause_responses(self):
        self.resumed.clear()

    def resume_responses(self):
        self.resumed.set()

    async def wait_for_requests(self, request_count):
        def wait_until_received():
            with self._request_received:
                return self._request_received.wait_for(
                    lambda: len(self.requests) >= request_count, WAIT_TIMEOUT_SECONDS
                )

        assert await to_thread.run_sync(wait_until_received)

    def dequeue_response(self, request):
        with self._request_received:
            self.requests.append(request)
            self._request_received.notify_all()
            return self._responses.popleft() if self._responses else UNSCRIPTED_RESPONSE


@asynccontextmanager
async def run_model_server(settings, monkeypatch, port=0):
    with ScriptedModelServer(settings, monkeypatch, port) as server:
        threading.Thread(target=server.serve_forever, args=(SHUTDOWN_POLL_SECONDS,)).start()
        try:
            yield server
        finally:
            server.stopped.set()
            server.resume_responses()
            server.shutdown()
            await server.model.close()


@pytest.fixture
async def model_server(app, settings, monkeypatch):
    """A scripted server that `app` calls through the real client, `model_server.model`."""
    async with run_model_server(settings, monkeypatch) as server:
        app.state.providers = replace(app.state.providers, language_model=server.model)
        yield server
