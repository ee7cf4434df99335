"""A kernel classifier on the embedding. It errs differently from the linear one, so both vote."""

import torch
from torch import Tensor, nn

from seeing.dataset import Dataset
from seeing.looks import LOOKS
from seeing.probe import fit_logistic

EXEMPLARS = 1300
NARROWNESS = 6
RIDGE = 3e-5
GATE_DECAY = 1.5e-5


class Kin(nn.Module):
    """Gives a vote for each look, and the log odds that the photo is of something else."""

    def __init__(self, data: Dataset) -> None:
        super().__init__()
        weights = data.weights() / data.weights().sum()
        foreign = data.looks == LOOKS.index("not_potato")
        # The gate's border runs between web photos of potato and of other plants.
        near_border = foreign | data.equal("source", "plantdoc")
        self.exemplars = data.embeddings[(weights * (1 + 2 * near_border)).multinomial(EXEMPLARS)]
        self.exemplars = self.exemplars.half().float()

        strengths, axes = torch.linalg.eigh(self.likeness(self.exemplars))
        whitening = axes / (strengths.clamp(min=0) + 1e-2).sqrt()
        rows = self.likeness(data.embeddings) @ whitening
        weighted = rows.T * weights
        targets = nn.functional.one_hot(data.looks, len(LOOKS)).float()
        normal = weighted @ rows + RIDGE * torch.eye(EXEMPLARS)
        self.votes = whitening @ torch.linalg.solve(normal, weighted @ targets)

        emphasis = weights * (1 + near_border) * ~data.equal("kind", "tiny")
        slopes, offsets = fit_logistic(rows, foreign.long(), emphasis, 2, GATE_DECAY)
        self.slopes, self.offset = whitening @ slopes.diff(), offsets.diff()

    def likeness(self, embeddings: Tensor) -> Tensor:
        return (NARROWNESS * (embeddings @ self.exemplars.T - 1)).exp()

    def forward(self, embeddings: Tensor) -> tuple[Tensor, Tensor]:
        likeness = self.likeness(embeddings)
        return likeness @ self.votes, likeness @ self.slopes + self.offset
