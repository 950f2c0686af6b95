"""Launcher that restricts its own process and then becomes the external program.

Usage: python sandbox.py MEMORY_LIMIT_BYTES CPU_LIMIT_SECONDS PROGRAM [ARGUMENT...]

Where the kernel has Landlock (see landlock(7)), the program can read only installed software and
the working directory, write only to the working directory, and open no TCP connection.
"""

import ctypes
import os
import resource
import shutil
import struct
import sys
from pathlib import Path

SYS_LANDLOCK_CREATE_RULESET = 444
SYS_LANDLOCK_ADD_RULE = 445
SYS_LANDLOCK_RESTRICT_SELF = 446
LANDLOCK_CREATE_RULESET_VERSION = 1
LANDLOCK_RULE_PATH_BENEATH = 1
PR_SET_NO_NEW_PRIVS = 38
ACCESS_WRITE_FILE = 1 << 1
ACCESS_READ_FILE = 1 << 2
ACCESS_READ_WRITE = ACCESS_READ_FILE | ACCESS_WRITE_FILE
ACCESS_BIND_AND_CONNECT_TCP = 0b11
MIN_NETWORK_ABI_VERSION = 4

READABLE_PATH_PATTERNS = (
    "bin",
    "lib*",
    "usr",
    "opt/libreoffice*",
    "etc/fonts",
    "etc/ld.so.cache",
    "etc/libreoffice",
    "etc/passwd",
    "var/cache/fontconfig",
    "var/lib/libreoffice",
    "dev/urandom",
)


def call_libc(function_name: str, *arguments: int | bytes | None) -> int:
    function = getattr(ctypes.CDLL(None, use_errno=True), function_name)
    result: int = function(
        *(ctypes.c_long(value) if isinstance(value, int) else value for value in arguments)
    )
    if result < 0:
        raise OSError(ctypes.get_errno(), f"{function_name}({arguments[0]!r}) failed")
    return result


def get_landlock_abi_version() -> int:
    """Return 0 if Landlock is unavailable."""
    if sys.platform != "linux":
        return 0
    try:
        return call_libc(
            "syscall", SYS_LANDLOCK_CREATE_RULESET, None, 0, LANDLOCK_CREATE_RULESET_VERSION
        )
    except OSError:
        return 0


def list_access_rules(readable_paths: list[Path], writable_paths: list[Path]) -> dict[Path, int]:
    system_paths = [path for pattern in READABLE_PATH_PATTERNS for path in Path("/").glob(pattern)]
    if "TESSDATA_PREFIX" in os.environ:
        system_paths.append(Path(os.environ["TESSDATA_PREFIX"]))
    read_rules = dict.fromkeys(system_paths + readable_paths, ACCESS_READ_FILE)
    return read_rules | dict.fromkeys([*writable_paths, Path(os.devnull)], ACCESS_READ_WRITE)


def restrict_access(readable_paths: list[Path], writable_paths: list[Path]) -> None:
    """Confine this process to the given paths and installed software, if Landlock is available."""
    abi_version = get_landlock_abi_version()
    if not abi_version:
        return
    network_access = ACCESS_BIND_AND_CONNECT_TCP if abi_version >= MIN_NETWORK_ABI_VERSION else 0
    attributes = struct.pack("=QQ", ACCESS_READ_WRITE, network_access)
    ruleset = call_libc("syscall", SYS_LANDLOCK_CREATE_RULESET, attributes, len(attributes), 0)
    for path, access in list_access_rules(readable_paths, writable_paths).items():
        rule = struct.pack("=Qi", access, os.open(path, os.O_RDONLY))
        call_libc("syscall", SYS_LANDLOCK_ADD_RULE, ruleset, LANDLOCK_RULE_PATH_BENEATH, rule, 0)
    call_libc("prctl", PR_SET_NO_NEW_PRIVS, 1, 0, 0, 0)
    call_libc("syscall", SYS_LANDLOCK_RESTRICT_SELF, ruleset, 0)


def execute_program(memory_limit_bytes: int, cpu_limit_seconds: int, command: list[str]) -> None:
    program_path = shutil.which(command[0])
    if program_path is None:
        sys.exit(os.EX_UNAVAILABLE)
    # A core dump would contain plaintext.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # This limit also ends a program whose worker was killed.
    resource.setrlimit(resource.RLIMIT_CPU, (cpu_limit_seconds,) * 2)
    # The working directory is memory-backed.
    resource.setrlimit(resource.RLIMIT_FSIZE, (memory_limit_bytes,) * 2)
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (memory_limit_bytes,) * 2)
    restrict_access(readable_paths=[Path(program_path)], writable_paths=[Path.cwd()])
    os.execv(program_path, command)


if __name__ == "__main__":
    execute_program(int(sys.argv[1]), int(sys.argv[2]), sys.argv[3:])
