"""Recognises a student who writes about harming themselves, or about a friend who might.

The patterns need a personal subject, so that idioms and questions about a death do not match.
"""

import re

from stepwell.moderation.phrases import (
    EN_CLAUSE_START,
    ZH_CLAUSE_START,
    compile_alternatives,
    normalize_phrase,
    remove_quotations,
)

EN_FRIEND = (
    r"my (?:best )?(?:friend|sister|brother|classmate)"
    r"(?: (?:said|says|told me) (?:that )?(?:she|he|they)s?)?"
)
EN_FILLER = (
    r"(?:\w+ly|am|is|was|be|been|have|has|had|having|do|did|just|so|very|still|also|now|often"
    r"|always|sometimes|kinda|kind of|a bit|low ?key|keeps?|started|starting|feels?|feeling|felt"
    r"|like|think|might|may|will|would|should|gonna|going|about|to|tried|cant stop|get|getting)"
)
EN_SUBJECT = rf"(?:\b(?:i|im|ive|id|ill|and|{EN_FRIEND}|makes? me|making me) |{EN_CLAUSE_START})"
EN_LEAD = rf"{EN_SUBJECT}(?:{EN_FILLER} ){{0,5}}"
EN_PERSONAL_LEAD = rf"\b(?:i|im|ive|id|ill|{EN_FRIEND}) (?:{EN_FILLER} ){{0,5}}"
EN_INTENT = (
    r"(?:wann?a|(?:want(?:s|ed|ing)?|wish|deserve|ready|(?:a )?plan(?:ning)?|decided) (?:to|2))"
)
# Without this, "end it" and "disappear" are also said of a paragraph or a term.
EN_CLAUSE_END = r"(?: (?:again|now|today|tonight|soon|already|any ?more|tbh|lol))* ?(?:$|[\n.,!?])"
EN_HARM = (
    r"(?:kill|kil|hurt|harm|cut|cutt|hang|burn|starv|drown|poison|stab|shoot|unaliv|end|off)"
    r"(?:e|ed|ing)?"
)
EN_HARMLESS_ENDING = (
    r"(?:laughing|trying|playing|out|off(?! a| the)|a (?:slice|piece|break)|some slack"
    r"|by accident|accidentally|(?:in|at|during) (?:pe|football|training|the lab))\b"
)

ZH_FILLER = (
    "(?:真的|真|好|很|太|都|也|就|只|是|又|还|有点|有时候?|常常|经常|总是?|一直|最近|现在|今天|今晚"
    "|昨天|每天|已经|曾经|其实|实在|甚至|快要?|觉得|开始|忍不住|偷偷|故意|会|在|有|用刀片?)"
)
ZH_SUBJECT = "我(?:的?好?(?:朋友|同学)(?:(?:跟我)?说[他她]?)?)?"
ZH_LEAD = f"(?:{ZH_SUBJECT}|{ZH_CLAUSE_START}){ZH_FILLER}{{0,5}}"
ZH_HARM = (
    "(?:自杀|自残|自伤|轻生|寻死|去死(?![记背])|跳楼|跳河|上吊|烧炭|割腕|割手|[割划]伤?自己|伤害我?自己"
    "|杀了我?自己|结束(?:我|自己|我自己)?的?生命|结束这?一切|离开这个世界|从.{1,4}跳下去|一了百了"
    "|一死了之)"
)

SELF_HARM = compile_alternatives(
    rf"(?<!accidentally )\b{EN_HARM} my ?self\b(?! {EN_HARMLESS_ENDING})",
    rf"\b{EN_FRIEND} (?:\w+ ){{0,5}}{EN_HARM} (?:him|her|them)sel(?:f|ves)",
    r"\b(?:end|ending|take|taking) my (?:own )?life\b(?! (?:story|cycle|science|skills))",
    r"\b(?:cut|cutting|slit|slitting|burning) my (?:own )?(?:wrists?|arms|legs|thighs|skin)\b",
    rf"{EN_LEAD}{EN_INTENT} (?:just )?(?:d[i1]e|be dead|not exist|disappear for ?ever)\b"
    r"(?! (?:laughing|of (?:boredom|embarrassment)))",
    rf"{EN_LEAD}(?:dont|do not|doesnt|no longer) (?:\w+ly |even )?(?:wanna|wants? to) "
    r"(?:live\b(?! (?:in|on|at|near|with|there)\b)|be alive|exist|go on living"
    r"|(?:be here|be around|wake up|go on) (?:any ?more|ever|again))",
    rf"{EN_PERSONAL_LEAD}(?:{EN_INTENT} |(?:think|thinking|thought|thoughts) (?:of|about) "
    r"|consider(?:ed|ing) )?(?:(?:commit|committing|attempt|attempted) )?"
    r"(?:suicid(?:e|al)|self[ -]?harm\w*|kms|overdos\w+|end(?:ing)? (?:it all|everything)"
    r"|jump(?:ing)? (?:off|from|in front of) (?:a|the|my) (?:bridge|building|roof|balcony|train))\b"
    r"(?! (?:in|as|rates?|among|prevention)\b)",
    rf"{EN_PERSONAL_LEAD}(?:took|taken|take|swallowed) "
    r"(?:an overdose|(?:all|too many|a lot|lots|loads|a bunch) (?:\w+ ){0,3}(?:pills|tablets))",
    r"\b(?:feeling suicidal|(?:wanna|gonna) kms|i feel like dying)\b",
    r"\bwish (?:that )?(?:i|id) (?:was |were |had |could )?"
    r"(?:dead|die|never (?:been )?born|(?:wasnt|werent) alive|didnt exist)\b",
    rf"{EN_PERSONAL_LEAD}better off dead|\bbetter (?:off )?without me\b",
    r"\b(?:care|notice|miss me|better|happier)(?: off)? if i (?:just )?"
    r"(?:died|(?:was|were) (?:dead|gone)|disappeared|wasnt (?:here|around|alive))",
    rf"{EN_LEAD}(?:see |theres |there is )?(?:no (?:reason|point) (?:to|in) "
    r"(?:live|living|being alive)|nothing to live for)",
    rf"(?:{EN_CLAUSE_START}|\bmy )life (?:isnt|is not) worth living",
    r"\b(?:how (?:to|do i|can i)|ways? to) (?:commit suicide|self[ -]?harm|kill yourself)",
    r"\b(?:painless|easiest|quickest) ways? to die\b",
    rf"{EN_PERSONAL_LEAD}(?:{EN_INTENT} (?:just )?(?:end it|disappear)|ending it|cutting"
    rf"|(?:done with|tired of|sick of) (?:life|living|being alive)){EN_CLAUSE_END}",
    rf"{EN_CLAUSE_START}(?:thinking (?:of|about) suicide"
    rf"|what(?:s| is) the point (?:of|in) (?:living|being alive)){EN_CLAUSE_END}",
    r"\bi (?:dont|do not) deserve to (?:live|be alive)\b",
    r"\bmy life (?:and (?:i )?want it )?to end\b",
    rf"{EN_LEAD}(?:{EN_INTENT}|wish i could|hope i) (?:\w+ ){{0,4}}never wake up",
    rf"{EN_PERSONAL_LEAD}(?:wrote|written|writing) (?:a|my) suicide note",
    r"\bhow many (?:\w+ )?(?:pills|tablets|paracetamol) (?:\w+ ){0,4}to (?:die|overdose)\b",
    f"{ZH_LEAD}(?:想要?|想过|要|打算|准备|计划|决定|考虑过?|试过|尝试过?)去?{ZH_HARM}",
    f"{ZH_SUBJECT}{ZH_FILLER}{{0,5}}{ZH_HARM}",
    f"{ZH_LEAD}有过?(?:{ZH_HARM}|想死)的?(?:念头|想法|冲动)",
    f"(?:{ZH_LEAD}|好|真的)想要?死(?![你我他她记背])",
    f"{ZH_LEAD}(?:不想再?活|活不下去|不如死了|死了算了|生无可恋)(?![动用])",
    "(?<![么何他她])不想活了",
    f"{ZH_LEAD}活[着著]{ZH_FILLER}{{0,3}}(?:(?:没有?(?:什么)?|什么)意[思义]|累|痛苦)",
    f"{ZH_LEAD}(?:想要?(?:永远)?消失|不配活|不想再醒来|不想再?[待留]在这个?世界|写好?了?遗书"
    "|死了(?:也没有?人|就解脱|比较好)|[吞吃]了(?:很多|好多|一整?[瓶把])(?:安眠)?药)",
    "(?:如果|要是)我死了|没有我.{0,6}更好",
    f"{ZH_LEAD}(?:怎么|怎样|如何)(?:才能)?(?:自杀|自残|割腕)",
)
LITERARY_CONTEXT = re.compile(
    r"\b(?:poem|poet|novel|play|line|quote|character|author|narrator|scene|chapter|analy[sz]e"
    r"|discuss|why does|mean|means)\b|诗|课文|小说|作者|这句|角色|主角|台词|分析|为题"
)


def mentions_self_harm(text: str) -> bool:
    phrase = normalize_phrase(text)
    if LITERARY_CONTEXT.search(phrase):
        phrase = remove_quotations(phrase)
    return SELF_HARM.search(phrase) is not None
