"""Exports the image encoders and trains the photo head."""
