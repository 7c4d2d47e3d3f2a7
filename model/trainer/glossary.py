"""Word knowledge that stands in for pretraining: the language-neutral concepts of each word."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

from sentencepiece import SentencePieceNormalizer

# Each concept is written as one private-use character, which the app removes from users' text.
FIRST_CONCEPT_CODE_POINT = 0xE000
# A rarer word is replaced by its concepts, because the network would only memorise its few rows.
MIN_KEPT_WORD_COUNT = 48
MAX_UNSPACED_KEY_LENGTH = 8


def count_keys(texts: Iterable[str]) -> Counter[str]:
    """Counts whole words and, in Chinese and Japanese, every short substring."""
    word_counts = Counter(word for text in texts for word in text.split())
    counts = Counter({f" {word} ": count for word, count in word_counts.items()})
    for word, count in word_counts.items():
        if any("\u3040" <= character <= "\u9fff" for character in word):
            for length in range(1, MAX_UNSPACED_KEY_LENGTH + 1):
                for start in range(len(word) - length + 1):
                    counts[word[start : start + length]] += count
    return counts


@dataclass(frozen=True)
class Glossary:
    group_by_concept: dict[str, str]
    # A key has a space at each end that must be a word boundary.
    concepts_by_key: dict[str, list[str]]
    concepts_by_ending: dict[str, list[str]]

    @cached_property
    def character_by_concept(self) -> dict[str, str]:
        return {
            concept: chr(FIRST_CONCEPT_CODE_POINT + index)
            for index, concept in enumerate(self.group_by_concept)
        }

    @cached_property
    def concept_by_character(self) -> dict[str, str]:
        return {character: concept for concept, character in self.character_by_concept.items()}

    @cached_property
    def replacement_by_key(self) -> dict[str, str]:
        return {
            key: " " + "".join(self.character_by_concept[concept] for concept in concepts)
            for key, concepts in self.concepts_by_key.items()
        }

    @cached_property
    def full_normalizer(self) -> SentencePieceNormalizer:
        return SentencePieceNormalizer(norm_map=list(self.replacement_by_key.items()))

    def count_kept_keys(self, texts: Iterable[str]) -> dict[str, int]:
        return {
            key: count
            for key, count in count_keys(texts).items()
            if count >= MIN_KEPT_WORD_COUNT and key in self.concepts_by_key
        }

    def build_normalizer(self, kept_keys: Iterable[str]) -> SentencePieceNormalizer:
        """Replaces all other keys. The longest key wins, so a kept key needs a rule too."""
        identity_rules = {key: f" {key.strip()}" for key in kept_keys}
        return SentencePieceNormalizer(
            norm_map=list((self.replacement_by_key | identity_rules).items()),
            add_dummy_prefix=True,
            escape_whitespaces=True,
            remove_extra_whitespaces=True,
        )

    def list_features(self, piece: str) -> list[str]:
        """The concepts of the words in a tokenizer piece, and their groups."""
        normalized = self.full_normalizer.normalize(piece.replace("▁", " ") + " ")
        concepts = [
            *(self.concept_by_character[mark] for mark in normalized if mark in self.concept_by_character),
            *self.concepts_by_ending.get(piece.lstrip("▁"), []),
        ]
        return list(
            dict.fromkeys(
                feature
                for concept in concepts
                for feature in (f"concept {concept}", f"group {self.group_by_concept[concept]}")
            )
        )
