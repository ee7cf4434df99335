"""Visible signs, as signs.toml defines them."""

import tomllib
from pathlib import Path

import torch
from torch import Tensor, nn

from seeing.dataset import Dataset
from seeing.looks import LOOKS, PARTS
from seeing.text import direction
from seeing.weigher import CAUSES, TEXT_SCALE, one_hot

SPECS = tomllib.loads(Path(__file__).with_name("signs.toml").read_text())
SIGNS = [name for part in PARTS for name in SPECS[part]]
PLAIN_SUBJECT = {"foliage": ["a potato leaf"], "tuber": ["a potato"]}


class Signs(nn.Module):
    def __init__(self, data: Dataset, logits: Tensor, causes: Tensor) -> None:
        super().__init__()
        specs = [(part, spec) for part in PARTS for spec in SPECS[part].values()]
        self.support = torch.tensor([[float(c in s["causes"]) for _, s in specs] for c in CAUSES])
        self.on_tuber = torch.tensor([float(part == "tuber") for part, _ in specs])
        self.directions = torch.stack(
            [direction(s["text"]) - direction(s.get("unlike", PLAIN_SUBJECT[p])) for p, s in specs],
            1,
        )
        # Blackening also has made-up examples, and so a look of its own.
        self.blackened = one_hot([*LOOKS], ["foliage/blackened"]) @ one_hot(["blackened"], [*SIGNS])

        scores, backed = self.scores(data.embeddings, logits), causes @ self.support > 0.3
        on_tuber = data.equal("scope", "tuber")
        thresholds = []
        for index, (part, spec) in enumerate(specs):
            pool = on_tuber if part == "tuber" else ~on_tuber
            if not spec.get("of_all"):
                pool = pool & backed[:, index]
            thresholds.append(scores[pool, index].quantile(1 - spec["share"]))
        self.thresholds = torch.stack(thresholds)

    def scores(self, embeddings: Tensor, logits: Tensor) -> Tensor:
        return TEXT_SCALE * embeddings @ self.directions + logits @ self.blackened

    def forward(self, embeddings: Tensor, logits: Tensor, causes: Tensor, tuber: Tensor) -> Tensor:
        alike = (1 + 1.5 * (self.scores(embeddings, logits) - self.thresholds)).sigmoid()
        on_part = self.on_tuber * tuber + (1 - self.on_tuber) * (1 - tuber)
        return alike * on_part * (1.5 * causes @ self.support).clamp(max=0.97)
