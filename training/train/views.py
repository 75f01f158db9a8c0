"""Samples the views that each network is trained on."""

import math

import torch
from torch import Tensor

from models import LABELS, READER_HEIGHT, READER_WIDTH
from sampling import sample_log_uniform, sample_mask, sample_uniform
from shards import IMAGE_SIZE
from warping import Sources, Transform, create_matrix, render_views

# Crop margins in digit heights. Keep in sync with server/src/recognizer/reader.ts.
CROP_MARGIN_X, CROP_MARGIN_Y = 0.7, 0.25
UNIT_LABEL = LABELS.index("unit")
OTHER_LABEL = len(LABELS)
SPOTTER_VIEW_HEIGHT, SPOTTER_VIEW_WIDTH = 128, 224


def create_locator_views(sources: Sources, size: int) -> tuple[Tensor, Tensor]:
    """Return views and their oriented boxes (centre x, centre y, width, height, cos, sin) in view pixels."""
    focuses, boxes = sources.batch.focuses, sources.batch.boxes
    shape = (len(focuses),)
    # Zoomed views imitate the decoder's second pass: upright, centred and of nearly constant scale.
    is_zoomed = sample_mask(shape, 0.35)
    coverage = torch.where(
        is_zoomed, sample_uniform(shape, 0.33, 0.65), sample_log_uniform(shape, 0.12, 0.97)
    )
    angle = torch.randn(shape) * torch.where(is_zoomed, 0.07, 0.27)
    rotation = torch.randint(4, shape) * (math.pi / 2) + torch.randn(shape) * 0.25
    angle = angle + rotation * (sample_mask(shape, 0.2) & ~is_zoomed)
    scale = focuses[:, 2:].amax(1) / (coverage * size)
    aspect = torch.exp(torch.randn(shape) * 0.14)
    slack = (1 - coverage) * torch.where(is_zoomed, 0.15, 0.45)
    transform = Transform(
        anchor=size * (0.5 + sample_uniform((*shape, 2), -1, 1) * slack[:, None]),
        origin=focuses[:, :2],
        matrix=create_matrix(angle, scale * aspect, scale / aspect, torch.randn(shape) * 0.15),
        perspective=torch.randn(*shape, 2) * (0.17 / size),
    )
    views = render_views(
        sources, transform, size, size, 1.6, sample_log_uniform((*shape, 1, 1, 1), 0.02, 0.25)
    )
    return views, transform.map_boxes_to_view(boxes)


def create_reader_crops(sources: Sources, crops_per_scene: int) -> tuple[Tensor, Tensor, Tensor]:
    """Return crops with the box errors of a locator, their texts and their text lengths."""
    batch = sources.batch
    is_number = (batch.labels >= 0) & (batch.labels < UNIT_LABEL)
    weights = is_number + 0.25 * (batch.labels == UNIT_LABEL) + 0.1 * (batch.labels == OTHER_LABEL) + 1e-6
    choices = (
        torch.rand(len(weights), crops_per_scene, 1) * weights.sum(1)[:, None, None]
        > weights.cumsum(1)[:, None]
    ).sum(2)
    selection = (torch.arange(len(choices))[:, None], choices.clamp(max=weights.shape[1] - 1))
    x, y, width, height = batch.boxes[selection].flatten(0, 1).unbind(1)
    shape = (len(x),)
    # Unit labels span few locator cells, so their boxes are less accurate relative to their height.
    error_scale = height * torch.where(batch.labels[selection].flatten() == UNIT_LABEL, 3, 1)
    # A locator sometimes leaves the leading 1 out of its box, or extends the box over an unlit cell.
    left_error = error_scale * (
        torch.randn(shape) * 0.09 + sample_uniform(shape, -0.5, 0.4) * sample_mask(shape, 0.15)
    )
    right_error = error_scale * torch.randn(shape) * 0.08
    crop_width = (
        width
        - left_error
        + right_error
        + 2 * CROP_MARGIN_X * height * torch.exp(torch.randn(shape) * 0.22 - 0.05)
    )
    crop_height = height * (1 + 2 * CROP_MARGIN_Y) * torch.exp(torch.randn(shape) * 0.1)
    scale_x, scale_y = crop_width.clamp(min=1) / READER_WIDTH, crop_height / READER_HEIGHT
    transform = Transform(
        anchor=torch.stack([torch.full(shape, READER_WIDTH / 2), torch.full(shape, READER_HEIGHT / 2)], 1),
        origin=torch.stack(
            [x + (left_error + right_error) / 2, y + error_scale * torch.randn(shape) * 0.055], 1
        ),
        matrix=create_matrix(torch.randn(shape) * 0.055, scale_x, scale_y, torch.randn(shape) * 0.16),
        perspective=torch.randn(*shape, 2) * (0.11 / READER_WIDTH),
    )
    glare_radius = sample_log_uniform((*shape, 1, 1, 1), 0.05, 0.6)
    crops = render_views(sources, transform, READER_HEIGHT, READER_WIDTH, 2.8, glare_radius)
    return crops, batch.texts[selection].flatten(0, 1), batch.text_lengths[selection].flatten()


def create_spotter_views(sources: Sources) -> tuple[Tensor, Tensor]:
    """Return nearly upright views of random parts of the scenes, and their oriented boxes in view pixels."""
    shape = (len(sources.backgrounds),)
    scale, aspect = sample_log_uniform(shape, 0.85, 1.4), torch.exp(torch.randn(shape) * 0.1)
    transform = Transform(
        anchor=torch.tensor([SPOTTER_VIEW_WIDTH / 2, SPOTTER_VIEW_HEIGHT / 2]).expand(*shape, 2),
        origin=IMAGE_SIZE * (0.5 + sample_uniform((*shape, 2), -1, 1) * torch.tensor([0.27, 0.38])),
        matrix=create_matrix(
            torch.randn(shape) * 0.06, scale * aspect, scale / aspect, torch.randn(shape) * 0.13
        ),
        perspective=torch.randn(*shape, 2) * (0.07 / SPOTTER_VIEW_WIDTH),
    )
    glare_radius = sample_log_uniform((*shape, 1, 1, 1), 0.05, 0.5)
    views = render_views(
        sources, transform, SPOTTER_VIEW_HEIGHT, SPOTTER_VIEW_WIDTH, 2.3, glare_radius, clean_probability=0.3
    )
    return views, transform.map_boxes_to_view(sources.batch.boxes)
