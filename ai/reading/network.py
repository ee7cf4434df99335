"""The reader's two halves: an adapted pretrained encoder, and a small one that reads letters."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional as F
from transformers import BertModel

from reading.examples import PAD_PIECE, Corpus

ENCODER = ("intfloat/multilingual-e5-small", "614241f622f53c4eeff9890bdc4f31cfecc418b3")
RANK = 32
# The top layers serve the encoder's own task; leaving them out makes it a quarter faster.
LAYERS, FROZEN_LAYERS = 9, 2
GRAM_BUCKETS, GRAM_WIDTH = 32_768, 96
HIDDEN = -1e4


class Logits(NamedTuple):
    mentioned: Tensor
    polarity: Tensor
    intents: Tensor
    causes: Tensor


class Heads(nn.Module):
    """Each label finds its own words, and a fact's polarity is read where its words stand."""

    def __init__(self, width: int, corpus: Corpus) -> None:
        super().__init__()
        self.facts = len(corpus.facts)
        self.find = nn.Linear(width, self.facts + len(corpus.intents))
        nn.init.constant_(self.find.bias, -7)
        # Denial looks alike for most facts, but "moist" denies only dry soil.
        self.any_polarity = nn.Linear(width, 3)
        self.own_polarity = nn.Parameter(torch.zeros(self.facts, width, 3))
        self.attend = nn.Linear(width, 1)
        self.causes = nn.Linear(2 * width, len(corpus.causes) + 1)
        self.from_facts = nn.Linear(self.facts, len(corpus.causes) + 1, bias=False)

    def forward(self, states: Tensor, present: Tensor) -> Logits:
        hide = (1 - present[..., None]) * HIDDEN
        found = self.find(states) + hide
        labels = found.logsumexp(1)
        mentioned = labels[:, : self.facts]
        at_fact = found[..., : self.facts].softmax(1).transpose(1, 2) @ states
        own = (at_fact.transpose(0, 1) @ self.own_polarity).transpose(0, 1)
        polarity = self.any_polarity(at_fact) + 0.5 * own
        mean = (states * present[..., None]).sum(1) / present.sum(1, keepdim=True)
        telling = ((self.attend(states) + hide).softmax(1) * states).sum(1)
        ways = polarity.softmax(-1)
        signed = (mentioned.sigmoid() * (ways[..., 0] - ways[..., 1])).detach()
        causes = self.causes(torch.cat([mean, telling], -1)) + 3 * self.from_facts(signed)
        return Logits(mentioned, polarity, labels[:, self.facts :], causes)


class Adapted(nn.Module):
    """A frozen layer with a low-rank correction (LoRA)."""

    def __init__(self, base: nn.Linear) -> None:
        super().__init__()
        self.base = base
        self.down = nn.Linear(base.in_features, RANK, bias=False)
        self.up = nn.Linear(RANK, base.out_features)
        nn.init.zeros_(self.up.weight)
        nn.init.zeros_(self.up.bias)

    def forward(self, values: Tensor) -> Tensor:
        result: Tensor = self.base(values) + self.up(self.down(values))
        return result


class Meaning(nn.Module):
    def __init__(self, corpus: Corpus) -> None:
        super().__init__()
        repo, revision = ENCODER
        self.bert = BertModel.from_pretrained(
            repo,
            revision=revision,
            num_hidden_layers=LAYERS,
            add_pooling_layer=False,
            attn_implementation="eager",
            attention_probs_dropout_prob=0.0,
            hidden_dropout_prob=0.0,
        ).requires_grad_(False)
        for parent in list(self.bert.encoder.layer[FROZEN_LAYERS:].modules()):
            for name, child in parent.named_children():
                if isinstance(child, nn.Linear):
                    setattr(parent, name, Adapted(child))
        # The encoder's states share one large direction, which would drown what the heads look for.
        self.spread = nn.BatchNorm1d(self.bert.config.hidden_size, affine=False, momentum=0.03)
        self.drop = nn.Dropout(0.1)
        self.heads = Heads(self.bert.config.hidden_size, corpus)

    def forward(self, pieces: Tensor, _grams: Tensor) -> Logits:
        present = (pieces != PAD_PIECE).float()
        states = self.drop(self.bert.embeddings(pieces))
        for layer in self.bert.encoder.layer:
            states = layer(states, (1 - present[:, None, None]) * HIDDEN)
        states = self.spread(states.transpose(1, 2)).transpose(1, 2)
        logits: Logits = self.heads(self.drop(states), present)
        return logits


class Spelling(nn.Module):
    """Learns what the encoder never met: Hindi in Latin letters, regional words, typos."""

    def __init__(self, corpus: Corpus) -> None:
        super().__init__()
        self.grams = nn.Embedding(GRAM_BUCKETS, GRAM_WIDTH, padding_idx=0)
        nn.init.normal_(self.grams.weight[1:], std=0.02)
        self.near = nn.Conv1d(GRAM_WIDTH, 256, 3, padding=1)
        self.far = nn.Conv1d(256, 256, 5, padding=2)
        self.drop = nn.Dropout(0.3)
        self.heads = Heads(256 + GRAM_WIDTH, corpus)

    def forward(self, _pieces: Tensor, grams: Tensor) -> Logits:
        present = (grams[..., 0] != 0).float()
        used = self.drop((grams != 0).float())
        words = (self.grams(grams) * used[..., None]).sum(2)
        words = self.drop(words / ((grams != 0).sum(2, keepdim=True) + 1.0).sqrt() * 3)
        near = F.relu(self.near(words.transpose(1, 2))) * present[:, None]
        states = (near + F.relu(self.far(self.drop(near)))).transpose(1, 2)
        logits: Logits = self.heads(torch.cat([self.drop(states), words], -1), present)
        return logits


class Reader(nn.Module):
    """Both halves as one graph that gives probabilities."""

    MEANING_SHARE = 0.6

    def __init__(self, meaning: Meaning, spelling: Spelling) -> None:
        super().__init__()
        self.meaning, self.spelling = meaning, spelling

    def forward(self, pieces: Tensor, grams: Tensor) -> Logits:
        halves = zip(self.meaning(pieces, grams), self.spelling(pieces, grams), strict=True)
        return Logits(*(self.MEANING_SHARE * a + (1 - self.MEANING_SHARE) * b for a, b in halves))
