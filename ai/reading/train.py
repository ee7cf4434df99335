"""Trains one half of the reader: `python -m reading.train meaning|spelling`."""

import argparse
import random
import time

import torch
from torch import Tensor, nn
from torch.nn import functional as F

from reading.examples import CACHE, Batch, Corpus
from reading.network import Logits, Meaning, Spelling

BATCH = 24
# The heads start from nothing, so they learn faster than the rest.
HEAD_RATE, HEAD_BOOST = 5e-3, 10 / 3
WARM_UP = 0.04
# A batch holds lines of one length, so its statistics differ from the fixed ones that ship.
SETTLING_EPOCHS = 4
# Most labels are absent from most lines, so a present one must count for more.
PRESENT_WEIGHT = torch.tensor(2.0)


def loss_of(logits: Logits, batch: Batch) -> Tensor:
    mentioned = batch.ways >= 0
    facts = F.binary_cross_entropy_with_logits(
        logits.mentioned,
        mentioned.float(),
        batch.scored,
        reduction="sum",
        pos_weight=PRESENT_WEIGHT,
    )
    intents = F.binary_cross_entropy_with_logits(
        logits.intents, batch.intents, reduction="sum", pos_weight=PRESENT_WEIGHT
    )
    polarity = F.cross_entropy(logits.polarity[mentioned], batch.ways[mentioned], reduction="sum")
    causes = F.cross_entropy(logits.causes, batch.causes, reduction="sum", label_smoothing=0.03)
    return (0.4 * facts + 0.5 * intents + polarity + 1.2 * causes) / len(batch.ways)


def f1(found: Tensor, true: Tensor) -> float:
    return float(2 * (found & true).sum() / (found.sum() + true.sum()))


@torch.no_grad()
def report(model: nn.Module, corpus: Corpus) -> str:
    batch = corpus.batch(corpus.examples(held_out=True, careless_share=0))
    logits: Logits = model.eval()(batch.pieces, batch.grams)
    mentioned, denied = batch.ways >= 0, logits.polarity.argmax(-1) == 1
    caused = batch.causes[:, -1] == 0
    chosen = logits.causes[caused, :-1].argmax(-1, keepdim=True)
    return (
        f"facts F1 {f1((logits.mentioned > 0) & (batch.scored > 0), mentioned):.3f}, "
        f"denials F1 {f1(denied[mentioned], batch.ways[mentioned] == 1):.3f}, "
        f"intents F1 {f1(logits.intents > 0, batch.intents > 0):.3f}, "
        f"cause first {float((batch.causes[caused].gather(1, chosen) > 0).float().mean()):.3f}"
    )


def train(name: str, model: nn.Module, corpus: Corpus, epochs: int, rate: float) -> None:
    trained = {key: value for key, value in model.named_parameters() if value.requires_grad}
    groups = [
        {"params": [value for key, value in trained.items() if key.startswith("heads") == is_head]}
        for is_head in (False, True)
    ]
    optimiser = torch.optim.AdamW(groups, rate, (0.9, 0.98), weight_decay=0.05, fused=True)
    optimiser.param_groups[1]["lr"] = min(HEAD_RATE, HEAD_BOOST * rate)
    steps = epochs * (len(corpus.training_examples()) // BATCH + 1)
    schedule = torch.optim.lr_scheduler.LambdaLR(
        optimiser, lambda step: min((step + 1) / (WARM_UP * steps), 1.02 - step / steps)
    )
    for epoch in range(epochs):
        started = time.monotonic()
        model.train()
        if isinstance(model, Meaning) and epoch >= SETTLING_EPOCHS:
            model.spread.eval()
        for batch in corpus.epoch(BATCH):
            optimiser.zero_grad()
            torch.autograd.backward(loss_of(model(batch.pieces, batch.grams), batch))
            nn.utils.clip_grad_norm_(trained.values(), 5)
            optimiser.step()
            schedule.step()
        torch.save(trained | dict(model.named_buffers()), CACHE / f"{name}.pt")
        print(
            f"{epoch + 1}: {report(model, corpus)} ({time.monotonic() - started:.0f} s)", flush=True
        )


def main() -> None:
    halves = {"meaning": (Meaning, 10, 1.5e-3), "spelling": (Spelling, 24, 3e-3)}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("half", choices=halves)
    arguments = parser.parse_args()
    random.seed(0)
    torch.manual_seed(0)
    corpus = Corpus()
    build, epochs, rate = halves[arguments.half]
    train(arguments.half, build(corpus), corpus, epochs, rate)


if __name__ == "__main__":
    main()
