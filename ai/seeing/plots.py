"""Draws the model card's two pictures from the outcomes of the last evaluation."""

import json
from collections import Counter

import matplotlib.pyplot as plt
import numpy as np

from seeing.dataset import View
from seeing.paths import CACHE, ROOT

IMAGES = ROOT / "docs" / "images"
LEAST_PHOTOS = 8


def confusion(outcomes: list[View]) -> None:
    def truth(outcome: View) -> str:
        label = outcome["label"].removeprefix("other_")
        return f"tuber: {label}" if outcome["scope"] == "tuber" else str(label)

    sizes = Counter(map(truth, outcomes))
    rows = sorted(name for name, size in sizes.items() if size >= LEAST_PHOTOS)
    shown = [outcome for outcome in outcomes if truth(outcome) in rows]
    columns = sorted({outcome["labels"][0] for outcome in shown})
    figure, axes = plt.subplots(figsize=(11, 8), layout="constrained")
    cells = Counter((truth(one), one["labels"][0], one["right"]) for one in shown)
    grid = np.zeros((len(rows), len(columns)))
    for (row, column, right), count in cells.items():
        y, x, share = rows.index(row), columns.index(column), count / sizes[row]
        grid[y, x] = share**0.5 if right else -(share**0.5)
        axes.text(x, y, str(count), ha="center", va="center", color="w" if share > 0.4 else "k")
    axes.imshow(grid, cmap="RdBu", vmin=-1, vmax=1, aspect="auto")
    axes.set_xticks(range(len(columns)), columns, rotation=60, ha="right")
    axes.set_yticks(range(len(rows)), rows)
    axes.set(xlabel="First finding (blue is accepted)", ylabel="The source's label")
    figure.savefig(IMAGES / "photo-confusion.png", dpi=80)


def calibration(outcomes: list[View]) -> None:
    shown = [one for one in outcomes if one["host"] == "potato" and not one["refused"]]
    confidence, right = (np.array([one[key] for one in shown]) for key in ("confidence", "right"))
    bins = [np.floor(confidence * 10) == tenth for tenth in np.unique(np.floor(confidence * 10))]
    points = [(100 * confidence[held].mean(), 100 * right[held].mean()) for held in bins]
    figure, axes = plt.subplots(figsize=(5.5, 5), layout="constrained")
    axes.plot([0, 100], [0, 100], ":", color="grey")
    axes.plot(*np.transpose(points), "o-")
    for point, held in zip(points, bins, strict=True):
        axes.annotate(f"n={held.sum()}", point, (5, -13), textcoords="offset points")
    axes.set(xlabel="Confidence shown (%)", ylabel="Right (%)", xlim=(0, 110))
    figure.savefig(IMAGES / "photo-calibration.png", dpi=80)


if __name__ == "__main__":
    evaluated = json.loads((CACHE / "evaluation.json").read_text())
    IMAGES.mkdir(exist_ok=True)
    confusion(evaluated)
    calibration(evaluated)
