"""Reads lab results from photos and PDFs."""

import os

# OpenBLAS's threads busy-wait for each other, which makes NumPy's small solves take seconds on a loaded host.
# NumPy reads the variable when it is first imported, and worker processes inherit it.
os.environ["OPENBLAS_NUM_THREADS"] = "1"
