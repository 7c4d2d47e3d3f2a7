"""Writes a GGUF file with random weights and the shape of a general 360M chat model, to measure speed."""

import argparse
import re
import string
from collections import Counter
from pathlib import Path

import gguf
import torch

from trainer.export import create_writer, write_file
from trainer.network import Shape
from trainer.vocabulary import BOS_ID, EOS_ID, UNKNOWN_ID

SHAPE = Shape(
    layer_count=32,
    width=960,
    head_count=15,
    key_value_head_count=5,
    feed_forward_width=2560,
    rope_base=100_000,
)
VOCABULARY_SIZE = 49_152
CONTEXT_LENGTH = 8192
CONTROL_TOKENS = ["<pad>", "<unk>", "<|start|>", "<|end|>"]
CHAT_TEMPLATE = (
    "{% for message in messages %}<|start|>{{ message.role }}\n{{ message.content }}<|end|>\n{% endfor %}"
    "{% if add_generation_prompt %}<|start|>assistant\n{% endif %}"
)
EXAMPLES_DIRECTORY = Path(__file__).parent.parent / "examples"


def list_tokens() -> list[str]:
    """Characters, JSON punctuation and frequent words, so that text takes about as many tokens as usual."""
    text = " ".join(
        path.read_text(encoding="utf-8") for path in sorted(EXAMPLES_DIRECTORY.glob("*/*.txt"))
    ).lower()
    words = [word for word, _ in Counter(re.findall(r"[^\W\d]+", text)).most_common()]
    characters = sorted(set(text + string.printable) - set(string.whitespace))
    punctuation = ["▁", "\n", "▁{", '","', '[["', '"],["', '"]]', "[]"]
    tokens = [*CONTROL_TOKENS, *characters, *punctuation, *words[:2000], *(f"▁{word}" for word in words)]
    return list(dict.fromkeys(tokens))[:VOCABULARY_SIZE]


def create_embeddings(tokens: list[str]) -> torch.Tensor:
    """A dominant first dimension ranks the tokens, so that the answer is the shortest plan with one step."""
    embeddings = 0.02 * torch.randn(len(tokens), SHAPE.width)
    embeddings[:, 0] = 100
    for rank, token in enumerate(["off", '","', '[["', '"]]'], start=1):
        embeddings[tokens.index(token), 0] += 10 * rank
    return embeddings


def create_tensors(tokens: list[str]) -> dict[str, torch.Tensor]:
    key_value_width = SHAPE.key_value_head_count * SHAPE.head_width
    layer_sizes = {
        "attn_q": (SHAPE.width, SHAPE.width),
        "attn_k": (key_value_width, SHAPE.width),
        "attn_v": (key_value_width, SHAPE.width),
        "attn_output": (SHAPE.width, SHAPE.width),
        "ffn_gate": (SHAPE.feed_forward_width, SHAPE.width),
        "ffn_up": (SHAPE.feed_forward_width, SHAPE.width),
        "ffn_down": (SHAPE.width, SHAPE.feed_forward_width),
    }
    layer = {name: 0.02 * torch.randn(size) for name, size in layer_sizes.items()}
    return {
        "token_embd.weight": create_embeddings(tokens),
        **{f"blk.{index}.{name}.weight": layer[name] for index in range(SHAPE.layer_count) for name in layer},
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output", type=Path)
    torch.manual_seed(1)
    tokens = list_tokens()
    writer = create_writer(parser.parse_args().output, "random-360m", SHAPE, CONTEXT_LENGTH)
    writer.add_tokenizer_model("t5")
    writer.add_token_list(tokens)
    writer.add_token_scores([-1.0] * len(tokens))
    writer.add_token_types(
        [gguf.TokenType.CONTROL if token in CONTROL_TOKENS else gguf.TokenType.NORMAL for token in tokens]
    )
    writer.add_unk_token_id(UNKNOWN_ID)
    writer.add_bos_token_id(BOS_ID)
    writer.add_eos_token_id(EOS_ID)
    writer.add_add_eos_token(False)
    writer.add_chat_template(CHAT_TEMPLATE)
    write_file(writer, SHAPE, create_tensors(tokens))


if __name__ == "__main__":
    main()
