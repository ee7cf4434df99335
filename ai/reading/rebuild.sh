#!/usr/bin/env bash
# Rebuilds data/models/reading from the corpus: about 90 minutes on two cores.
set -euo pipefail
cd "$(dirname "$0")/.."
npx tsx reading/prepare.ts
python -m reading.train meaning
python -m reading.train spelling
python -m reading.export
