"""Requests that are derived from openapi.json, so that a new route is tested automatically."""

import json
from dataclasses import dataclass
from urllib.parse import quote
from uuid import uuid4

from pydantic.alias_generators import to_snake

from dev.api_client import build_content_digest
from dev.schema import OPENAPI_PATH

DOCUMENT = json.loads(OPENAPI_PATH.read_text())


def resolve_schema(schema):
    """Follow references and take the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_valid_value(name, schema, resource_ids):
    schema = resolve_schema(schema)
    if to_snake(name).endswith(("_id", "_ids")):
        return resource_ids[to_snake(name)]
    if "enum" in schema:
        return schema["enum"][0]
    values_by_name = {"id": str(uuid4()), "cursor": "", "part_index": 0}
    values_by_type = {"string": "text", "integer": 1, "boolean": False, "object": {}, "array": []}
    return values_by_name.get(name, values_by_type[schema["type"]])


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    def list_inputs(self):
        """Return the schema of each input by `(location, name)`."""
        parameters = self.definition.get("parameters", [])
        inputs = {
            (item["in"], item["name"]): item["schema"]
            for item in parameters
            if item["in"] != "header"
        }
        if (
            body := self.definition.get("requestBody", {})
            .get("content", {})
            .get("application/json")
        ):
            properties = resolve_schema(body["schema"])["properties"]
            inputs |= {("body", name): schema for name, schema in properties.items()}
        return inputs

    def build_valid_values(self, resource_ids):
        return {
            key: build_valid_value(key[1], schema, resource_ids)
            for key, schema in self.list_inputs().items()
        }

    async def send_request(self, client, values):
        grouped = {"path": {}, "query": {}, "body": {}}
        for (location, name), value in values.items():
            grouped[location][name] = (
                value if location == "body" else quote(str(value), safe="", errors="surrogatepass")
            )
        query = "&".join(f"{name}={value}" for name, value in grouped["query"].items())
        return await client.request(
            self.method,
            f"{self.path.format(**grouped['path'])}?{query}",
            content=json.dumps(grouped["body"]),
            headers={
                "Content-Type": "application/json",
                "Content-Digest": build_content_digest(b"{}"),
            },
        )


OPERATIONS = [
    Operation(method, path, definition)
    for path, methods in DOCUMENT["paths"].items()
    for method, definition in methods.items()
]
