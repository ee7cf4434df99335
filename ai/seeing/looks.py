"""The classes that photos train ("looks"), and the causes behind each.

A source's vague label stands for several causes. The numbers are how common each is taken to be;
the photo's likeness to their descriptions then shifts them.
"""

FOLIAGE: dict[str, dict[str, float]] = {
    "healthy": {"healthy": 1},
    "late_blight": {"late_blight": 1},
    "early_blight": {"early_blight": 1},
    "other_fungal_leaf_spot": {"early_blight": 0.92, "gray_mold": 0.08},
    "virus_unspecified": {"pvy": 0.9, "plrv": 0.07, "tswv": 0.03},
    "plrv": {"plrv": 1},
    "other_bacterial_wilt": {
        "bacterial_wilt": 0.88,
        "verticillium_wilt": 0.1,
        "southern_blight": 0.02,
    },
    "cyst_nematode": {"nitrogen": 0.7, "cyst_nematode": 0.3},
    "pest_unspecified": {
        "flea_beetle": 0.88,
        "colorado_beetle": 0.04,
        "tuber_moth": 0.04,
        "leafminer": 0.04,
    },
    "leafminer": {"leafminer": 1},
    "blackened": {"late_blight": 0.6, "frost": 0.3, "herbicide_contact": 0.06, "senescence": 0.04},
    "aphids": {"aphids": 1},
    "other_ladybird": {"ladybird": 0.97, "colorado_beetle": 0.03},
    "other_insect": {
        "other_insect": 0.7,
        "colorado_beetle": 0.08,
        "flea_beetle": 0.05,
        "tuber_moth": 0.07,
        "wireworm": 0.05,
        "slugs_grubs": 0.05,
    },
}
TUBER: dict[str, dict[str, float]] = {
    "healthy": {"healthy": 1},
    "late_blight": {"late_blight": 1},
    "common_scab": {"common_scab": 0.96, "powdery_scab": 0.04},
    "rhizoctonia": {"rhizoctonia": 1},
    "dry_rot": {"dry_rot": 1},
    "pink_rot": {"pink_rot": 1},
    "bruising": {"bruising": 1},
    "machinery_cut": {"machinery_cut": 1},
    "skinning": {"skinning": 1},
    "other_necrotic_ringspot": {"pvy": 1},
    "other_blackleg": {"blackleg": 0.8, "soft_rot": 0.2},
    "other_soft_rot": {"soft_rot": 1},
    "other_vascular_ring_rot": {"bacterial_wilt": 0.6, "ring_rot": 0.4},
    "other_greening": {"greening": 1},
    "other_tuber_cracking": {"growth_cracks": 1},
    "other_knobby_tuber": {"heat_stress": 1},
}
PARTS = {"foliage": FOLIAGE, "tuber": TUBER}
# The text tower tells insects apart far better than it does diseases.
TOLD_APART_BY_TEXT = ("other_ladybird", "other_insect")
REFUSALS = ["not_potato", "subject_too_small"]
LOOKS = [*(f"foliage/{n}" for n in FOLIAGE), *(f"tuber/{n}" for n in TUBER), *REFUSALS]

INSECTS = ("armyworm", "beetle", "grasshopper", "blister_beetle", "leaf_beetle", "weevil")
SAME_AS = {
    **{f"other_{name}": "other_insect" for name in INSECTS},
    "colorado_beetle": "other_insect",
    "other_brown_rot": "other_vascular_ring_rot",
    "other_growth_crack": "other_tuber_cracking",
}
MADE_UP = {"blackened": "foliage/blackened", "tiny": "subject_too_small", "abstract": "not_potato"}


def look_of(label: str, scope: str, kind: str) -> int:
    """The index in LOOKS, or -1 for a label with too few photos to train."""
    part = "" if label == "not_potato" else "tuber/" if scope == "tuber" else "foliage/"
    name = MADE_UP.get(kind, part + SAME_AS.get(label, label))
    return LOOKS.index(name) if name in LOOKS else -1
