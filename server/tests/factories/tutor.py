from dataclasses import dataclass
from uuid import uuid4

from httpx import AsyncClient

from stepwell.accounts.models import User
from stepwell.questions.models import Question
from tests.factories.questions import EQUATION, insert_solved_question
from tests.factories.usage import fetch_used_count
from tests.factories.users import build_auth_headers, insert_user


@dataclass
class ThreadClient:
    """Calls the API as `user`, about the first step of `question`."""

    client: AsyncClient
    user: User
    question: Question

    async def send_message(self, text="Why subtract?", **fields):
        payload = {"id": str(uuid4()), "questionId": str(self.question.id), "stepIndex": 0}
        return await self.client.post(
            "/tutor", json=payload | {"text": text} | fields, headers=build_auth_headers(self.user)
        )

    async def list_replies(self, **params):
        return await self.client.get(
            "/tutor",
            params={"questionId": str(self.question.id), "stepIndex": 0} | params,
            headers=build_auth_headers(self.user),
        )

    async def fetch_used_count(self):
        return await fetch_used_count(self.client, self.user, "tutorMessages")


async def create_thread(client, db_session, final_text=EQUATION, **user_fields):
    user = await insert_user(db_session, **user_fields)
    return ThreadClient(client, user, await insert_solved_question(db_session, user, final_text))


def build_model_reply(text="It keeps both sides equal.", **fields):
    return {"intent": "coaching", "text": text, "uncertain": False} | fields
