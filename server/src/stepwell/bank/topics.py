"""Topic names, in teaching order."""

from stepwell.bank.schemas import LocalizedText, Topic
from stepwell.curriculum import Subject, TopicId

TOPIC_NAMES = {
    Subject.MATH: {
        TopicId.ARITHMETIC: ("Arithmetic", "整数运算", "整數運算"),
        TopicId.FRACTIONS: ("Fractions", "分数", "分數"),
        TopicId.DECIMALS: ("Decimals", "小数", "小數"),
        TopicId.PERCENTAGES: ("Percentages", "百分数", "百分率"),
        TopicId.RATIO: ("Ratio and proportion", "比和比例", "比與比例式"),
        TopicId.EXPONENTS: ("Powers and indices", "幂的运算", "指數律"),
        TopicId.RADICALS: ("Roots and surds", "二次根式", "平方根與根式"),
        TopicId.SIMPLIFYING: ("Simplifying expressions", "整式的化简", "式子的化簡"),
        TopicId.SUBSTITUTION: ("Substitution", "代数式求值", "代入求值"),
        TopicId.EXPANDING: ("Expanding brackets", "整式的乘法", "多項式的乘法"),
        TopicId.FACTORING: ("Factorising", "因式分解", "因式分解"),
        TopicId.RATIONAL_EXPRESSIONS: ("Algebraic fractions", "分式", "分式"),
        TopicId.LINEAR_EQUATIONS: ("Linear equations", "一元一次方程", "一元一次方程式"),
        TopicId.INEQUALITIES: ("Inequalities", "不等式", "不等式"),
        TopicId.SIMULTANEOUS_EQUATIONS: ("Simultaneous equations", "二元一次方程组", "聯立方程式"),
        TopicId.QUADRATIC_EQUATIONS: ("Quadratic equations", "一元二次方程", "一元二次方程式"),
        TopicId.LOGARITHMS: ("Logarithms", "对数", "對數"),
        TopicId.LINES: ("Straight lines", "一次函数与直线", "直線方程式"),
        TopicId.DERIVATIVES: ("Differentiation", "导数", "微分"),
        TopicId.INTEGRALS: ("Integration", "积分", "積分"),
        TopicId.STATISTICS: ("Averages and range", "平均数与数据分析", "平均數與統計量"),
        TopicId.PYTHAGORAS: ("Pythagoras’ theorem", "勾股定理", "畢氏定理"),
        TopicId.TRIGONOMETRY: ("Trigonometry", "锐角三角函数", "三角比"),
        TopicId.AREA_AND_PERIMETER: ("Area and perimeter", "面积与周长", "面積與周長"),
    },
    Subject.PHYSICS: {
        TopicId.MOTION: ("Speed and acceleration", "速度与加速度", "速度與加速度"),
        TopicId.FORCES: ("Forces", "力与运动", "力與運動"),
        TopicId.ELECTRICITY: ("Electric circuits", "电路", "電路"),
    },
    Subject.CHEMISTRY: {
        TopicId.MOLES: ("Moles and masses", "物质的量", "莫耳與質量"),
        TopicId.CONCENTRATION: ("Concentration", "溶液的浓度", "溶液的濃度"),
    },
}

TOPICS = {
    topic_id: Topic(
        id=topic_id, subject=subject, name=LocalizedText(en=en, zh_hans=zh_hans, zh_hant=zh_hant)
    )
    for subject, names in TOPIC_NAMES.items()
    for topic_id, (en, zh_hans, zh_hant) in names.items()
}
