"""The training state, its update step and its checkpoint."""

from concurrent.futures import ThreadPoolExecutor
from itertools import repeat
from pathlib import Path

import torch
from torch.nn import functional

from trainer.batches import Batch
from trainer.mention_loss import MentionLoss
from trainer.muon import Muon
from trainer.network import Network

TOKENS_PER_BATCH = 1024
# A step averages batches of different row lengths.
BATCHES_PER_STEP = 4
MUON_LEARNING_RATE = 0.0025
ADAM_LEARNING_RATE = 0.007
WEIGHT_DECAY = 0.1
EMBEDDING_WEIGHT_DECAY = 0.05
WARMUP_STEP_COUNT = 40
DECAY_SHARE = 0.85
# The matrices are too small to split between threads, so each thread takes a whole batch or matrix.
THREAD_POOL = ThreadPoolExecutor(BATCHES_PER_STEP, initializer=torch.set_flush_denormal, initargs=(True,))


def get_rate_factor(step: int, step_count: int) -> float:
    return min(step / WARMUP_STEP_COUNT, 1, (1 - (step - 1) / step_count) / DECAY_SHARE)


class Trainer:
    def __init__(self, network: Network, mention_loss: MentionLoss) -> None:
        self.network = network
        self.mention_loss = mention_loss
        self.step = 0
        weights = [*network.layers.parameters(), network.output_projection.weight, *mention_loss.parameters()]
        vectors = [*network.embedding.parameters(), *(weight for weight in weights if weight.ndim == 1)]
        self.muon = Muon([weight for weight in weights if weight.ndim == 2], WEIGHT_DECAY)
        self.adam = torch.optim.AdamW(
            vectors, betas=(0.9, 0.99), weight_decay=EMBEDDING_WEIGHT_DECAY, fused=True
        )

    def accumulate_gradients(self, batch: Batch) -> None:
        plan_logits, mention_states = self.network(batch)
        loss = functional.cross_entropy(plan_logits, batch.plan_targets, reduction="sum")
        loss += self.mention_loss(mention_states, batch)
        torch.autograd.backward(loss / TOKENS_PER_BATCH)

    def update_vectors(self, learning_rate: float) -> None:
        self.adam.param_groups[0]["lr"] = learning_rate
        self.adam.step()
        self.adam.zero_grad(set_to_none=False)

    def run_step(self, batches: list[Batch], step_count: int) -> None:
        self.step += 1
        self.network.train()
        list(THREAD_POOL.map(self.accumulate_gradients, batches))
        torch.nn.utils.clip_grad_norm_(self.muon.weights, 1.0)
        rate_factor = get_rate_factor(self.step, step_count)
        vector_update = THREAD_POOL.submit(self.update_vectors, ADAM_LEARNING_RATE * rate_factor)
        matrix_indices = range(len(self.muon.weights))
        list(
            THREAD_POOL.map(self.muon.update_weight, matrix_indices, repeat(MUON_LEARNING_RATE * rate_factor))
        )
        vector_update.result()

    def save_checkpoint(self, path: Path) -> None:
        state = {
            "step": self.step,
            "network": self.network.state_dict(),
            "mention_loss": self.mention_loss.state_dict(),
            "muon": self.muon.momenta,
            "adam": self.adam.state_dict(),
        }
        temporary_path = path.with_suffix(".tmp")
        torch.save(state, temporary_path)
        temporary_path.replace(path)

    def load_checkpoint(self, path: Path) -> None:
        state = torch.load(path)
        self.step = state["step"]
        self.network.load_state_dict(state["network"])
        self.mention_loss.load_state_dict(state["mention_loss"])
        self.muon.momenta = state["muon"]
        self.adam.load_state_dict(state["adam"])
