import pytest

from tests.factories.tutor import create_thread
from tests.scripted_model import model_server  # noqa: F401


@pytest.fixture
async def thread(client, db_session, model_server):  # noqa: F811
    return await create_thread(client, db_session)
