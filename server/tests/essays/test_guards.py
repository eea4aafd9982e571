import pytest

from stepwell.essays.guards import find_quote, restrict_comments, restrict_sections
from stepwell.essays.schemas import EssaySection, FeedbackComment
from tests.factories.essays import DRAFT, build_comment


def list_kept_texts(heading, point):
    section = EssaySection(heading=heading, points=[f"{point}{index}" for index in range(9)])
    sections = restrict_sections([section] * 20)
    return [text for section in sections for text in [section.heading, *section.points]]


def test_english_result_is_capped_at_600_words():
    assert len(" ".join(list_kept_texts("Angle", "word " * 22)).split()) == 580


def test_chinese_result_is_capped_at_1000_characters():
    assert len("".join(list_kept_texts("立意", "字" * 35))) == 910


@pytest.mark.parametrize(
    "point",
    ["word " * 26, "字" * 42, "word-" * 100, "Cars pollute. Buses help. Cities must act."],
    ids=["words", "characters", "joined", "sentences"],
)
def test_paragraph_is_removed(point):
    [section] = restrict_sections([EssaySection(heading="Angle", points=[point, "Pick a side"])])

    assert section.points == ["Pick a side"]


def test_markdown_is_removed():
    sections = restrict_sections([EssaySection(heading="## Angle", points=["- **Pick**\na side"])])

    assert sections == [EssaySection(heading="Angle", points=["Pick a side"])]


@pytest.mark.parametrize(
    ("quote", "draft", "expected"),
    [
        ('"i think they\'re bad and cities"', DRAFT, "I think they’re bad, and cities"),
        ("noise. I think", DRAFT, "noise.\nI think"),
        ("汽车很吵,也很脏", "我觉得汽车很吵，也很脏。", "汽车很吵，也很脏"),
        ("Cars fill our roads", DRAFT, None),
        ("Cars fill … with noise", DRAFT, None),
        (".*", DRAFT, None),
    ],
)
def test_find_quote_returns_drafts_own_text(quote, draft, expected):
    assert find_quote(quote, draft) == expected


@pytest.mark.parametrize(
    ("advice", "expected_count"),
    [
        ("Try “Our roads roar with endless traffic every day”.", 0),
        ("Rewrite it as: Our roads roar with endless traffic every day.", 0),
        ("Cars fill our busy streets with deafening noise.", 0),
        ("可以改成：川流不息的汽车让街道终日不得安宁。", 0),
        ("You say 'buses are always late in winter' without a source.", 0),
        ("Link it to the next point with “on the other hand”.", 1),
        ("You say “cars fill our streets with noise”. How loud are they, and who measured it?", 1),
        ("It's a claim that your reader can't check, so add a source.", 1),
    ],
)
def test_advice_is_kept_unless_it_supplies_a_passage(advice, expected_count):
    comment = FeedbackComment(**build_comment(advice=advice))

    assert len(restrict_comments([comment], DRAFT)) == expected_count


def test_long_quote_is_shortened():
    draft = "word " * 100

    [comment] = restrict_comments([FeedbackComment(**build_comment(quote=draft))], draft)

    assert len(comment.quote.split()) == 30
