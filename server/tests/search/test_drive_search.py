import pytest

from dev.samples.pdfs import build_text_pdf
from tests.assertions import assert_error


async def get_first_hit(client, query):
    return (await client.get_json("/search", query=query))["items"][0]


def slice_utf16(text, ranges):
    units = text.encode("utf-16-le")
    return [units[2 * span["start"] : 2 * span["end"]].decode("utf-16-le") for span in ranges]


async def test_content_hit_has_file_page_and_sentence(client, index_pdf):
    file = await index_pdf("lease.pdf", "The rent is due.", "Keys are free. The deposit is 900.")

    hit = await get_first_hit(client, "deposit")

    assert (hit["fileId"], hit["page"], hit["snippet"]) == (file["id"], 2, "The deposit is 900.")


async def test_matching_heading_continues_with_the_next_sentence(client, index_pdf):
    sentence = "The tenant transfers three monthly rents before moving in."
    await index_pdf("lease.pdf", f"3. Deposit\n{sentence} Pets are allowed.")

    assert (await get_first_hit(client, "deposit"))["snippet"] == f"3. Deposit {sentence}"


async def test_hit_names_its_parent_folder(client, index_pdf):
    folder = await client.create_folder("Contracts")
    await index_pdf("lease.pdf", "The deposit is 900.", folder_id=folder["id"])

    hit = await get_first_hit(client, "deposit")

    assert (hit["folderId"], hit["folderName"]) == (folder["id"], "Contracts")


async def test_snippet_highlights_cover_the_matching_words(client, index_pdf):
    await index_pdf("a.pdf", "Der Pächter zahlt die Kautionen.")

    hit = await get_first_hit(client, "Kaution Paechter")

    assert slice_utf16(hit["snippet"], hit["snippetHighlights"]) == ["Pächter", "Kautionen"]


async def test_highlights_count_utf16_units(client):
    await client.create_folder("📎 Große Müller")

    hit = await get_first_hit(client, "mueller")

    assert slice_utf16(hit["name"], hit["nameHighlights"]) == ["Müller"]


async def test_folder_is_found_by_name(client):
    folder = await client.create_folder("Contracts")

    hit = await get_first_hit(client, "contr")

    assert (hit["fileId"], hit["kind"], hit["page"]) == (folder["id"], "folder", None)


@pytest.mark.parametrize(
    "query", ["MÜLLER", "Mueller", "Muller", "Mu\u0308ller", "strasse 202", "0815", "cafe", "%"]
)
async def test_name_matches_other_spellings(client, search_pages, query):
    name = "Müller_Café Hauptstraße 2024-0815 20%.zip"
    await client.upload_file(name, b"\x00\x01")
    await client.upload_file("other.zip", b"\x00\x01")

    assert await search_pages(query) == [(name, None)]


async def test_name_hits_precede_content_hits(client, index_pdf, search_pages):
    await index_pdf("letter.pdf", "We enclose the invoice.")
    await client.create_folder("Invoices")

    assert await search_pages("invoice") == [("Invoices", None), ("letter.pdf", 1)]


async def test_file_matching_by_name_and_content_is_listed_once(index_pdf, search_pages):
    await index_pdf("invoice.pdf", "Cover letter", "Invoice for March")

    assert await search_pages("invoice") == [("invoice.pdf", 2)]


@pytest.mark.parametrize("query", ["k", "Kü", "kuen", "Kündigungsfr"])
async def test_incomplete_word_matches_as_prefix(index_pdf, search_pages, query):
    await index_pdf("a.pdf", "Die Miete ist fällig.", "Die Kündigungsfrist ist lang.")

    assert await search_pages(query) == [("a.pdf", 2)]


@pytest.mark.parametrize("query", ["", "  ", "xqzvw", "?!", "\\", "zzqxdeposit"])
async def test_nonsense_finds_nothing(index_pdf, search_pages, query):
    await index_pdf("lease.pdf", "The deposit is 900.")

    assert await search_pages(query) == []


async def test_limit_caps_the_hit_count(index_pdf, search_pages):
    await index_pdf("a.pdf", *["The deposit is 900."] * 3)

    assert await search_pages("deposit", limit=2) == [("a.pdf", 1), ("a.pdf", 2)]


async def test_folder_id_restricts_hits_to_the_subtree(client, index_pdf, search_pages):
    folder = await client.create_folder("A")
    subfolder = await client.create_folder("B", folder["id"])
    await index_pdf("inside.pdf", "The deposit is 900.", folder_id=subfolder["id"])
    await index_pdf("deposit.pdf", "The deposit is 500.")

    assert await search_pages("deposit", folderId=folder["id"]) == [("inside.pdf", 1)]


async def test_moved_file_leaves_the_scope_at_once(client, index_pdf, search_pages):
    folder = await client.create_folder("A")
    file = await index_pdf("lease.pdf", "The deposit is 900.", folder_id=folder["id"])
    assert await search_pages("deposit", folderId=folder["id"])

    await client.patch_json(f"/files/{file['id']}", folderId=client.root_folder_id)

    assert await search_pages("deposit", folderId=folder["id"]) == []


async def test_trashed_file_is_not_found(client, index_pdf, search_pages):
    file = await index_pdf("deposit.pdf", "The deposit is 900.")

    await client.delete(f"/files/{file['id']}")

    assert await search_pages("deposit") == []


async def test_restored_file_is_found_at_once(client, index_pdf, search_pages, run_tasks):
    file = await index_pdf("lease.pdf", "The deposit is 900.")
    await client.delete(f"/files/{file['id']}")
    await run_tasks()
    assert not await search_pages("deposit")

    await client.post_json(f"/trash/{file['id']}/restore")

    assert await search_pages("deposit") == [("lease.pdf", 1)]


async def test_file_that_was_pending_in_an_earlier_search_is_found(client, run_tasks, search_pages):
    await client.upload_file("lease.pdf", build_text_pdf(["The deposit is 900."]))
    assert not await search_pages("deposit")

    await run_tasks()

    assert await search_pages("deposit") == [("lease.pdf", 1)]


async def test_new_file_name_affects_the_ranking_at_once(client, index_pdf, search_pages):
    await index_pdf("a.pdf", "The deposit is 900.")
    file = await index_pdf("b.pdf", "The deposit is 900.")
    assert (await search_pages("deposit Huber"))[0] == ("a.pdf", 1)

    await client.patch_json(f"/files/{file['id']}", name="huber.pdf")

    assert (await search_pages("deposit Huber"))[0] == ("huber.pdf", 1)


async def test_files_of_other_users_are_not_found(other_client, index_pdf):
    await index_pdf("deposit.pdf", "The deposit is 900.")

    assert (await other_client.get_json("/search", query="deposit"))["items"] == []


async def test_folder_of_another_user_is_not_found(client, other_client):
    params = {"query": "deposit", "folderId": client.root_folder_id}

    assert_error(await other_client.get("/search", params=params), 404, "not_found")


@pytest.mark.parametrize("query", ["a" * 501, "a\x00b"])
async def test_invalid_query_is_rejected(client, query):
    assert_error(await client.get("/search", params={"query": query}), 422, "invalid_request")
