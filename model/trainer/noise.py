"""Random damage to a prompt: what typing and dictation do to it, and words that the glossary lacks."""

import random
import re

from trainer.vocabulary import mark_unglossed

WORD_DROPOUT_PROBABILITY = 0.04
TYPO_PROBABILITY = 0.03
# The glossary has nearly every word of the examples, but users' text will have others.
UNGLOSSED_PROBABILITY = 0.1
UNPUNCTUATED_PROBABILITY = 0.12
MIN_WORD_COUNT_FOR_DROPOUT = 6
# Chinese and Japanese have no spaces, so two characters stand for a word.
WORD = re.compile(r"(?<!\S)\{\S+|([\u3040-\u9fff]{1,2}|[^\s\u3040-\u9fff]{2,})")
PUNCTUATION = re.compile(" [,.!] ")


def add_typo(word: str) -> str:
    index = random.randrange(len(word) - 1)
    first, second = word[index], word[index + 1]
    return (
        word[:index] + random.choice([first, second, second + first, first * 2 + second]) + word[index + 2 :]
    )


def add_noise(prompt: str) -> str:
    # In a short request every word decides the plan, so dropping one would teach the model to guess.
    allows_dropout = sum(map(bool, WORD.findall(prompt))) >= MIN_WORD_COUNT_FOR_DROPOUT

    def damage_word(match: re.Match[str]) -> str:
        word = match[1]
        if not word:
            return match[0]
        if allows_dropout and random.random() < WORD_DROPOUT_PROBABILITY:
            return ""
        if len(word) > 3 and random.random() < TYPO_PROBABILITY:
            return add_typo(word)
        return mark_unglossed(word) if random.random() < UNGLOSSED_PROBABILITY else word

    if random.random() < UNPUNCTUATED_PROBABILITY:
        prompt = PUNCTUATION.sub("", prompt)
    return WORD.sub(damage_word, prompt)
