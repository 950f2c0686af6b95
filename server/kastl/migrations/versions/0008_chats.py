"""Create the tables of the chats package."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "chats",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("hub_id", sa.Uuid(), nullable=True),
        sa.Column("encrypted_title", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_chats_by_activity", "chats", ["user_id", "last_message_at", "id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="messagerole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("encrypted_content", sa.LargeBinary(), nullable=False),
        sa.Column("attachment_file_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("deep_think", sa.Boolean(), nullable=False),
        sa.Column("web_search", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "streaming",
                "complete",
                "error",
                "stopped",
                name="messagestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("previous_encrypted_content", sa.LargeBinary(), nullable=True),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "phase",
            sa.Enum(
                "waiting_for_attachment",
                "searching",
                "thinking",
                "calculating",
                "writing",
                name="answerphase",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "error_code",
            sa.Enum(
                "invalid_request",
                "not_found",
                "request_too_large",
                "range_not_satisfiable",
                "rate_limited",
                "internal_error",
                "service_unavailable",
                "server_storage_full",
                "invalid_token",
                "invalid_credentials",
                "two_factor_required",
                "invalid_code",
                "challenge_expired",
                "invalid_passkey",
                "account_deleted",
                "reauthentication_failed",
                "account_locked",
                "invalid_name",
                "name_conflict",
                "invalid_move",
                "folder_too_deep",
                "quota_exceeded",
                "file_too_large",
                "too_many_uploads",
                "upload_conflict",
                "upload_incomplete",
                "invalid_part",
                "digest_mismatch",
                "part_conflict",
                "file_corrupted",
                "preview_pending",
                "preview_unavailable",
                "invalid_image",
                "hub_too_large",
                "hub_not_ready",
                "hub_removed",
                "question_too_long",
                "too_many_attachments",
                "attachment_too_large",
                "attachment_unsupported",
                "attachment_unreadable",
                "attachment_missing",
                "answer_in_progress",
                "answer_not_finished",
                "answer_interrupted",
                "too_many_answers",
                "model_unavailable",
                "model_failed",
                "context_overflow",
                "too_many_links",
                name="errorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_messages_by_position", "messages", ["chat_id", "position"], unique=True)
    op.create_index(
        "ix_messages_streaming",
        "messages",
        ["chat_id"],
        unique=False,
        postgresql_where=sa.text("state = 'streaming'"),
    )
    op.create_table(
        "citations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("file", "web", name="citationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("page", sa.Integer(), nullable=True),
        sa.Column("encrypted_reference", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_excerpt", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["message_id"], ["messages.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_citations_by_number", "citations", ["message_id", "number"], unique=True)
