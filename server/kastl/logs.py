"""JSON log lines that contain no names, content or tokens."""

import json
import logging
import traceback
from datetime import UTC, datetime
from typing import Any


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
        }
        if record.exc_info and record.exc_info[1] is not None:
            # The exception's text is left out: parsers and drivers quote their input in it.
            error = record.exc_info[1]
            entry["error_type"] = type(error).__qualname__
            entry["stack"] = [
                f"{frame.filename}:{frame.lineno} {frame.name}"
                for frame in traceback.extract_tb(error.__traceback__)
            ]
        return json.dumps(entry)


# Only the listed loggers are written: HTTP clients log URLs, and parsers log document fragments.
LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {
        "stderr": {"class": "logging.StreamHandler", "formatter": "json"},
        "null": {"class": "logging.NullHandler"},
    },
    "root": {"handlers": ["null"]},
    "loggers": {
        "kastl": {"level": "INFO", "handlers": ["stderr"]},
        "alembic": {"level": "INFO", "handlers": ["stderr"]},
        "uvicorn.error": {"level": "INFO", "handlers": ["stderr"]},
        "celery": {"level": "WARNING", "handlers": ["stderr"]},
    },
}
