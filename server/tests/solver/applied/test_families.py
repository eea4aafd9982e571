import pytest

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("What is 15% of 80?", "$12$"),
        ("Work out 17.5 per cent of 240 kg", "$42$ kg"),
        ("Find 33 1/3% of 90", "$30$"),
        ("12% of what number is $4.50?", r"$\$37.50$"),
        ("What percent of 56 is 14?", r"$25\%$"),
        ("Express 18 out of 25 as a percentage", r"$72\%$"),
        ("一個數的20%是15，這個數是多少？", "$75$"),
        ("15占60的百分之几", r"$25\%$"),
        ("Increase £80 by 15%", "$£92$"),
        ("80 decreased by 15%", "$68$"),
        ("比80多25%的数是多少？", "$100$"),
        ("Find the percentage change from 50 to 35", r"$30\%$ decrease"),
        ("Write 5 1/3% as a fraction", r"$\frac{4}{75}$"),
        ("Convert each percent to a decimal: 250%", "$2.5$"),
        ("Convert each fraction to a percent: 5/12", r"$41\frac{2}{3}\%$"),
        ("Write 3/7 as a percentage to 1 decimal place", r"$42\frac{6}{7}\% \approx 42.9\%$"),
        ("把0.375化成百分数", r"$37.5\%$"),
        ("Simplify 12:18:30", "$2 : 3 : 5$"),
        ("Simplify the ratio 50 cm : 2 m", "$1 : 4$"),
        ("化简比 0.6:0.15", "$4 : 1$"),
        ("Write the ratio 30 inches to 1 foot as a fraction", r"$\frac{5}{2}$"),
        ("求 12:16 的比值", r"$\frac{3}{4}$"),
        ("Divide 180 in the ratio 2 : 3 : 4", "$40$, $60$, $80$"),
        ("Find the unit rate: $90 for 8 hours", r"$\$11.25$/h"),
        ("Write the rate as a fraction: 100 miles in 6 hours", r"$\frac{50}{3}$ mi/h"),
        ("Find the mean of -3, 5, -8, 2", "$-1$"),
        ("Find the mean of 1, 2, 4", r"$\frac{7}{3} \approx 2.33$"),
        ("Find the mean of these 5 values: 1, 2, 3, 4, 10", "$4$"),
        ("Find the median of 9, 2, 5, 4", "$4.5$"),
        ("Find the mode of 1, 1, 2, 2, 3", "$1$, $2$"),
        ("Find the mode of 1, 2, 3", "none (no value repeats)"),
        ("求 4、4、6、9 的眾數與全距", "mode $4$, range $5$"),
    ],
)
def test_final_answer(text, expected):
    assert solve_question(text, Locale.EN).final_answer == expected


@pytest.mark.parametrize(
    "text",
    [
        "80 is 15% more than what number?",
        "80 plus 15%",
        "What is 15% of 20% of 80?",
        "What percent of 0 is 5?",
        "Decrease 80 by 150%",
        "Find the percentage increase from 50 to 40",
        "Express 30 cm as a percentage of 2 m",
        "Write 35% as a fraction and a decimal",
        "80比100少百分之几",
        "Simplify the ratio 3 kg : 5 cm",
        "Simplify the ratio 0 : 5",
        "Simplify 12:18, 4:6",
        "Find the unit rate: 5 kg for $10",
        "Find the mean of 3 scores: 7, 8, 9",
        "Find the mean of 1 to 10",
        "Find the mean of 1, 2, 3 and of 4, 5, 6",
        "Find the median: 1, 2, 3; 4, 5, 6",
        "The mean of 3, 5 and 7 is 5",
        "Find the mean of 2 m, 50 cm",
        "Find the mode of 1, 1, 2, 2",
        "Find the range of y = x^2",
    ],
)
def test_other_task_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        solve_question(text, Locale.EN)


def test_named_proportion_method_is_shown():
    steps = solve_question("Solve using proportions. What is 65% of 180?", Locale.EN).steps

    assert steps[0].formula == r"\frac{x}{180} = \frac{65}{100}"


def test_frequency_table_highlights_the_mode():
    table = solve_question("Find the mode of 5, 2, 5", Locale.EN).steps[0].visual

    assert table.spec["rows"] == [{"cells": ["2", "1"]}, {"cells": ["5", "2"], "highlighted": True}]


def test_amount_beyond_the_diagram_limits_is_solved_without_a_diagram():
    explanation = solve_question("What is 5% of 80,000,000?", Locale.EN)

    assert (explanation.final_answer, explanation.steps[-1].visual) == ("$4000000$", None)
