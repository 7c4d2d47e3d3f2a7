"""Turns rows into noisy, length-bucketed batches."""

import json
import random
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor

from trainer.noise import add_noise
from trainer.vocabulary import PAD_ID, Vocabulary

SUBWORD_SAMPLING_PROBABILITY = 0.25
DOUBLE_COST_ROW_LENGTH = 600


@dataclass(frozen=True)
class Row:
    prompt: str
    plan: list[list[str]]
    roles: dict[str, list[str]]


class Mention(NamedTuple):
    """A label in a prompt, with the roles and the steps in which the plan uses it as bit sets."""

    position: int
    role_bits: int
    step_bits: int


@dataclass(frozen=True)
class EncodedRow:
    token_ids: list[int]
    prompt_length: int
    mentions: list[Mention]


@dataclass(frozen=True)
class Batch:
    token_ids: Tensor
    prompt_lengths: Tensor
    # Indices into the flattened `token_ids`.
    plan_positions: Tensor
    plan_targets: Tensor
    # The fields of `Mention`, each of shape (row count, mention count). Zeros are padding.
    mention_positions: Tensor
    role_bits: Tensor
    step_bits: Tensor


def read_rows(data_directory: Path, split: str) -> list[Row]:
    paths = sorted(data_directory.glob(f"{split}-*.jsonl"))
    return [Row(**json.loads(line)) for path in paths for line in path.read_bytes().splitlines()]


def estimate_cost(row: EncodedRow) -> float:
    """In tokens. Attention makes a long row cost more, and the threads of a step should finish together."""
    length = len(row.token_ids)
    return length + length**2 / DOUBLE_COST_ROW_LENGTH


class Batcher:
    def __init__(self, vocabulary: Vocabulary, role_names: list[str], tokens_per_batch: int) -> None:
        self.vocabulary = vocabulary
        self.role_names = role_names
        self.tokens_per_batch = tokens_per_batch
        self.output_index_by_id = {token_id: index for index, token_id in enumerate(vocabulary.output_ids)}

    def encode_row(self, row: Row, *, noisy: bool) -> EncodedRow:
        prompt_ids = self.vocabulary.encode_prompt(
            add_noise(row.prompt) if noisy else row.prompt,
            sample=noisy and random.random() < SUBWORD_SAMPLING_PROBABILITY,
        )
        tokens = [self.vocabulary.tokens[token_id] for token_id in prompt_ids]
        mentions = [
            Mention(
                position,
                role_bits=sum(1 << self.role_names.index(role) for role in row.roles.get(token[1:-1], [])),
                step_bits=sum(1 << index for index, step in enumerate(row.plan) if token[1:-1] in step),
            )
            for position, token in enumerate(tokens)
            if token[0] == "{" and token[1].isalpha()
        ]
        return EncodedRow(prompt_ids + self.vocabulary.encode_plan(row.plan), len(prompt_ids), mentions)

    def collate_rows(self, rows: list[EncodedRow]) -> Batch:
        length = max(len(row.token_ids) for row in rows) - 1
        plan_targets = {
            row_index * length + position - 1: self.output_index_by_id[row.token_ids[position]]
            for row_index, row in enumerate(rows)
            for position in range(row.prompt_length, len(row.token_ids))
        }
        mention_count = max(1, *(len(row.mentions) for row in rows))
        mentions = torch.tensor(
            [(row.mentions + [Mention(0, 0, 0)] * mention_count)[:mention_count] for row in rows]
        )
        return Batch(
            torch.tensor([(row.token_ids + [PAD_ID] * length)[:length] for row in rows]),
            torch.tensor([row.prompt_length for row in rows]),
            torch.tensor(list(plan_targets)),
            torch.tensor(list(plan_targets.values())),
            *mentions.unbind(2),
        )

    def build_batches(self, rows: list[Row], *, noisy: bool) -> list[Batch]:
        """Rows of similar length share a batch, which leaves almost no padding."""
        groups: list[list[EncodedRow]] = [[]]
        for row in sorted(
            (self.encode_row(row, noisy=noisy) for row in rows), key=lambda row: len(row.token_ids)
        ):
            if groups[-1] and (len(groups[-1]) + 1) * estimate_cost(row) > self.tokens_per_batch:
                groups.append([])
            groups[-1].append(row)
        return [self.collate_rows(group) for group in groups]
