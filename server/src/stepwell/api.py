"""The API's routes and its OpenAPI document."""

from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.routing import APIRoute
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from stepwell.accounts.router import router as accounts_router
from stepwell.auth.router import router as auth_router
from stepwell.bank.router import router as bank_router
from stepwell.billing.router import router as billing_router
from stepwell.errors import ErrorBody
from stepwell.essays.router import router as essays_router
from stepwell.health import router as health_router
from stepwell.home.router import router as home_router
from stepwell.legal.router import router as legal_router
from stepwell.live.events import LiveEvent
from stepwell.live.router import router as live_router
from stepwell.papers.router import router as papers_router
from stepwell.practice.router import router as practice_router
from stepwell.questions.router import router as questions_router
from stepwell.review.router import router as review_router
from stepwell.scans.router import router as scans_router
from stepwell.study_plan.router import router as study_plan_router
from stepwell.sync.router import router as sync_router
from stepwell.tutor.router import router as tutor_router
from stepwell.usage.router import router as usage_router
from stepwell.visuals import VISUAL_SPECS
from stepwell.working.router import router as working_router

ROUTERS: list[APIRouter] = [
    health_router,
    auth_router,
    accounts_router,
    billing_router,
    legal_router,
    usage_router,
    scans_router,
    questions_router,
    working_router,
    tutor_router,
    essays_router,
    bank_router,
    practice_router,
    review_router,
    papers_router,
    study_plan_router,
    home_router,
    sync_router,
    live_router,
]

# No HTTP route refers to these models, but the app validates against them.
EXTRA_COMPONENT_MODELS: list[type[BaseModel]] = [LiveEvent, *VISUAL_SPECS.values()]


def build_operation_id(route: APIRoute) -> str:
    """Return the generated client's method name: `get_usage` becomes `getUsage`."""
    return to_camel(route.name)


def include_routers(app: FastAPI) -> None:
    for router in ROUTERS:
        app.include_router(
            router,
            responses={"default": {"model": ErrorBody, "description": "Error"}},
            generate_unique_id_function=build_operation_id,
        )


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Stepwell API")
    include_routers(app)
    document = app.openapi()
    _, extra_schemas = models_json_schema(
        [(model, "validation") for model in EXTRA_COMPONENT_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] |= extra_schemas["$defs"]
    return document
