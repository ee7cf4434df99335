"""Trains the head that ships, its twin that never sees the test photos, and the baseline."""

from pathlib import Path

import torch

from seeing.baseline import Baseline
from seeing.calibrate import calibrate, predict_unseen, report_gate
from seeing.dataset import TAPS, load_dataset
from seeing.export_head import export_head
from seeing.head import FRAMING, Head
from seeing.paths import EVALUATED, TRAINED
from seeing.probe import Basis
from seeing.sharpen import Sharpen
from seeing.signs import SIGNS
from seeing.weigher import CAUSES, Weigher


def save_head(basis: Basis, weigher: Weigher, sharpen: Sharpen, path: Path) -> None:
    data = basis.data
    head = Head(data, basis.fit(data.mask(lambda _: True)), weigher, sharpen)
    outputs = {"causes": CAUSES, "signs": SIGNS, "framing": FRAMING}
    export_head(head, data.features[:1], list(TAPS), outputs, path)


def main() -> None:
    torch.manual_seed(0)
    everything = load_dataset()
    trainable = everything.where(lambda view: view["use"] == "train" and view["look"] >= 0)
    known = trainable.where(lambda view: view["split"] == "train")

    basis, weigher = Basis(known), Weigher(known)
    unseen = predict_unseen(basis, everything.where(lambda view: view["split"] == "tune"))
    sharpen = calibrate(weigher, unseen)
    report_gate(unseen)
    save_head(basis, weigher, sharpen, EVALUATED / "twin")
    save_head(Basis(trainable), weigher, sharpen, TRAINED / "head")

    baseline = Baseline(known)
    labels = {"labels": baseline.labels}
    export_head(baseline, known.embeddings[:1], ["pooled"], labels, EVALUATED / "baseline")


if __name__ == "__main__":
    main()
