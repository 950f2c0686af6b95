"""Child processes that parse untrusted files under a timeout and a memory limit.

PDFium is not thread-safe, and a crafted file can crash or stall any native parser. The processes
are reused, because starting Python takes longer than parsing a typical file.
"""

import atexit
import resource
import signal
import subprocess
import sys
import threading
from collections.abc import Callable
from contextlib import suppress
from multiprocessing.connection import Connection, Pipe
from typing import ParamSpec, TypeVar, cast

from kastl.documents import limits
from kastl.documents.errors import ProcessingError
from kastl.drive.models import SkipReason

MAX_PROCESS_COUNT = 2

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


class ParserProcess:
    def __init__(self) -> None:
        self._connection, child_connection = Pipe()
        # Celery's workers are daemonic, so `multiprocessing` cannot start this process.
        with child_connection:
            self._process = subprocess.Popen(
                [sys.executable, "-m", __name__],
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
            return self._connection.recv()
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
    connection.send(response)


def serve_requests() -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (limits.PARSER_MEMORY_LIMIT_BYTES,) * 2)
    connection = Connection(sys.stdin.fileno())
    with suppress(EOFError):
        while True:
            handle_request(connection)


if __name__ == "__main__":
    serve_requests()
