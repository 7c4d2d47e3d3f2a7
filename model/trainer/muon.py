"""The Muon optimiser in float32. PyTorch's own computes in bfloat16, which most CPUs only emulate."""

import torch
from torch import Tensor

MOMENTUM = 0.95
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (torch.linalg.norm(matrix) + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = torch.addmm(
            matrix, torch.addmm(gram, gram, gram, beta=cubic, alpha=quintic), matrix, beta=linear
        )
    return matrix


class Muon:
    def __init__(self, weights: list[Tensor], weight_decay: float) -> None:
        self.weights = weights
        self.weight_decay = weight_decay
        self.momenta = [torch.zeros_like(weight) for weight in weights]

    @torch.no_grad()
    def update_weight(self, index: int, learning_rate: float) -> None:
        weight, momentum = self.weights[index], self.momenta[index]
        assert weight.grad is not None
        momentum.lerp_(weight.grad, 1 - MOMENTUM)
        update = orthogonalize_matrix(weight.grad.lerp(momentum, MOMENTUM))
        # This scale gives the update the root mean square that AdamW's typically has.
        scale = 0.2 * max(weight.shape) ** 0.5
        weight.mul_(1 - learning_rate * self.weight_decay).sub_(update, alpha=learning_rate * scale)
        weight.grad = None
