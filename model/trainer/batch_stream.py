"""An endless stream of training batches, built in a separate process."""

import pickle
import random
from collections.abc import Iterator
from dataclasses import dataclass

from torch.utils.data import DataLoader, IterableDataset

from trainer.batches import Batch, Batcher, Row

COMPOSED_SHARE = 0.25
BUCKET_ROW_COUNT = 2048
PREFETCHED_BATCH_COUNT = 400


def cycle_shuffled(rows: list[Row]) -> Iterator[Row]:
    while True:
        yield from random.sample(rows, len(rows))


@dataclass
class BatchStream(IterableDataset[Batch]):
    batcher: Batcher
    written_rows: list[Row]
    composed_rows: list[Row]

    def __iter__(self) -> Iterator[Batch]:
        written, composed = cycle_shuffled(self.written_rows), cycle_shuffled(self.composed_rows)
        while True:
            rows = [
                next(composed if random.random() < COMPOSED_SHARE else written)
                for _ in range(BUCKET_ROW_COUNT)
            ]
            batches = self.batcher.build_batches(rows, noisy=True)
            yield from random.sample(batches, len(batches))


def prefetch_batches(stream: BatchStream) -> Iterator[Batch]:
    # Batches travel as bytes, because each shared tensor would hold a file descriptor.
    loader = DataLoader(
        stream,
        batch_size=None,
        num_workers=1,
        collate_fn=pickle.dumps,
        prefetch_factor=PREFETCHED_BATCH_COUNT,
    )
    return map(pickle.loads, loader)
