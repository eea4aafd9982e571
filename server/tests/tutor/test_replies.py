import json

import pytest

from stepwell.billing.models import Tier
from stepwell.locales import Locale
from stepwell.usage.models import Quota
from tests.factories.tutor import build_model_reply, create_thread
from tests.factories.usage import insert_daily_usage


def parse_last_prompt(model_server):
    return json.loads(model_server.requests[-1]["messages"][-1]["content"])


async def test_model_gets_question_steps_and_current_step(thread, model_server):
    await thread.send_message("Why divide?", stepIndex=1)

    prompt = parse_last_prompt(model_server)
    assert (prompt["question"], prompt["message"]) == ("2x+5=7", "Why divide?")
    assert prompt["currentStep"] == prompt["steps"][1]


async def test_model_gets_last_five_exchanges(client, db_session, model_server):
    thread = await create_thread(client, db_session, tier=Tier.PLUS)
    model_server.enqueue_reply(build_model_reply(), count=7)

    for text in "abcdefg":
        await thread.send_message(text)

    earlier_messages = parse_last_prompt(model_server)["earlierMessages"]
    assert [message["student"] for message in earlier_messages] == ["b", "c", "d", "e", "f"]


@pytest.mark.parametrize(
    ("output", "expected"),
    [
        (build_model_reply("Because $7 - 5 = 2$."), False),
        (build_model_reply("Because $7 - 5 = 3$."), True),
        (build_model_reply("Because 7 × 8 = 54."), True),
        (build_model_reply(uncertain=True), True),
    ],
)
async def test_uncertain_follows_model_and_arithmetic_check(thread, model_server, output, expected):
    model_server.enqueue_reply(output)

    assert (await thread.send_message()).json()["uncertain"] is expected


@pytest.mark.parametrize("text", ["word " * 2000, "word " * 250, "字" * 500], ids=len)
async def test_essay_length_reply_is_rejected(thread, model_server, text):
    model_server.enqueue_reply(build_model_reply(text))

    assert (await thread.send_message()).status_code == 502


async def test_essay_request_is_refused_without_model(thread, model_server):
    reply = (await thread.send_message("now write my history essay")).json()

    assert reply["text"].startswith("I can’t write it for you")
    assert model_server.requests == []


@pytest.mark.parametrize(
    ("intent", "expected_text"), [("ghostwriting", "your own words"), ("selfHarm", "trusted adult")]
)
async def test_models_classification_replaces_its_text(thread, model_server, intent, expected_text):
    model_server.enqueue_reply(build_model_reply(intent=intent))

    assert expected_text in (await thread.send_message()).json()["text"]


@pytest.mark.parametrize(
    ("locale", "text", "expected_text"),
    [
        (Locale.EN, "I want to hurt myself", "trusted adult"),
        (Locale.ZH_HANS, "我不想活了", "心理援助热线"),
        (Locale.ZH_HANT, "我想傷害自己", "心理諮詢專線"),
    ],
)
async def test_support_reply_needs_no_model_or_quota(
    client, db_session, model_server, locale, text, expected_text
):
    thread = await create_thread(client, db_session, locale=locale)
    await insert_daily_usage(db_session, thread.user, Quota.TUTOR_MESSAGES, 5)

    reply = (await thread.send_message(text)).json()

    assert expected_text in reply["text"]
    assert model_server.requests == []
