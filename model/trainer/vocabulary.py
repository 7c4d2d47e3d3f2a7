"""The tokenizer: SentencePiece pieces, then one token for each label, marker and piece of a plan."""

import json
import re
import unicodedata
from collections import Counter
from dataclasses import dataclass

import sentencepiece
from sentencepiece.sentencepiece_model_pb2 import ModelProto  # type: ignore[attr-defined]

from trainer.glossary import Glossary

PAD_ID, UNKNOWN_ID, BOS_ID, EOS_ID = range(4)
PLACEHOLDER = re.compile(r"(\{[^}]+\})")
UNGLOSSED_PREFIX = "{^"
SAMPLING_ALPHA = 0.2
MAX_FEATURE_COUNT = 16


@dataclass(frozen=True)
class Specification:
    """The words that the app and the model share, as the data builder writes them."""

    name: str
    context_length: int
    actions: list[str]
    keywords: list[str]
    markers: list[str]
    label_types: list[str]
    max_mention_count: int


def list_ngrams(piece: str) -> list[str]:
    """Hangul is decomposed first, so that the forms of one Korean verb share n-grams."""
    sizes = (1, 2) if re.search("[\u3040-\u9fff]", piece) else (3, 4)
    text = unicodedata.normalize("NFD", piece) if sizes == (3, 4) else piece
    ngrams = (text[start : start + size] for start in range(len(text)) for size in sizes)
    return [ngram for ngram in dict.fromkeys(ngrams) if len(ngram) in sizes and ngram != "▁"]


def mark_unglossed(word: str) -> str:
    """`encode_prompt` then spells the word in subwords, as if the glossary lacked it."""
    return f"{UNGLOSSED_PREFIX}{word}}}"


def remove_glossary(sentencepiece_model: bytes) -> bytes:
    model = ModelProto.FromString(sentencepiece_model)
    model.normalizer_spec.ClearField("precompiled_charsmap")
    return bytes(model.SerializeToString())


class Vocabulary:
    def __init__(self, sentencepiece_model: bytes, specification: Specification, glossary: Glossary) -> None:
        self.processor = sentencepiece.SentencePieceProcessor(model_proto=sentencepiece_model)
        self.unglossed_processor = sentencepiece.SentencePieceProcessor(
            model_proto=remove_glossary(sentencepiece_model)
        )
        self.piece_count: int = self.processor.get_piece_size()
        pieces = [self.processor.id_to_piece(index) for index in range(self.piece_count)]
        ngram_counts = Counter(ngram for piece in pieces for ngram in list_ngrams(piece))
        labels = [
            f"{label_type}{number + 1}"
            for label_type in specification.label_types
            for number in range(specification.max_mention_count)
        ]

        # A token's embedding is the sum of its features, so related tokens share what they learn.
        prompt_features = {
            **{
                piece: [f"piece {piece}", *(ngram for ngram in list_ngrams(piece) if ngram_counts[ngram] > 1)]
                for piece in pieces
            },
            **{f"{{{label}}}": [f"number {label[1:]}", f"prompt {label[0]}"] for label in labels},
            **{marker: [marker] for marker in specification.markers},
        }
        plan_features = {
            **{f',"{label}"': [f"number {label[1:]}", f"plan {label[0]}"] for label in labels},
            **{f',"{keyword}"': [f"keyword {keyword}"] for keyword in specification.keywords},
            **{
                f'{opening}"{action}"': [f"action {action}", opening]
                for opening in ("[[", "],[")
                for action in specification.actions
            },
            **{ending: [ending] for ending in ("]]", "[]")},
        }
        features = prompt_features | plan_features
        self.tokens = list(features)
        self.form_features = [names[:MAX_FEATURE_COUNT] for names in features.values()]
        self.concept_features = [
            glossary.list_features(token)[:MAX_FEATURE_COUNT] if index < self.piece_count else []
            for index, token in enumerate(self.tokens)
        ]
        # Zero for a token that is not a label.
        self.label_numbers = [0] * self.piece_count + [
            int(match[1]) if (match := re.search(r"[A-Z](\d+)", token)) else 0
            for token in self.tokens[self.piece_count :]
        ]
        self.id_by_token = {token: index for index, token in enumerate(self.tokens)}
        # PAD_ID stands for every token that is never part of a plan.
        self.output_ids = [PAD_ID, EOS_ID, *(self.id_by_token[token] for token in plan_features)]

    def encode_prompt(self, prompt: str, *, sample: bool = False) -> list[int]:
        """Like llama.cpp, splits at placeholders and tokenises each fragment by itself."""
        token_ids = [BOS_ID]
        for index, fragment in enumerate(PLACEHOLDER.split(prompt)):
            if fragment.startswith(UNGLOSSED_PREFIX):
                token_ids += self.unglossed_processor.encode(fragment[len(UNGLOSSED_PREFIX) : -1])
            elif index % 2 == 1:
                token_ids.append(self.id_by_token[fragment])
            elif fragment.strip():
                token_ids += self.processor.encode(
                    fragment, enable_sampling=sample, alpha=SAMPLING_ALPHA, nbest_size=-1
                )
        return token_ids

    def encode_plan(self, plan: list[list[str]]) -> list[int]:
        text = json.dumps(plan, separators=(",", ":"))
        tokens = re.findall(r'[\[\],]+"\w+"|\]\]|\[\]', text)
        return [*(self.id_by_token[token] for token in tokens), EOS_ID]
