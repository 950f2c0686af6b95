from dev.api_client import ApiClient

HUB_FOLDER_PATHS = ("Contracts", "Receipts")


async def seed_hubs(client: ApiClient, ids_by_path: dict[str, str]) -> None:
    """Add the sample hubs and wait until they are ready. A hub's id is its folder's id."""
    for path in HUB_FOLDER_PATHS:
        hub = await client.post_json("/hubs", folderId=ids_by_path[path])
        hub = await client.wait_until(
            f"/hubs/{hub['id']}", lambda hub: hub["state"] in {"ready", "failed"}
        )
        if hub["state"] == "failed":
            raise RuntimeError(f"hub of path={path} failed: {hub['skippedFiles']}")
