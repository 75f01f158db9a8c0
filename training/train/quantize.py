"""Converts the trained networks to the 8-bit networks that the server runs, calibrated on rendered shards."""

import argparse
import tempfile
from collections.abc import Iterator
from pathlib import Path

import onnx
import onnxruntime
import torch
from onnxruntime import quantization
from torch import Tensor

import train_digits
import train_spotter
from shards import Batch, Schema, ShardPool
from views import create_locator_views, create_reader_crops, create_spotter_views
from warping import prepare_sources

CALIBRATION_SCENE_COUNT = 128
LOCATOR_VIEW_SIZE = 256
CROPS_PER_SCENE = 3
QUANTIZED_OPERATORS = {"Conv", "Relu", "Add", "Resize"}


class CalibrationImages(quantization.CalibrationDataReader):
    def __init__(self, images: Tensor) -> None:
        self.feeds: Iterator[dict[str, object]] = ({"image": image.numpy()} for image in images.split(1))

    def get_next(self) -> dict[str, object] | None:
        return next(self.feeds, None)


def sample_scenes(shard_directory: Path, schema: Schema) -> Batch:
    paths = sorted(shard_directory.glob("*.json"))
    if not paths:
        raise SystemExit(f"The shard directory {shard_directory} has no shards")
    pool = ShardPool(len(paths), schema)
    for path in paths:
        pool.load_shard(path)
    return pool.sample_batch(CALIBRATION_SCENE_COUNT)


def create_calibration_images(device_directory: Path, caption_directory: Path) -> dict[str, Tensor]:
    """Return the input images of each network, augmented as in training."""
    devices = prepare_sources(sample_scenes(device_directory, train_digits.SCHEMA))
    captions = prepare_sources(sample_scenes(caption_directory, train_spotter.SCHEMA))
    return {
        "locator": create_locator_views(devices, LOCATOR_VIEW_SIZE)[0],
        "reader": create_reader_crops(devices, CROPS_PER_SCENE)[0],
        "spotter": create_spotter_views(captions)[0],
    }


def fold_constants(input_path: Path, output_path: Path) -> None:
    """Write the network with float32 kernels, and with each batch normalization merged into its kernel."""
    options = onnxruntime.SessionOptions()
    options.graph_optimization_level = onnxruntime.GraphOptimizationLevel.ORT_ENABLE_BASIC
    options.optimized_model_filepath = str(output_path)
    onnxruntime.InferenceSession(input_path, options)


def select_quantized_nodes(path: Path) -> list[str]:
    """Return the names of the hidden layers. The input normalization and the heads stay in float32."""
    nodes = onnx.load(path).graph.node
    first_index = [node.op_type for node in nodes].index("Conv")
    return [
        node.name
        for node in nodes[first_index:]
        if node.op_type in QUANTIZED_OPERATORS and "head" not in node.name
    ]


def quantize_model(input_path: Path, output_path: Path, images: Tensor) -> None:
    with tempfile.TemporaryDirectory() as directory:
        folded_path = Path(directory) / "folded.onnx"
        fold_constants(input_path, folded_path)
        quantization.quantize_static(
            folded_path,
            output_path,
            CalibrationImages(images),
            quant_format=quantization.QuantFormat.QOperator,
            nodes_to_quantize=select_quantized_nodes(folded_path),
            activation_type=quantization.QuantType.QUInt8,
            weight_type=quantization.QuantType.QInt8,
            per_channel=True,
            # 7-bit weights cannot saturate the 16-bit sums of x86 processors without VNNI.
            reduce_range=True,
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--input-directory", type=Path, required=True, help="directory with the trained files"
    )
    parser.add_argument("--output-directory", type=Path, required=True)
    parser.add_argument("--device-shard-directory", type=Path, required=True)
    parser.add_argument("--caption-shard-directory", type=Path, required=True)
    arguments = parser.parse_args()
    torch.manual_seed(0)
    images = create_calibration_images(arguments.device_shard_directory, arguments.caption_shard_directory)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for name, network_images in images.items():
        file_name = f"{name}.onnx"
        quantize_model(
            arguments.input_directory / file_name, arguments.output_directory / file_name, network_images
        )


if __name__ == "__main__":
    main()
