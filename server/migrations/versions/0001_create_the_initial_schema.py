"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("email", name=op.f("uq_account_email")),
    )
    op.create_table(
        "event_count",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("install_id", sa.Uuid(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("day", "name", "install_id", name=op.f("pk_event_count")),
    )
    op.create_index(op.f("ix_event_count_expires_at"), "event_count", ["expires_at"], unique=False)
    op.create_table(
        "sign_in_code",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=True),
        sa.Column("is_delivery_pending", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_code")),
        sa.UniqueConstraint("email", name=op.f("uq_sign_in_code_email")),
    )
    op.create_table(
        "device_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("fk_device_session_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_session")),
    )
    op.create_index(op.f("ix_device_session_account_id"), "device_session", ["account_id"], unique=False)
    op.create_table(
        "lost_access",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("moved_to_member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("fk_lost_access_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "member_id", name=op.f("pk_lost_access")),
    )
    op.create_table(
        "member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=False),
        sa.Column("linked_account_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["linked_account_id"], ["account.id"], name=op.f("fk_member_linked_account_id")),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["account.id"], name=op.f("fk_member_organizer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member")),
        sa.UniqueConstraint("linked_account_id", name=op.f("uq_member_linked_account_id")),
    )
    op.create_index(op.f("ix_member_organizer_id"), "member", ["organizer_id"], unique=False)
    op.create_table(
        "invite",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], name=op.f("fk_invite_member_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_invite")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invite_code_hash")),
    )
    op.create_table(
        "nudge_cooldown",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("fk_nudge_cooldown_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "kind", name=op.f("pk_nudge_cooldown")),
    )
    op.create_table(
        "record",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "MEMBER",
                "DAILY_LOG",
                "REPORT",
                "MARKER",
                "CHAT_MESSAGE",
                "NUDGE",
                name="recordtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=True),
        sa.Column("payload", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("moved_to_member_id", sa.Uuid(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("(deleted_at IS NULL) <> (payload IS NULL)", name=op.f("ck_record_payload_or_deleted_at")),
        sa.ForeignKeyConstraint(["creator_id"], ["account.id"], name=op.f("fk_record_creator_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], name=op.f("fk_record_member_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", "member_id", name=op.f("pk_record")),
    )
    op.create_index(op.f("ix_record_creator_id"), "record", ["creator_id"], unique=False)
    op.create_index("ix_record_member_id_version", "record", ["member_id", "version"], unique=True)
    op.create_index(
        "ix_record_report_id", "record", ["report_id"], unique=False, postgresql_where=sa.text("report_id IS NOT NULL")
    )


def downgrade() -> None:
    op.drop_index("ix_record_report_id", table_name="record", postgresql_where=sa.text("report_id IS NOT NULL"))
    op.drop_index("ix_record_member_id_version", table_name="record")
    op.drop_index(op.f("ix_record_creator_id"), table_name="record")
    op.drop_table("record")
    op.drop_table("nudge_cooldown")
    op.drop_table("invite")
    op.drop_index(op.f("ix_member_organizer_id"), table_name="member")
    op.drop_table("member")
    op.drop_table("lost_access")
    op.drop_index(op.f("ix_device_session_account_id"), table_name="device_session")
    op.drop_table("device_session")
    op.drop_table("sign_in_code")
    op.drop_index(op.f("ix_event_count_expires_at"), table_name="event_count")
    op.drop_table("event_count")
    op.drop_table("account")
