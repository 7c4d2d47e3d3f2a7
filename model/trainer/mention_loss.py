"""Two side tasks that teach the prompt tokens to parse the request. Their weights are not exported."""

import torch
from torch import Tensor, nn
from torch.nn.functional import binary_cross_entropy_with_logits

from trainer.batches import Batch
from trainer.network import Shape, compute_rotations, rotate_vectors

ROLE_WEIGHT = 0.3
PAIR_WEIGHT = 0.08


class MentionLoss(nn.Module):
    def __init__(self, shape: Shape, role_count: int) -> None:
        super().__init__()
        self.shape = shape
        self.role_head = nn.Linear(shape.width, role_count)
        self.query_head = nn.Linear(shape.width, shape.head_width)
        self.key_head = nn.Linear(shape.width, shape.head_width)
        nn.init.constant_(self.role_head.bias, -3)

    def compute_role_loss(self, states: Tensor, batch: Batch) -> Tensor:
        """Predicts what each mention is used for."""
        is_mention = batch.mention_positions > 0
        targets = (batch.role_bits[is_mention, None] >> torch.arange(self.role_head.out_features)) & 1
        return binary_cross_entropy_with_logits(
            self.role_head(states[is_mention]), targets.float(), reduction="sum"
        )

    def compute_pair_loss(self, states: Tensor, batch: Batch) -> Tensor:
        """Predicts whether two mentions that the plan uses share a step."""
        rotations = compute_rotations(batch.mention_positions, self.shape)
        queries = rotate_vectors(self.query_head(states), rotations)
        logits = queries @ rotate_vectors(self.key_head(states), rotations).mT / self.shape.head_width**0.5
        first, second = batch.step_bits[:, :, None], batch.step_bits[:, None, :]
        is_pair = (first > 0) & (second > 0)
        targets = (first & second) > 0
        return binary_cross_entropy_with_logits(logits[is_pair], targets[is_pair].float(), reduction="sum")

    def forward(self, states: Tensor, batch: Batch) -> Tensor:
        return ROLE_WEIGHT * self.compute_role_loss(states, batch) + PAIR_WEIGHT * self.compute_pair_loss(
            states, batch
        )
