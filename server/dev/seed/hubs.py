from dev.api_client import ApiClient


async def seed_hubs(client: ApiClient, ids_by_path: dict[str, str]) -> None:
    """Add the sample hubs."""
