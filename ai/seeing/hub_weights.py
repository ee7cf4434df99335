"""Points a graph at the publisher's own bytes, so that no encoder weight is committed."""

import hashlib
import json
from pathlib import Path

from huggingface_hub import hf_hub_download
from onnx import TensorProto

SIGLIP = ("google/siglip2-base-patch16-224", "75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2")
FILE = "model.safetensors"


class HubWeights:
    """The run of bytes in a safetensors file that holds every tensor under `prefix`."""

    def __init__(self, repo: str, revision: str, prefix: str, save_as: str) -> None:
        self.repo, self.revision, self.prefix, self.save_as = repo, revision, prefix, save_as
        with Path(hf_hub_download(repo, FILE, revision=revision)).open("rb") as file:
            header_length = int.from_bytes(file.read(8), "little")
            header = json.loads(file.read(header_length))
            self.tensors = {
                name: entry
                for name, entry in header.items()
                if name.startswith(prefix) and "data_offsets" in entry
            }
            self.first = min(entry["data_offsets"][0] for entry in self.tensors.values())
            last = max(entry["data_offsets"][1] for entry in self.tensors.values())
            self.offset = 8 + header_length + self.first
            file.seek(self.offset)
            self.bytes = file.read(last - self.first)

    def reference(self, name: str) -> TensorProto:
        entry = self.tensors[self.prefix + name]
        start, end = entry["data_offsets"]
        tensor = TensorProto(name=name, data_type=TensorProto.FLOAT, dims=entry["shape"])
        tensor.data_location = TensorProto.EXTERNAL
        place = {"location": self.save_as, "offset": start - self.first, "length": end - start}
        for key, value in place.items():
            tensor.external_data.add(key=key, value=str(value))
        return tensor

    def download_spec(self) -> dict[str, str | int]:
        return {
            "repo": self.repo,
            "revision": self.revision,
            "file": FILE,
            "offset": self.offset,
            "bytes": len(self.bytes),
            "sha256": hashlib.sha256(self.bytes).hexdigest(),
            "saveAs": self.save_as,
        }
