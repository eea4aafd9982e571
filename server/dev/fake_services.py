"""Loopback stand-ins for every service that the release entry calls over the network."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Thread
from typing import Any

import uvicorn
from fastapi import FastAPI

from dev.fake_language_model import SAMPLE_BUILDERS
from dev.identity_provider import FakeOidcProvider, build_provider_settings
from dev.mail_sink import MailSink, run_mail_sink
from dev.processes import HOST, find_unused_port
from stepwell.locales import Locale
from stepwell.providers.language_model import (
    ChatMessage,
    CompletionRequest,
    ReplyBody,
    ReplyChoice,
    ReplyMessage,
)

OUTPUT_TYPES = {output_type.__name__: output_type for output_type in SAMPLE_BUILDERS}


@dataclass(frozen=True)
class FakeServices:
    environment: dict[str, str]
    mail_sink: MailSink


async def complete_chat(body: dict[str, Any]) -> ReplyBody:
    """Answer a chat request with the sample of the output type that it names."""
    json_schema = body["response_format"]["json_schema"]
    system_message, *messages = body["messages"]
    request = CompletionRequest(
        system_prompt=system_message["content"],
        messages=[ChatMessage(**message) for message in messages],
        output_type=OUTPUT_TYPES[json_schema["name"]],
        output_schema=json_schema["schema"],
        locale=Locale.EN,
        jpeg_image=None,
    )
    sample = SAMPLE_BUILDERS[request.output_type](request)
    message = ReplyMessage(content=sample.model_dump_json(by_alias=True))
    return ReplyBody(choices=[ReplyChoice(message=message, finish_reason="stop")])


@contextmanager
def serve_in_thread(app: FastAPI, listener: socket.socket) -> Iterator[None]:
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    thread = Thread(target=server.run, args=([listener],))
    thread.start()
    try:
        yield
    finally:
        server.should_exit = True
        thread.join()


@contextmanager
def run_fake_services() -> Iterator[FakeServices]:
    """Run a model server, a sign-in provider and a mail sink."""
    listener = socket.create_server((HOST, 0))
    base_url = f"http://{HOST}:{listener.getsockname()[1]}"
    oidc_provider = FakeOidcProvider(f"{base_url}/oidc")
    app = FastAPI(openapi_url=None)
    app.post("/v1/chat/completions")(complete_chat)
    app.mount("/oidc", oidc_provider.app)

    smtp_port = find_unused_port()
    environment = build_provider_settings(oidc_provider.issuer) | {
        "MODEL_BASE_URL": f"{base_url}/v1",
        "SMTP_URL": f"smtp://{HOST}:{smtp_port}",
    }
    with listener, serve_in_thread(app, listener), run_mail_sink(smtp_port) as mail_sink:
        yield FakeServices(environment, mail_sink)
