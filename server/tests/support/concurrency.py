from concurrent.futures import ThreadPoolExecutor


def run_concurrently(functions):
    """Calls each function in a thread of its own and returns the results in order."""
    with ThreadPoolExecutor(len(functions)) as executor:
        return [future.result() for future in [executor.submit(function) for function in functions]]
