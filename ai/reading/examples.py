"""Batches of the encoded corpus."""

import json
import random
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Any, NamedTuple

import torch
from torch import Tensor
from torch.nn.utils.rnn import pad_sequence

ROOT = Path(__file__).resolve().parents[2]
CACHE = ROOT / ".cache" / "reading"
PAD_PIECE = 1
WAYS = {"-": 1, "~": 2}
JOINED_SHARE = 0.2
SHORT_WORDS = 9


@dataclass
class Example:
    pieces: list[int]
    grams: list[list[int]]
    labels: list[str]
    causes: list[str]


class Batch(NamedTuple):
    pieces: Tensor
    grams: Tensor
    # For each fact: -1 unmentioned, 0 stated, 1 denied, 2 doubted.
    ways: Tensor
    # Broad facts beside an exact one are labelled unevenly, so they are not scored.
    scored: Tensor
    intents: Tensor
    # The last column is "no cause".
    causes: Tensor


class Corpus:
    def __init__(self) -> None:
        encoded = json.loads((CACHE / "corpus.json").read_text())
        self.facts: list[str] = encoded["facts"]
        self.intents: list[str] = encoded["intents"]
        self.causes: list[str] = encoded["causes"]
        self.implies: dict[str, list[str]] = encoded["implies"]
        self.lines: list[dict[str, Any]] = encoded["lines"]

    def examples(self, held_out: bool, careless_share: float) -> list[Example]:
        return [
            Example(
                **line["versions"][random.random() < careless_share],
                labels=line["labels"],
                causes=line["causes"],
            )
            for line in self.lines
            if line["heldOut"] == held_out
        ]

    def training_examples(self) -> list[Example]:
        """Short lines come twice: they cost little, and are what growers reply with."""
        once, again = (self.examples(held_out=False, careless_share=0.35) for _ in range(2))
        return once + [example for example in again if len(example.grams) <= SHORT_WORDS]

    def epoch(self, size: int) -> Iterator[Batch]:
        examples = join_some(self.training_examples())
        examples.sort(key=lambda example: len(example.pieces) + random.uniform(0, 4))
        groups = [examples[at : at + size] for at in range(0, len(examples), size)]
        random.shuffle(groups)
        return (self.batch(group) for group in groups)

    def batch(self, examples: list[Example]) -> Batch:
        ways = torch.full((len(examples), len(self.facts)), -1)
        scored = torch.ones(ways.shape)
        intents = torch.zeros(len(examples), len(self.intents))
        causes = torch.zeros(len(examples), len(self.causes) + 1)
        for row, example in enumerate(examples):
            for label in example.labels:
                if label.startswith("?"):
                    intents[row, self.intents.index(label[1:])] = 1
                    continue
                ways[row, self.facts.index(label.lstrip("-~"))] = WAYS.get(label[0], 0)
                for broader in self.implies.get(label, []):
                    scored[row, self.facts.index(broader)] = broader in example.labels
            columns = [self.causes.index(cause) for cause in example.causes] or [-1]
            causes[row, columns] = 1 / len(columns)
        pieces = [torch.tensor(example.pieces) for example in examples]
        grams = [torch.tensor(example.grams) for example in examples]
        return Batch(
            pad_sequence(pieces, batch_first=True, padding_value=PAD_PIECE),
            pad_sequence(grams, batch_first=True),
            ways,
            scored,
            intents,
            causes,
        )


def join_some(examples: list[Example]) -> list[Example]:
    """Appends a short line to some others, so that no fact is known only by its company."""
    random.shuffle(examples)
    asides = [e for e in examples if len(e.grams) <= SHORT_WORDS and not e.causes and is_movable(e)]
    return [
        join(example, random.choice(asides)) if random.random() < JOINED_SHARE else example
        for example in examples
    ]


def is_movable(example: Example) -> bool:
    return not {"?yes", "?no", "?unsure", "?offtopic"} & set(example.labels)


def join(main: Example, aside: Example) -> Example:
    if {label.lstrip("-~") for label in main.labels} & {x.lstrip("-~") for x in aside.labels}:
        return main
    one, other = (aside, main) if is_movable(main) and random.random() < 0.4 else (main, aside)
    return Example(
        one.pieces[:-1] + other.pieces[1:],
        one.grams + other.grams,
        main.labels + aside.labels,
        main.causes,
    )
