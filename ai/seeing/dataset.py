"""The cached features of the training views, with their labels."""

import json
import zlib
from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from itertools import compress
from typing import Any

import numpy as np
import torch
from torch import Tensor

from seeing.looks import look_of
from seeing.paths import CACHE

View = dict[str, Any]
# The encoder's outputs that the head reads, and the weight of each.
TAPS = {
    "pooled": 1.2,
    "hidden5.mean": 0.6,
    "hidden7.mean": 1.0,
    "hidden7.max": 0.7,
    "tokens9.mean": 0.7,
    "hidden11.max": 0.6,
}
FOLDS = 4


@dataclass
class Dataset:
    views: list[View]
    # Subsets share one table of features, and differ in the rows that they use.
    table: dict[str, Tensor]
    rows: Tensor

    def mask(self, holds: Callable[[View], bool]) -> Tensor:
        return torch.tensor([holds(view) for view in self.views], dtype=torch.bool)

    def take(self, mask: Tensor) -> "Dataset":
        return Dataset(list(compress(self.views, mask.tolist())), self.table, self.rows[mask])

    def where(self, holds: Callable[[View], bool]) -> "Dataset":
        return self.take(self.mask(holds))

    def equal(self, column: str, value: object) -> Tensor:
        return self.mask(lambda view: bool(view[column] == value))

    def tap(self, name: str) -> Tensor:
        return self.table[name][self.rows]

    @property
    def features(self) -> Tensor:
        return torch.cat([self.tap(name) for name in TAPS], 1)

    @property
    def looks(self) -> Tensor:
        return torch.tensor([view["look"] for view in self.views])

    @property
    def embeddings(self) -> Tensor:
        return self.tap("pooled")

    def weights(self) -> Tensor:
        """A photo's views share its weight, and a source's class weighs the root of its size."""
        views_of = Counter((v["source"], v["look"], v["file"]) for v in self.views)
        photos_of = Counter(key[:2] for key in views_of)
        keys = [(v["source"], v["look"], v["file"]) for v in self.views]
        return torch.tensor([photos_of[key[:2]] ** -0.5 / views_of[key] for key in keys])


def load_dataset() -> Dataset:
    widths: dict[str, int] = json.loads((CACHE / "siglip.json").read_text())
    starts = dict(zip(widths, np.cumsum([0, *widths.values()]).tolist(), strict=False))
    planned: list[View] = json.loads((CACHE / "views.json").read_text())
    views = [view for view in planned if (CACHE / "siglip" / view["id"]).exists()]
    print(f"{len(views)} of {len(planned)} views are embedded")
    for view in views:
        view["look"] = look_of(view["label"], view["scope"], view["kind"])
        view["fold"] = zlib.crc32(view["group"].encode()) % FOLDS

    def read(tap: str) -> Tensor:
        files = (CACHE / "siglip" / view["id"] for view in views)
        rows = [np.fromfile(f, np.float32, widths[tap], offset=4 * starts[tap]) for f in files]
        return torch.from_numpy(np.stack(rows))

    taps = {tap: read(tap) for tap in TAPS}
    taps["pooled"] = torch.nn.functional.normalize(taps["pooled"])
    return Dataset(views, taps, torch.arange(len(views)))
