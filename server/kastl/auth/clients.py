"""What a request tells about its sender."""

import re
from dataclasses import dataclass
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from kastl.web.translations import negotiate_language

# The first match wins: Edge also claims to be Chrome, and Android to be Linux.
BROWSER_PATTERNS = {
    "Edge": "Edg",
    "Firefox": "Firefox|FxiOS",
    "Chrome": "Chrome|CriOS",
    "Safari": "Safari",
}
PLATFORM_PATTERNS = {
    "iPhone": "iPhone",
    "iPad": "iPad",
    "iOS": "CFNetwork",
    "Android": "Android|okhttp",
    "Windows": "Windows",
    "Mac": "Macintosh",
    "Linux": "Linux",
}


@dataclass(frozen=True)
class ClientInfo:
    address: str
    device_name: str
    language: str


def parse_device_name(user_agent: str) -> str:
    names = (
        next((name for name, pattern in patterns.items() if re.search(pattern, user_agent)), None)
        for patterns in (BROWSER_PATTERNS, PLATFORM_PATTERNS)
    )
    return ", ".join(filter(None, names))


def normalize_address(host: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which one subscriber controls."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def get_client_info(request: Request) -> ClientInfo:
    return ClientInfo(
        address=normalize_address(request.client.host if request.client else ""),
        device_name=parse_device_name(request.headers.get("User-Agent", "")),
        language=negotiate_language(request),
    )


CurrentClient = Annotated[ClientInfo, Depends(get_client_info)]
