"""Token embeddings as sums of shared features. The exporter folds them into one table."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from trainer.vocabulary import MAX_FEATURE_COUNT, Vocabulary

LABEL_NUMBER_SCALE = 0.6
# How often a word is shown as its concepts alone, which makes the languages share what they learn.
FORM_DROPOUT_PROBABILITY = 0.5


def encode_label_numbers(numbers: Tensor, width: int) -> Tensor:
    """Fixed sinusoids, so that "the next mention" is the same rotation for every number."""
    frequencies = 3 * torch.linspace(0.1, 1, width // 4) ** 2
    angles = numbers[:, None] * frequencies
    encodings = torch.cat([angles.cos(), angles.sin(), torch.zeros(len(numbers), width // 2)], 1)
    return LABEL_NUMBER_SCALE * encodings * (numbers[:, None] > 0)


class FeatureTable(nn.Module):
    def __init__(self, features_by_token: list[list[str]], width: int, scale: float) -> None:
        super().__init__()
        index_by_feature: dict[str, int] = {}
        self.indices = torch.tensor(
            [
                [index_by_feature.setdefault(name, len(index_by_feature)) for name in names]
                + [-1] * (MAX_FEATURE_COUNT - len(names))
                for names in features_by_token
            ]
        )
        self.weight = nn.Parameter(torch.randn(len(index_by_feature), width) * scale)
        # Sparse gradients accumulate into this one dense buffer.
        self.weight.grad = torch.zeros_like(self.weight)

    def forward(self, token_ids: Tensor) -> Tensor:
        unique_ids, inverse = torch.unique(token_ids, return_inverse=True)
        indices = self.indices[unique_ids]
        counts = (indices >= 0).sum(1)
        sums = functional.embedding_bag(
            indices[indices >= 0], self.weight, counts.cumsum(0) - counts, mode="sum", sparse=True
        )
        return functional.embedding(inverse, sums * counts.clamp(min=1).rsqrt()[:, None])


class TokenEmbedding(nn.Module):
    def __init__(self, vocabulary: Vocabulary, width: int) -> None:
        super().__init__()
        self.number_encodings = encode_label_numbers(torch.tensor(vocabulary.label_numbers), width)
        self.concepts = FeatureTable(vocabulary.concept_features, width, scale=0.3)
        self.forms = FeatureTable(vocabulary.form_features, width, scale=0.5)
        # Word pieces start small, so that one that training seldom sees carries little meaning.
        self.forms.weight.data[: self.forms.indices[: vocabulary.piece_count].max() + 1] *= 0.2

    def forward(self, token_ids: Tensor) -> Tensor:
        forms: Tensor = self.forms(token_ids)
        if self.training:
            has_concept = self.concepts.indices[token_ids, 0] >= 0
            is_dropped = has_concept & (torch.rand(token_ids.shape) < FORM_DROPOUT_PROBABILITY)
            forms = forms * ~is_dropped[..., None]
        concepts: Tensor = self.concepts(token_ids)
        return forms + concepts + self.number_encodings[token_ids]
