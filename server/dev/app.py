"""Dev entry: the real application with stand-ins and the `/dev` routes."""

from dataclasses import replace

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.environment import FAKE_MODEL_BASE_URL
from dev.fake_language_model import FakeLanguageModel
from dev.identity_provider import LocalIdentityProviders
from dev.mail_sink import MailSink
from dev.routes import billing, mail, papers, study, users
from stepwell.app import create_app
from stepwell.config import Settings
from stepwell.providers.container import create_providers


def create_dev_app(mail_sink: MailSink) -> FastAPI:
    settings = Settings()
    providers = replace(
        create_providers(settings), identity_providers=LocalIdentityProviders(settings)
    )
    if settings.model_base_url == FAKE_MODEL_BASE_URL:
        providers = replace(providers, language_model=FakeLanguageModel(settings.vision_model_name))

    app = create_app(settings, providers)
    app.state.mail_sink = mail_sink
    for routes in (billing, mail, papers, study, users):
        app.include_router(routes.router, prefix="/dev", include_in_schema=False)
    # The browser preview is served from another origin; a phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
