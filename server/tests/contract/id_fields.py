"""Finds the UUID fields in the OpenAPI document's requests."""

from dev.api_samples.operations import OPENAPI_DOCUMENT, OPERATIONS

SCHEMAS = OPENAPI_DOCUMENT["components"]["schemas"]


def list_id_fields():
    """Return "NAME PATH" strings, in which NAME is an operation ID or an outbox action kind."""
    fields = set()
    for operation_id, operation in OPERATIONS.items():
        for parameter in operation.get("parameters", []):
            fields.update(find_id_fields(parameter["schema"], operation_id, [parameter["name"]]))
        for content in operation.get("requestBody", {}).get("content", {}).values():
            fields.update(find_id_fields(content["schema"], operation_id, []))
    return fields


def find_id_fields(schema, name, path):
    if "$ref" in schema:
        schema = SCHEMAS[schema["$ref"].rpartition("/")[2]]
    if schema is SCHEMAS["SyncAction"]:
        for kind, reference in schema["discriminator"]["mapping"].items():
            yield from find_id_fields({"$ref": reference}, kind, [])
        return

    if schema.get("format") == "uuid":
        yield f"{name} {'.'.join(path)}"
    for alternative in [*schema.get("anyOf", []), *schema.get("oneOf", [])]:
        yield from find_id_fields(alternative, name, path)
    for key, child in schema.get("properties", {}).items():
        yield from find_id_fields(child, name, [*path, key])
    if "items" in schema:
        yield from find_id_fields(schema["items"], name, [*path, "0"])
