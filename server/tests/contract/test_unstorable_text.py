"""JSON can carry characters that PostgreSQL cannot store. Schemathesis generates no surrogate."""

import json
from dataclasses import replace

from tests.contract.calls import build_calls, undo_changes

UNSTORABLE_CHARACTERS = ["\x00", "\ud83d"]
JSON_HEADERS = {"Content-Type": "application/json"}


def build_variants(value):
    """Yield copies of `value` in which one string ends with an unstorable character."""
    if isinstance(value, str):
        yield from (value + character for character in UNSTORABLE_CHARACTERS)
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in build_variants(value[0]))
    elif isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: variant} for variant in build_variants(child))


async def test_no_unstorable_character_causes_a_server_error(create_student, db_session):
    _, client, resources = await create_student()

    failed_bodies = []
    for call in build_calls(resources).values():
        for content in map(json.dumps, build_variants(call.body)):
            variant = replace(
                call, body=None, options={"content": content, "headers": JSON_HEADERS}
            )
            async with undo_changes(db_session):
                if (await variant.send_request(client)).is_server_error:
                    failed_bodies.append(content)

    assert failed_bodies == []
