"""Warps frontal scenes into camera views, with a background, reflections and sensor effects."""

from dataclasses import dataclass

import torch
from torch import Tensor
from torch.nn import functional

from photometric import apply_camera, apply_reflections, resize_planes
from sampling import sample_log_uniform, sample_mask
from shards import IMAGE_SIZE, Batch

# The value outside the photo. Keep in sync with server/src/recognizer/resampling.ts.
PADDING_VALUE = 0.5


@dataclass
class Sources:
    scene_levels: list[Tensor]
    backgrounds: Tensor
    batch: Batch


@dataclass
class Transform:
    """Maps a view point anchor + q to the scene point origin + matrix q / (1 + perspective . q)."""

    anchor: Tensor
    origin: Tensor
    matrix: Tensor
    perspective: Tensor

    def create_scene_grid(self, height: int, width: int) -> Tensor:
        """Return the scene point of each view pixel, with shape (count, height, width, 2)."""
        anchor, origin, perspective = (
            value[:, None, None] for value in (self.anchor, self.origin, self.perspective)
        )
        x = torch.arange(width).view(1, 1, -1, 1) + 0.5 - anchor[..., :1]
        y = torch.arange(height).view(1, -1, 1, 1) + 0.5 - anchor[..., 1:]
        depth = (1 + x * perspective[..., :1] + y * perspective[..., 1:]).clamp(min=0.05)
        return origin + (x * self.matrix[:, None, None, :, 0] + y * self.matrix[:, None, None, :, 1]) / depth

    def map_to_view(self, points: Tensor) -> Tensor:
        (a, b), (c, d) = (row[:, None].unbind(-1) for row in self.matrix.unbind(1))
        x, y = (points - self.origin[:, None]).unbind(-1)
        linear = torch.stack([d * x - b * y, a * y - c * x], -1) / (a * d - b * c)[..., None]
        depth = 1 - (linear * self.perspective[:, None]).sum(-1, keepdim=True)
        return self.anchor[:, None] + linear / depth.clamp(min=0.05)

    def map_boxes_to_view(self, boxes: Tensor) -> Tensor:
        """Return oriented boxes (centre x, centre y, width, height, cos, sin) in view pixels."""
        centers, half_sizes = boxes[..., :2], boxes[..., 2:] / 2
        across, down = (
            self.map_to_view(centers + half_sizes * axis) - self.map_to_view(centers - half_sizes * axis)
            for axis in torch.eye(2)
        )
        widths = across.norm(dim=-1, keepdim=True).clamp(min=1e-3)
        direction = across / widths
        heights = (
            (direction[..., :1] * down[..., 1:] - direction[..., 1:] * down[..., :1]).abs().clamp(min=1e-3)
        )
        return torch.cat([self.map_to_view(centers), widths, heights, direction], -1)


def prepare_sources(batch: Batch, is_grayscale: bool = False) -> Sources:
    """Convert `batch` to floats. With `is_grayscale`, the green channel stands for the luminance."""
    scenes = (batch.scenes[:, 1::2] if is_grayscale else batch.scenes).float().mul_(1 / 255)
    backgrounds = batch.backgrounds[:, 1:2] if is_grayscale else batch.backgrounds
    return Sources([scenes, functional.avg_pool2d(scenes, 2)], backgrounds[..., ::2, ::2] / 255, batch)


def create_matrix(angle: Tensor, scale_x: Tensor, scale_y: Tensor, shear: Tensor) -> Tensor:
    cos, sin = angle.cos(), angle.sin()
    rows = [scale_x * (cos - shear * sin), scale_x * (sin + shear * cos), -scale_y * sin, scale_y * cos]
    return torch.stack(rows, -1).view(-1, 2, 2)


def render_views(
    sources: Sources,
    transform: Transform,
    height: int,
    width: int,
    maximum_sigma: float,
    glare_radius: Tensor,
    clean_probability: float = 0.1,
) -> Tensor:
    """Render one view per transform. With more views than scenes, consecutive views share a scene."""
    grid = transform.create_scene_grid(height, width)
    count, scene_count = len(grid), len(sources.backgrounds)
    shape = (count, 1, 1, 1)

    def sample_source(source: Tensor, points: Tensor, padding_mode: str) -> Tensor:
        stacked = points.view(scene_count, -1, width, 2)
        pixels = functional.grid_sample(source, stacked, padding_mode=padding_mode, align_corners=False)
        return pixels.view(scene_count, source.shape[1], -1, height, width).transpose(1, 2).flatten(0, 1)

    def compute_box_mask(boxes: Tensor, margins: Tensor | float) -> Tensor:
        boxes = boxes.repeat_interleave(count // scene_count, 0)[:, None, None]
        return ((grid - boxes[..., :2]).abs() < boxes[..., 2:] / 2 + margins).all(-1)[:, None].float()

    normalized = grid * (2 / IMAGE_SIZE) - 1
    minification = transform.matrix.square().sum((1, 2)).div(2).sqrt().view(shape)
    fine, coarse = (sample_source(level, normalized, "border") for level in sources.scene_levels)
    scene = torch.lerp(fine, coarse, (minification - 1.3).clamp(0, 1))
    background_grid = normalized.flip(-1) * sample_log_uniform(shape, 0.25, 1.5) + torch.randn(count, 1, 1, 2)
    background = sample_source(sources.backgrounds, background_grid, "reflection")
    image = scene[:, :-1] + background * (1 - scene[:, -1:])
    reflection = resize_planes(functional.avg_pool2d(background, 4).roll(1, 0), height, width)
    degraded = apply_reflections(
        image, reflection, compute_box_mask(sources.batch.screens, 0.0), glare_radius
    )
    # Undegraded views stand for screenshots and generated test images.
    image = torch.where(sample_mask(shape, clean_probability), image, apply_camera(degraded, maximum_sigma))
    frame_margins = sample_log_uniform(shape, 12, 400) * sample_log_uniform((count, 1, 1, 2), 0.5, 2)
    frame_margins = frame_margins + 1e5 * sample_mask(shape, 0.75)
    return PADDING_VALUE + (image - PADDING_VALUE) * compute_box_mask(sources.batch.focuses, frame_margins)
