from concurrent.futures import ThreadPoolExecutor


class OcrPool:
    def __init__(self, worker_count: int) -> None:
        self._executor = ThreadPoolExecutor(worker_count)

    def close(self) -> None:
        self._executor.shutdown()
