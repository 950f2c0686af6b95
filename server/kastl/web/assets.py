"""Stylesheets, scripts and images, held in memory and versioned by their content."""

import hashlib
from functools import cache

from kastl.web.resources import find_resource_directories


@cache
def load_assets() -> dict[str, bytes]:
    return {
        f"{package_name}/{path.name}": path.read_bytes()
        for package_name, directory in find_resource_directories("static").items()
        for path in directory.iterdir()
    }


@cache
def build_asset_url(asset_name: str) -> str:
    digest = hashlib.sha256(load_assets()[asset_name]).hexdigest()
    return f"/assets/{asset_name}?v={digest[:12]}"
