"""Create the tables of the drive package."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "blob_deletions",
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("resource_id"),
    )
    op.create_table(
        "drive_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("restore_parent_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("folder", "file", name="itemkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("name_key", sa.String(), nullable=False),
        sa.Column("sort_key", sa.String(collation="C"), nullable=False),
        sa.Column("starred", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("modified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trashed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_hub", sa.Boolean(), nullable=False),
        sa.Column("child_count", sa.Integer(), nullable=False),
        sa.Column("content_version", sa.BigInteger(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=True),
        sa.Column("wrapped_key", sa.LargeBinary(), nullable=False),
        sa.Column("mime_type", sa.String(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("has_thumbnail", sa.Boolean(), nullable=False),
        sa.Column(
            "ocr_state",
            sa.Enum(
                "none", "pending", "done", "failed", name="ocrstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "index_state",
            sa.Enum("pending", "done", "skipped", name="indexstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "preview_state",
            sa.Enum(
                "pending",
                "pdf",
                "image",
                "unavailable",
                name="previewstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "skip_reason",
            sa.Enum(
                "unsupported_type",
                "empty",
                "password_protected",
                "corrupted",
                "too_large",
                "too_many_pages",
                "too_many_pixels",
                "timeout",
                "conversion_failed",
                "ocr_failed",
                "processing_failed",
                name="skipreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"],
            ["drive_items.id"],
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_drive_items_by_date",
        "drive_items",
        ["parent_id", "kind", "modified_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_drive_items_by_name",
        "drive_items",
        ["parent_id", "kind", "sort_key", "id"],
        unique=False,
    )
    op.create_index(
        "ix_drive_items_by_size",
        "drive_items",
        ["parent_id", "kind", "size_bytes", "sort_key", "id"],
        unique=False,
    )
    op.create_index(
        "ix_drive_items_pending",
        "drive_items",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("index_state = 'pending'"),
    )
    op.create_index(
        "ix_drive_items_starred",
        "drive_items",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("starred"),
    )
    op.create_index(
        "ix_drive_items_trash",
        "drive_items",
        ["user_id", "trashed_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.create_index(
        "ix_drive_items_unique_name", "drive_items", ["parent_id", "name_key"], unique=True
    )
    op.create_index("ix_drive_items_upload", "drive_items", ["user_id", "upload_id"], unique=True)
    op.execute(
        """
        CREATE FUNCTION create_root_folder() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO drive_items (
                id, user_id, kind, name, name_key, sort_key, starred, created_at, modified_at,
                is_hub, child_count, content_version, wrapped_key, mime_type, size_bytes,
                has_thumbnail, ocr_state, index_state, preview_state
            ) VALUES (
                NEW.root_folder_id, NEW.id, 'folder', 'Drive', '', '', false, now(), now(),
                false, 0, 0, '', '', 0, false, 'none', 'skipped', 'unavailable'
            );
            RETURN NEW;
        END $$;
        CREATE TRIGGER create_root_folder AFTER INSERT ON users
            FOR EACH ROW EXECUTE FUNCTION create_root_folder();
        """
    )
