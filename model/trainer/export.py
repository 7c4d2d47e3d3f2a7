"""Writes GGUF files that llama.cpp loads as `llama` models."""

from pathlib import Path

import gguf
import torch
from sentencepiece.sentencepiece_model_pb2 import ModelProto  # type: ignore[attr-defined]
from torch import Tensor

from trainer.network import NORM_EPSILON, Network, Shape
from trainer.vocabulary import BOS_ID, EOS_ID, PAD_ID, UNKNOWN_ID, Specification, Vocabulary

QUANTIZATION = gguf.GGMLQuantizationType.Q8_0


def create_writer(path: Path, name: str, shape: Shape, context_length: int) -> gguf.GGUFWriter:
    path.parent.mkdir(parents=True, exist_ok=True)
    writer = gguf.GGUFWriter(path, "llama")
    writer.add_name(name)
    writer.add_file_type(gguf.LlamaFileType.MOSTLY_Q8_0)
    writer.add_context_length(context_length)
    writer.add_block_count(shape.layer_count)
    writer.add_embedding_length(shape.width)
    writer.add_feed_forward_length(shape.feed_forward_width)
    writer.add_head_count(shape.head_count)
    writer.add_head_count_kv(shape.key_value_head_count)
    writer.add_rope_dimension_count(shape.head_width)
    writer.add_rope_freq_base(shape.rope_base)
    writer.add_layer_norm_rms_eps(NORM_EPSILON)
    return writer


def write_file(writer: gguf.GGUFWriter, shape: Shape, tensors: dict[str, Tensor]) -> None:
    """Matrices are quantised. The normalisation gains, which are not trained, are written as ones."""
    norm_names = [
        f"blk.{index}.{name}" for index in range(shape.layer_count) for name in ("attn_norm", "ffn_norm")
    ]
    gains = {f"{name}.weight": torch.ones(shape.width) for name in [*norm_names, "output_norm"]}
    for name, tensor in (tensors | gains).items():
        values = tensor.detach().numpy()
        if tensor.ndim == 2:
            writer.add_tensor(name, gguf.quantize(values, QUANTIZATION), raw_dtype=QUANTIZATION)
        else:
            writer.add_tensor(name, values)
    writer.write_header_to_file()
    writer.write_kv_data_to_file()
    writer.write_tensors_to_file()
    writer.close()


def add_tokenizer(writer: gguf.GGUFWriter, vocabulary: Vocabulary) -> None:
    added_count = len(vocabulary.tokens) - vocabulary.piece_count
    token_types = [gguf.TokenType.NORMAL] * vocabulary.piece_count + [
        gguf.TokenType.USER_DEFINED
    ] * added_count
    token_types[UNKNOWN_ID] = gguf.TokenType.UNKNOWN
    for token_id in (PAD_ID, BOS_ID, EOS_ID):
        token_types[token_id] = gguf.TokenType.CONTROL
    scores = [vocabulary.processor.get_score(index) for index in range(vocabulary.piece_count)]

    writer.add_tokenizer_model("t5")
    writer.add_token_list(vocabulary.tokens)
    writer.add_token_scores(scores + [0.0] * added_count)
    writer.add_token_types(token_types)
    writer.add_pad_token_id(PAD_ID)
    writer.add_unk_token_id(UNKNOWN_ID)
    writer.add_bos_token_id(BOS_ID)
    writer.add_eos_token_id(EOS_ID)
    writer.add_add_bos_token(True)
    writer.add_add_eos_token(False)
    writer.add_add_space_prefix(True)
    writer.add_remove_extra_whitespaces(True)
    model = ModelProto.FromString(vocabulary.processor.serialized_model_proto())
    writer.add_precompiled_charsmap(model.normalizer_spec.precompiled_charsmap)


@torch.no_grad()
def export_model(path: Path, network: Network, vocabulary: Vocabulary, specification: Specification) -> None:
    network.eval()
    writer = create_writer(path, specification.name, network.shape, specification.context_length)
    # Tokens of one batch then see each other. Plan tokens come one at a time, so they stay causal.
    writer.add_causal_attention(False)
    add_tokenizer(writer, vocabulary)

    plan_weights = network.compute_output_weights()
    output_weights = plan_weights[vocabulary.output_ids.index(PAD_ID)].repeat(len(vocabulary.tokens), 1)
    output_weights[network.output_ids] = plan_weights
    tensors = {
        "token_embd.weight": network.embedding(torch.arange(len(vocabulary.tokens))),
        "output.weight": output_weights,
        **{f"blk.{name}": tensor for name, tensor in network.layers.state_dict().items()},
    }
    write_file(writer, network.shape, tensors)
