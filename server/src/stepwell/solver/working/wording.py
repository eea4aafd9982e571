"""Reduces the words, arrows and LaTeX layout in a line of working to a few marker characters."""

import re
from collections.abc import Iterable

from stepwell.solver.reading.labels import QUESTION_NUMBER
from stepwell.solver.reading.normalization import CIRCLED_LABELS, normalize_text
from stepwell.solver.reading.segments import LATEX_LAYOUT, LATEX_TEXT
from stepwell.solver.reading.separators import remove_thousands_separators
from stepwell.solver.working.prose import AND, OR, RELATION, THEN, match_words, remove_prose

ASIDE, REJECTED, NO_SOLUTION, ALL_REALS, UNKNOWN = "§✗∅ℝ□"
NO_RELATION = "[^=<>≤≥≠≈:,;⇒]"

PRECISION_WORDS = match_words(
    r"(?:(?:correct )?to |(?<=[ (]))\d ?(?:d\.?p|s\.?f|decimal places?|sig\w*\.? fig\w*)\.?",
    r"(?:保留|精[确確]到|四[舍捨]五入)[^(),]*",
)
NO_SOLUTION_WORDS = match_words(
    "no (?:real )?(?:solution|root)s?",
    r"(?:[无無]|[没沒]有)(?:[实實][数數]?)?[解根]|(?:[a-z] ?∈ ?)?∅|空集合?",
)
ALL_REALS_WORDS = match_words(
    r"(?:[a-z] can be )?(?:all|any|every) (?:real )?(?:numbers?|values?(?: of [a-z])?|reals|[a-z])"
    "|[a-z] can be anything$|infinite(?:ly many)? solutions|always true|identity",
    r"(?:[a-z] ?[为為是] ?)?(?:全[体體]|所有|任意|一切)[实實][数數]|[恒恆]成立"
    r"|[无無](?:[数數]|[穷窮限]多)[个個组組]?解|^[a-z] ?∈ ?R$",
)
REJECTION_WORDS = match_words(
    r"rej(?:ect(?:ed)?|\.)?|discard(?:ed)?|extraneous|invalid|impossible|false|fails|n/a|no"
    r"|undefined|ignore|(?:makes the denominator|gives division by) (?:zero|0)"
    r"|(?:(?:does )?not|isn't|doesn't) "
    r"(?:an? )?(?:valid|possible|allowed|defined|solution|root|work|satisfy|fit|in the domain)",
    "[舍捨][去弃棄]?|不符?合|不符|不成立|不[满滿]足|增根|不是|[无無]意[义義]|[✗✘❌]",
)
OPERATION_WORDS = match_words(
    "(?:add|subtract|multiply|cancel)(?:ing)?|(?:divid|mov|tak)(?:e|ing)|factor out"
    "|^(?:minus|plus|times)",
    "[两兩][边邊]|移[项項]|提取?公因[式数數]",
)
ASIDE_WORDS = match_words(
    r"check(?:ing)?|verify|test(?:ing)?|try|sub(?:stitut(?:e|ing))?|put|when|if|let|since|because",
    "[经經]?[检檢][验驗]|[验驗][算证證]|代入|因[为為]|[当當若设設令把将將∵]",
)
FILLER_WORDS = match_words(
    "so|then|thus|hence|therefore|gives?|giving|get|we|have|has|either|but|only|which|there|this"
    "|is|are|the|(?<![^ ⇒§])(?:an?|of|to|by|in|it|as|on)(?= [a-z]{3})|for|from|with|where|into"
    "|final|ans(?:wer)?s?|sol(?:ution)?s?|roots?(?! ?[\\d(])|original|equation|inequality|domain"
    "|(?:expand|simplify|collect|group|factor|clear)(?:ing)?|(?:factori[sz]|solv|us)(?:e|ing)"
    "|(?:combin|rearrang|squar|complet|isolat|remov)(?:e|ing)|like|terms|brackets|parentheses"
    "|both|sides|quadratic|formula|fractions|denominators?|common|distribute|cross-?|critical"
    "|values?|points?|flip|reverse|sign|true|ok|valid|works|correct|accept(?:ed)?|yes|given"
    "|contradiction|done",
    "原?(?:分式)?(?:方程式?|不等式)|原式|所以|因此|[于於]是|答案?|解集?|去括[号號]|去分母|合[并併]"
    "|同[类類][项項]|[系係][数數]化[为為成] ?1|化[简簡]|整理|展[开開]|因式|分解|配方|通分|[约約]分"
    "|[开開]?平方|十字[相交]乘法?|(?:求根)?公式法?|符?合|[题題]意|成立|[则則即故由的根是为為有时時但均都]"
    "|矛盾|[∴→⟹⟶⇔⟺✓✔✅]|√$",
)
NEGATIVE_WORDS = match_words("(?:the )?(?:negative|-ve)(?: root| value| one)?", "[负負][值根数數]?")
ROOT_COUNT_WORDS = match_words(
    "(?:two|one|repeated|double)(?: distinct| equal| real| repeated)* (?:root|solution)s?|twice",
    "[两兩][个個]?(?:不?相[等异異同])?的?(?:[实實][数數]?)?[根解](?![之的和积積])|重根",
)
SIDE_NAMES = match_words(r"[lr]\.?h\.?s\.?", "[左右][边邊式]")
NAMED_NUMBERS = match_words(
    "lc[dm]|hcf|gc[fd]|sum|product|common (?:denominator|factor)|factors of|multiplier|cvs?|^ac"
    r"|(?:denominator|numerator)s?(?= ?(?:is|=|:)? ?\d+$)",
    r"公(?:分母|[倍因][数數式])|分[母子](?=[是为為]\d+$)",
)
EQUALITY_VERBS = "is|equals|(?:的值)?(?:[为為是]|等[于於])"
SIGN_WORDS = "negative|minus|[负負]"
OPERATOR_SYMBOLS = {"plus": "+", "minus": "-", "times": "×", "divided by": "÷", "over": "/"}

NUMBER = r"-?\d+(?:\.\d+)?"
# The x of "the value of x is 2", but not of "the coefficient of x is 2".
SUBJECT = r"(?:(?<!of )|(?<=alue of ))(?<![a-z])([a-z])"
NUMBER_LIST = rf"(?:, ?-?\d+)*(?=$|[,;{THEN}])"
ANSWER_WORDS = re.compile(
    match_words("ans(?:wer)?s?|solutions? (?:is|are)", "答|[解根]集?[是为為]")
)

# x₁ = 2 and x2 = 3 name roots of the same unknown.
ROOT_NAME = re.compile(
    r"(?<![-+*/×·^\da-z}])(?<![-+*×·] )([a-zA-Z])_?\{?[1-4]\}?(?:,_?\{?2\}?)?(?= ?[=≈])"
)
LATEX_REWRITES = (
    (r"\$|\\[()\[\]]|\\(?:left|right)(?![a-z])|&(?= ?\\)|^&", ""),
    (r"\\boxed ?\{(.*)\}", r"\1"),
    (r"\\(?:(?:[Ll]ong)?(?:[Ll]eft)?[Rr]ightarrow|implies|iff|therefore|to|checkmark)", THEN),
    (r"\\neq?(?![a-z])|!=|=/=", "≠"),
    (r"\\le(?:q(?:slant)?)?(?![a-z])|<=(?!>)", "≤"),
    (r"\\ge(?:q(?:slant)?)?(?![a-z])|>=", "≥"),
    (r"\\lt", "<"),
    (r"\\gt", ">"),
    (r"\\approx|[≒≃≅]", "≈"),
    (r"\\infty|\binf(?:inity)?\b", "∞"),
    (r"\\in(?![a-z])", "∈"),
    (r"\\(?:emptyset|varnothing)", NO_SOLUTION),
    (r"\\mathbb ?\{R\}", "R"),
    (r"\\(?:cup|lor|vee)|∪|(?<=[\])]) ?[uU] ?(?=[\[(].*,)", OR),
    (r"\\(?:cap|land|wedge)|∩|&", AND),
    (r"\\([{}])", r"\1"),
)
SYMBOL_REWRITES = (
    ("[£€¥]|(?<=\\d) ?元", ""),
    (r"(?<=\d)又(?=\d)", " "),
    (r"^(=? ?\d+) and (?=\d+/\d+$)", r"\1 "),
    (r"(?<=[\d%]) of (?=\d)|(?<=\d) ?的 ?(?=[\d.]+[%/])", "×"),
    (r"(?<![a-z] )(?<![a-z])root ?(?=[\d(])", "√"),
    # Only a single operation, because words do not show the order of several.
    *(
        (pattern, rf"\1{symbol}\2")
        for word, symbol in OPERATOR_SYMBOLS.items()
        for pattern in (
            rf"(= ?{NUMBER}) {word} ({NUMBER})$",
            rf"^({NUMBER}) {word} ({NUMBER})(?= ?(?:=|is|equals) ?{NUMBER}$)",
        )
    ),
    (rf"^({NUMBER} ?[-+×÷*/] ?{NUMBER}) (?:is|equals) (?={NUMBER}$)", r"\1="),
    (r"(?<==) ?正[负負](?=\d)", "±"),
    (
        r"(?i)^(?:(?:so|then|therefore|hence),? )?(?:the value of )?(\d*[a-z]) "
        "(?:must|should|would|will|has to) be",
        r"\1 is",
    ),
    (rf"{SUBJECT} is (?:at least ({NUMBER})|({NUMBER}) or more)$", r"\1≥\2\3"),
    (rf"{SUBJECT} is (?:at most ({NUMBER})|({NUMBER}) or less)$", r"\1≤\2\3"),
    (r"(?:is )?(?:greater|more) than or equal to|大[于於]或?等[于於]", "≥"),
    (r"(?:is )?less than or equal to|小[于於]或?等[于於]", "≤"),
    (r"(?:is )?(?:greater|more) than|(?<!不)大[于於]", ">"),
    (r"(?:is )?less than|(?<!不)小[于於]", "<"),
    (r"(?<=\d),? not (?=-?\d)|不等[于於]|(?:cannot|can't) (?:be|equal) (?=-?\d)", "≠"),
)
WORD_REWRITES = (
    (rf"(?i:^(?:step|case|line) ?\d+ ?[:.)]?)|[{CIRCLED_LABELS}]|\.{{2,}} ?\(\d\)$|^[·>] ", ""),
    (r"^[AFOIL] ?:|[(\[][×÷*/] ?(?:by )?-?[\w.]+[)\]]$", ""),
    (rf"^([^=<>≤≥]*[a-z\d)] ?)=>(?!.*{RELATION})(?<![\d)] =>)(?<![\d)]=>)", r"\1≥"),
    ("<?=+>|-+>", THEN),
    (r"(?<==) ?\+ ?-|(?:\+|plus) or (?:-|minus)", "±"),
    (rf"=([^=]*?\d)(?:\.{{3}}|(?=.*(?:{PRECISION_WORDS})))", r"≈\1"),
    (rf"\(?(?:{PRECISION_WORDS})\)?|\.{{3}}", ""),
    (match_words("discriminant|delta", r"\\Delta|[Δ△∆]|判[别別]式"), "D"),
    (r"D[ :]*D", "D"),
    (NO_SOLUTION_WORDS, f"{THEN}{NO_SOLUTION}{THEN}"),
    (ALL_REALS_WORDS, f"{THEN}{ALL_REALS}{THEN}"),
    (match_words("not extraneous", "不是增根"), THEN),
    (REJECTION_WORDS, REJECTED),
    (
        rf"\(?(?:{REJECTED} ?(?:{NEGATIVE_WORDS})|(?:{NEGATIVE_WORDS}) ?{REJECTED})"
        rf"[ ,{REJECTED}]*\)?",
        f"{THEN}{UNKNOWN}≥0",
    ),
    (
        rf"\({REJECTED} ?(-?[\d./]+)\)|\((-?[\d./]+) ?{REJECTED}[^()]*\)",
        rf",{UNKNOWN}=\1\2{REJECTED}",
    ),
    (rf"\(([a-z] ?=[^()]*{REJECTED})[^()]*\)|\(({REJECTED} ?[a-z] ?=[^()]*)\)", r",\1\2"),
    (rf"\([^()]*[{REJECTED}{NO_SOLUTION}][^()]*\)", REJECTED),
    (rf"[(\[][^()]*(?:{OPERATION_WORDS}|both sides)(?:[^()]|\([^()]*\))*[)\]]", THEN),
    (match_words(r"to get|to give|gives|i\.e\.", "可?得到?"), THEN),
    (rf"(?:{OPERATION_WORDS}){NO_RELATION}*?(?:[:,;{THEN}]|$|sides?\b(?! by))", THEN),
    (r"^[-+×÷*/] ?\S+ (?:\w+ )?(?:both|each) sides?", THEN),
    (rf"(?:{NAMED_NUMBERS})(?:[^=:,]*?(?:[=:是为為]|is) ?[^,;=]+?|[\d ]+){NUMBER_LIST}", THEN),
    (rf"[=≠] ?(?:{SIDE_NAMES})", ""),
    (rf"(?:{SIDE_NAMES}) ?=?|{ASIDE_WORDS}", THEN + ASIDE),
    (match_words("or", "或者?"), OR),
    (match_words("and", "[并並]?且|[和与與及]"), AND),
    (rf"{SUBJECT} ?(?:{EQUALITY_VERBS}) ?(?=(?:-|{SIGN_WORDS})? ?\d)", r"\1="),
    (rf"(?<=[={OR}]) ?(?:{SIGN_WORDS}) ?(?=[\d./]+ ?(?:$|[,{OR}{AND}]))", "-"),
    (f"{ROOT_COUNT_WORDS}|{FILLER_WORDS}", THEN),
)
PUNCTUATION_REWRITES = (
    # The letter that a remark such as "get x on its own" leaves.
    (rf"(?:^|(?<={THEN})) ?[a-zI] ?(?={THEN})", ""),
    (rf"\([ {THEN}{ASIDE}{AND}]*\)|。|\.(?!\d)", THEN),
    (rf"\(([^()]*{RELATION}[^()]*)\)$", rf"{THEN}{ASIDE}\1"),
    # In "x = 2: 4 + 1 = 5", the text before the colon is a condition and not a ratio.
    (rf"([^{THEN}:]*{RELATION}[^{THEN}:]*):(?=.*{RELATION})", rf"{ASIDE}\1{THEN}"),
    (rf"[ ,:{THEN}{REJECTED}]*{REJECTED}(?= ?(?:$|[,;{THEN}{OR}{AND}]))", REJECTED),
    (rf"{ASIDE}[ ,:{THEN}{ASIDE}]*", ASIDE),
    ("[;、]", ","),
)
Rewrite = tuple[re.Pattern[str] | str, str]
MARKING_REWRITES: list[Rewrite] = [
    *LATEX_LAYOUT,
    (LATEX_TEXT, r" \1 "),
    *LATEX_REWRITES,
    *SYMBOL_REWRITES,
    *WORD_REWRITES,
]


def apply_rewrites(text: str, rewrites: Iterable[Rewrite]) -> str:
    for pattern, replacement in rewrites:
        text = " ".join(re.sub(pattern, replacement, text).split())
    return text


def mark_wording(line: str, unknown_name: str) -> str:
    """Words that `remove_prose` keeps make the line fail to parse, or read as undefined letters."""
    text = remove_thousands_separators(QUESTION_NUMBER.sub("", normalize_text(line)))
    text = remove_prose(apply_rewrites(text, MARKING_REWRITES), line)
    text = apply_rewrites(text, PUNCTUATION_REWRITES)
    return ROOT_NAME.sub(r"\1", text).replace(UNKNOWN, unknown_name) if unknown_name else text
