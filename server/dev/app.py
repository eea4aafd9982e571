"""Dev entry: the real application with stand-ins and the `/dev` routes."""

from dataclasses import replace

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.environment import FAKE_MODEL_BASE_URL
from dev.fake_language_model import FakeLanguageModel
from dev.routes import billing, mail, papers, review, study, users
from stepwell.app import create_app
from stepwell.config import Settings
from stepwell.providers.container import create_providers


def create_dev_app() -> FastAPI:
    settings = Settings()
    providers = create_providers(settings)
    if settings.model_base_url == FAKE_MODEL_BASE_URL:
        providers = replace(providers, language_model=FakeLanguageModel())

    app = create_app(settings, providers)
    for routes in (billing, mail, papers, review, study, users):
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
