"""Fine-tunes the recogniser's later layers with CTC loss: python fine_tune.py FOLDER

It reads what fine-tune.ts leaves in FOLDER (job.json, network.onnx, lines.jsonl, strips.bin), and
writes the trained weights to weights.bin, one after another as 32-bit floats.
"""

import functools
import json
import random
import sys
from collections import defaultdict
from pathlib import Path

import numpy
import torch
from onnx_tail import TrainableModel
from torch.nn import functional

BLANK = 0
RGBA = 4
# Columns of strips in one batch. Strips of one shape go together, so nothing is padded.
BATCH_COLUMNS = 800
WARM_UP = 0.03
# Strips are bent at knots this many pixels apart, by up to this share of their height.
WARP_CELL = 10
LARGEST_WARP = 0.045
WARPED_SHARE = 0.4
# An unknown class begins this far below its look-alikes, in nats.
SEED_HANDICAP = 1.0


def batches_of(lines):
    by_shape = defaultdict(list)
    for line in random.sample(lines, len(lines)):
        by_shape[line["columns"], line["rows"]].append(line)
    batches = []
    for (columns, _), same in by_shape.items():
        size = max(1, round(BATCH_COLUMNS / columns))
        batches += [same[at : at + size] for at in range(0, len(same), size)]
    return random.sample(batches, len(batches))


def warped(pixels):
    """Bends the strokes a little, which makes many hands of one typeface."""
    planes = torch.from_numpy(pixels).permute(0, 3, 1, 2).float()
    lines, _, columns, rows = planes.shape
    knots = torch.randn(lines, 2, 2 + columns // WARP_CELL, 2 + rows // WARP_CELL)
    knots *= torch.rand(lines, 1, 1, 1) * (torch.rand(lines, 1, 1, 1) < WARPED_SHARE)
    shifts = functional.interpolate(knots, (columns, rows), mode="bilinear").permute(0, 2, 3, 1)
    grid = functional.affine_grid(torch.eye(2, 3).expand(lines, 2, 3), planes.shape, False)
    grid += 2 * LARGEST_WARP * shifts * torch.tensor([1, rows / columns])
    bent = functional.grid_sample(planes, grid, padding_mode="border", align_corners=False)
    return bent.round().byte().permute(0, 2, 3, 1).contiguous().numpy()


def front_for(model, strips, batch):
    shape = (batch[0]["columns"], batch[0]["rows"], RGBA)
    pixels = [strips[line["offset"] :][: numpy.prod(shape)].reshape(shape) for line in batch]
    vertical = numpy.float32([line["vertical"] for line in batch])
    return model.run_front({"strip": warped(numpy.stack(pixels)), "vertical": vertical})


def ctc_loss(scores, batch):
    """Summed over the batch. CTC is handed only the classes that occur, which is much faster."""
    labels = torch.tensor([BLANK] + [index for line in batch for index in line["label"]])
    classes, places = labels.unique(return_inverse=True)
    chosen = scores[..., classes]
    others = scores.index_fill(2, classes, -1e4).logsumexp(2, keepdim=True)
    log_probabilities = torch.cat([chosen, others], 2).log_softmax(2).transpose(0, 1)
    steps, lengths = [scores.shape[1]] * len(batch), [len(line["label"]) for line in batch]
    return functional.ctc_loss(
        log_probabilities, places[1:], steps, lengths, reduction="sum", zero_infinity=True
    )


@torch.no_grad()
def seed_unknown_classes(model, strips, lines, job):
    """Each starts as the mean of the classes that the published model takes it for."""
    matrix, bias = (model.weights[name] for name in job["classifier"])
    seeds = {}
    for index in job["seeded"]:
        guesses = []
        for line in (line for line in lines if line["label"] == [index]):
            steps = model.run_tail(front_for(model, strips, [line]))[0][0]
            clearest = steps[steps.log_softmax(1)[:, BLANK].argmin()]
            guesses.append(clearest.index_fill(0, torch.tensor(BLANK), -1e4).softmax(0))
        if guesses:
            seeds[index] = torch.stack(guesses).mean(0)
    for index, guess in seeds.items():
        matrix[:, index] = matrix @ guess
        bias[index] = bias @ guess - SEED_HANDICAP


def optimiser_for(model, job):
    """Folded batch norms leave tensors of very different scales, so each has a rate to suit."""
    groups = []
    for name, weights in model.weights.items():
        rate = job["classifierRate"] if name in job["classifier"] else job["rate"]
        scale = weights.detach().square().mean().sqrt().item() or 1
        groups.append({"params": [weights], "lr": rate * scale})
    # A rare kanji's weights get tiny gradients at every step, which Adam must not magnify.
    return torch.optim.Adam(groups, betas=(0.9, 0.99), eps=job["epsilon"], fused=True)


def train(model, strips, lines, job):
    batches = batches_of(lines)
    order = list(range(len(batches)))
    for _ in range(1, job["epochs"]):
        order += random.sample(range(len(batches)), len(batches))

    # The frozen layers run only once for each batch.
    @functools.lru_cache(None if job["epochs"] > 1 else 0)
    def front_of(index):
        return front_for(model, strips, batches[index])

    size = job["batchesPerUpdate"]
    updates = len(order) // size
    optimiser = optimiser_for(model, job)

    def pace(done):
        return min((done + 1) / (WARM_UP * updates), 1 - done / updates)

    schedule = torch.optim.lr_scheduler.LambdaLR(optimiser, pace)
    layers = [each for name, each in model.weights.items() if name not in job["classifier"]]
    starts = [each.detach().clone() for each in layers]
    fixed = torch.tensor(job["fixed"])
    total, characters = 0.0, 0
    for update in range(updates):
        for index in order[update * size : (update + 1) * size]:
            batch = batches[index]
            loss = ctc_loss(model.run_tail(front_of(index))[0], batch)
            loss.backward()
            total += loss.item()
            characters += sum(len(line["label"]) for line in batch)
        for name in job["classifier"]:
            model.weights[name].grad.masked_fill_(fixed, 0)
        torch.nn.utils.clip_grad_norm_(model.weights.values(), job["largestGradient"])
        optimiser.step()
        optimiser.zero_grad()
        for weights, start in zip(layers, starts):
            weights.data.lerp_(start, job["pullBack"] * pace(update))
        schedule.step()
        if update % 50 == 49:
            print(f"Update {update + 1} of {updates}: loss {total / characters:.3f}", file=sys.stderr)
            total, characters = 0.0, 0


def main(folder):
    random.seed(1)
    torch.manual_seed(1)
    torch.set_flush_denormal(True)
    job = json.loads((folder / "job.json").read_text())
    lines = [json.loads(row) for row in (folder / "lines.jsonl").read_text().splitlines()]
    strips = numpy.memmap(folder / "strips.bin", numpy.uint8, "r")
    model = TrainableModel(folder / "network.onnx", job["weights"])
    seed_unknown_classes(model, strips, lines, job)
    train(model, strips, lines, job)
    trained = [weights.detach().flatten() for weights in model.weights.values()]
    torch.cat(trained).numpy().tofile(folder / "weights.bin")


if __name__ == "__main__":
    main(Path(sys.argv[1]))
