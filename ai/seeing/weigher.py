"""Turns the classifier's looks and the photo's likeness to descriptions into causes."""

import torch
from sklearn.cluster import KMeans
from torch import Tensor, nn

from seeing.dataset import Dataset
from seeing.looks import LOOKS, PARTS, TOLD_APART_BY_TEXT
from seeing.text import embed_texts, read_prompts

PROMPTS = read_prompts()
ENTRIES = [(part, cause) for part in PARTS for cause in PROMPTS[part]]
CAUSES = sorted({cause for _, cause in ENTRIES})
# A description alone should name a cause of the catalogue sooner than one of these.
OUTSIDE_CATALOGUE = """
    bacterial_wilt ring_rot wart zebra_chip soft_rot blackleg powdery_scab black_dot white_mould
    hail wind_damage waterlogging drought ozone swollen_lenticels growth_cracks greening
    hollow_heart blackheart senescence berries ladybird hopperburn slugs_grubs other_insect
"""
CROP_LOOKS = [(part, name) for part, looks in PARTS.items() for name in looks]
TEXT_SCALE = 100
PROTOTYPES = 192


def prototypes_of(data: Dataset) -> Tensor:
    crop = data.where(lambda view: view["look"] < len(CROP_LOOKS))
    means = KMeans(PROTOTYPES, n_init=1, max_iter=15, random_state=0)
    means.fit(crop.embeddings.numpy(), sample_weight=crop.weights().numpy())
    return nn.functional.normalize(torch.from_numpy(means.cluster_centers_))


def novelty(embeddings: Tensor, prototypes: Tensor) -> Tensor:
    """About -1 for a photo from a known farm, and over 1 for one unlike any in training."""
    return (0.9 - (embeddings @ prototypes.T).amax(1, keepdim=True)) / 0.05


def one_hot(rows: list[object], columns: list[object]) -> Tensor:
    return torch.tensor([[float(row == column) for column in columns] for row in rows])


class Weigher(nn.Module):
    """Each look is shared among its own causes and, the more novel the photo, all the others."""

    def __init__(self, data: Dataset) -> None:
        super().__init__()
        owners = [entry for entry in ENTRIES for _ in PROMPTS[entry[0]][entry[1]]]
        self.texts = embed_texts([text for part, cause in ENTRIES for text in PROMPTS[part][cause]])
        self.text_entries = one_hot([*owners], [*ENTRIES])
        self.entry_causes = one_hot([cause for _, cause in ENTRIES], [*CAUSES])

        def typical(part: str) -> Tensor:
            photos = data.where(lambda view: LOOKS[view["look"]].startswith(part))
            return photos.weights() @ photos.embeddings / photos.weights().sum()

        means = {part: typical(part) for part in PARTS}
        self.usual = (self.texts * torch.stack([means[part] for part, _ in owners])).sum(1)
        self.listed = torch.tensor(
            [
                [PARTS[p][name].get(c, 0.0) * (p == part) for part, c in ENTRIES]
                for p, name in CROP_LOOKS
            ]
        )
        same_part = one_hot([part for part, _ in CROP_LOOKS], [part for part, _ in ENTRIES])
        prevalence = torch.tensor(
            [0.3 if c in OUTSIDE_CATALOGUE.split() else 1 for _, c in ENTRIES]
        )
        self.unlisted = same_part * prevalence * (self.listed == 0)
        self.trust = torch.tensor([[1 if n in TOLD_APART_BY_TEXT else 0.25] for _, n in CROP_LOOKS])

        self.sharpness = nn.Parameter(torch.tensor([0.0, 0.0]))
        self.openness = nn.Parameter(torch.tensor([-6.0, 2.0]))
        self.text_weight = nn.Parameter(torch.tensor(0.7))
        self.text_centring = nn.Parameter(torch.tensor(0.6))
        self.text_vote = nn.Parameter(torch.tensor(0.0))
        self.kin_vote = nn.Parameter(torch.tensor(0.3))

    def forward(self, logits: Tensor, votes: Tensor, embeddings: Tensor, novel: Tensor) -> Tensor:
        likeness = TEXT_SCALE * (embeddings @ self.texts.T - self.text_centring * self.usual)
        likeness = likeness - likeness.amax(1, keepdim=True)
        scores = (likeness.exp() @ self.text_entries + 1e-20).log()
        own = scores @ self.listed.T

        sharpness = (self.sharpness[0] + self.sharpness[1] * novel).exp()
        trained = (logits + 10 * self.kin_vote * votes)[:, : len(CROP_LOOKS)]
        looks = (trained * sharpness + self.text_vote * own).softmax(1)

        lead = self.text_weight * (scores[:, None, :] - own[:, :, None])
        openness = (self.openness[0] + self.openness[1] * novel).exp()[:, :, None]
        odds = self.listed * (self.trust * lead).exp() + self.unlisted * openness * lead.exp()
        shares = odds / odds.sum(2, keepdim=True)
        return (looks[:, :, None] * shares).sum(1) @ self.entry_causes
