"""The training loop of all networks. It runs for a fixed wall-clock duration and exports ONNX files."""

import argparse
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from optimizer import Optimizer
from shards import Batch, Schema, ShardPool
from weights import export_model, import_weights

WARMUP_STEPS = 60
DECAY_FRACTION = 0.6
EMA_INTERVAL = 4
LOG_INTERVAL = 200
EXPORT_INTERVAL_SECONDS = 120


@dataclass
class Task:
    # Each model is exported as KEY.onnx.
    models: nn.ModuleDict
    schema: Schema
    prepare_inputs: Callable[[Batch], tuple[Tensor, ...]]
    compute_losses: Callable[[nn.ModuleDict, tuple[Tensor, ...]], dict[str, Tensor]]


def create_argument_parser(description: str | None) -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("--shard-directory", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    parser.add_argument("--resume-directory", type=Path, help="directory with the ONNX files to start from")
    parser.add_argument("--seconds", type=float, default=540, help="duration, including compilation")
    parser.add_argument("--batch-size", type=int, default=96)
    parser.add_argument("--learning-rate", type=float, default=3e-3)
    parser.add_argument("--pool-shards", type=int, default=32, help="shards kept in memory, 64 MiB each")
    parser.add_argument("--delete-loaded", action="store_true", help="delete each shard after loading it")
    parser.add_argument("--compile", action="store_true", help="use torch.compile")
    return parser


def export_models(models: nn.ModuleDict, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for name, model in models.items():
        export_model(model, output_directory / f"{name}.onnx")


def select_device() -> torch.device:
    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")
    torch.set_default_device(device)
    torch.backends.cudnn.benchmark = True
    torch.set_float32_matmul_precision("high")
    return device


def run_training(task: Task, arguments: argparse.Namespace) -> None:
    start_time = time.time()
    device = select_device()
    pool = ShardPool(arguments.pool_shards, task.schema)
    pool.start_loading(arguments.shard_directory, arguments.delete_loaded)
    models = task.models.to(device, memory_format=torch.channels_last)
    if arguments.resume_directory:
        for name, model in models.items():
            import_weights(model, arguments.resume_directory / f"{name}.onnx")
    averaged = AveragedModel(models, multi_avg_fn=get_ema_multi_avg_fn(0.98), use_buffers=True)
    optimizer = Optimizer(models)
    compiled = nn.ModuleDict(
        {name: torch.compile(model) if arguments.compile else model for name, model in models.items()}
    )

    def prepare_next_inputs() -> tuple[Tensor, ...]:
        with device:
            return task.prepare_inputs(pool.sample_batch(arguments.batch_size))

    # Augmentation runs one step ahead on its own thread, which uses one CPU core.
    thread_count = torch.get_num_threads()
    executor = ThreadPoolExecutor(1, initializer=torch.set_num_threads, initargs=(1,))
    next_inputs = executor.submit(prepare_next_inputs)
    next_inputs.result()
    torch.set_num_threads(thread_count)

    step, export_time = 0, start_time
    loss_history: list[Tensor] = []
    while (progress := (time.time() - start_time) / arguments.seconds) < 1:
        inputs = next_inputs.result()
        next_inputs = executor.submit(prepare_next_inputs)
        losses = task.compute_losses(compiled, inputs)
        stacked_losses = torch.stack(list(losses.values()))
        models.zero_grad()
        stacked_losses.sum().backward()
        for model in models.values():
            nn.utils.clip_grad_norm_(model.parameters(), 5.0)
        step += 1
        schedule = min(1, step / WARMUP_STEPS, (1 - progress) / DECAY_FRACTION + 0.01)
        optimizer.update_parameters(arguments.learning_rate * schedule)
        if step % EMA_INTERVAL == 0:
            averaged.update_parameters(models)
        loss_history.append(stacked_losses.detach())
        if step % LOG_INTERVAL == 0:
            means = [f"{name} {mean:.4f}" for name, mean in zip(losses, torch.stack(loss_history).mean(0))]
            print(
                f"{time.time() - start_time:.0f}s step {step} shards {pool.loaded_count}", *means, flush=True
            )
            loss_history.clear()
        if time.time() - export_time > EXPORT_INTERVAL_SECONDS:
            export_models(averaged.module, arguments.output_directory)
            export_time = time.time()

    export_models(averaged.module, arguments.output_directory)
