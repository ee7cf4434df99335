"""A last correction, so that the first cause's share is how often it is right."""

import torch
from torch import Tensor, nn

from seeing.weigher import CAUSES


class Sharpen(nn.Module):
    """Raises the shares to a power that depends on novelty. Late blight never loses by it."""

    def __init__(self) -> None:
        super().__init__()
        self.power = nn.Parameter(torch.zeros(2))
        self.kept = torch.tensor([float(cause == "late_blight") for cause in CAUSES])

    def forward(self, shares: Tensor, novel: Tensor) -> Tensor:
        power = (self.power[0] + self.power[1] * novel.clamp(-1, 1)).exp()
        sharpened = torch.maximum((power * (shares + 1e-12).log()).softmax(1), shares * self.kept)
        return sharpened / sharpened.sum(1, keepdim=True)
