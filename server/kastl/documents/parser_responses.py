"""Serialization of a parser process's response, which is as untrusted as the parsed file."""

import pickle
from enum import Enum
from io import BytesIO
from typing import Any

import numpy as np

# Unpickling calls these with arguments from the response, so none may have a side effect.
ALLOWED_GLOBALS = {
    ("PIL.Image", "Image"),
    ("datetime", "date"),
    ("decimal", "Decimal"),
    ("kastl.assistant.tables.cells", "CellType"),
    ("kastl.assistant.tables.table", "Column"),
    ("kastl.assistant.tables.table", "Row"),
    ("kastl.assistant.tables.table", "Table"),
    ("kastl.documents.content", "DocumentText"),
    ("kastl.documents.errors", "ProcessingError"),
    ("kastl.documents.ocr_images", "OcrImage"),
    ("kastl.drive.models", "SkipReason"),
    ("numpy", "array"),
}


class ResponsePickler(pickle.Pickler):
    def reducer_override(self, value: object) -> Any:  # noqa: ANN401
        """Avoid NumPy's internals, and the `getattr` that some Python versions use for enums."""
        if isinstance(value, Enum):
            return type(value), (value.value,)
        if isinstance(value, np.ndarray):
            return np.array, (value.tolist(), value.dtype.name)
        return NotImplemented


class ResponseUnpickler(pickle.Unpickler):
    def find_class(self, module_name: str, global_name: str) -> Any:  # noqa: ANN401
        if (module_name, global_name) not in ALLOWED_GLOBALS:
            raise pickle.UnpicklingError("global is not in ALLOWED_GLOBALS")
        return super().find_class(module_name, global_name)


def serialize_response(response: object) -> bytes:
    output = BytesIO()
    ResponsePickler(output, pickle.HIGHEST_PROTOCOL).dump(response)
    return output.getvalue()


def deserialize_response(data: bytes) -> object:
    return ResponseUnpickler(BytesIO(data)).load()
