from kastl.drive.models import SkipReason


class ProcessingError(Exception):
    """The file cannot be processed. `message` contains no file name or content."""

    def __init__(self, reason: SkipReason, message: str) -> None:
        super().__init__(reason, message)
        self.reason = reason
        self.message = message
