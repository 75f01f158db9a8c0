"""Trains the caption spotter, on shards rendered with --content captions."""

from torch import Tensor, nn

from loop import Task, create_argument_parser, run_training
from losses import compute_caption_loss, compute_character_loss
from models import CAPTION_ALPHABET, CAPTION_LABELS, Spotter
from shards import Batch, Schema
from views import create_spotter_views
from warping import prepare_sources

SCHEMA = Schema(CAPTION_LABELS, CAPTION_ALPHABET, maximum_objects=72, maximum_text_length=16)


def prepare_inputs(batch: Batch) -> tuple[Tensor, ...]:
    views, boxes = create_spotter_views(prepare_sources(batch, is_grayscale=True))
    return views, boxes, batch.labels, batch.texts, batch.text_lengths


def compute_losses(models: nn.ModuleDict, inputs: tuple[Tensor, ...]) -> dict[str, Tensor]:
    views, boxes, labels, texts, text_lengths = inputs
    output = models["spotter"](views)
    caption_logits, character_logits = output.split([len(CAPTION_LABELS), len(CAPTION_ALPHABET)], 1)
    return {
        "caption": compute_caption_loss(caption_logits, boxes, labels),
        "character": compute_character_loss(character_logits, boxes, texts, text_lengths),
    }


def main() -> None:
    task = Task(
        models=nn.ModuleDict({"spotter": Spotter()}),
        schema=SCHEMA,
        prepare_inputs=prepare_inputs,
        compute_losses=compute_losses,
    )
    run_training(task, create_argument_parser(__doc__).parse_args())


if __name__ == "__main__":
    main()
