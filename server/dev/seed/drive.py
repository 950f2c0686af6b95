from dev.api_client import ApiClient


async def seed_drive(client: ApiClient) -> dict[str, str]:
    """Upload the sample files and return the id of each file and folder by path."""
    return {"Contracts": (await client.create_folder("Contracts"))["id"]}
