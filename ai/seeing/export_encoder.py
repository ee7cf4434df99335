"""Writes the int8 encoder graph, and which hub bytes it reads."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import onnx
import onnxruntime
from PIL import Image

from seeing.graph import Array
from seeing.hub_weights import SIGLIP, HubWeights
from seeing.paths import PHOTOS, TRAINED
from seeing.siglip import siglip
from seeing.transformer import SIDE, Transformer


def sample_pixels(count: int) -> list[Array]:
    files = sorted(PHOTOS.glob("*/*/*.jpg"))
    chosen = np.random.default_rng(0).choice(len(files), count, replace=False)
    return [np.asarray(Image.open(files[i]).convert("RGB").resize((SIDE, SIDE))) for i in chosen]


def run(model: onnx.ModelProto, weights: HubWeights, photos: list[Array]) -> dict[str, Array]:
    with TemporaryDirectory() as folder:
        Path(folder, weights.save_as).write_bytes(weights.bytes)
        Path(folder, "graph.onnx").write_bytes(model.SerializeToString())
        session = onnxruntime.InferenceSession(Path(folder, "graph.onnx"))
        results = [session.run(None, {"pixels": pixels}) for pixels in photos]
    names = [output.name for output in model.graph.output]
    return {name: np.stack([result[i] for result in results]) for i, name in enumerate(names)}


def main() -> None:
    weights = HubWeights(*SIGLIP, "vision_model.", "siglip2-vision.bin")
    photos, spare = sample_pixels(48), 12
    exact = run(siglip(Transformer(weights, None)), weights, photos)
    peaks = {key: values[spare:].max(axis=0) for key, values in exact.items()}
    model = siglip(Transformer(weights, peaks))
    (TRAINED / "siglip.onnx").write_bytes(model.SerializeToString())
    (TRAINED / "weights.json").write_text(json.dumps(weights.download_spec(), indent=2) + "\n")

    one, other = exact["pooled"][:spare, 0], run(model, weights, photos[:spare])["pooled"][:, 0]
    cosine = (one * other).sum(1) / np.linalg.norm(one, axis=1) / np.linalg.norm(other, axis=1)
    print(f"Cosine of int8 to float32, mean {cosine.mean():.4f}, least {cosine.min():.4f}")


if __name__ == "__main__":
    main()
