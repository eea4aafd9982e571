from datetime import timedelta
from uuid import uuid4

from tests.factories.users import NOW, build_auth_headers


def build_paper_payload(**fields):
    defaults = {
        "id": str(uuid4()),
        "topicIds": ["linear-equations"],
        "questionCount": 10,
        "durationMin": 15,
    }
    return defaults | fields


def build_submit_action(paper, answers, **fields):
    """`answers` fill the first items of a linear-equations paper, whose keys are all 3."""
    padded_answers = answers + [""] * (len(paper["items"]) - len(answers))
    defaults = {
        "kind": "paper.submit",
        "paperId": paper["id"],
        "submittedAt": (NOW + timedelta(minutes=10)).isoformat(),
        "answers": [
            {"itemId": item["id"], "answer": answer, "correct": answer == "3"}
            for item, answer in zip(paper["items"], padded_answers, strict=True)
        ],
        "scoreByTopic": [
            {"topicId": "linear-equations", "correct": answers.count("3"), "total": 10}
        ],
    }
    return defaults | fields


async def post_paper(client, user, **fields):
    return await client.post(
        "/papers", json=build_paper_payload(**fields), headers=build_auth_headers(user)
    )


async def fetch_paper(client, user, paper_id):
    return (await client.get(f"/papers/{paper_id}", headers=build_auth_headers(user))).json()
