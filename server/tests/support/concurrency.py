from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

Result = TypeVar("Result")


def run_concurrently(functions: Sequence[Callable[[], Result]]) -> list[Result]:
    """Calls each function in a thread of its own and returns the results in order."""
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
        return [future.result() for future in futures]
