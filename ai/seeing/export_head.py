"""Saves a trained module as ONNX, with the names of its inputs and outputs beside it."""

import io
import json
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import TensorProto, helper, numpy_helper
from torch import Tensor, nn

# Only larger constants are worth halving; the kernel classifier's smaller ones need full precision.
LARGE = 50_000


def _halve_large_constants(graph: onnx.GraphProto) -> None:
    nodes = []
    for node in graph.node:
        nodes.append(node)
        if node.op_type != "Constant":
            continue
        values = numpy_helper.to_array(node.attribute[0].t)
        if values.dtype == np.float32 and values.size > LARGE:
            node.attribute[0].t.CopyFrom(numpy_helper.from_array(values.astype(np.float16)))
            name, node.output[0] = node.output[0], f"{node.output[0]}.half"
            nodes.append(helper.make_node("Cast", node.output, [name], to=TensorProto.FLOAT))
    graph.ClearField("node")
    graph.node.extend(nodes)


def export_head(
    module: nn.Module, example: Tensor, taps: list[str], outputs: dict[str, list[str]], path: Path
) -> None:
    file = io.BytesIO()
    torch.onnx.export(
        module.eval(),
        (example,),
        file,  # type: ignore[arg-type]
        input_names=["features"],
        output_names=list(outputs),
        opset_version=17,
        dynamo=False,
    )
    model = onnx.load_from_string(file.getvalue())
    _halve_large_constants(model.graph)
    path.parent.mkdir(exist_ok=True)
    path.with_suffix(".onnx").write_bytes(model.SerializeToString())
    path.with_suffix(".json").write_text(json.dumps({"taps": taps, **outputs}) + "\n")
