"""The requests of a student who owns `resources`. Each list succeeds when it is sent in order."""

from datetime import UTC, datetime

from dev.api_samples import builders
from dev.api_samples.operations import ApiCall, JsonObject
from dev.api_samples.resources import Resources


def build_read_calls(resources: Resources) -> list[ApiCall]:
    question = {"questionId": resources.question_id}
    return [
        ApiCall("getHealth"),
        ApiCall("listProviders"),
        ApiCall("getLegalPage", parameters={"document": "privacy"}),
        ApiCall("getAccount"),
        ApiCall("getEntitlement"),
        ApiCall("getUsage"),
        ApiCall("getHome"),
        ApiCall("getScanImage", parameters={"scanId": resources.scan_id}),
        ApiCall("listQuestions"),
        ApiCall("getQuestion", parameters=question),
        ApiCall("listTutorReplies", parameters={**question, "stepIndex": 0}),
        ApiCall("getBank"),
        ApiCall("listPracticeTopics"),
        ApiCall("listNextItems", parameters={"topicId": builders.TOPIC_ID}),
        ApiCall("listCardChanges"),
        ApiCall("listPaperChanges"),
        ApiCall("getPaper", parameters={"paperId": resources.paper_id}),
    ]


def build_write_calls(resources: Resources) -> list[ApiCall]:
    question = {"questionId": resources.question_id}
    working = {"stepLines": ["2x=2", "x=1"]}
    return [
        ApiCall("updateAccount", {"reminderTime": "18:30"}),
        ApiCall("createScan", options=builders.build_upload_options()),
        ApiCall("createWorkingScan", parameters=question, options=builders.build_upload_options()),
        ApiCall("previewQuestion", {"text": builders.EQUATION}),
        builders.build_solve_call(scanId=resources.scan_id),
        ApiCall("checkQuestionWorking", builders.build_question() | working),
        ApiCall("checkItemWorking", working, {"itemId": resources.ai_item_id}),
        ApiCall("createSimilarQuestion", parameters=question),
        builders.build_tutor_call(resources.question_id),
        builders.build_essay_call(refusalId=resources.refusal_id),
        builders.build_ai_set_call(),
        builders.build_paper_call(),
        ApiCall("recoverPaper", parameters={"paperId": resources.paper_id}),
        builders.build_sync_call(builders.build_attempt_action(resources.paper_item_ids[0])),
        builders.build_plan_call(daily_minutes=30),
        ApiCall("regenerateStudyPlan"),
    ]


def build_actions(resources: Resources) -> list[JsonObject]:
    card = {"cardId": resources.card_id}
    progress = builders.CARD_SCHEDULE | {"lastReviewId": None, "lastReviewedAt": None}
    review = {"reviewId": resources.review_id, "previousProgress": progress}
    report = {"targetKind": "solution", "targetId": resources.question_id, "reason": "wrong"}
    return [
        {"kind": "account.update", "reminderTime": "18:30"},
        builders.build_attempt_action(resources.ai_item_id),
        build_submission_action(resources),
        {"kind": "report.create", **report},
        {"kind": "task.setDone", "taskId": resources.task_id, "done": True},
        {"kind": "task.reorder", "day": 6, "taskIds": [resources.task_id]},
        builders.build_card_action(builders.create_id()),
        {"kind": "card.edit", **card, "front": "$3x = 6$", "back": "$x = 2$"},
        builders.build_grade_action(resources.card_id),
        {"kind": "card.undoGrade", **card, **review},
        {"kind": "card.delete", **card},
        {"kind": "question.delete", "questionId": resources.question_id},
    ]


def build_submission_action(resources: Resources) -> JsonObject:
    item_ids = resources.paper_item_ids
    return {
        "kind": "paper.submit",
        "paperId": resources.paper_id,
        "submittedAt": datetime.now(UTC).isoformat(),
        "answers": [{"itemId": item_id, "answer": "0", "correct": False} for item_id in item_ids],
        "scoreByTopic": [{"topicId": builders.TOPIC_ID, "correct": 0, "total": len(item_ids)}],
    }
