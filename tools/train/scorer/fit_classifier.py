"""Trains the line classifier on the strips in a folder, and writes it as ONNX.

Usage: fit_classifier.py FOLDER OUTPUT
"""

import json
import sys
from pathlib import Path

import numpy as np
import torch
from torch import nn
from torch.nn import functional as F

HEIGHT, STEP, SCRIPTS, TURNS = 24, 8, 4, 4
JAPANESE, LATIN, HANGUL, UNCLEAR = 1, 2, 3, -1
BATCHES, STEPS_A_BATCH, RATE, MOMENTUM, DECAY = 30000, 640, 0.015, 0.9, 0.03
# How often a strip is drawn, against one of Japanese: Hangul is rare, and bare ground is easy.
HANGUL_WEIGHT, GROUND_WEIGHT = 2.5, 0.5
# The widths of the windows that are cut from the strips, in steps. The first holds one glyph.
WINDOWS = (5, 5, 8, 10)
HELD_OUT = 0.03


def block(inputs, outputs, stride=1, padding=1):
    convolution = nn.Conv2d(inputs, outputs, 3, stride, padding, bias=False)
    return [convolution, nn.BatchNorm2d(outputs), nn.ReLU(inplace=True)]


class Classifier(nn.Module):
    """Strips come column after column, so the first axis after the channels runs along the line."""

    def __init__(self):
        super().__init__()
        self.layers = nn.Sequential(
            *block(3, 16, 2),
            *block(16, 32, 2),
            *block(32, 48),
            *block(48, 64, 2),
            *block(64, 96, padding=(1, 0)),
            nn.Conv2d(96, SCRIPTS + TURNS, 1),
        )

    def logits(self, colours):
        centred = colours - colours.mean((2, 3), keepdim=True)
        contrast = (centred * centred).mean((1, 2, 3), keepdim=True).sqrt()
        steps = self.layers(centred / (contrast + 5))[..., 0]
        # Each step adds its evidence for a turn, and bare ground adds none.
        return steps[:, :SCRIPTS], steps[:, SCRIPTS:].sum(2)

    def forward(self, strip):
        scripts, turns = self.logits(strip.permute(0, 3, 1, 2).float()[:, :3])
        return scripts.transpose(1, 2).softmax(2), turns.softmax(1)


class Strips:
    def __init__(self, folder):
        index = json.loads((folder / "strips.json").read_text())
        self.columns = np.memmap(folder / "strips.bin", np.uint8, "r").reshape(-1, HEIGHT, 4)
        self.scripts = np.fromfile(folder / "scripts.bin", np.int8)
        self.lengths = np.array([each["width"] // STEP for each in index])
        self.starts = np.cumsum(self.lengths) - self.lengths
        self.turns = np.array([each["turn"] for each in index])
        holds = lambda found: np.add.reduceat(found, self.starts) > 0
        weights = np.where(holds(self.scripts > 0), 1, GROUND_WEIGHT)
        self.weights = np.where(holds(self.scripts == HANGUL), HANGUL_WEIGHT, weights)

    def batch(self, among, window, random):
        """Windows of these strips. One that is too short repeats its ends."""
        # Narrow windows favour lone glyphs, and wide ones long lines.
        weights = np.minimum(self.lengths[among], 2 * window) ** (window / WINDOWS[-1])
        weights *= self.weights[among]
        chosen = random.choice(among, STEPS_A_BATCH // window, p=weights / weights.sum())
        widths, starts = self.lengths[chosen, None] * STEP, self.starts[chosen, None] * STEP
        first = (random.random(widths.shape) * (widths - window * STEP)).astype(int)
        columns = starts + np.clip(first + np.arange(window * STEP), 0, widths - 1)
        colours = torch.from_numpy(self.columns[columns][..., :3]).permute(0, 3, 1, 2).float()
        scripts = torch.from_numpy(self.scripts[columns[:, STEP // 2 :: STEP] // STEP]).long()
        turns = torch.from_numpy(self.turns[chosen])
        # All scenes are upright, so half of the strips are turned over.
        half = len(chosen) // 2
        colours[:half], scripts[:half] = colours[:half].flip(2, 3), scripts[:half].flip(1)
        turns[:half] = (turns[:half] + 2) % TURNS
        return colours, scripts, turns


def spoiled(colours, random):
    """Other colours, another framing, and the blur of print that is only a few pixels high."""
    colours = colours[:, random.permutation(3)]
    colours[::2] = 255 - colours[::2]
    rows = np.linspace(random.uniform(-2, 1.5), HEIGHT - 1 + random.uniform(-1.5, 2), HEIGHT)
    colours = colours[..., np.clip(rows.round(), 0, HEIGHT - 1).astype(int)]
    small = F.interpolate(colours[::5], scale_factor=random.uniform(0.38, 0.75), mode="area")
    colours[::5] = F.interpolate(small, colours.shape[2:], mode="bilinear")
    return colours.contiguous(memory_format=torch.channels_last)


def holds_print(scripts):
    return ((scripts == JAPANESE) | (scripts == LATIN)).any(1)


def orthogonalised(update):
    """Muon's Newton-Schulz step. PyTorch's own takes no convolutions, and is slow on a CPU."""
    matrix = update.flatten(1) / (update.norm() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        matrix = 3.4445 * matrix + (-4.775 * gram + 2.0315 * gram @ gram) @ matrix
    return matrix.reshape(update.shape)


def train(model, strips, among, random):
    filters = {each: torch.zeros_like(each) for each in model.parameters() if each.shape[2:] == (3, 3)}
    adam = torch.optim.Adam([each for each in model.parameters() if each not in filters])
    for number in range(BATCHES):
        rate = RATE * min(1, (number + 1) / 100, 1.5 * (1 - number / BATCHES))
        colours, scripts, turns = strips.batch(among, WINDOWS[number % len(WINDOWS)], random)
        script_logits, turn_logits = model.logits(spoiled(colours, random))
        wanted = torch.where(holds_print(scripts)[:, None], F.one_hot(turns, TURNS), 1 / TURNS)
        loss = F.cross_entropy(script_logits, scripts, ignore_index=UNCLEAR)
        loss = loss + F.cross_entropy(turn_logits, wanted)
        model.zero_grad()
        loss.backward()
        adam.param_groups[0]["lr"] = rate / 2
        adam.step()
        for weights, velocity in filters.items():
            velocity.mul_(MOMENTUM).add_(weights.grad)
            update = orthogonalised(weights.grad + MOMENTUM * velocity)
            weights.data -= rate * (update + DECAY * weights.data)
        if number % 500 == 0:
            print(f"Batch {number} of {BATCHES}: loss {loss:.3f}", flush=True)


@torch.no_grad()
def report(model, strips, among, random):
    for window in sorted(set(WINDOWS)):
        batches = [strips.batch(among, window, random) for _ in range(40)]
        colours, scripts, turns = map(torch.cat, zip(*batches))
        script_logits, turn_logits = model.logits(colours)
        right = script_logits.argmax(1) == scripts
        recalls = [f"{right[scripts == each].float().mean():.1%}" for each in range(SCRIPTS)]
        turned = (turn_logits.argmax(1) == turns)[(scripts == JAPANESE).any(1)].float().mean()
        print(f"Held out, {window} steps: turn {turned:.1%}, scripts {', '.join(recalls)}")


def main(folder, output):
    torch.manual_seed(1)
    random = np.random.default_rng(1)
    strips = Strips(Path(folder))
    numbers = np.arange(len(strips.lengths))
    held_out, training = np.split(numbers, [int(HELD_OUT * len(numbers))])
    model = Classifier().to(memory_format=torch.channels_last)
    train(model, strips, training, random)
    report(model.eval(), strips, held_out, random)
    torch.onnx.export(
        model.to(memory_format=torch.contiguous_format),
        torch.zeros(1, 4 * STEP, HEIGHT, 4, dtype=torch.uint8),
        output,
        input_names=["strip"],
        output_names=["scripts", "turns"],
        dynamic_axes={"strip": {1: "columns"}, "scripts": {1: "steps"}},
        opset_version=17,
        dynamo=False,
    )


if __name__ == "__main__":
    main(*sys.argv[1:])
