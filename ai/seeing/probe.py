"""A linear classifier over the encoder's features."""

from collections.abc import Callable, Iterable

import torch
from torch import Tensor

from seeing.dataset import TAPS, Dataset
from seeing.looks import LOOKS

COMPONENTS = 256
# Components down to this rank are evened out, so that backdrop and light do not drown lesions.
WHITENED = 40
DECAY = 1.2e-3
LENGTH = 10


def minimise(parameters: Iterable[Tensor], loss: Callable[[], Tensor], steps: int) -> None:
    solver = torch.optim.LBFGS(
        list(parameters), max_iter=steps, history_size=15, line_search_fn="strong_wolfe"
    )

    def step() -> Tensor:
        solver.zero_grad()
        value = loss()
        torch.autograd.backward(value)
        return value

    solver.step(step)


def fit_logistic(
    rows: Tensor, classes: Tensor, weights: Tensor, count: int, decay: float
) -> tuple[Tensor, Tensor]:
    slopes = torch.zeros(rows.shape[1], count, requires_grad=True)
    offsets = torch.zeros(count, requires_grad=True)

    def loss() -> Tensor:
        each = torch.nn.functional.cross_entropy(rows @ slopes + offsets, classes, reduction="none")
        return each @ weights / weights.sum() + decay * slopes.square().sum()

    minimise([slopes, offsets], loss, 50)
    return slopes.detach(), offsets.detach()


def _projection(values: Tensor) -> Tensor:
    spread = values.std(0)
    spread = spread + 0.3 * spread.median()
    sample = (values - values.mean(0))[:: max(1, len(values) // 4000)]
    _, strengths, axes = torch.svd_lowrank(sample / spread, q=COMPONENTS + 64, niter=1)
    evened = axes / spread[:, None] / (strengths.square() + strengths[WHITENED].square()).sqrt()
    projection: Tensor = evened[:, :COMPONENTS]
    return projection / (sample @ projection).norm(dim=1).mean()  # type: ignore[no-any-return]


class Basis:
    """Each tap's main components. It uses no labels, and folds into the classifier's weights."""

    def __init__(self, data: Dataset) -> None:
        scale = LENGTH / sum(weight**2 for weight in TAPS.values()) ** 0.5
        self.means = {tap: data.tap(tap).mean(0) for tap in TAPS}
        self.axes = {tap: _projection(data.tap(tap)) * TAPS[tap] * scale for tap in TAPS}
        self.data = data
        self.rows = torch.cat([(data.tap(t) - self.means[t]) @ self.axes[t] for t in TAPS], 1)

    def fit(self, chosen: Tensor) -> tuple[Tensor, Tensor]:
        """Slopes and offsets for the raw features, learnt from the chosen views."""
        looks, weights = self.data.looks[chosen], self.data.weights()[chosen]
        slopes, offsets = fit_logistic(self.rows[chosen], looks, weights, len(LOOKS), DECAY)
        parts = zip(self.axes.values(), slopes.split(COMPONENTS), strict=True)
        raw = torch.cat([axes @ part for axes, part in parts]).half().float()
        return raw, offsets - torch.cat(list(self.means.values())) @ raw
