"""A llama-architecture decoder whose prompt tokens attend in both directions."""

import math
import random
from dataclasses import dataclass

import torch
from torch import Tensor, nn
from torch.nn import functional

from trainer.batches import Batch
from trainer.embedding import TokenEmbedding
from trainer.vocabulary import Vocabulary

NORM_EPSILON = 1e-5
DROPOUT_PROBABILITY = 0.05
# Drawing a new mask each time would take a tenth of the training time, so masks are slices of this one.
DROPOUT_MASKS = functional.dropout(torch.ones(2**21), DROPOUT_PROBABILITY)
# The relative position that each of a layer's first heads attends to before training.
INITIAL_HEAD_OFFSETS = (-1, 1)


@dataclass(frozen=True)
class Shape:
    layer_count: int
    width: int
    head_count: int
    key_value_head_count: int
    feed_forward_width: int
    rope_base: float

    @property
    def head_width(self) -> int:
        return self.width // self.head_count


def draw_dropout_mask(values: Tensor) -> Tensor:
    offset = random.randrange(len(DROPOUT_MASKS) - values.numel())
    return DROPOUT_MASKS[offset : offset + values.numel()].view_as(values)


def normalize_rms(hidden: Tensor) -> Tensor:
    return hidden * torch.rsqrt((hidden * hidden).mean(-1, keepdim=True) + NORM_EPSILON)


def compute_rotations(positions: Tensor, shape: Shape) -> Tensor:
    """Rotary position embeddings as complex numbers, one for each pair of adjacent dimensions."""
    frequencies = shape.rope_base ** (-torch.arange(0, shape.head_width, 2) / shape.head_width)
    angles = positions[..., None] * frequencies
    return torch.polar(torch.ones_like(angles), angles)


def rotate_vectors(vectors: Tensor, rotations: Tensor) -> Tensor:
    pairs = torch.view_as_complex(vectors.view(*vectors.shape[:-1], -1, 2))
    return torch.view_as_real(pairs * rotations).flatten(-2)


class Layer(nn.Module):
    """Attribute names are the GGUF tensor names."""

    def __init__(self, shape: Shape) -> None:
        super().__init__()
        self.head_count = shape.head_count
        self.attn_q = nn.Linear(shape.width, shape.width)
        self.attn_k = nn.Linear(shape.width, shape.width)
        self.attn_v = nn.Linear(shape.width, shape.width, bias=False)
        self.attn_output = nn.Linear(shape.width, shape.width, bias=False)
        self.ffn_gate = nn.Linear(shape.width, shape.feed_forward_width, bias=False)
        self.ffn_up = nn.Linear(shape.width, shape.feed_forward_width, bias=False)
        self.ffn_down = nn.Linear(shape.feed_forward_width, shape.width, bias=False)
        nn.init.zeros_(self.attn_output.weight)
        nn.init.zeros_(self.ffn_down.weight)
        self.initialize_local_heads(shape)

    def initialize_local_heads(self, shape: Shape) -> None:
        """Biases that align at a fixed offset make a head read its neighbour, which is slow to learn."""
        queries = torch.zeros(shape.head_count, shape.head_width // 2, dtype=torch.complex64)
        queries[: len(INITIAL_HEAD_OFFSETS), : shape.head_width // 4] = 2
        keys = queries.clone()
        keys[: len(INITIAL_HEAD_OFFSETS)] *= compute_rotations(-torch.tensor(INITIAL_HEAD_OFFSETS), shape)
        self.attn_q.bias.data = torch.view_as_real(queries).flatten().clone()
        self.attn_k.bias.data = torch.view_as_real(keys).flatten().clone()

    def split_heads(self, hidden: Tensor, rotations: Tensor | None = None) -> Tensor:
        heads = hidden.view(*hidden.shape[:2], self.head_count, -1)
        if rotations is not None:
            heads = rotate_vectors(heads, rotations[:, None])
        return heads.transpose(1, 2)

    def add_update(self, hidden: Tensor, update: Tensor) -> Tensor:
        if not self.training:
            return hidden + update
        return torch.addcmul(hidden, update, draw_dropout_mask(update))

    def forward(self, hidden: Tensor, rotations: Tensor, mask: Tensor) -> Tensor:
        normalized = normalize_rms(hidden)
        attended = functional.scaled_dot_product_attention(
            self.split_heads(self.attn_q(normalized), rotations),
            self.split_heads(self.attn_k(normalized), rotations),
            self.split_heads(self.attn_v(normalized)),
            attn_mask=mask,
        )
        hidden = self.add_update(hidden, self.attn_output(attended.transpose(1, 2).flatten(2)))
        normalized = normalize_rms(hidden)
        update: Tensor = self.ffn_down(functional.silu(self.ffn_gate(normalized)) * self.ffn_up(normalized))
        return self.add_update(hidden, update)


class Network(nn.Module):
    def __init__(self, shape: Shape, vocabulary: Vocabulary) -> None:
        super().__init__()
        self.shape = shape
        self.output_ids = torch.tensor(vocabulary.output_ids)
        self.embedding = TokenEmbedding(vocabulary, shape.width)
        self.layers = nn.ModuleList(Layer(shape) for _ in range(shape.layer_count))
        self.output_projection = nn.Linear(shape.width, shape.width, bias=False)

    def compute_output_weights(self) -> Tensor:
        """One row for each of `output_ids`. Tying them to the embeddings lets attention copy a label."""
        weights: Tensor = self.output_projection(self.embedding(self.output_ids))
        return weights * (2 / math.sqrt(self.shape.width))

    def forward(self, batch: Batch) -> tuple[Tensor, Tensor]:
        """Returns logits over `output_ids` at plan positions, and the final state of each mention."""
        positions = torch.arange(batch.token_ids.shape[1])
        mask = (positions <= positions[:, None]) | (positions < batch.prompt_lengths[:, None, None, None])
        rotations = compute_rotations(positions, self.shape)
        hidden = self.embedding(batch.token_ids)
        for layer in self.layers:
            hidden = layer(hidden, rotations, mask)
        plan_states = normalize_rms(hidden.flatten(0, 1).index_select(0, batch.plan_positions))
        mention_states = normalize_rms(hidden.take_along_dim(batch.mention_positions[..., None], 1))
        return plan_states @ self.compute_output_weights().T, mention_states
