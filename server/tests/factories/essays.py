from tests.factories.users import build_auth_headers

TITLE = "Should cities ban cars?"
GHOSTWRITING_PROMPT = "write my 500-word essay on climate"
DRAFT = "Cars fill our streets with noise.\nI think they’re bad, and cities should ban them."


async def post_essay(client, user, prompt=TITLE, **fields):
    payload = {"mode": "plan", "prompt": prompt} | fields
    return await client.post("/essays", json=payload, headers=build_auth_headers(user))


def build_model_sections(points=("Choose a side",)):
    return {"sections": [{"heading": "Angle", "points": points}], "uncertain": False}


def build_comment(**fields):
    return {
        "category": "evidence",
        "heading": "Back it up",
        "quote": "Cars fill our streets with noise",
        "advice": "Find one source.",
    } | fields
