"""Where the research photos, the caches and the trained files lie."""

from pathlib import Path

ROOT = Path(__file__).resolve().parents[2]
PHOTOS = ROOT.parent / "shared" / "photos"
CACHE = ROOT / ".cache" / "seeing"
TRAINED = ROOT / "data" / "models" / "seeing"
EVALUATED = TRAINED / "evaluation"
