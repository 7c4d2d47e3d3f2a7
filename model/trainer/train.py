"""Trains on the data builder's output and exports a GGUF file. `npm run model:build` runs it."""

import argparse
import json
import random
import time
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from itertools import islice, repeat
from pathlib import Path

import sentencepiece
import torch
from torch.nn import functional

from trainer.batches import Batch, Batcher, read_rows
from trainer.export import export_model
from trainer.glossary import Glossary
from trainer.mention_loss import MentionLoss
from trainer.muon import Muon
from trainer.network import Network, Shape
from trainer.vocabulary import Specification, Vocabulary, train_sentencepiece

SHAPE = Shape(
    layer_count=7, width=128, head_count=4, key_value_head_count=4, feed_forward_width=128, rope_base=100_000
)
PIECE_COUNT = 18_000
TOKENS_PER_BATCH = 1024
# A step averages batches of different row lengths.
BATCHES_PER_STEP = 2
MUON_LEARNING_RATE = 0.002
ADAM_LEARNING_RATE = 0.007
WEIGHT_DECAY = 0.1
EMBEDDING_WEIGHT_DECAY = 0.05
WARMUP_STEP_COUNT = 40
DECAY_SHARE = 0.85
REPORT_INTERVAL = 1000
SEED = 1
# The matrices are too small to split between threads, so each thread takes a whole batch or matrix.
THREAD_POOL = ThreadPoolExecutor(BATCHES_PER_STEP, initializer=torch.set_flush_denormal, initargs=(True,))


def accumulate_gradients(network: Network, mention_loss: MentionLoss, batch: Batch) -> None:
    plan_logits, mention_states = network(batch)
    loss = functional.cross_entropy(plan_logits, batch.plan_targets, reduction="sum")
    loss += mention_loss(mention_states, batch)
    torch.autograd.backward(loss / TOKENS_PER_BATCH)


@torch.no_grad()
def evaluate_network(network: Network, batches: list[Batch]) -> str:
    network.eval()
    row_count = sum(len(batch.token_ids) for batch in batches)
    wrong_count, loss = 0, 0.0
    for batch in batches:
        logits, _ = network(batch)
        loss += functional.cross_entropy(logits, batch.plan_targets, reduction="sum").item()
        wrong_positions = batch.plan_positions[logits.argmax(1) != batch.plan_targets]
        wrong_count += len(set((wrong_positions // batch.token_ids.shape[1]).tolist()))
    return f"loss per row {loss / row_count:.3f}, exact plans {1 - wrong_count / row_count:.1%}"


def train_network(
    network: Network,
    mention_loss: MentionLoss,
    batches: Iterator[Batch],
    validation: list[Batch],
    step_count: int,
) -> None:
    weights = [*network.layers.parameters(), network.output_projection.weight, *mention_loss.parameters()]
    matrices = [weight for weight in weights if weight.ndim == 2]
    vectors = [network.feature_embeddings, *(weight for weight in weights if weight.ndim == 1)]
    muon = Muon(matrices, WEIGHT_DECAY)
    adam = torch.optim.AdamW(vectors, betas=(0.9, 0.99), weight_decay=EMBEDDING_WEIGHT_DECAY, fused=True)
    # Sparse embedding gradients accumulate into this one dense buffer.
    network.feature_embeddings.grad = torch.zeros_like(network.feature_embeddings)

    start_time = time.monotonic()
    for step in range(1, step_count + 1):
        network.train()
        list(
            THREAD_POOL.map(
                partial(accumulate_gradients, network, mention_loss), islice(batches, BATCHES_PER_STEP)
            )
        )
        torch.nn.utils.clip_grad_norm_(matrices, 1.0)
        rate_factor = min(step / WARMUP_STEP_COUNT, 1, (1 - (step - 1) / step_count) / DECAY_SHARE)
        list(
            THREAD_POOL.map(
                muon.update_weight, range(len(matrices)), repeat(MUON_LEARNING_RATE * rate_factor)
            )
        )
        adam.param_groups[0]["lr"] = ADAM_LEARNING_RATE * rate_factor
        adam.step()
        adam.zero_grad(set_to_none=False)
        if step % REPORT_INTERVAL == 0 or step == step_count:
            elapsed_seconds = time.monotonic() - start_time
            print(
                f"step {step}, {elapsed_seconds:.0f} s: {evaluate_network(network, validation)}", flush=True
            )


def build_model(data_directory: Path, output_path: Path, step_count: int) -> None:
    specification = Specification(**json.loads((data_directory / "specification.json").read_text()))
    written, composed, validation = (
        read_rows(data_directory, split) for split in ("written", "composed", "validation")
    )
    glossary = Glossary(**json.loads((data_directory / "glossary.json").read_bytes()))
    tokenizer = train_sentencepiece([row.prompt for row in written], glossary, PIECE_COUNT)
    vocabulary = Vocabulary(tokenizer, specification, glossary)
    role_names = sorted(
        {role for row in written + composed + validation for roles in row.roles.values() for role in roles}
    )
    batcher = Batcher(vocabulary, role_names, TOKENS_PER_BATCH)
    network = Network(SHAPE, vocabulary)

    train_network(
        network,
        MentionLoss(SHAPE, len(role_names)),
        batcher.stream_batches(written, composed),
        batcher.build_batches(validation, noisy=False),
        step_count,
    )
    export_model(output_path, network, vocabulary, specification)
    token_ids_by_prompt = {row.prompt: vocabulary.encode_prompt(row.prompt) for row in validation}
    (data_directory / "tokens.json").write_text(json.dumps(token_ids_by_prompt))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, required=True)
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--steps", type=int, required=True)
    arguments = parser.parse_args()
    random.seed(SEED)
    torch.manual_seed(SEED)
    sentencepiece.set_random_generator_seed(SEED)
    sentencepiece.set_min_log_level(2)
    torch.set_flush_denormal(True)
    torch.set_num_threads(1)
    build_model(arguments.data, arguments.output, arguments.steps)


if __name__ == "__main__":
    main()
