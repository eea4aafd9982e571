"""Stores the answers and score that a phone computed for a paper."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.errors import InvalidRequestError
from stepwell.papers.models import PaperContent
from stepwell.papers.schemas import PaperState, PaperSubmission
from stepwell.papers.service import get_paper_rows
from stepwell.practice.models import PracticeAttempt
from stepwell.practice.service import record_attempts
from stepwell.sync.changes import record_change
from stepwell.sync.models import Collection


async def submit_paper(
    db_session: AsyncSession, user_id: UUID, submission: PaperSubmission, now: datetime
) -> int:
    """Complete the paper, even if it has expired, and return the number of attempts recorded.

    Of several devices' submissions, the first that is not entirely blank is final. The caller
    holds `lock_user`, as every outbox handler does.
    """
    paper, content = await get_paper_rows(db_session, user_id, submission.paper_id)
    validate_submission(submission, content)
    if any(answer["answer"] for answer in content.answers):
        return 0

    submitted_at = min(max(submission.submitted_at, paper.started_at), paper.deadline_at)
    paper.state = PaperState.SUBMITTED
    paper.submitted_at = submitted_at
    paper.score_by_topic = [score.model_dump(mode="json") for score in submission.score_by_topic]
    content.answers = [answer.model_dump(mode="json") for answer in submission.answers]
    await record_change(db_session, user_id, Collection.PAPERS, paper.id)

    attempts = [
        PracticeAttempt(
            user_id=user_id, paper_id=paper.id, answered_at=min(submitted_at, now), **dict(answer)
        )
        for answer in submission.answers
        if answer.answer
    ]
    await record_attempts(db_session, user_id, attempts)
    return len(attempts)


def validate_submission(submission: PaperSubmission, content: PaperContent) -> None:
    answered_item_ids = [str(answer.item_id) for answer in submission.answers]
    if answered_item_ids != [item["id"] for item in content.items]:
        raise InvalidRequestError(f"answers do not match the items: paper_id={content.paper_id}")

    totals = [(score.topic_id.value, score.total) for score in submission.score_by_topic]
    expected_totals = Counter(str(item["topicId"]) for item in content.items)
    if sorted(totals) != sorted(expected_totals.items()):
        raise InvalidRequestError(
            f"scoreByTopic totals do not match the items: paper_id={content.paper_id}"
        )
