from dataclasses import dataclass

from dev.api_client import ApiClient
from dev.chat_client import ask_question


@dataclass(frozen=True)
class SampleChat:
    title: str
    questions: tuple[str, ...]
    hub_path: str | None = None
    attachment_paths: tuple[str, ...] = ()
    deep_think: bool = False


# The last one is at the top of the chat list.
SAMPLE_CHATS = (
    SampleChat(
        "Equipment insurance at a glance",
        ("Summarise this policy",),
        attachment_paths=("Insurance/Equipment policy.pdf",),
    ),
    SampleChat(
        "Budget 2027 by category",
        ("What is the total amount by category?",),
        attachment_paths=("Budget 2027.xlsx",),
    ),
    SampleChat(
        "IT-Wartung: Frist und Kosten",
        (
            "Wie lang ist die Kündigungsfrist im Wartungsvertrag?",
            "Und wie hoch ist die monatliche Pauschale?",
        ),
        hub_path="Contracts",
    ),
    SampleChat(
        "Ending the office lease",
        ("When can we end the office lease, and what happens to the deposit?",),
        hub_path="Contracts",
        deep_think=True,
    ),
)


async def seed_chats(client: ApiClient, ids_by_path: dict[str, str]) -> None:
    """Ask the sample questions. The configured model server writes the answers."""
    for sample in SAMPLE_CHATS:
        hub_id = ids_by_path[sample.hub_path] if sample.hub_path else None
        chat = await client.post_json("/chats", hubId=hub_id)
        await client.patch_json(f"/chats/{chat['id']}", title=sample.title)
        file_ids = [ids_by_path[path] for path in sample.attachment_paths]
        for text in sample.questions:
            await ask_question(
                client, chat["id"], text, attachmentFileIds=file_ids, deepThink=sample.deep_think
            )
