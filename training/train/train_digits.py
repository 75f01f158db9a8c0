"""Trains the locator and the reader together, on shards rendered with --content devices."""

import functools

import torch
from torch import Tensor, nn

from loop import Task, create_argument_parser, run_training
from losses import compute_locator_losses, compute_reader_loss
from models import ALPHABET, LABELS, Locator, Reader
from shards import Batch, Schema
from views import create_locator_views, create_reader_crops
from warping import prepare_sources

SCHEMA = Schema(LABELS, ALPHABET, maximum_objects=8, maximum_text_length=6)


def prepare_inputs(batch: Batch, view_size: int, crops_per_scene: int) -> tuple[Tensor, ...]:
    sources = prepare_sources(batch)
    views, boxes = create_locator_views(sources, view_size)
    return views, boxes, batch.labels, *create_reader_crops(sources, crops_per_scene)


def compute_losses(models: nn.ModuleDict, inputs: tuple[Tensor, ...]) -> dict[str, Tensor]:
    views, boxes, labels, crops, texts, text_lengths = inputs
    with torch.autocast(views.device.type, torch.bfloat16, enabled=views.is_cuda):
        locator_output = models["locator"](views.contiguous(memory_format=torch.channels_last))
        reader_output = models["reader"](crops.contiguous(memory_format=torch.channels_last))
    heatmap_loss, box_loss = compute_locator_losses(locator_output, boxes, labels)
    reader_loss = compute_reader_loss(reader_output, texts, text_lengths)
    return {"heatmap": heatmap_loss, "box": box_loss, "reader": reader_loss}


def main() -> None:
    parser = create_argument_parser(__doc__)
    parser.add_argument("--view-size", type=int, default=320, help="side of a locator view, a multiple of 32")
    parser.add_argument("--crops-per-scene", type=int, default=5)
    arguments = parser.parse_args()
    task = Task(
        models=nn.ModuleDict({"locator": Locator(), "reader": Reader()}),
        schema=SCHEMA,
        prepare_inputs=functools.partial(
            prepare_inputs, view_size=arguments.view_size, crops_per_scene=arguments.crops_per_scene
        ),
        compute_losses=compute_losses,
    )
    run_training(task, arguments)


if __name__ == "__main__":
    main()
