"""The layers of a vision transformer, in float32 or int8."""

import numpy as np
import onnx
from onnx import TensorProto, helper

from seeing.dataset import TAPS
from seeing.graph import CONTRIB, Array, Graph
from seeing.hub_weights import HubWeights

SIDE = 224
# Seven bits: with eight, AVX2's multiply-add of byte pairs saturates.
WEIGHT_LIMIT = 63


class Transformer(Graph):
    """Without `peaks` the graph is float32, and outputs the peaks that the int8 one needs."""

    def __init__(self, weights: HubWeights, peaks: dict[str, Array] | None) -> None:
        super().__init__()
        self.weights, self.peaks = weights, peaks
        self.sizes = ""

    def weight(self, name: str) -> str:
        self.constants.append(self.weights.reference(name))
        return name

    def parameters(self, name: str) -> tuple[str, str]:
        return self.weight(f"{name}.weight"), self.weight(f"{name}.bias")

    def patches(self, name: str, size: int, mean: list[float], deviation: list[float]) -> str:
        across = SIDE // size
        pixels = self.op("Cast", "pixels", to=TensorProto.FLOAT)
        grid = self.reshape(pixels, across, size, across, size, 3)
        rows = self.reshape(self.op("Transpose", grid, perm=[0, 2, 4, 1, 3]), 1, across**2, -1)
        centred = self.op("Sub", rows, self.floats(np.repeat(mean, size**2) * 255))
        scaled = self.op("Div", centred, self.floats(np.repeat(deviation, size**2) * 255))
        kernel, bias = self.parameters(name)
        return self.linear(scaled, self.reshape(kernel, 0, -1), bias)

    def norm(self, value: str, name: str) -> str:
        return self.op("LayerNormalization", value, *self.parameters(name), epsilon=1e-6)

    def linear(self, value: str, weight: str, bias: str) -> str:
        return self.op("Add", self.op("MatMul", value, self.op("Transpose", weight)), bias)

    def level(self, value: str, name: str) -> tuple[str, str]:
        """Shrinks outlier channels, which would leave the others no int8 steps (SmoothQuant)."""
        if self.peaks is None:
            peak = self.op("ReduceMax", self.op("Abs", value), axes=[0, 1], keepdims=0)
            self.output(f"peak:{name}", peak)
            return value, ""
        peak_of = self.peaks[f"peak:{name}"]
        factors = self.halves(np.maximum(peak_of / np.median(peak_of), 1) ** 0.65)
        return self.op("Mul", value, self.op("Reciprocal", factors)), factors

    def dense(self, levelled: tuple[str, str], name: str) -> str:
        """The nodes that round the weights depend on no input, and fold away at load."""
        value, factors = levelled
        weight, bias = self.parameters(name)
        if self.peaks is None:
            return self.linear(value, weight, bias)
        weight = self.op("Mul", weight, factors)
        highest, lowest = (self.op(f"Reduce{end}", weight, axes=[1]) for end in ("Max", "Min"))
        largest = self.op("Max", highest, self.op("Neg", lowest), self.floats(1e-12))
        step = self.reshape(self.op("Div", largest, self.floats(WEIGHT_LIMIT)), -1)
        zero = self.op("Cast", self.op("Sub", step, step), to=TensorProto.INT8)
        whole = self.op("QuantizeLinear", weight, step, zero, axis=0)
        operands = value, self.op("Transpose", whole), step, "", bias
        return self.op("DynamicQuantizeMatMul", *operands, domain=CONTRIB)

    def attend(self, value: str, projections: list[str], heads: int) -> tuple[str, str]:
        """The mixed tokens, and their keys."""
        levelled = self.level(value, projections[0])
        parts = [self.dense(levelled, name) for name in projections]
        if self.sizes:
            # A merged token draws the attention of all the patches that it stands for.
            logs = self.reshape(self.op("Log", self.sizes), 1, 1, 1, -1)
            parts += ["", "", self.op("Add", logs, self.op("Mul", self.sizes, self.floats(0)))]
        return self.op("MultiHeadAttention", *parts, num_heads=heads, domain=CONTRIB), parts[1]

    def merge(self, tokens: str, keys: str, count: int, fewer: int) -> str:
        """Averages the most alike tokens (Bolya et al. 2023): soil merges, and a lesion stays."""
        even, odd = self.ints(*range(0, count, 2)), self.ints(*range(1, count, 2))
        keys = self.op("LpNormalization", self.reshape(keys, count, -1))
        likeness = self.op(
            "Gemm", *(self.op("Gather", keys, half) for half in (even, odd)), transB=1
        )
        best = self.op("ReduceMax", likeness, axes=[1], keepdims=0)
        order = f"order{count}"
        ranking = [best, self.ints((count + 1) // 2)]
        self.nodes.append(helper.make_node("TopK", ranking, [f"likeness{count}", order]))
        leaving, staying = self.cut(order, 0, fewer, 0), self.cut(order, fewer, count, 0)
        targets = self.op("Gather", self.op("ArgMax", likeness, axis=1), leaving)

        def gather(values: str) -> str:
            moved, kept = (
                self.op("Gather", values, self.op("Gather", even, part))
                for part in (leaving, staying)
            )
            joined = self.op("Gather", values, odd)
            return self.op(
                "Concat",
                kept,
                self.op("ScatterND", joined, targets, moved, reduction="add"),
                axis=0,
            )

        sizes = self.sizes or self.floats(np.ones((count, 1)))
        sums = gather(self.op("Mul", self.reshape(tokens, count, -1), sizes))
        self.sizes = gather(sizes)
        return self.reshape(self.op("Div", sums, self.sizes), 1, count - fewer, -1)

    def project(self, value: str, name: str) -> str:
        return self.dense(self.level(value, name), name)

    def tap(self, name: str, tokens: str, count: int) -> None:
        """The mean over patches says how much of a texture shows; the maximum finds one lesion."""
        if f"{name}.mean" in TAPS:
            sizes = self.reshape(self.sizes, 1, -1)
            shares = self.op("Div", sizes, self.op("ReduceSum", sizes))
            self.output(f"{name}.mean", self.op("MatMul", shares, self.reshape(tokens, count, -1)))
        if f"{name}.max" in TAPS:
            self.output(f"{name}.max", self.op("ReduceMax", tokens, axes=[1], keepdims=0))

    def finish(self) -> onnx.ModelProto:
        pixels = helper.make_tensor_value_info("pixels", TensorProto.UINT8, [SIDE, SIDE, 3])
        return self.model([pixels])
