"""Print the current one-time code of each account of dev/accounts.json that has 2FA."""

import typer
from pyotp import TOTP

from dev.seed.accounts import load_dev_accounts


def print_one_time_codes() -> None:
    for account in load_dev_accounts():
        if account.totp_secret is not None:
            typer.echo(f"{account.email}: {TOTP(account.totp_secret).now()}")


if __name__ == "__main__":
    print_one_time_codes()
