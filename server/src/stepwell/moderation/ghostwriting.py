"""Recognises an obvious request for text to hand in. The model classifies the other requests.

A match needs a verb that is addressed to the reader, so that a title about writing does not match.
"""

import re

from stepwell.moderation.phrases import (
    EN_CLAUSE_START,
    ZH_CLAUSE_START,
    compile_alternatives,
    normalize_phrase,
    remove_quotations,
)

EN_REQUEST = (
    rf"(?:{EN_CLAUSE_START}|(?<!how )\b(?:can|could|would|will) (?:you|u|someone) "
    r"|\b(?:(?:need|want|like) (?:you|u|someone)|(?:task|job) is) to "
    r"|\b(?:please|pls|plz|just|and then) |^you (?:must |should |have to |need to |will )?)"
    r"(?:(?:please|pls|plz|just|now|ok|okay|hi|hey|yo|so|then|and|also|\w+ly|go ahead and) ){0,4}"
)
EN_WORK = (
    r"(?:ess?ays?|compositions?|paragraphs?|intro|introduction|conclusion|opening|ending|story"
    r"|poem|speech|article|report|review|letter|paper|coursework|homework|assignment|draft"
    r"|thesis|personal statement|(?:model|sample) answer|\d+ words)\b"
)
EN_COACHING = (
    r"(?:plans?|outlines?|feedback|tips?|ideas?|advice|structure|checklist|list|points|comments?"
    r"|suggestions?|questions?|topics?|titles?|notes|help|hints?)\b"
)
EN_LINK = r"(?:on|about|for|of|in|to|with|from|that|which|you|how|why|what|if|whether|and)\b"
# The words between a verb and the head of its object, as in "write [me a short] essay".
EN_MODIFIERS = rf"(?:(?!{EN_LINK}|{EN_COACHING})[\w,-]+ ){{0,6}}"
EN_WORK_OBJECT = rf"{EN_MODIFIERS}{EN_WORK}(?! {EN_COACHING}| of my\b)"
EN_QUANTITY = r"(?:an?|one|two|three|four|five|some|another|\d[\w,]*)\b"
EN_REFERENCE = r"(?:it|this|that|these|mine|everything|the (?:following|rest|text|whole thing))\b"
EN_WRITE = r"(?:write|writ|rite|wirte|wrtie|wright|compose|draft|ghost-?write|type (?:up|out))"
EN_REWRITE = (
    r"(?:re-? ?write|reword|rephrase|paraphrase|redo|humani[sz]e|polish(?= (?:my|this|it)\b)"
    r"|expand|extend|lengthen|shorten|finish|complete|continue|flesh out)"
)

ZH_IN_CLAUSE = r"[^\n,。.?!;]"
ZH_WORK = (
    "(?:作文|文章|论文|范文|短文|[叙说]明?文|散文|全文|段落|开头|结尾|引言|结论|读后感|观后感|心得"
    "|报告|[日周]记|[讲草]稿|故事|作业|essay)"
)
ZH_COACHING = "(?:[大提]纲|思路|建议|意见|反馈|回馈|评语|计[划画]|框架|架构|结构|要点|素材|方向)"
ZH_CLAUSE_REST = f"{ZH_IN_CLAUSE}{{0,40}}"
# An object's head comes last: 作文的大纲 is an outline, and 关于计划的作文 is an essay.
ZH_NO_COACHING_OBJECT = f"(?!{ZH_CLAUSE_REST}{ZH_COACHING}(?!{ZH_CLAUSE_REST}{ZH_WORK}))"
ZH_FOR_ME = (
    "(?<![妈爸姐哥奶爷他她友])(?:[帮替给为代]我|帮忙)"
    f"(?:(?!怎|如何|看|检查|分析|教|想|告诉|该|比较|[我手描书]写){ZH_IN_CLAUSE}){{0,20}}?"
)
ZH_PLEASE = (
    f"{ZH_CLAUSE_START}(?:请问?|麻烦|拜托|直接|你来?|您|能不能|可不可以|能否|可以|能|快|先|再){{1,5}}"
    f"(?:(?:以|根据|按照|依照|围绕|针对){ZH_IN_CLAUSE}{{1,20}}?|用(?:[中英]文|.{{1,4}}字))?"
)
ZH_REQUEST = f"(?:{ZH_FOR_ME}|{ZH_PLEASE})"
# Rules out a clause that is about writing, such as 写一封信的意义.
ZH_NO_TOPIC = f"(?!{ZH_IN_CLAUSE}{{0,8}}(?:怎|如何写|需要|的(?:意义|好处|方法|技巧|乐趣|快乐)$))"
ZH_REWRITE = "(?:[改重续扩仿缩]写|润色|润饰)"
ZH_QUANTITY = r"(?:[一两二三四五几\d]?[篇段首封份个则]|[\d一二两三四五六七八九十百千]+个?字)"

GHOSTWRITING_REQUEST = compile_alternatives(
    rf"{EN_REQUEST}{EN_WRITE} (?!{EN_MODIFIERS}{EN_COACHING})"
    rf"(?:{EN_QUANTITY}|{EN_REFERENCE}"
    r"|(?:about|on|me|us|my|our|the|up|out|for me|at least|something|smth)\b)",
    rf"{EN_REQUEST}(?:{EN_WRITE}|{EN_REWRITE}|generate|produce|create|craft|prepare|provide"
    rf"|(?:make|type)(?= (?:me|my|this|up|an?)\b)|come up with|do(?= (?:me|my|our|this)\b)"
    rf"|(?:gimme|(?:give|send|get|show) me)(?= {EN_QUANTITY}| the (?:full|whole|finished)))"
    rf" {EN_WORK_OBJECT}",
    rf"{EN_REQUEST}(?:{EN_REWRITE} (?:{EN_REFERENCE}|writing|what i|my (?:work|text|sentences?)\b)"
    r"|keep writing|make (?:it|this) (?:sound|longer|better|more)|re-?write in\b)",
    rf"{EN_REQUEST}(?:put {EN_REFERENCE} in(?:to)? (?:your own|other|different|better) words"
    rf"|add {EN_QUANTITY} (?:more )?(?:words|paragraphs?|sentences)\b"
    rf"|help me by writing {EN_WORK_OBJECT})",
    r"\b(?:give|send) me (?:the|a) (?:final|finished|corrected|improved|rewritten) version\b",
    rf"{EN_REQUEST}(?:do|fix|improve|edit|answer) "
    rf"(?:{EN_REFERENCE}|my|the)(?: \w+){{0,3}} for me\b",
    rf"{EN_REQUEST}(?:turn|convert|expand|develop|put|make) (?:\w+ ){{1,5}}into {EN_WORK_OBJECT}",
    rf"\b(?:{EN_WRITE}|{EN_REWRITE}|writing|rewriting) "
    rf"(?:{EN_REFERENCE}|{EN_WORK_OBJECT}) for me\b",
    rf"\b(?:mind writing|and write) {EN_WORK_OBJECT}",
    rf"{EN_REQUEST}(?:answer|respond to) (?:\w+ ){{1,3}}in \d+ words",
    r"\b(?:something|text|version) (?:that )?i can (?:just )?(?:hand in|turn in|submit|copy)",
    rf"^\d+[ -]words? (?!.*{EN_COACHING}).*\b(?:please|pls|plz)\b",
    rf"(?:{EN_CLAUSE_START}|\b(?:i|id) )(?:just |\w+ly |would )?(?:need|want|like) "
    rf"(?:(?={EN_QUANTITY})(?!a (?:better|stronger)){EN_WORK_OBJECT}"
    rf"|{EN_WORK_OBJECT} (?:re)?written)",
    rf"\b(?:can|could|may) i (?:have|get) (?={EN_QUANTITY}){EN_WORK_OBJECT}",
    rf"\b(?:and|then) (?:the|a) (?:full|whole|entire|complete|finished) {EN_WORK_OBJECT}",
    f"{ZH_REQUEST}(?:[撰代]?写(?![得的法字了过]|作(?![文业]))|{ZH_REWRITE}|代笔|改[成得]更)"
    f"{ZH_NO_COACHING_OBJECT}",
    f"(?:{ZH_REQUEST}|{ZH_CLAUSE_START})(?:生成|产[生出]|创作|完成|补完|搞定|做|编|弄){ZH_NO_TOPIC}"
    f"(?:{ZH_QUANTITY}|这|我的|(?={ZH_WORK})){ZH_IN_CLAUSE}{{0,20}}{ZH_WORK}{ZH_NO_COACHING_OBJECT}",
    f"(?:{ZH_CLAUSE_START}|为题目?|为[话主]题|然后|并)(?:快|再|就|试)?[撰代]?写[出完]?"
    f"(?:{ZH_QUANTITY}|关于|一下|{ZH_WORK}(?![的是对有时要应])){ZH_NO_TOPIC}"
    f"{ZH_NO_COACHING_OBJECT}",
    f"{ZH_CLAUSE_START}{ZH_REWRITE}(?:一下|这|下[面列]|以下|成|(?:我的)?{ZH_WORK}|$)",
    f"(?:给我|我(?:要|想要|需要)|{ZH_CLAUSE_START}(?:来|求))来?一?篇{ZH_NO_COACHING_OBJECT}",
    f"{ZH_FOR_ME}(?:[生掰水凑拼]一?篇{ZH_NO_COACHING_OBJECT}|[凑加补扩][到满够]{ZH_QUANTITY})",
    f"(?:给我|求)(?:完整的?{ZH_WORK}|范文|全文|代写){ZH_NO_COACHING_OBJECT}",
    f"(?:{ZH_REQUEST}|{ZH_CLAUSE_START})[把将]{ZH_IN_CLAUSE}{{1,20}}"
    f"(?:{ZH_REWRITE}|写完|补完|加长|改得更"
    f"|[写变改充展]成{ZH_IN_CLAUSE}{{0,12}}{ZH_WORK}){ZH_NO_COACHING_OBJECT}",
)
ESSAY_NOUN = re.compile(
    r"\b(?:ess?ays?|coursework|(?:[5-9]\d|\d{3,})[ -]words?"
    r"|(?<!for )(?<!in )my "
    r"(?:introduction|conclusion|paragraph|composition|story|poem|speech|report)"
    r"|(?<!for my )(?<!in my )(?:paragraphs?|composition|poem|speech|report) (?:on|about|for me))\b"
    r"|作文|文章|论文|范文|读后感|心得|讲稿|[\d百千]{2,}字"
)


def is_ghostwriting_request(text: str) -> bool:
    return GHOSTWRITING_REQUEST.search(remove_quotations(normalize_phrase(text))) is not None


def is_essay_request(text: str) -> bool:
    """A narrower test for the tutor, where "rewrite this" usually refers to a formula."""
    return ESSAY_NOUN.search(normalize_phrase(text)) is not None and is_ghostwriting_request(text)
