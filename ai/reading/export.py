"""Writes the reader's graph, which holds what was trained and points at the hub's weights."""

import io
import json

import numpy as np
import onnx
import torch
from onnx import TensorProto, helper, numpy_helper
from torch import Tensor, nn

from reading.examples import CACHE, ROOT, Corpus
from reading.network import ENCODER, Logits, Meaning, Reader, Spelling
from reading.train import report
from seeing.hub_weights import HubWeights

TRAINED = ROOT / "data" / "models" / "reading"
PREFIX = "reader.meaning.bert."


class Probabilities(nn.Module):
    def __init__(self, reader: Reader) -> None:
        super().__init__()
        self.reader = reader

    def forward(self, pieces: Tensor, grams: Tensor) -> tuple[Tensor, ...]:
        logits: Logits = self.reader(pieces, grams)
        return (
            logits.mentioned.sigmoid(),
            logits.polarity.softmax(-1),
            logits.intents.sigmoid(),
            logits.causes.softmax(-1),
        )


def narrowed(tensor: TensorProto) -> tuple[list[TensorProto], onnx.NodeProto]:
    """Stores a trained tensor small: a table in int8, the rest at half precision."""
    values, stored = numpy_helper.to_array(tensor), f"{tensor.name}.stored"
    if values.size < 100_000 or values.ndim == 1:
        cast = helper.make_node("Cast", [stored], [tensor.name], to=TensorProto.FLOAT)
        return [numpy_helper.from_array(values.astype(np.float16), stored)], cast
    step = np.abs(values).max(tuple(range(1, values.ndim)), keepdims=True) / 127 + 1e-12
    tensors = [
        numpy_helper.from_array(np.round(values / step).astype(np.int8), stored),
        numpy_helper.from_array(step.ravel().astype(np.float32), f"{stored}.step"),
    ]
    inputs = [part.name for part in tensors]
    return tensors, helper.make_node("DequantizeLinear", inputs, [tensor.name], axis=0)


def point_at_hub(graph: onnx.GraphProto, weights: HubWeights) -> None:
    tensors, nodes = [], []
    for tensor in graph.initializer:
        hub_name = tensor.name.removeprefix(PREFIX).replace(".base.", ".")
        if hub_name in weights.tensors and tensor.data_type == TensorProto.FLOAT:
            tensors.append(weights.reference(hub_name))
            tensors[-1].name = tensor.name
        elif tensor.data_type == TensorProto.FLOAT and len(tensor.dims) > 1:
            stored, widen = narrowed(tensor)
            tensors += stored
            nodes.append(widen)
        else:
            tensors.append(tensor)
    nodes += list(graph.node)
    graph.CopyFrom(helper.make_graph(nodes, "reader", graph.input, graph.output, tensors))


def main() -> None:
    corpus = Corpus()
    reader = Reader(Meaning(corpus), Spelling(corpus))
    for name, half in reader.named_children():
        half.load_state_dict(torch.load(CACHE / f"{name}.pt"), strict=False)
    print(f"Held-out corpus lines: {report(reader, corpus)}")

    sample = corpus.batch(corpus.examples(held_out=True, careless_share=0)[:1])
    traced = io.BytesIO()
    torch.onnx.export(
        Probabilities(reader).eval(),
        (sample.pieces, sample.grams),
        traced,  # type: ignore[arg-type]
        input_names=["pieces", "grams"],
        output_names=list(Logits._fields),
        dynamic_axes={"pieces": {1: "pieces"}, "grams": {1: "words"}},
        do_constant_folding=False,
        opset_version=17,
        dynamo=False,
    )
    model = onnx.load_from_string(traced.getvalue())
    weights = HubWeights(*ENCODER, "", "e5-small.bin")
    point_at_hub(model.graph, weights)
    (TRAINED / "reader.onnx").write_bytes(model.SerializeToString())

    manifest = json.loads((TRAINED / "reader.json").read_text()) | {
        "weights": weights.download_spec(),
        "facts": corpus.facts,
        "intents": corpus.intents,
        "causes": corpus.causes,
    }
    (TRAINED / "reader.json").write_text(json.dumps(manifest, indent=2) + "\n")


if __name__ == "__main__":
    main()
