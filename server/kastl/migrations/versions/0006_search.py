"""Create the tables of the search package."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "index_shards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("format_version", sa.Integer(), nullable=True),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_index_shards_user_id"), "index_shards", ["user_id"], unique=False)
    op.create_table(
        "index_entries",
        sa.Column("shard_id", sa.Uuid(), nullable=False),
        sa.Column("file_index", sa.Integer(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["file_id"], ["drive_items.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["shard_id"], ["index_shards.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("shard_id", "file_index"),
        sa.UniqueConstraint("file_id"),
    )
