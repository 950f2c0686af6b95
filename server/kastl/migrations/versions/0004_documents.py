"""Create the tables of the documents package."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "documents",
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "extraction",
                "ocr",
                "done",
                "skipped",
                name="processingstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_prioritized", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=True),
        sa.Column("stalls_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["file_id"], ["drive_items.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("file_id"),
    )
    op.create_index(
        "ix_documents_active",
        "documents",
        ["stalls_at"],
        unique=False,
        postgresql_where=sa.text("stalls_at IS NOT NULL"),
    )
