"""Create the tables of the hubs package."""

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    pass
