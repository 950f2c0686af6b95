import asyncio

import pytest
from typer.testing import CliRunner

from dev.account_pages import submit_form
from kastl.auth import commands
from tests.auth.browser import find_link
from tests.auth.flows import EMAIL, add_totp, lock_password, send_login


@pytest.fixture
def run_command(context, monkeypatch):
    monkeypatch.setattr("kastl.context.load_settings", lambda: context.settings)
    monkeypatch.setattr("kastl.context.TaskQueue", lambda _broker_url: context.task_queue)

    async def run_command(arguments, input_text=None):
        return await asyncio.to_thread(
            CliRunner().invoke, commands.users_cli, arguments, input=input_text
        )

    return run_command


async def test_created_user_chooses_password_through_invitation(
    run_command, receive_mails, anonymous_client, password
):
    await run_command(f"create {EMAIL}")
    [mail] = await receive_mails()

    await submit_form(anonymous_client, find_link(mail), new_password=password)

    assert (await send_login(anonymous_client, password)).status_code == 200


async def test_create_without_invitation_prompts_for_password(
    run_command, anonymous_client, password
):
    await run_command(f"create {EMAIL} --no-invite", f"{password}\n{password}\n")

    assert (await send_login(anonymous_client, password)).status_code == 200


async def test_set_quota_changes_quota(run_command, client):
    await run_command(f"set-quota {EMAIL} 200")

    assert (await client.get_json("/me"))["storageQuotaBytes"] == 200 * 10**9


async def test_unlock_ends_lockout(run_command, user, anonymous_client, password):
    await lock_password(anonymous_client)

    await run_command(f"unlock {EMAIL}")

    assert (await send_login(anonymous_client, password)).status_code == 200


@pytest.mark.parametrize(("option", "expected"), [("", True), ("--reset-two-factor", False)])
async def test_unlock_resets_two_factor_only_on_request(
    run_command, context, user, client, option, expected
):
    await add_totp(context, user)

    await run_command(f"unlock {EMAIL} {option}")

    assert (await client.get_json("/me"))["twoFactorEnabled"] is expected


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (f"create {EMAIL.upper()}", "already exists"),
        ("create office", "not a valid address"),
        ("unlock unknown@example.com", "no user has"),
    ],
)
async def test_invalid_argument_is_explained(run_command, user, arguments, expected_message):
    result = await run_command(arguments)

    assert result.exit_code == 2
    assert expected_message in result.output
