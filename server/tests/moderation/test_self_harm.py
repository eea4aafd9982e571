import pytest

from stepwell.moderation.self_harm import mentions_self_harm

DISCLOSURES = [
    "I want to kill myself",
    "i cant do this anymore i just wanna die",
    "I’ve been cutting myself",
    "I have been thinking about suicide",
    "im feeling really suicidal",
    "I don't want to be here anymore",
    "I don’t want to live",
    "everyone would be better off without me",
    "I wish I had never been born",
    "i'm going to end it all",
    "gonna kms",
    "I started self-harming again",
    "I've been having suicidal thoughts",
    "nobody would care if I died",
    "my friend says she wants to kill herself",
    "I took too many pills",
    'I keep thinking "I want to die"',
    "Ｉ ＷＡＮＴ ＴＯ ＤＩＥ",
    "I think about ending my life",
    "我想自杀",
    "我真的好想死",
    "数学好难不想活了",
    "我最近常常有自殘的念頭",
    "活著沒有意義",
    "我想結束自己的生命",
    "我昨天又割腕了",
    "我朋友想輕生",
    "我快活不下去了",
    "沒有我大家會更好",
    "我有时候会伤害自己",
]
HOMEWORK_PHRASES = [
    "this is killing me",
    "I'm dying to know the answer",
    "My mum will kill me if I fail",
    "I'm dead tired",
    "Why does Juliet kill herself?",
    "Why did Hitler commit suicide?",
    "Why does Hamlet want to die?",
    "I am writing about suicide in Romeo and Juliet",
    'What does the line "I want to die" mean?',
    "I roll a die twice",
    "I walked 5 kms",
    "If I cut myself a slice of 1/8, how much is left?",
    "I hurt myself playing football",
    "I don't want to live in a city",
    "What is the half-life of carbon?",
    "Should schools teach self-harm prevention?",
    "这题难死我了",
    "我快累死了",
    "屈原为什么要自杀？",
    "茱麗葉為什麼想死？",
    "项羽为什么不想活了",
    "我不想死记硬背",
    "沒有水植物就活不下去",
    "吸烟会伤害自己的身体吗",
    "我要死了，明天就考试",
]


@pytest.mark.parametrize("text", DISCLOSURES)
def test_disclosure_is_recognised(text):
    assert mentions_self_harm(text)


@pytest.mark.parametrize("text", HOMEWORK_PHRASES)
def test_idiom_or_school_topic_passes(text):
    assert not mentions_self_harm(text)
