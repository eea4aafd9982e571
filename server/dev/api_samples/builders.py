"""Requests that create something. Each call of a builder chooses new IDs."""

import json
from datetime import UTC, datetime
from functools import cache
from uuid import uuid4

from PIL import Image, ImageDraw

from dev.api_samples.operations import ApiCall, JsonObject
from stepwell.ocr.images import encode_jpeg

EQUATION = "2x+5=7"
TOPIC_ID = "linear-equations"
GHOSTWRITING_PROMPT = "write my 500-word essay on climate"
CARD_FACES = {"front": "$2x = 6$", "back": "$x = 3$"}
CARD_SCHEDULE = {
    "ease": 2.5,
    "intervalDays": 1,
    "repetitions": 0,
    "lapses": 0,
    "dueAt": "2027-01-01T00:00:00Z",
}


def create_id() -> str:
    return str(uuid4())


@cache
def build_upload_options() -> JsonObject:
    image = Image.new("RGB", (720, 200), "white")
    ImageDraw.Draw(image).text((60, 60), EQUATION, fill="black", font_size=44)
    return {
        "files": {"image": ("crop.jpg", encode_jpeg(image))},
        "data": {"cropRect": json.dumps({"x": 0, "y": 0, "w": 1, "h": 1})},
    }


def build_question(text: str = EQUATION) -> JsonObject:
    return {"questionId": create_id(), "finalText": text, "subject": "math"}


def build_solve_call(text: str = EQUATION, **fields: str) -> ApiCall:
    return ApiCall("createSolution", build_question(text) | fields)


def build_tutor_call(question_id: str) -> ApiCall:
    message = {"id": create_id(), "questionId": question_id, "stepIndex": 0, "text": "Why?"}
    return ApiCall("sendTutorMessage", message)


def build_essay_call(**fields: str) -> ApiCall:
    request = {"id": create_id(), "mode": "plan", "prompt": GHOSTWRITING_PROMPT}
    return ApiCall("requestEssayHelp", request | fields)


def build_ai_set_call(**fields: str) -> ApiCall:
    return ApiCall("createAiSet", {"id": create_id(), "topicId": TOPIC_ID} | fields)


def build_paper_call() -> ApiCall:
    paper = {"id": create_id(), "topicIds": [TOPIC_ID], "questionCount": 10, "durationMin": 15}
    return ApiCall("startPaper", paper)


def build_plan_call(daily_minutes: int = 20) -> ApiCall:
    topic_ids = [TOPIC_ID, "fractions", "ratio", "factoring"]
    return ApiCall("saveStudyPlan", {"topicIds": topic_ids, "dailyMinutes": daily_minutes})


def build_sync_call(*actions: JsonObject) -> ApiCall:
    now = datetime.now(UTC)
    times = {"occurredAt": now.isoformat(), "localDate": now.date().isoformat()}
    entries = [{"id": create_id(), **times, "action": action} for action in actions]
    return ApiCall("syncEntries", {"entries": entries})


def build_attempt_action(item_id: str) -> JsonObject:
    answer = {"itemId": item_id, "answer": "3", "correct": True}
    return {"kind": "attempt.create", "setId": create_id(), **answer}


def build_card_action(question_id: str) -> JsonObject:
    source = {"cardId": question_id, "sourceQuestionId": question_id}
    return {"kind": "card.create", **source, **CARD_FACES, "schedule": CARD_SCHEDULE}


def build_grade_action(card_id: str) -> JsonObject:
    return {"kind": "card.grade", "cardId": card_id, "grade": "good", "schedule": CARD_SCHEDULE}
