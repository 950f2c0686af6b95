"""The operator's `kastl users` commands."""

import typer

users_cli = typer.Typer(help="Manage user accounts.", no_args_is_help=True)
