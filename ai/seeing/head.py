"""Everything between the encoder's features and a photo's reading, as one exportable module."""

import torch
from torch import Tensor, nn

from seeing.dataset import Dataset
from seeing.gate import Gate
from seeing.kin import Kin
from seeing.looks import REFUSALS
from seeing.sharpen import Sharpen
from seeing.signs import Signs
from seeing.text import direction
from seeing.weigher import CROP_LOOKS, PROMPTS, TEXT_SCALE, Weigher, novelty, prototypes_of

FRAMING = [*REFUSALS, "tuber", *PROMPTS["scopes"]]
EMBEDDING_WIDTH = 768


class Head(nn.Module):
    def __init__(
        self, data: Dataset, classifier: tuple[Tensor, Tensor], weigher: Weigher, sharpen: Sharpen
    ) -> None:
        super().__init__()
        self.slopes, self.offsets = classifier
        self.kin, self.gate, self.weigher, self.sharpen = Kin(data), Gate(), weigher, sharpen
        self.prototypes = prototypes_of(data)
        self.scopes = torch.stack([direction(texts) for texts in PROMPTS["scopes"].values()])
        self.tuber_looks = torch.tensor([[float(part == "tuber")] for part, _ in CROP_LOOKS])
        plain = data.take(data.equal("kind", "plain") & (data.looks < len(CROP_LOOKS)))
        _, logits, _, causes = self.classify(plain.features)
        self.signs = Signs(plain, logits, causes)

    def classify(self, taps: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        embeddings = nn.functional.normalize(taps[:, :EMBEDDING_WIDTH])
        logits = torch.cat([embeddings, taps[:, EMBEDDING_WIDTH:]], 1) @ self.slopes + self.offsets
        votes, foreign = self.kin(embeddings)
        novel = novelty(embeddings, self.prototypes)
        causes = self.sharpen(self.weigher(logits, votes, embeddings, novel), novel)
        return embeddings, logits, foreign, causes

    def forward(self, taps: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        embeddings, logits, foreign, causes = self.classify(taps)
        tuber = logits[:, : len(CROP_LOOKS)].softmax(1) @ self.tuber_looks
        not_potato = self.gate(logits, foreign, embeddings).sigmoid()
        too_small = logits.softmax(1)[:, -1:]
        scopes = (TEXT_SCALE * embeddings @ self.scopes.T).softmax(1)
        framing = torch.cat([not_potato, too_small, tuber, scopes], 1)
        return causes, self.signs(embeddings, logits, causes, tuber), framing
