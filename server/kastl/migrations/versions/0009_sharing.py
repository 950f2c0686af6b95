"""Create the tables of the sharing package."""

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    pass
