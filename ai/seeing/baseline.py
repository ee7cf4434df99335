"""The baseline: one linear layer on SigLIP's embedding, choosing among the manifest's labels."""

import torch
from torch import Tensor, nn

from seeing.dataset import Dataset
from seeing.probe import fit_logistic


class Baseline(nn.Module):
    def __init__(self, data: Dataset) -> None:
        super().__init__()
        plain = data.where(lambda view: view["kind"] == "plain")
        self.labels = sorted({view["label"] for view in plain.views})
        classes = torch.tensor([self.labels.index(view["label"]) for view in plain.views])
        self.mean, self.spread = plain.embeddings.mean(0), plain.embeddings.std(0) * 3
        rows = (plain.embeddings - self.mean) / self.spread
        weights = classes.bincount()[classes] ** -0.5
        self.slopes, self.offsets = fit_logistic(rows, classes, weights, len(self.labels), 1e-3)

    def forward(self, pooled: Tensor) -> Tensor:
        rows = (nn.functional.normalize(pooled) - self.mean) / self.spread
        return (rows @ self.slopes + self.offsets).softmax(1)
