"""Trains on the data builder's output and exports a GGUF file. `npm run model:build` runs it."""

import argparse
import gc
import json
import random
import time
from itertools import islice
from pathlib import Path

import sentencepiece
import torch
from torch.nn import functional

from trainer.batch_stream import BatchStream, prefetch_batches
from trainer.batches import Batch, Batcher, read_rows
from trainer.export import export_model
from trainer.glossary import Glossary
from trainer.mention_loss import MentionLoss
from trainer.network import Network, Shape
from trainer.optimization import BATCHES_PER_STEP, TOKENS_PER_BATCH, Trainer
from trainer.tokenizer_training import train_sentencepiece
from trainer.vocabulary import Specification, Vocabulary

SHAPE = Shape(
    layer_count=7, width=128, head_count=4, key_value_head_count=4, feed_forward_width=256, rope_base=100_000
)
CHECKPOINT_INTERVAL = 500
SEED = 1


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
    trainer: Trainer, stream: BatchStream, validation: list[Batch], step_count: int, checkpoint_path: Path
) -> None:
    # The stream takes its seed from torch, and a resumed run must not repeat its batches.
    torch.manual_seed(SEED + trainer.step)
    # Otherwise each full garbage collection visits all rows.
    gc.freeze()
    batches = prefetch_batches(stream)
    start_time = time.monotonic()
    while trainer.step < step_count:
        trainer.run_step(list(islice(batches, BATCHES_PER_STEP)), step_count)
        if trainer.step % CHECKPOINT_INTERVAL == 0 or trainer.step == step_count:
            trainer.save_checkpoint(checkpoint_path)
            scores = evaluate_network(trainer.network, validation)
            print(f"step {trainer.step}, {time.monotonic() - start_time:.0f} s: {scores}", flush=True)


def build_model(data_directory: Path, output_path: Path, step_count: int, *, resume: bool) -> None:
    specification = Specification(**json.loads((data_directory / "specification.json").read_text()))
    written, composed, validation = (
        read_rows(data_directory, split) for split in ("written", "composed", "validation")
    )
    glossary = Glossary(**json.loads((data_directory / "glossary.json").read_bytes()))
    tokenizer_path = data_directory / "tokenizer.model"
    if not resume:
        tokenizer_path.write_bytes(train_sentencepiece([row.prompt for row in written], glossary))
    vocabulary = Vocabulary(tokenizer_path.read_bytes(), specification, glossary)
    role_names = sorted(
        {role for row in written + composed + validation for roles in row.roles.values() for role in roles}
    )
    batcher = Batcher(vocabulary, role_names, TOKENS_PER_BATCH)
    network = Network(SHAPE, vocabulary)
    trainer = Trainer(network, MentionLoss(SHAPE, len(role_names)))
    checkpoint_path = data_directory / "checkpoint.pt"
    if resume:
        trainer.load_checkpoint(checkpoint_path)

    stream = BatchStream(batcher, written, composed)
    train_network(
        trainer, stream, batcher.build_batches(validation, noisy=False), step_count, checkpoint_path
    )
    export_model(output_path, network, vocabulary, specification)
    token_ids_by_prompt = {row.prompt: vocabulary.encode_prompt(row.prompt) for row in validation}
    (data_directory / "tokens.json").write_text(json.dumps(token_ids_by_prompt))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, required=True)
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--resume", action="store_true")
    arguments = parser.parse_args()
    random.seed(SEED)
    torch.manual_seed(SEED)
    sentencepiece.set_random_generator_seed(SEED)
    sentencepiece.set_min_log_level(2)
    torch.set_flush_denormal(True)
    torch.set_num_threads(1)
    build_model(arguments.data, arguments.output, arguments.steps, resume=arguments.resume)


if __name__ == "__main__":
    main()
