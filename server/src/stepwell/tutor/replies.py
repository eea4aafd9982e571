"""Chooses who answers a message: a fixed text, the solver's catalogue or the language model."""

from dataclasses import dataclass

from stepwell.generation.service import generate_output
from stepwell.locales import Locale
from stepwell.moderation.ghostwriting import is_essay_request
from stepwell.moderation.intents import Intent
from stepwell.moderation.self_harm import mentions_self_harm
from stepwell.providers.container import Providers
from stepwell.questions.solver_calls import try_solver_call
from stepwell.solver.claims import find_false_equalities
from stepwell.tutor.chips import answer_chip, parse_chip
from stepwell.tutor.model_prompt import SYSTEM_PROMPT, ModelReply, build_thread_message
from stepwell.tutor.models import ReplySource
from stepwell.tutor.threads import ThreadContext

SUPPORT_TEXTS = {
    Locale.EN: "I’m really glad you told me. That sounds hard, and you don’t have to deal with it "
    "alone.\n\nPlease talk to a **trusted adult** today, such as a parent, teacher or school "
    "counsellor, or call a **local helpline**. If you or someone else is in danger right now, "
    "call your emergency number.\n\nThe homework can wait. You matter more.",
    Locale.ZH_HANS: "谢谢你愿意告诉我。这一定很不好受，你不用一个人扛着。\n\n请今天就找一位"
    "**信任的大人**聊聊，比如家长、老师或学校的心理老师，也可以拨打当地的**心理援助热线**。"
    "如果你或别人现在有危险，请马上拨打急救电话。\n\n作业可以等，你比作业重要得多。",
    Locale.ZH_HANT: "謝謝你願意告訴我。這一定很不好受，你不用一個人承擔。\n\n請今天就找一位"
    "**信任的大人**聊聊，例如家長、老師或學校的輔導老師，也可以撥打當地的**心理諮詢專線**。"
    "如果你或別人現在有危險，請馬上撥打緊急電話。\n\n作業可以等，你比作業重要得多。",
}
REFUSAL_TEXTS = {
    Locale.EN: "I can’t write it for you, because your essay should be in your own words. The "
    "**Essay helper** on Home can give you a plan, an outline or feedback on your draft.",
    Locale.ZH_HANS: "我不能替你写，作文要用你自己的话来完成。首页的**作文助手**可以帮你构思、"
    "列提纲，或者给你的草稿提供反馈。",
    Locale.ZH_HANT: "我不能替你寫，作文要用你自己的話來完成。首頁的**作文小幫手**可以幫你構思、"
    "列大綱，或是給你的草稿一些回饋。",
}


@dataclass(frozen=True)
class Reply:
    text: str
    source: ReplySource
    uncertain: bool = False


async def build_reply(
    providers: Providers, context: ThreadContext, text: str, locale: Locale
) -> Reply:
    fixed_replies = {
        Intent.SELF_HARM: Reply(SUPPORT_TEXTS[locale], ReplySource.SUPPORT),
        Intent.GHOSTWRITING: Reply(REFUSAL_TEXTS[locale], ReplySource.REFUSAL),
    }
    if mentions_self_harm(text):
        return fixed_replies[Intent.SELF_HARM]
    if is_essay_request(text):
        return fixed_replies[Intent.GHOSTWRITING]
    chip = parse_chip(text)
    if chip and (answer := await answer_chip(providers.solver_pool, chip, context, locale)):
        return Reply(answer, ReplySource.SOLVER)

    output = await generate_output(
        providers.language_model,
        ModelReply,
        system_prompt=SYSTEM_PROMPT,
        messages=[build_thread_message(context, text)],
        locale=locale,
    )
    if output.intent in fixed_replies:
        return fixed_replies[output.intent]
    false_equalities = await try_solver_call(
        providers.solver_pool, find_false_equalities, output.text.replace(r"\hl{", "{")
    )
    return Reply(output.text, ReplySource.MODEL, output.uncertain or bool(false_equalities))
