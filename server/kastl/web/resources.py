"""Discovery of the packages' resource directories."""

from pathlib import Path

ROOT_PACKAGE_DIRECTORY = Path(__file__).parent.parent


def find_resource_directories(directory_name: str) -> dict[str, Path]:
    """Return each `kastl/<package>/<directory_name>` by its package name."""
    return {path.parent.name: path for path in ROOT_PACKAGE_DIRECTORY.glob(f"*/{directory_name}")}
