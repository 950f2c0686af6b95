"""Create the tables of the hubs package."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "hubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "indexing",
                "ready",
                "failed",
                "stale",
                name="hubstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("indexed_version", sa.BigInteger(), nullable=False),
        sa.Column("total_file_count", sa.Integer(), nullable=False),
        sa.Column("indexed_file_count", sa.Integer(), nullable=False),
        sa.Column("skipped_file_count", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["drive_items.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_hubs_user_id"), "hubs", ["user_id"], unique=False)
