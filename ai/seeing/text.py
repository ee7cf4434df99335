"""Embeds the prompts with SigLIP's text tower, which the product therefore never needs."""

import hashlib
import tomllib
from pathlib import Path

import torch
from torch import Tensor
from transformers import AutoTokenizer, SiglipTextModel

from seeing.hub_weights import SIGLIP
from seeing.paths import CACHE

TEMPLATES = ("{}", "a photo of {}.")


def read_prompts() -> dict[str, dict[str, list[str]]]:
    return tomllib.loads(Path(__file__).with_name("prompts.toml").read_text())


def embed_texts(texts: list[str]) -> Tensor:
    files = {t: CACHE / "text" / hashlib.sha256(t.encode()).hexdigest()[:16] for t in texts}
    if lacking := [text for text, file in files.items() if not file.exists()]:
        (CACHE / "text").mkdir(parents=True, exist_ok=True)
        tokenizer = AutoTokenizer.from_pretrained(SIGLIP[0], revision=SIGLIP[1])
        tower = SiglipTextModel.from_pretrained(SIGLIP[0], revision=SIGLIP[1])
        for text in lacking:
            # The tower was trained on lower case, padded to 64 tokens.
            captions = [template.format(text).lower() for template in TEMPLATES]
            tokens = tokenizer(captions, padding="max_length", max_length=64, return_tensors="pt")
            with torch.no_grad():
                torch.save(tower(tokens["input_ids"]).pooler_output.mean(0), files[text])
    return torch.nn.functional.normalize(torch.stack([torch.load(files[t]) for t in texts]))


def direction(texts: list[str]) -> Tensor:
    return embed_texts(texts).mean(0)
