"""Creates one resource of each kind for a student, through the API."""

from dataclasses import dataclass

from httpx import AsyncClient

from dev.api_samples import builders
from dev.api_samples.operations import ApiCall


@dataclass(frozen=True)
class Resources:
    scan_id: str
    question_id: str
    message_id: str
    refusal_id: str
    ai_set_id: str
    ai_item_id: str
    card_id: str
    review_id: str
    paper_id: str
    paper_item_ids: list[str]
    task_id: str


async def create_resources(client: AsyncClient) -> Resources:
    """`client` must be signed in, and the bank must have a paper's items for TOPIC_ID."""
    scan = await ApiCall("createScan", options=builders.build_upload_options()).fetch_json(client)
    solution = await builders.build_solve_call(scanId=scan["id"]).fetch_json(client)
    question_id = solution["questionId"]
    reply = await builders.build_tutor_call(question_id).fetch_json(client)
    refusal = await builders.build_essay_call().fetch_json(client)
    ai_set_id = builders.create_id()
    ai_set = await builders.build_ai_set_call(id=ai_set_id).fetch_json(client)
    batch = await builders.build_sync_call(
        builders.build_card_action(question_id), builders.build_grade_action(question_id)
    ).fetch_json(client)
    paper = await builders.build_paper_call().fetch_json(client)
    await builders.build_plan_call().send_request(client)
    home = await ApiCall("getHome").fetch_json(client)
    return Resources(
        scan_id=scan["id"],
        question_id=question_id,
        message_id=reply["userMessage"]["id"],
        refusal_id=refusal["id"],
        ai_set_id=ai_set_id,
        ai_item_id=ai_set["items"][0]["id"],
        card_id=question_id,
        review_id=batch["results"][-1]["id"],
        paper_id=paper["id"],
        paper_item_ids=[item["id"] for item in paper["items"]],
        task_id=home["plan"]["tasks"][0]["id"],
    )
