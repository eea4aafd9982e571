"""Classifies an essay request, then gets its plan, outline or feedback from the model."""

from stepwell.errors import InvalidRequestError
from stepwell.essays.guards import restrict_comments, restrict_sections
from stepwell.essays.model_prompt import (
    CLASSIFICATION_PROMPT,
    MODE_PROMPTS,
    ModelClassification,
    ModelFeedback,
    ModelSections,
)
from stepwell.essays.models import EssayMode
from stepwell.essays.schemas import EssayContent, EssayCreate
from stepwell.generation.prompts import build_data_message
from stepwell.generation.service import generate_output
from stepwell.locales import Locale
from stepwell.moderation.ghostwriting import is_ghostwriting_request
from stepwell.moderation.intents import Intent
from stepwell.moderation.self_harm import mentions_self_harm
from stepwell.providers.language_model import LanguageModel, ModelError


class DraftRequiredError(InvalidRequestError):
    code = "draft_required"


async def build_content(model: LanguageModel, body: EssayCreate, locale: Locale) -> EssayContent:
    intent = classify_by_rules(body)
    if intent in (None, Intent.COACHING) and body.mode is EssayMode.FEEDBACK and not body.draft:
        raise DraftRequiredError("draft is required when mode is feedback")
    intent = intent or await classify_with_model(model, body.prompt, locale)

    if intent is Intent.COACHING:
        content = await generate_notes(model, body, locale)
    else:
        content = EssayContent(refused=intent is Intent.GHOSTWRITING)
    # A draft may be fiction, so it gets its result as well as the offer of support.
    content.needs_support = intent is Intent.SELF_HARM or mentions_self_harm(body.draft or "")
    return content


def classify_by_rules(body: EssayCreate) -> Intent | None:
    if mentions_self_harm(body.prompt):
        return Intent.SELF_HARM
    if body.refusal_id is not None:
        return Intent.COACHING
    return Intent.GHOSTWRITING if is_ghostwriting_request(body.prompt) else None


async def classify_with_model(model: LanguageModel, prompt: str, locale: Locale) -> Intent:
    """The draft is withheld, so that nothing in it can cause or prevent a refusal."""
    classification = await generate_output(
        model,
        ModelClassification,
        system_prompt=CLASSIFICATION_PROMPT,
        messages=[build_data_message(prompt=prompt)],
        locale=locale,
    )
    return classification.intent


async def generate_notes(model: LanguageModel, body: EssayCreate, locale: Locale) -> EssayContent:
    output_type: type[ModelFeedback | ModelSections] = (
        ModelFeedback if body.mode is EssayMode.FEEDBACK else ModelSections
    )
    output = await generate_output(
        model,
        output_type,
        system_prompt=MODE_PROMPTS[body.mode],
        messages=[build_data_message(prompt=body.prompt, draft=body.draft)],
        locale=locale,
        verbatim_keys={"quote"},
    )
    content = EssayContent.model_validate(output)
    content.sections = restrict_sections(content.sections)
    content.comments = restrict_comments(content.comments, body.draft or "")
    if not content.sections and not content.comments:
        raise ModelError(f"Model reply has no usable note: mode={body.mode}")
    return content
