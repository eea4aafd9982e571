import pytest

from tests.factories.bank import insert_bank_items
from tests.factories.papers import post_paper
from tests.factories.users import insert_user


@pytest.fixture
async def user(db_session):
    return await insert_user(db_session)


@pytest.fixture(autouse=True)
async def bank_items(db_session):
    return await insert_bank_items(db_session, 10)


@pytest.fixture
async def paper(client, user):
    """A 15-minute paper of 10 questions, started at NOW."""
    return (await post_paper(client, user)).raise_for_status().json()
