"""The speed baseline: for each path on standard input, prints one plain float32 pass in ms."""

import sys
import time

import torch
from PIL import Image
from transformers import AutoImageProcessor, SiglipVisionModel

from seeing.hub_weights import SIGLIP


def main() -> None:
    torch.set_num_threads(int(sys.argv[1]))
    prepare = AutoImageProcessor.from_pretrained(SIGLIP[0], revision=SIGLIP[1])
    model = SiglipVisionModel.from_pretrained(SIGLIP[0], revision=SIGLIP[1])
    for line in sys.stdin:
        start = time.perf_counter()
        with torch.inference_mode():
            model(**prepare(Image.open(line.strip()).convert("RGB"), return_tensors="pt"))
        print(1000 * (time.perf_counter() - start), flush=True)


if __name__ == "__main__":
    main()
