import json
import logging

from kastl.logs import JsonFormatter


def test_exception_is_logged_by_type_without_its_text():
    error = ValueError("document content")
    record = logging.makeLogRecord({"msg": "task failed", "exc_info": (ValueError, error, None)})

    line = JsonFormatter().format(record)

    assert json.loads(line)["error_type"] == "ValueError"
    assert "document content" not in line


async def test_request_is_logged_by_route_name_without_its_url(client, caplog):
    with caplog.at_level(logging.INFO, "kastl.requests"):
        await client.get_json("/search", query="deposit")

    assert "route=search_drive status=200" in caplog.text
    assert "deposit" not in caplog.text
