from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.questions.models import Question
from stepwell.reports.models import Report, ReportReason, ReportTargetKind


async def list_reports(
    db_session: AsyncSession,
    target_kind: ReportTargetKind | None,
    reason: ReportReason | None,
    limit: int,
) -> Sequence[Report]:
    """Return the newest reports, except those on a question that is waiting to be purged."""
    query = select(Report).outerjoin(Question).where(col(Question.deleted_at).is_(None))
    if target_kind is not None:
        query = query.where(Report.target_kind == target_kind)
    if reason is not None:
        query = query.where(Report.reason == reason)
    result = await db_session.exec(query.order_by(col(Report.created_at).desc()).limit(limit))
    return result.all()
