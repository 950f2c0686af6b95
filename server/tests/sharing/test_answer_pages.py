import pytest
from sqlmodel import select

from kastl.accounts.service import unwrap_user_key
from kastl.chats.models import MessageState
from kastl.sharing.models import ShareLink
from kastl.sharing.snapshots import decrypt_stored_snapshot
from tests.sharing.answers import QUESTION, SNIPPET, create_answer


@pytest.fixture
async def answer(context, user, file):
    return await create_answer(context, user, "It ends in **June** [1].", cited_file=file)


@pytest.fixture
async def answer_url(create_link, answer):
    return (await create_link("answer", answer.id))["url"]


@pytest.fixture
def render_answer(context, user, anonymous_client, create_link):
    async def render_answer(text, **options):
        link = await create_link("answer", (await create_answer(context, user, text, **options)).id)
        return (await anonymous_client.get(link["url"])).raise_for_status().text

    return render_answer


async def test_page_shows_question_answer_and_citation(anonymous_client, answer_url):
    page = await anonymous_client.get(answer_url)
    for expected in (
        QUESTION,
        "It ends in <strong>June</strong>\u00a0<a",
        "Lease.txt",
        "Page 7",
        SNIPPET,
    ):
        assert expected in page.text


async def test_link_grants_no_access_to_the_cited_file(anonymous_client, answer_url, file):
    assert (await anonymous_client.get(f"{answer_url}/{file['id']}/download")).status_code == 404


async def test_regenerating_does_not_change_the_page(client, anonymous_client, answer, answer_url):
    original_page = await anonymous_client.get(answer_url)
    await client.post_json(f"/messages/{answer.id}/regenerate")
    assert (await anonymous_client.get(answer_url)).text == original_page.text


async def test_deleting_the_chat_revokes_the_link(client, anonymous_client, answer, answer_url):
    await client.delete(f"/chats/{answer.chat_id}")
    assert (await anonymous_client.get(answer_url)).status_code == 404


async def test_purging_the_cited_file_erases_its_snippet(
    client, anonymous_client, answer_url, file
):
    await client.delete(f"/files/{file['id']}")
    await client.delete(f"/trash/{file['id']}")
    page = await anonymous_client.get(answer_url)
    assert "Lease.txt" in page.text
    assert SNIPPET not in page.text


async def test_user_key_alone_does_not_reveal_a_snippet(context, session, user, answer_url):
    link = (await session.exec(select(ShareLink))).one()
    assert SNIPPET not in repr(decrypt_stored_snapshot(unwrap_user_key(context, user), link))


async def test_stopped_answer_is_marked_as_incomplete(render_answer):
    assert "before it was complete" in await render_answer("It ends", state=MessageState.STOPPED)


@pytest.mark.parametrize(
    ("text", "forbidden_markup"),
    [
        ("<script>alert(1)</script>", "<script"),
        ("`<script>`\n\n```\n<script>\n```\n\n| <script> |\n|-|", "<script"),
        ("[Open](javascript:alert(1))", 'href="javascript'),
        ("![Chart](https://example.com/chart.png)", 'src="https:'),
    ],
)
async def test_answer_cannot_execute_or_load_anything(render_answer, text, forbidden_markup):
    assert forbidden_markup not in await render_answer(text, question=text)
