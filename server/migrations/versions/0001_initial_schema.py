"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "bank_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic_id",
            sa.Enum(
                "arithmetic",
                "fractions",
                "decimals",
                "percentages",
                "ratio",
                "exponents",
                "radicals",
                "simplifying",
                "substitution",
                "expanding",
                "factoring",
                "rational-expressions",
                "linear-equations",
                "inequalities",
                "simultaneous-equations",
                "quadratic-equations",
                "logarithms",
                "lines",
                "derivatives",
                "integrals",
                "statistics",
                "pythagoras",
                "trigonometry",
                "area-and-perimeter",
                "motion",
                "forces",
                "electricity",
                "moles",
                "concentration",
                name="topicid",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("pattern", sa.String(), nullable=False),
        sa.Column("variant_number", sa.Integer(), nullable=False),
        sa.Column("difficulty", sa.Integer(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("stated_math", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("content_hash", sa.String(), nullable=False),
        sa.Column(
            "verification_method",
            sa.Enum(
                "automatic", "reviewer", name="verificationmethod", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("reviewer_name", sa.String(), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_items")),
    )
    op.create_index(op.f("ix_bank_items_topic_id"), "bank_items", ["topic_id"], unique=False)
    op.create_table(
        "rate_limit_windows",
        sa.Column("key_hash", sa.String(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "zh-Hans", "zh-Hant", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("timezone", sa.String(), nullable=False),
        sa.Column("reminder_time", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pinned_usage_date", sa.Date(), nullable=True),
        sa.Column("pinned_usage_reset_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        "uq_users_active_email",
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("deletion_requested_at IS NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "daily_usage",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("usage_date", sa.Date(), nullable=False),
        sa.Column(
            "quota",
            sa.Enum(
                "scans",
                "tutorMessages",
                "papers",
                "aiSets",
                name="quota",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "usage_date", "quota", name=op.f("pk_daily_usage")),
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "none",
                "active",
                "grace",
                "expired",
                name="entitlementstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "plan",
            sa.Enum(
                "week",
                "month",
                "quarter",
                "year",
                name="subscriptionplan",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("store_order_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlements")),
        sa.UniqueConstraint("store_order_id", name=op.f("uq_entitlements_store_order_id")),
    )
    op.create_table(
        "record_changes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "collection",
            sa.Enum("questions", "cards", name="collection", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_record_changes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "collection", "record_id", name=op.f("pk_record_changes")
        ),
        sa.UniqueConstraint(
            "user_id",
            "collection",
            "version",
            name=op.f("uq_record_changes_user_id_collection_version"),
        ),
    )
    op.create_table(
        "sync_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "entry_id", name=op.f("pk_sync_receipts")),
    )


def downgrade() -> None:
    op.drop_table("sync_receipts")
    op.drop_table("record_changes")
    op.drop_table("entitlements")
    op.drop_table("daily_usage")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        "uq_users_active_email",
        table_name="users",
        postgresql_where=sa.text("deletion_requested_at IS NULL"),
    )
    op.drop_table("users")
    op.drop_table("rate_limit_windows")
    op.drop_index(op.f("ix_bank_items_topic_id"), table_name="bank_items")
    op.drop_table("bank_items")
