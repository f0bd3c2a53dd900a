"""Runs an ONNX model so that some of its weights can be trained.

The nodes that depend on those weights (the tail) run in PyTorch. The rest run in ONNX Runtime, in
eight bits as they do in the app. So the network is described once, by the app's own graph edit.
"""

import onnx
import onnxruntime
import torch
from onnx import helper, numpy_helper
from torch.nn import functional


def convolve(x, weights, bias=None, strides=(1, 1), pads=(0, 0), group=1, **_):
    x = x.contiguous(memory_format=torch.channels_last)
    if weights.shape[2:] == (1, 1):
        # Faster than conv2d for so few pixels.
        return functional.linear(x.permute(0, 2, 3, 1), weights.flatten(1), bias).permute(0, 3, 1, 2)
    return functional.conv2d(x, weights, bias, strides, pads[:2], groups=group)


def cut(x, starts, ends, axes, *_):
    return x[(slice(None),) * int(axes) + (slice(int(starts), int(ends)),)]


def reshape(x, shape):
    return x.reshape([size or x.shape[axis] for axis, size in enumerate(shape.tolist())])


OPERATORS = {
    "Add": torch.add,
    "AveragePool": lambda x, kernel_shape, strides: functional.avg_pool2d(x, kernel_shape, strides),
    "BatchNormalization": lambda x, scale, bias, mean, variance, epsilon, **_: functional.batch_norm(
        x, mean, variance, scale, bias, eps=epsilon
    ),
    "Concat": lambda *parts, axis: torch.cat(parts, axis),
    "Conv": convolve,
    "Div": torch.div,
    "Gelu": functional.gelu,
    "HardSigmoid": lambda x, alpha, beta: (alpha * x + beta).clamp(0, 1),
    "Identity": lambda x: x,
    "MatMul": torch.matmul,
    "Mul": torch.mul,
    "Pow": torch.pow,
    "ReduceMean": lambda x, axes, keepdims=1: x.mean(axes, bool(keepdims)),
    "Relu": torch.relu,
    "Reshape": reshape,
    "Shape": lambda x: torch.tensor(x.shape),
    "Sigmoid": torch.sigmoid,
    "Slice": cut,
    "Softmax": lambda x, axis: x.softmax(axis),
    "Sqrt": torch.sqrt,
    "Squeeze": lambda x, axes: x.squeeze(tuple(axes)),
    "Sub": torch.sub,
    "Transpose": lambda x, perm: x.permute(perm),
    "Unsqueeze": lambda x, axes: x.unsqueeze(*axes),
}


def with_gelu_fused(nodes):
    """GELU is written as Div, Erf, Add, Mul, Mul, which is slow to differentiate."""
    reader = {name: node for node in nodes for name in node.input}
    writer = {node.output[0]: node for node in nodes}
    fused = {}
    for erf in (node for node in nodes if node.op_type == "Erf"):
        chain = [writer[erf.input[0]], erf]
        while len(chain) < 5:
            chain.append(reader[chain[-1].output[0]])
        fused.update({node.output[0]: None for node in chain})
        fused[chain[-1].output[0]] = helper.make_node("Gelu", chain[0].input[:1], chain[-1].output)
    return [node for node in (fused.get(each.output[0], each) for each in nodes) if node]


class TrainableModel:
    def __init__(self, file, trained_names):
        model = onnx.load(file)
        graph = model.graph
        self.constants = {
            each.name: torch.tensor(numpy_helper.to_array(each)) for each in graph.initializer
        }
        self.weights = {name: self.constants[name].requires_grad_() for name in trained_names}
        self.outputs = [each.name for each in graph.output]

        dependent, front, tail = set(trained_names), [], []
        for node in graph.node:
            if dependent.intersection(node.input):
                dependent.update(node.output)
                tail.append(node)
            else:
                front.append(node)
        self.tail = [
            (node, {each.name: helper.get_attribute_value(each) for each in node.attribute})
            for node in with_gelu_fused(tail)
        ]
        needed = {name for node in tail for name in node.input}
        self.handed_over = sorted(needed - dependent - self.constants.keys())

        read = {name for node in front for name in node.input}
        constants = [each for each in graph.initializer if each.name in read]
        ports = [helper.make_empty_tensor_value_info(name) for name in self.handed_over]
        graph.CopyFrom(helper.make_graph(front, "front", graph.input, ports, constants))
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = torch.get_num_threads()
        self.front = onnxruntime.InferenceSession(model.SerializeToString(), options)

    def run_front(self, inputs):
        return dict(zip(self.handed_over, map(torch.from_numpy, self.front.run(None, inputs))))

    def run_tail(self, handed_over):
        values = self.constants | handed_over
        for node, attributes in self.tail:
            operands = (values[name] for name in node.input)
            values[node.output[0]] = OPERATORS[node.op_type](*operands, **attributes)
        return [values[name] for name in self.outputs]
