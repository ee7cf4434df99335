"""Decides that a photo is not of the crop, from both classifiers and from descriptions."""

import torch
from torch import Tensor, nn

from seeing.looks import LOOKS, PARTS, REFUSALS
from seeing.text import embed_texts
from seeing.weigher import PROMPTS, TEXT_SCALE

# Refusing a sick crop is worse than diagnosing a tomato, so doubt goes the photo's way.
THRESHOLD = -1.3
LINEAR_WEIGHT = 0.25
TEXT_WEIGHT = 0.2
# No training photo shows a dog or a dead field, so there a clear lead of a description decides.
CLEAR_LEAD = 3.0


def _embed(*groups: str) -> Tensor:
    return embed_texts([t for group in groups for texts in PROMPTS[group].values() for t in texts])


class Gate(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.crop, self.elsewhere = _embed(*PARTS), _embed("elsewhere")
        self.ruined = embed_texts(PROMPTS["gate"]["ruined"])
        self.lookalikes = embed_texts(PROMPTS["gate"]["lookalikes"])

    def forward(self, logits: Tensor, foreign: Tensor, embeddings: Tensor) -> Tensor:
        crop, elsewhere, ruined, lookalike = (
            TEXT_SCALE * (embeddings @ texts.T).amax(1, keepdim=True)
            for texts in (self.crop, self.elsewhere, self.ruined, self.lookalikes)
        )
        crop, other = torch.maximum(crop, ruined), torch.maximum(elsewhere, lookalike)
        at = LOOKS.index(REFUSALS[0])
        linear = logits[:, at : at + 1] - logits[:, :at].logsumexp(1, keepdim=True)
        score = foreign + LINEAR_WEIGHT * linear + TEXT_WEIGHT * (other - crop) - THRESHOLD
        score = torch.maximum(score, elsewhere - crop - CLEAR_LEAD)
        return torch.minimum(score, other - ruined + CLEAR_LEAD)
