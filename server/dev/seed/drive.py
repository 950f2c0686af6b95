"""The drive of a small, fictitious design studio."""

from pathlib import Path

from dev.api_client import ApiClient, parse_json_response
from dev.seed.finances import INVOICES_BY_NAME, build_budget, build_invoice
from dev.seed.layout import render_docx, render_pdf
from dev.seed.pictures import build_receipt_scan, build_whiteboard_photo

# Each Markdown file is named after the drive path of the file that is rendered from it.
DOCUMENTS_DIRECTORY = Path(__file__).with_name("documents")
STARRED_PATHS = (
    "Budget 2027.xlsx",
    "Contracts/Office lease.pdf",
    "Tax 2026/Year-end checklist.pdf",
)
ORIGINAL_PATHS_BY_TRASHED_PATH = {
    "Contracts/Lease amendment draft.pdf": "Contracts/Lease amendment.pdf",
    "Receipts/Druckerei Oktober (1).pdf": "Receipts/Druckerei Oktober.pdf",
}


def build_sample_files() -> dict[str, bytes]:
    """The files that take longest to process come first."""
    contents_by_path = {
        "Receipts/Scan Papeterie.pdf": build_receipt_scan(),
        "Whiteboard.heic": build_whiteboard_photo(),
        "Budget 2027.xlsx": build_budget(),
    }
    for source_path in sorted(DOCUMENTS_DIRECTORY.rglob("*.md")):
        path = source_path.relative_to(DOCUMENTS_DIRECTORY).with_suffix("")
        render_document = render_docx if path.suffix == ".docx" else render_pdf
        contents_by_path[path.as_posix()] = render_document(source_path.read_text(encoding="utf-8"))
    for name, invoice in INVOICES_BY_NAME.items():
        contents_by_path[f"Receipts/{name}"] = build_invoice(invoice)
    for trashed_path, original_path in ORIGINAL_PATHS_BY_TRASHED_PATH.items():
        contents_by_path[trashed_path] = contents_by_path[original_path]
    return contents_by_path


async def seed_drive(client: ApiClient) -> dict[str, str]:
    """Upload the sample files and return the id of each file and folder by path."""
    ids_by_path: dict[str, str] = {}
    for path, content in build_sample_files().items():
        folder_name, _, name = path.rpartition("/")
        if folder_name and folder_name not in ids_by_path:
            ids_by_path[folder_name] = (await client.create_folder(folder_name))["id"]
        file = await client.upload_file(name, content, ids_by_path.get(folder_name))
        ids_by_path[path] = file["id"]
    for path in STARRED_PATHS:
        await client.patch_json(f"/files/{ids_by_path[path]}", starred=True)
    for path in ORIGINAL_PATHS_BY_TRASHED_PATH:
        parse_json_response(await client.delete(f"/files/{ids_by_path.pop(path)}"))
    return ids_by_path
