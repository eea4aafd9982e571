"""Puts another user's ID into each UUID field of the OpenAPI document's requests."""

from copy import deepcopy

import pytest
from sqlmodel import SQLModel

from tests.contract.calls import build_calls, undo_changes
from tests.contract.id_fields import list_id_fields

# Each maps a field to the attribute of the other user's `Resources` that is sent in it.
REFUSED_FIELDS = {
    "getScanImage scanId": "scan_id",
    "createSolution scanId": "scan_id",
    "checkQuestionWorking scanId": "scan_id",
    "getQuestion questionId": "question_id",
    "createSimilarQuestion questionId": "question_id",
    "checkItemWorking itemId": "ai_item_id",
    "createWorkingScan itemId": "ai_item_id",
    "sendTutorMessage questionId": "question_id",
    "listTutorReplies questionId": "question_id",
    "requestEssayHelp refusalId": "refusal_id",
    "getPaper paperId": "paper_id",
    "recoverPaper paperId": "paper_id",
    "attempt.create itemId": "ai_item_id",
    "card.delete cardId": "card_id",
    "card.edit cardId": "card_id",
    "card.grade cardId": "card_id",
    "card.undoGrade cardId": "card_id",
    "card.undoGrade reviewId": "review_id",
    "paper.submit paperId": "paper_id",
    "question.delete questionId": "question_id",
    "report.create targetId": "question_id",
    "task.setDone taskId": "task_id",
}
MISMATCHED_FIELDS = {"paper.submit answers.0.itemId": "ai_item_id"}
# A phone chooses these IDs, or may hold stale ones, so they name only the sender's own rows.
PER_USER_FIELDS = {
    "createSolution questionId": "question_id",
    "checkQuestionWorking questionId": "question_id",
    "createWorkingScan questionId": "question_id",
    "sendTutorMessage id": "message_id",
    "requestEssayHelp id": "refusal_id",
    "createAiSet id": "ai_set_id",
    "startPaper id": "paper_id",
    "syncEntries entries.0.id": "review_id",
    "attempt.create setId": "ai_set_id",
    "card.create cardId": "card_id",
    "card.create sourceQuestionId": "question_id",
    "card.undoGrade previousProgress.lastReviewId": "review_id",
    "task.reorder taskIds.0": "task_id",
}
# Only a request with the store's signature can set these.
STORE_FIELDS = {"receiveBillingEvent accountId"}
FIELDS_BY_OUTCOME = {
    "not_found": REFUSED_FIELDS,
    "invalid_request": MISMATCHED_FIELDS,
    "applied": PER_USER_FIELDS,
}


def build_call_with_id(resources, field, resource_id):
    name, path = field.split()
    call = deepcopy(build_calls(resources)[name])
    *parent_keys, last_key = [int(key) if key.isdigit() else key for key in path.split(".")]
    if name != call.operation_id:
        container = call.body["entries"][0]["action"]
    else:
        container = call.parameters if call.body is None or path in call.parameters else call.body
    for key in parent_keys:
        container = container[key]
    container[last_key] = resource_id
    return call


async def fetch_outcome(client, call):
    """Return the error code of `call` or of its outbox entry, or else "applied"."""
    response = await call.send_request(client)
    if response.is_error:
        return response.json()["code"]
    if call.operation_id != "syncEntries":
        return "applied"
    [result] = response.json()["results"]
    return result["errorCode"] or result["status"]


async def load_owned_rows(connection, user):
    tables = [table for table in SQLModel.metadata.sorted_tables if "user_id" in table.columns]
    queries = [
        table.select().filter_by(user_id=user.id).order_by(*table.primary_key) for table in tables
    ]
    return [(await connection.execute(query)).all() for query in queries]


def test_every_id_field_is_covered():
    assert list_id_fields() == STORE_FIELDS.union(*FIELDS_BY_OUTCOME.values())


async def test_every_request_is_accepted_with_the_users_own_ids(create_student, db_session):
    _, client, resources = await create_student()

    outcomes = {}
    for name, call in build_calls(resources).items():
        async with undo_changes(db_session):
            outcomes[name] = await fetch_outcome(client, call)

    assert outcomes == dict.fromkeys(outcomes, "applied")


@pytest.mark.parametrize("expected", FIELDS_BY_OUTCOME)
async def test_another_users_id_never_reaches_their_rows(create_student, db_session, expected):
    connection = db_session.bind
    owner, _, owner_resources = await create_student()
    _, client, resources = await create_student()
    owner_rows = await load_owned_rows(connection, owner)

    outcomes = {}
    for field, attribute in FIELDS_BY_OUTCOME[expected].items():
        call = build_call_with_id(resources, field, getattr(owner_resources, attribute))
        async with undo_changes(db_session):
            outcomes[field] = await fetch_outcome(client, call)
            assert await load_owned_rows(connection, owner) == owner_rows, field

    assert outcomes == dict.fromkeys(outcomes, expected)
