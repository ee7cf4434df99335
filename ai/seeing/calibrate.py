"""Fits the weigher's few numbers on photos that the classifier had not seen."""

from dataclasses import dataclass

import torch
from torch import Tensor

from seeing.dataset import FOLDS, Dataset, View
from seeing.gate import Gate
from seeing.kin import Kin
from seeing.probe import Basis, minimise
from seeing.sharpen import Sharpen
from seeing.weigher import CAUSES, CROP_LOOKS, Weigher, novelty, prototypes_of

LEFT_OUT_SOURCES = ("plantdoc", "shabrina")
# How much each kind of photo is taken to weigh in real use.
STRATA = {"field": 0.3, "web": 0.2, "new_farm": 0.1, "tuber": 0.17, "other": 0.15, "rare": 0.08}


@dataclass
class Unseen:
    """Photos, with what classifiers that never saw their group or their source make of them."""

    views: list[View]
    weigher_inputs: list[Tensor]
    refusal_scores: Tensor


def _stratum(view: View) -> str:
    if view["use"] == "check" and view["label"] != "healthy":
        return "rare"
    if view["scope"] == "tuber":
        return "tuber"
    return {"shabrina": "field", "plantdoc": "web"}.get(view["source"], "other")


def predict_unseen(basis: Basis, tune: Dataset) -> Unseen:
    data = basis.data
    plain = data.equal("kind", "plain")
    folds = [data.equal("fold", fold) for fold in range(FOLDS)]
    farms = [data.equal("source", source) for source in LEFT_OUT_SOURCES]
    trials = [
        *((~fold, data.take(fold & plain), "") for fold in folds),
        *((~farm, data.take(farm & plain & (data.looks < 3)), "new_farm") for farm in farms),
        (data.mask(lambda _: True), tune, ""),
    ]
    views, results = [], []
    for chosen, held, stratum in trials:
        slopes, offsets = basis.fit(chosen)
        known, embeddings = data.take(chosen), held.embeddings
        logits, (votes, foreign) = held.features @ slopes + offsets, Kin(known)(embeddings)
        novel = novelty(embeddings, prototypes_of(known))
        views += [{**view, "stratum": stratum or _stratum(view)} for view in held.views]
        results.append((logits, votes, embeddings, novel, Gate()(logits, foreign, embeddings)))
    *weigher_inputs, refusal_scores = (torch.cat(column) for column in zip(*results, strict=True))
    return Unseen(views, weigher_inputs, refusal_scores[:, 0])


def right_causes(view: View, weigher: Weigher) -> Tensor:
    accepted = torch.tensor([cause in view["accept"] for cause in CAUSES])
    if "uncertain" in view["accept"] and 0 <= view["look"] < len(CROP_LOOKS):
        listed = weigher.listed[view["look"]]
        accepted |= (listed >= 0.2).float() @ weigher.entry_causes > 0
    return accepted.float()


def calibrate(weigher: Weigher, unseen: Unseen) -> Sharpen:
    right = torch.stack([right_causes(view, weigher) for view in unseen.views])
    usable = right.sum(1) > 0
    views = [view for view, use in zip(unseen.views, usable.tolist(), strict=True) if use]
    members = {name: torch.tensor([v["stratum"] == name for v in views]) for name in STRATA}
    weights = torch.stack([STRATA[name] * m / m.sum() for name, m in members.items()]).sum(0)
    inputs, right = [column[usable] for column in unseen.weigher_inputs], right[usable]

    def loss() -> Tensor:
        shares: Tensor = weigher(*inputs)
        return -((shares * right).sum(1) + 1e-3).log() @ weights

    minimise(weigher.parameters(), loss, 25)
    weigher.requires_grad_(False)
    print({name: value.numpy().round(2).tolist() for name, value in weigher.named_parameters()})
    shares, sharpen = weigher(*inputs), Sharpen()
    first_right = right.gather(1, shares.argmax(1, keepdim=True))[:, 0]

    def squared_gap() -> Tensor:
        sharpened: Tensor = sharpen(shares, inputs[-1])
        return (sharpened.amax(1) - first_right).square() @ weights

    minimise(sharpen.parameters(), squared_gap, 20)
    print("power", sharpen.requires_grad_(False).power.tolist())
    confidence, best = sharpen(shares, inputs[-1]).topk(3)
    hits = right.gather(1, best)
    for name, m in members.items():
        first, three, sure = hits[m, 0].mean(), hits[m].amax(1).mean(), confidence[m, 0].mean()
        print(f"{name}: first {first:.2f}, top three {three:.2f}, confidence {sure:.2f}")
    return sharpen


def report_gate(unseen: Unseen) -> None:
    """The table from which the gate's threshold is chosen."""
    shifts = torch.tensor([-2.0, -1.0, 0.0, 1.0, 2.0])
    print("refused, with the gate's threshold moved by", shifts.tolist())
    kinds = [
        "not_potato"
        if v["label"] == "not_potato"
        else v["stratum"]
        if v["host"] == "potato"
        else ""
        for v in unseen.views
    ]
    for name in ["not_potato", *STRATA]:
        scores = unseen.refusal_scores[torch.tensor([kind == name for kind in kinds])]
        print(f"{name}: {(scores[:, None] > shifts).sum(0).tolist()} of {len(scores)}")
