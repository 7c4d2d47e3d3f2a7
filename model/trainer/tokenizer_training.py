"""Trains the SentencePiece model: a piece for each frequent word, and subwords for unknown ones."""

import io
import math
import re
from collections import Counter

import sentencepiece
from sentencepiece.sentencepiece_model_pb2 import ModelProto  # type: ignore[attr-defined]

from trainer.glossary import MIN_KEPT_WORD_COUNT, Glossary
from trainer.vocabulary import BOS_ID, EOS_ID, PAD_ID, PLACEHOLDER, UNKNOWN_ID

SUBWORD_COUNT = 4500
MIN_CONCEPT_SEQUENCE_COUNT = 8
CONCEPT_SEQUENCE = re.compile("▁[\ue000-\uf8ff]+")


def count_frequent_words(normalized_text: str) -> dict[str, int]:
    word_counts = Counter(re.findall("▁[^▁]+", normalized_text))
    sequence_counts = Counter(CONCEPT_SEQUENCE.findall(normalized_text))
    return {word: count for word, count in word_counts.items() if count >= MIN_KEPT_WORD_COUNT} | {
        sequence: count for sequence, count in sequence_counts.items() if count >= MIN_CONCEPT_SEQUENCE_COUNT
    }


def train_sentencepiece(prompts: list[str], glossary: Glossary) -> bytes:
    texts = sorted({PLACEHOLDER.sub(" ", prompt) for prompt in prompts})
    kept_key_counts = glossary.count_kept_keys(texts)
    normalizer = glossary.build_normalizer(kept_key_counts)
    model_file = io.BytesIO()
    sentencepiece.SentencePieceTrainer.train(
        sentence_iterator=iter(texts),
        model_writer=model_file,
        vocab_size=SUBWORD_COUNT,
        hard_vocab_limit=False,
        character_coverage=0.999,
        required_chars="".join(glossary.concept_by_character),
        normalizer=normalizer,
        pad_id=PAD_ID,
        unk_id=UNKNOWN_ID,
        bos_id=BOS_ID,
        eos_id=EOS_ID,
        num_threads=1,
        minloglevel=2,
    )
    model = ModelProto.FromString(model_file.getvalue())

    # SentencePiece splits even frequent words, and a split word would lose its concepts.
    normalized_text = "".join(map(normalizer.normalize, texts))
    word_counts = count_frequent_words(normalized_text) | {
        f"▁{key.strip()}": count for key, count in kept_key_counts.items()
    }
    total_count = normalized_text.count("▁")
    for word in sorted(word_counts.keys() - {entry.piece for entry in model.pieces}):
        model.pieces.add(piece=word, score=math.log(word_counts[word] / total_count))
    return bytes(model.SerializeToString())
