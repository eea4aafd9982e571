"""The OpenAI-compatible chat protocol. Features call it through `generation.service`."""

from base64 import b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol

from openai import APIError, APIStatusError, AsyncOpenAI
from openai.types.chat import ChatCompletionContentPartParam, ChatCompletionMessageParam
from pydantic import BaseModel, Field, ValidationError

from stepwell.config import Settings
from stepwell.errors import DomainError
from stepwell.locales import Locale

MAX_OUTPUT_TOKENS = 2500
TEMPERATURE = 0.2
# The SDK requires a key, and would otherwise send OPENAI_API_KEY to MODEL_BASE_URL.
PLACEHOLDER_API_KEY = "unset"


class ModelError(DomainError):
    """The model gave no usable output. The message never quotes a prompt or a reply."""

    status_code = 502
    code = "model_failed"


class ModelTimeoutError(ModelError):
    status_code = 504
    code = "model_timeout"


@dataclass(frozen=True)
class ChatMessage:
    role: Literal["user", "assistant"]
    content: str


@dataclass(frozen=True)
class CompletionRequest:
    system_prompt: str
    messages: Sequence[ChatMessage]
    output_type: type[BaseModel]
    output_schema: dict[str, object]
    locale: Locale
    jpeg_image: bytes | None
    """Attached to the last message. It selects the vision model."""


class LanguageModel(Protocol):
    model_name: str
    vision_model_name: str | None

    async def complete_chat(self, request: CompletionRequest) -> str:
        """Return the text of a complete reply, or raise ModelError."""
        ...

    async def close(self) -> None: ...


class ReplyMessage(BaseModel):
    content: str


class ReplyChoice(BaseModel):
    message: ReplyMessage
    finish_reason: str


class ReplyBody(BaseModel):
    """The fields that are read from a response. The SDK does not validate responses."""

    choices: list[ReplyChoice] = Field(min_length=1)


def get_model_name(model: LanguageModel, *, has_image: bool) -> str:
    return model.vision_model_name if has_image and model.vision_model_name else model.model_name


class ChatCompletionsModel:
    """The SDK's connection pool admits 1,000 concurrent calls."""

    def __init__(self, settings: Settings) -> None:
        self.model_name = settings.model_name
        self.vision_model_name = settings.vision_model_name
        api_key = settings.model_api_key
        self._client = AsyncOpenAI(
            base_url=settings.model_base_url,
            api_key=api_key.get_secret_value() if api_key else PLACEHOLDER_API_KEY,
            max_retries=0,
            # A call fails if the server closes an idle connection just as it is reused.
            default_headers={"Connection": "close"},
        )

    async def complete_chat(self, request: CompletionRequest) -> str:
        try:
            choice = ReplyBody.model_validate_json(await self._post_request(request)).choices[0]
        except APIStatusError as error:
            raise ModelError(f"Model request failed: status_code={error.status_code}") from error
        except (APIError, ValidationError) as error:
            raise ModelError(f"Model request failed: cause={type(error).__name__}") from error
        if choice.finish_reason != "stop":
            raise ModelError("Model reply is incomplete: finish_reason is not 'stop'")
        return choice.message.content

    async def close(self) -> None:
        await self._client.close()

    async def _post_request(self, request: CompletionRequest) -> bytes:
        response = await self._client.chat.completions.with_raw_response.create(
            model=get_model_name(self, has_image=request.jpeg_image is not None),
            messages=build_message_params(request),
            response_format={
                "type": "json_schema",
                "json_schema": {
                    "name": request.output_type.__name__,
                    "schema": request.output_schema,
                },
            },
            max_tokens=MAX_OUTPUT_TOKENS,
            temperature=TEMPERATURE,
        )
        return response.content


def build_message_params(request: CompletionRequest) -> list[ChatCompletionMessageParam]:
    params: list[ChatCompletionMessageParam] = [
        {"role": "system", "content": request.system_prompt}
    ]
    for message in request.messages:
        if message.role == "user":
            params.append({"role": "user", "content": message.content})
        else:
            params.append({"role": "assistant", "content": message.content})
    if request.jpeg_image is not None:
        image_url = f"data:image/jpeg;base64,{b64encode(request.jpeg_image).decode()}"
        parts: list[ChatCompletionContentPartParam] = [
            {"type": "text", "text": request.messages[-1].content},
            {"type": "image_url", "image_url": {"url": image_url}},
        ]
        params[-1] = {"role": "user", "content": parts}
    return params
