import asyncio
import json

import pytest
from sqlmodel import update

from dev.samples.pdfs import build_scanned_pdf, build_text_pdf, encrypt_pdf
from kastl.drive.models import DriveItem, OcrState
from kastl.hubs.tasks import refresh_hubs
from kastl.notifications import publish_notification


@pytest.fixture
def limit_hubs_to_five_pages(monkeypatch):
    monkeypatch.setattr("kastl.hubs.models.MAX_HUB_PAGE_COUNT", 5)


@pytest.fixture
def read_event_types(context, session, user):
    """`await read_event_types()` returns the types published since the previous call."""
    with context.notification_listener.subscribe(user.id) as queue:

        async def read_event_types():
            publish_notification(session, user.id, "end")
            await session.commit()
            event_types = []
            while (payload := await asyncio.wait_for(queue.get(), 10)) != "end":
                event_types.append(payload and json.loads(payload)["type"])
            return event_types

        yield read_event_types


async def test_added_file_makes_the_hub_stale(upload_pdf, index_hub, get_hub):
    await index_hub()

    await upload_pdf("a.pdf")

    assert (await get_hub())["state"] == "stale"


async def test_hub_stays_stale_until_the_added_file_is_indexed(
    context, upload_pdf, index_hub, get_hub, run_tasks
):
    await index_hub()
    await upload_pdf("a.pdf")
    context.task_queue.pending_tasks.clear()

    await run_tasks("hubs.recover_refreshes")

    hub = await get_hub()
    assert (hub["state"], hub["indexedFiles"], hub["totalFiles"]) == ("stale", 0, 1)


async def test_stale_hub_becomes_ready_by_itself(upload_pdf, index_hub, get_hub, run_tasks):
    await upload_pdf("a.pdf")
    await index_hub()
    await upload_pdf("b.pdf")

    await run_tasks()

    hub = await get_hub()
    assert (hub["state"], hub["indexedFiles"], hub["totalFiles"]) == ("ready", 2, 2)


@pytest.mark.parametrize(
    ("change_file", "expected_file_count"),
    [
        pytest.param(lambda client, path: client.patch_json(path, name="b.pdf"), 1, id="rename"),
        pytest.param(
            lambda client, path: client.patch_json(path, folderId=client.root_folder_id),
            0,
            id="move",
        ),
        pytest.param(lambda client, path: client.delete(path), 0, id="trash"),
    ],
)
async def test_changed_file_makes_the_hub_stale_until_refreshed(
    client, upload_pdf, index_hub, get_hub, change_file, expected_file_count
):
    file = await upload_pdf("a.pdf")
    await index_hub()

    await change_file(client, f"/files/{file['id']}")

    assert (await get_hub())["state"] == "stale"
    hub = await index_hub()
    assert (hub["state"], hub["totalFiles"]) == ("ready", expected_file_count)


async def test_restored_file_is_counted_without_being_read_again(
    client, context, upload_pdf, index_hub
):
    file = await upload_pdf("a.pdf")
    await index_hub()
    await client.delete(f"/files/{file['id']}")
    await index_hub()

    await client.post_json(f"/trash/{file['id']}/restore")

    assert {task.task_name for task in context.task_queue.pending_tasks} == {"hubs.refresh_hubs"}
    assert (await index_hub())["indexedFiles"] == 1


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        (encrypt_pdf(build_text_pdf(["Secret"]), user_password="user"), "password_protected"),
        (build_text_pdf(["Truncated"])[:200], "corrupted"),
    ],
    ids=["encrypted", "truncated"],
)
async def test_ready_hub_names_its_unreadable_file(
    client, folder, upload_pdf, index_hub, content, expected_reason
):
    await upload_pdf("a.pdf")
    await client.upload_file("unreadable.pdf", content, folder["id"])

    hub = await index_hub()

    assert hub["state"] == "ready"
    assert [(file["name"], file["reason"]) for file in hub["skippedFiles"]] == [
        ("unreadable.pdf", expected_reason)
    ]


async def test_hub_without_a_readable_file_fails(client, folder, index_hub):
    await client.upload_file("archive.bin", b"\x00\x01", folder["id"])

    hub = await index_hub()

    assert (hub["state"], hub["failureReason"]) == ("failed", "no_readable_files")


async def test_retry_indexes_a_scan_whose_ocr_failed(
    client, context, folder, index_hub, monkeypatch
):
    await client.upload_file("scan.pdf", build_scanned_pdf(["The deposit is due."]), folder["id"])
    with monkeypatch.context() as patch:
        patch.setattr(context.settings, "tesseract_command", "false")
        assert (await index_hub())["state"] == "failed"

    hub = await client.post_json(f"/hubs/{folder['id']}/retry")

    assert hub["state"] == "indexing"
    assert (await index_hub())["state"] == "ready"


@pytest.mark.usefixtures("limit_hubs_to_five_pages")
async def test_folder_at_the_page_limit_becomes_a_hub(upload_pdf, index_hub):
    await upload_pdf("a.pdf", page_count=5)

    assert (await index_hub())["state"] == "ready"


@pytest.mark.usefixtures("limit_hubs_to_five_pages")
async def test_folder_past_the_page_limit_is_refused(client, folder, upload_pdf, run_tasks):
    await upload_pdf("a.pdf", page_count=7)
    await run_tasks()

    error = (await client.post("/hubs", json={"folderId": folder["id"]})).json()

    assert (error["code"], error["excessPageCount"]) == ("hub_too_large", 2)


@pytest.mark.usefixtures("limit_hubs_to_five_pages")
async def test_hub_that_grows_past_the_page_limit_fails(upload_pdf, index_hub):
    await index_hub()
    await upload_pdf("a.pdf", page_count=7)

    hub = await index_hub()

    assert hub["state"] == "failed"
    assert (hub["failureReason"], hub["excessPageCount"]) == ("too_large", 2)


@pytest.mark.usefixtures("limit_hubs_to_five_pages")
async def test_failed_hub_recovers_when_it_shrinks(client, upload_pdf, index_hub):
    await upload_pdf("a.pdf", page_count=3)
    file = await upload_pdf("b.pdf", page_count=3)
    assert (await index_hub())["state"] == "failed"

    await client.delete(f"/files/{file['id']}")

    hub = await index_hub()
    assert (hub["state"], hub["failureReason"], hub["excessPageCount"]) == ("ready", None, None)


async def test_pages_of_a_skipped_file_are_not_counted(
    client, folder, upload_pdf, index_hub, monkeypatch
):
    monkeypatch.setattr("kastl.documents.limits.MAX_OCR_PAGE_COUNT", 0)
    await client.upload_file("scan.pdf", build_scanned_pdf(["The deposit is due."]), folder["id"])
    await upload_pdf("a.pdf", page_count=2)

    hub = await index_hub()

    assert (hub["skippedFileCount"], hub["pageCount"]) == (1, 2)


@pytest.mark.usefixtures("limit_hubs_to_five_pages")
async def test_folder_with_a_file_skipped_for_its_page_count_is_refused(
    client, folder, upload_pdf, run_tasks, monkeypatch
):
    monkeypatch.setattr("kastl.documents.limits.MAX_PAGE_COUNT", 5)
    await upload_pdf("a.pdf", page_count=7)
    await run_tasks()

    error = (await client.post("/hubs", json={"folderId": folder["id"]})).json()

    assert (error["code"], error["excessPageCount"]) == ("hub_too_large", 2)


async def test_hub_is_stale_while_an_indexed_file_is_reprocessed(
    client, context, session, user, upload_pdf, index_hub, get_hub
):
    file = await upload_pdf("a.pdf")
    await index_hub()
    await session.exec(update(DriveItem).filter_by(id=file["id"]).values(ocr_state=OcrState.FAILED))
    await session.commit()

    await client.post_json(f"/files/{file['id']}/reprocess")
    await refresh_hubs(context, user.id)

    assert (await get_hub())["state"] == "stale"
    assert (await index_hub())["state"] == "ready"


async def test_hub_ready_is_published_once(upload_pdf, index_hub, read_event_types):
    await upload_pdf("a.pdf")
    await index_hub()
    await upload_pdf("b.pdf")
    await index_hub()

    assert (await read_event_types()).count("hub_ready") == 1


async def test_refresh_publishes_hub_changed(upload_pdf, index_hub, run_tasks, read_event_types):
    await index_hub()
    await upload_pdf("a.pdf")
    await read_event_types()

    await run_tasks()

    assert "hub_changed" in await read_event_types()


async def test_lost_refresh_task_is_recovered(client, context, folder, get_hub, run_tasks):
    await client.post_json("/hubs", folderId=folder["id"])
    context.task_queue.pending_tasks.clear()

    await run_tasks("hubs.recover_refreshes")

    assert (await get_hub())["state"] == "ready"
