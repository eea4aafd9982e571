"""Past papers for the sample login and for screenshots."""

from collections import Counter
from datetime import datetime, timedelta
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.bank.schemas import PracticeItem
from stepwell.curriculum import TopicId
from stepwell.papers.schemas import PaperAnswer, PaperCreate, PaperRead, PaperSubmission, TopicScore
from stepwell.papers.service import insert_paper, read_paper
from stepwell.papers.submissions import submit_paper

QUESTION_COUNT = 10
DURATION_MINUTES = 15
# A wrong answer takes longer, so a paper with a low score reaches its deadline.
ANSWER_MINUTES = {True: 1, False: 2}


async def add_sample_paper(
    db_session: AsyncSession,
    user: User,
    topic_ids: list[TopicId],
    correct_count: int | None,
    started_at: datetime,
) -> None:
    """Store a paper without using quota. It stays unsubmitted if `correct_count` is None."""
    request = PaperCreate(
        id=uuid4(),
        topic_ids=topic_ids,
        question_count=QUESTION_COUNT,
        duration_min=DURATION_MINUTES,
    )
    await insert_paper(db_session, user, request, started_at)
    if correct_count is not None:
        paper = await read_paper(db_session, user.id, request.id, started_at)
        submission = build_submission(paper, correct_count)
        await submit_paper(db_session, user.id, submission, submission.submitted_at)


def build_submission(paper: PaperRead, correct_count: int) -> PaperSubmission:
    answers = [
        build_answer(item, correct=index < correct_count) for index, item in enumerate(paper.items)
    ]
    used_minutes = sum(ANSWER_MINUTES[answer.correct] for answer in answers)
    correct_counts = Counter(item.topic_id for item in paper.items[:correct_count])
    return PaperSubmission(
        paper_id=paper.id,
        submitted_at=paper.started_at + timedelta(minutes=used_minutes),
        answers=answers,
        score_by_topic=[
            TopicScore(topic_id=topic_id, correct=correct_counts[topic_id], total=total)
            for topic_id, total in Counter(item.topic_id for item in paper.items).items()
        ],
    )


def build_answer(item: PracticeItem, *, correct: bool) -> PaperAnswer:
    wrong_choice = "B" if item.answer_key == "A" else "A"
    wrong_answer = wrong_choice if item.choices else "987"
    return PaperAnswer(
        item_id=item.id, answer=item.answer_key if correct else wrong_answer, correct=correct
    )
