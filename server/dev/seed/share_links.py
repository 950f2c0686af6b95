from dev.api_client import ApiClient


async def seed_share_links(client: ApiClient, ids_by_path: dict[str, str]) -> None:
    for target_type, path, expires_in_days in (
        ("folder", "Receipts", None),
        ("file", "Contracts/Office lease.pdf", 30),
    ):
        await client.post_json(
            "/share-links",
            targetType=target_type,
            targetId=ids_by_path[path],
            expiresInDays=expires_in_days,
        )
