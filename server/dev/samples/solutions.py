from dataclasses import dataclass

from dev.samples.common import SAMPLE_NOTICES, SampleBuilders, parse_last_message
from stepwell.locales import Locale
from stepwell.providers.language_model import CompletionRequest
from stepwell.questions.model_prompt import ModelSolution, ModelStep
from stepwell.steps import Visual
from stepwell.visuals import GraphPoint, GraphSpec, PolynomialCurve, Range, build_visual

INVALID_VISUAL_MARKER = "[invalid visual]"
INVALID_VISUAL = Visual(kind="graph", spec={"xRange": "wide"})


@dataclass(frozen=True)
class SampleText:
    force_title: str
    force_body: str
    law_title: str
    law_body: str
    graph_alt: str
    answer_label: str


SAMPLE_TEXTS = {
    Locale.EN: SampleText(
        force_title="Sample: find the force down the slope",
        force_body=r"A 2 kg block is on a 30° slope. Take $g = 9.8\ \text{m/s}^2$.",
        law_title="Sample: use Newton’s second law",
        law_body="Divide the force by the mass. The speed grows by this much each second.",
        graph_alt="Speed against time: a straight line through the origin and (2, 9.8).",
        answer_label="Sample:",
    ),
    Locale.ZH_HANS: SampleText(
        force_title="示例：求沿斜面向下的力",
        force_body=r"2 kg 的物块在 30° 的斜面上。取 $g = 9.8\ \text{m/s}^2$。",
        law_title="示例：运用牛顿第二定律",
        law_body="用力除以质量，得到每秒增加的速度。",
        graph_alt="速度与时间的图象：一条经过原点和 (2, 9.8) 的直线。",
        answer_label="示例：",
    ),
    Locale.ZH_HANT: SampleText(
        force_title="範例：求沿斜面向下的力",
        force_body=r"2 kg 的木塊在 30° 的斜面上。取 $g = 9.8\ \text{m/s}^2$。",
        law_title="範例：運用牛頓第二運動定律",
        law_body="用力除以質量，得到每秒增加的速度。",
        graph_alt="速度與時間的圖形：一條通過原點和 (2, 9.8) 的直線。",
        answer_label="範例：",
    ),
}


def build_solution(request: CompletionRequest) -> ModelSolution:
    text = SAMPLE_TEXTS[request.locale]
    has_invalid_visual = INVALID_VISUAL_MARKER in parse_last_message(request)["question"]
    graph = GraphSpec(
        alt=text.graph_alt,
        x_range=Range(min=0, max=4),
        y_range=Range(min=0, max=20),
        x_label="t",
        y_label="v",
        curves=[PolynomialCurve(coefficients=[4.9, 0])],
        points=[GraphPoint(position=(2, 9.8), label="(2, 9.8)", highlighted=True)],
    )
    return ModelSolution(
        steps=[
            ModelStep(
                title=text.force_title,
                body=text.force_body,
                formula=r"F = mg\,\hl{\sin 30^\circ} = 9.8\ \text{N}",
                visual=INVALID_VISUAL if has_invalid_visual else None,
            ),
            ModelStep(
                title=text.law_title,
                body=text.law_body,
                formula=r"a = F \div m = \hl{9.8 \div 2}",
                visual=build_visual(graph),
            ),
        ],
        final_answer=text.answer_label + r" $a = 4.9\ \text{m/s}^2$",
        uncertain=True,
        uncertainty_note=SAMPLE_NOTICES[request.locale],
    )


SAMPLE_BUILDERS: SampleBuilders = {ModelSolution: build_solution}
