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
        "provider_grants",
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("code_challenge", sa.String(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="providername", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_provider_grants")),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key_hash", sa.String(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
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
        postgresql_where=sa.text("deletion_requested_at IS NULL AND is_email_verified"),
    )
    op.create_table(
        "ai_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("set_id", sa.Uuid(), nullable=False),
        sa.Column("item_index", sa.Integer(), nullable=False),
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
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ai_items")),
        sa.UniqueConstraint(
            "user_id", "set_id", "item_index", name=op.f("uq_ai_items_user_id_set_id_item_index")
        ),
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
        "essay_results",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("refusal_id", sa.Uuid(), nullable=True),
        sa.Column(
            "mode",
            sa.Enum("plan", "outline", "feedback", name="essaymode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("prompt", sa.String(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_essay_results_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_essay_results")),
    )
    op.create_index(
        op.f("ix_essay_results_user_id_refusal_id"),
        "essay_results",
        ["user_id", "refusal_id"],
        unique=False,
    )
    op.create_table(
        "message_reservations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("charge_date", sa.Date(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_message_reservations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_message_reservations")),
    )
    op.create_table(
        "papers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("topic_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "inProgress",
                "submitted",
                "expired",
                name="paperstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("score_by_topic", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_papers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_papers")),
    )
    op.create_index(
        op.f("ix_papers_state_deadline_at"), "papers", ["state", "deadline_at"], unique=False
    )
    op.create_table(
        "plan_tasks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Integer(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "review", "practice", "paper", name="plantaskkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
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
            nullable=True,
        ),
        sa.Column("est_min", sa.Integer(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plan_tasks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_plan_tasks")),
    )
    op.create_table(
        "practice_attempts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("answer", sa.String(), nullable=False),
        sa.Column("correct", sa.Boolean(), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("set_id", sa.Uuid(), nullable=True),
        sa.Column("paper_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_practice_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_practice_attempts")),
    )
    op.create_index(
        op.f("ix_practice_attempts_user_id_item_id_answered_at"),
        "practice_attempts",
        ["user_id", "item_id", "answered_at"],
        unique=False,
    )
    op.create_table(
        "provider_identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="providername", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_provider_identities_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_provider_identities")),
    )
    op.create_index(
        op.f("ix_provider_identities_user_id"), "provider_identities", ["user_id"], unique=False
    )
    op.create_table(
        "quests",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "scan1",
                "practice5",
                "review10",
                "paper1",
                name="questkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("activity_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("completed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "local_date", "kind", name=op.f("pk_quests")),
    )
    op.create_table(
        "record_changes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "collection",
            sa.Enum(
                "questions", "cards", "papers", name="collection", native_enum=False, length=40
            ),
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
        "review_cards",
        sa.Column("ease", sa.Float(), nullable=False),
        sa.Column("interval_days", sa.Float(), nullable=False),
        sa.Column("repetitions", sa.Integer(), nullable=False),
        sa.Column("lapses", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("front", sa.String(), nullable=False),
        sa.Column("back", sa.String(), nullable=False),
        sa.Column("source_question_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_review_id", sa.Uuid(), nullable=True),
        sa.Column("last_reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_cards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_review_cards")),
    )
    op.create_index(
        op.f("ix_review_cards_user_id_due_at"), "review_cards", ["user_id", "due_at"], unique=False
    )
    op.create_table(
        "scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("crop_rect", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("ocr_text", sa.String(), nullable=False),
        sa.Column("ocr_confidence", sa.Float(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_scans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
    )
    op.create_index(op.f("ix_scans_user_id"), "scans", ["user_id"], unique=False)
    op.create_table(
        "store_orders",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "grace",
                "cancelled",
                "expired",
                "refunded",
                name="orderstatus",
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
        sa.Column("last_event_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_store_orders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_orders")),
    )
    op.create_index(op.f("ix_store_orders_user_id"), "store_orders", ["user_id"], unique=False)
    op.create_table(
        "streaks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("latest_length", sa.Integer(), nullable=False),
        sa.Column("best_length", sa.Integer(), nullable=False),
        sa.Column("recent_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_streaks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_streaks")),
    )
    op.create_table(
        "study_plans",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("topic_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("daily_minutes", sa.Integer(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("review_days", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_study_plans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_study_plans")),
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
    op.create_table(
        "topic_mastery",
        sa.Column("user_id", sa.Uuid(), nullable=False),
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
        sa.Column("mastery", sa.Float(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_topic_mastery_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "topic_id", name=op.f("pk_topic_mastery")),
    )
    op.create_table(
        "card_reviews",
        sa.Column("ease", sa.Float(), nullable=False),
        sa.Column("interval_days", sa.Float(), nullable=False),
        sa.Column("repetitions", sa.Integer(), nullable=False),
        sa.Column("lapses", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column(
            "grade",
            sa.Enum("again", "hard", "good", "easy", name="grade", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "card_id"],
            ["review_cards.user_id", "review_cards.id"],
            name=op.f("fk_card_reviews_user_id_card_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_card_reviews_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_card_reviews")),
    )
    op.create_index(
        op.f("ix_card_reviews_user_id_card_id_reviewed_at"),
        "card_reviews",
        ["user_id", "card_id", "reviewed_at"],
        unique=False,
    )
    op.create_table(
        "paper_contents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("paper_id", sa.Uuid(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "paper_id"],
            ["papers.user_id", "papers.id"],
            name=op.f("fk_paper_contents_user_id_paper_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_paper_contents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "paper_id", name=op.f("pk_paper_contents")),
    )
    op.create_table(
        "questions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scan_id", sa.Uuid(), nullable=True),
        sa.Column("final_text", sa.String(), nullable=False),
        sa.Column("rich_text", sa.String(), nullable=False),
        sa.Column(
            "subject",
            sa.Enum(
                "math",
                "physics",
                "chemistry",
                "biology",
                "languages",
                "humanities",
                "other",
                name="subject",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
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
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("charge_date", sa.Date(), nullable=True),
        sa.Column("is_charge_final", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["scan_id"], ["scans.id"], name=op.f("fk_questions_scan_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_questions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_questions")),
    )
    op.create_index(
        "ix_questions_deleted_at",
        "questions",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_questions_scan_id"), "questions", ["scan_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_kind",
            sa.Enum(
                "solution",
                "tutorReply",
                "essayResult",
                "practiceItem",
                name="reporttargetkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "wrong",
                "unclear",
                "inappropriate",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("content", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "question_id"],
            ["questions.user_id", "questions.id"],
            name=op.f("fk_reports_user_id_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "target_kind", "target_id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_created_at"), "reports", ["created_at"], unique=False)
    op.create_table(
        "solutions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "ready", "failed", name="solutionstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum("timeout", "error", name="failurereason", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("explanation", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("uncertain", sa.Boolean(), nullable=False),
        sa.Column("model_version", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "question_id"],
            ["questions.user_id", "questions.id"],
            name=op.f("fk_solutions_user_id_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_solutions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "question_id", name=op.f("pk_solutions")),
    )
    op.create_index(
        "ix_solutions_pending",
        "solutions",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_table(
        "tutor_exchanges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("step_index", sa.Integer(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("reply_id", sa.Uuid(), nullable=False),
        sa.Column("reply_text", sa.String(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "solver",
                "model",
                "refusal",
                "support",
                name="replysource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("uncertain", sa.Boolean(), nullable=False),
        sa.Column("remaining_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "question_id"],
            ["questions.user_id", "questions.id"],
            name=op.f("fk_tutor_exchanges_user_id_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tutor_exchanges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_tutor_exchanges")),
        sa.UniqueConstraint("reply_id", name=op.f("uq_tutor_exchanges_reply_id")),
    )
    op.create_index(
        "ix_tutor_exchanges_thread",
        "tutor_exchanges",
        ["user_id", "question_id", "step_index", "sequence"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index("ix_tutor_exchanges_thread", table_name="tutor_exchanges")
    op.drop_table("tutor_exchanges")
    op.drop_index(
        "ix_solutions_pending",
        table_name="solutions",
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.drop_table("solutions")
    op.drop_index(op.f("ix_reports_created_at"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_questions_scan_id"), table_name="questions")
    op.drop_index(
        "ix_questions_deleted_at",
        table_name="questions",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_table("questions")
    op.drop_table("paper_contents")
    op.drop_index(op.f("ix_card_reviews_user_id_card_id_reviewed_at"), table_name="card_reviews")
    op.drop_table("card_reviews")
    op.drop_table("topic_mastery")
    op.drop_table("sync_receipts")
    op.drop_table("study_plans")
    op.drop_table("streaks")
    op.drop_index(op.f("ix_store_orders_user_id"), table_name="store_orders")
    op.drop_table("store_orders")
    op.drop_index(op.f("ix_scans_user_id"), table_name="scans")
    op.drop_table("scans")
    op.drop_index(op.f("ix_review_cards_user_id_due_at"), table_name="review_cards")
    op.drop_table("review_cards")
    op.drop_table("record_changes")
    op.drop_table("quests")
    op.drop_index(op.f("ix_provider_identities_user_id"), table_name="provider_identities")
    op.drop_table("provider_identities")
    op.drop_index(
        op.f("ix_practice_attempts_user_id_item_id_answered_at"), table_name="practice_attempts"
    )
    op.drop_table("practice_attempts")
    op.drop_table("plan_tasks")
    op.drop_index(op.f("ix_papers_state_deadline_at"), table_name="papers")
    op.drop_table("papers")
    op.drop_table("message_reservations")
    op.drop_index(op.f("ix_essay_results_user_id_refusal_id"), table_name="essay_results")
    op.drop_table("essay_results")
    op.drop_table("daily_usage")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("ai_items")
    op.drop_index(
        "uq_users_active_email",
        table_name="users",
        postgresql_where=sa.text("deletion_requested_at IS NULL AND is_email_verified"),
    )
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_windows")
    op.drop_table("provider_grants")
    op.drop_index(op.f("ix_bank_items_topic_id"), table_name="bank_items")
    op.drop_table("bank_items")
