"""The vision tower of SigLIP 2, written out with fused operators."""

import onnx

from seeing.graph import CONTRIB
from seeing.transformer import SIDE, Transformer

# How many of the 196 tokens each layer merges away.
MERGES = {5: 48, 7: 40, 9: 30}


def siglip(net: Transformer) -> onnx.ModelProto:
    tokens = net.patches("embeddings.patch_embedding", 16, [0.5] * 3, [0.5] * 3)
    tokens = net.op("Add", tokens, net.weight("embeddings.position_embedding.weight"))
    count = (SIDE // 16) ** 2
    for index in range(12):
        layer = f"encoder.layers.{index}"
        projections = [f"{layer}.self_attn.{part}_proj" for part in "qkv"]
        mixed, keys = net.attend(net.norm(tokens, f"{layer}.layer_norm1"), projections, 12)
        tokens = net.op("Add", tokens, net.project(mixed, f"{layer}.self_attn.out_proj"))
        if index in MERGES:
            tokens = net.merge(tokens, keys, count, MERGES[index])
            count -= MERGES[index]
        normed = net.norm(tokens, f"{layer}.layer_norm2")
        hidden = net.op("FastGelu", net.project(normed, f"{layer}.mlp.fc1"), domain=CONTRIB)
        tokens = net.op("Add", tokens, net.project(hidden, f"{layer}.mlp.fc2"))
        net.tap(f"tokens{index}", normed, count)
        net.tap(f"hidden{index}", hidden, count)
    net.output("pooled", _siglip_pool(net, net.norm(tokens, "post_layernorm")))
    return net.finish()


def _siglip_pool(net: Transformer, tokens: str) -> str:
    """One fixed query, so the keys fold into it and the values are projected after pooling."""
    width, heads = 768, 12
    weight = net.weight("head.attention.in_proj_weight")
    bias = net.weight("head.attention.in_proj_bias")
    to_query, to_key, to_value = (net.cut(weight, i * width, (i + 1) * width, 0) for i in range(3))
    query = net.linear(net.weight("head.probe"), to_query, net.cut(bias, 0, width, 0))
    query = net.reshape(net.op("Div", query, net.floats(8)), heads, 1, -1)
    probes = net.reshape(net.op("MatMul", query, net.reshape(to_key, heads, -1, width)), heads, -1)
    tokens = net.reshape(tokens, -1, width)
    sizes = net.reshape(net.op("Log", net.sizes), -1)
    attention = net.op("Softmax", net.op("Gemm", probes, tokens, sizes, transB=1))
    gathered = net.reshape(net.op("MatMul", attention, tokens), heads, width, 1)
    values = net.reshape(net.op("MatMul", net.reshape(to_value, heads, -1, width), gathered), 1, -1)
    values = net.op("Add", values, net.cut(bias, 2 * width, 3 * width, 0))
    pooled = net.linear(values, *net.parameters("head.attention.out_proj"))
    hidden = net.linear(net.norm(pooled, "head.layernorm"), *net.parameters("head.mlp.fc1"))
    hidden = net.op("FastGelu", hidden, domain=CONTRIB)
    return net.op("Add", pooled, net.linear(hidden, *net.parameters("head.mlp.fc2")))
