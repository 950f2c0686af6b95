"""Child processes that parse untrusted files under a timeout and a memory limit.

PDFium is not thread-safe, and a crafted file can crash or stall any native parser. The processes
are reused, because starting Python takes longer than parsing a typical file.
"""

import asyncio
import atexit
import gc
import mimetypes
import os
import resource
import signal
import site
import subprocess
import sys
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from functools import partial
from multiprocessing.connection import Connection, Pipe
from pathlib import Path
from pickle import UnpicklingError
from typing import ParamSpec, TypeVar, cast

import kastl
from kastl.documents import limits
from kastl.documents.errors import ProcessingError
from kastl.documents.parser_responses import deserialize_response, serialize_response
from kastl.documents.sandbox import restrict_access
from kastl.drive.models import SkipReason

MAX_PROCESS_COUNT = 2
# With the default thresholds, full collections take half the time of parsing a large spreadsheet.
GC_THRESHOLDS = (2_000, 10, 100)

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


class ParserProcess:
    def __init__(self) -> None:
        self._connection, child_connection = Pipe()
        # Celery's workers are daemonic, so `multiprocessing` cannot start this process.
        with child_connection:
            self._process = subprocess.Popen(
                [sys.executable, "-B", "-m", __name__],
                stdin=child_connection.fileno(),
                # Parser warnings quote file content.
                stdout=subprocess.DEVNULL,
                stderr=subprocess.DEVNULL,
                env={"PYTHONPATH": ":".join(sys.path), "OPENBLAS_NUM_THREADS": "1"},
            )

    def is_running(self) -> bool:
        return self._process.poll() is None

    def send_request(self, request: object) -> object:
        try:
            self._connection.send(request)
            return deserialize_response(self._connection.recv_bytes())
        except UnpicklingError:
            self.close()
            return ProcessingError(
                SkipReason.PROCESSING_FAILED, "response is malformed or not in ALLOWED_GLOBALS"
            )
        except (EOFError, ConnectionError):
            exit_code = self._process.wait()
            is_timeout = exit_code == -signal.SIGALRM
            reason = SkipReason.TIMEOUT if is_timeout else SkipReason.PROCESSING_FAILED
            return ProcessingError(reason, f"parser ended with exit_code={exit_code}")

    def close(self) -> None:
        self._connection.close()
        self._process.kill()
        self._process.wait()


idle_processes: list[ParserProcess] = []
process_semaphore = threading.Semaphore(MAX_PROCESS_COUNT)
parser_executor = ThreadPoolExecutor(MAX_PROCESS_COUNT, thread_name_prefix="parser")


def acquire_process() -> ParserProcess:
    with suppress(IndexError):
        while not (process := idle_processes.pop()).is_running():
            process.close()
        return process
    return ParserProcess()


@atexit.register
def close_idle_processes() -> None:
    while idle_processes:
        idle_processes.pop().close()


def run_parser(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Call the module-level `function` in a child process. Blocks; raises ProcessingError."""
    with process_semaphore:
        process = acquire_process()
        response = process.send_request((function, args, kwargs, limits.PARSER_TIMEOUT_SECONDS))
        idle_processes.append(process)
    if isinstance(response, ProcessingError):
        raise response
    return cast(ResultT, response)


async def run_in_parser_executor(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Await a `function` that calls `run_parser`.

    Waiting for a parser process must not occupy the default executor, which serves file transfers.
    """
    return await asyncio.get_running_loop().run_in_executor(
        parser_executor, partial(function, *args, **kwargs)
    )


def handle_request(connection: Connection) -> None:
    function, args, kwargs, timeout_seconds = connection.recv()
    # The default action of SIGALRM ends the process, even inside native code.
    signal.alarm(timeout_seconds)
    try:
        response = function(*args, **kwargs)
    except ProcessingError as error:
        response = error.with_traceback(None)
    except Exception as error:
        # A library's cleanup can fail after a MemoryError and thereby replace it.
        if isinstance(error, MemoryError) or isinstance(error.__context__, MemoryError):
            response = ProcessingError(SkipReason.TOO_LARGE, "parser exceeded its memory limit")
        else:
            message = f"{function.__name__} raised {type(error).__name__}"
            response = ProcessingError(SkipReason.CORRUPTED, message)
    signal.alarm(0)
    connection.send_bytes(serialize_response(response))


def list_python_paths() -> list[Path]:
    """Return what imports read. `sys.path` has the working directory, which can hold secrets."""
    names = [sys.base_prefix, *site.getsitepackages(), site.getusersitepackages(), *kastl.__path__]
    # openpyxl reads the system's MIME type tables on import.
    return [path for path in map(Path, names + mimetypes.knownfiles) if os.access(path, os.R_OK)]


def serve_requests() -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (limits.PARSER_MEMORY_LIMIT_BYTES,) * 2)
    restrict_access(readable_paths=list_python_paths(), writable_paths=[])
    gc.set_threshold(*GC_THRESHOLDS)
    connection = Connection(sys.stdin.fileno())
    with suppress(EOFError):
        while True:
            handle_request(connection)


if __name__ == "__main__":
    serve_requests()
