from io import BytesIO

import pytest

from kastl.columns import get_current_time
from kastl.exports.service import ExportFormat, export_answer
from kastl.sharing.snapshots import AnswerSnapshot, SnapshotCitation
from kastl.web.translations import Translator


@pytest.fixture
def export_markdown():
    """`await export_markdown(format, text)` returns the file of an answer with one citation."""

    async def export_markdown(export_format, text, language="en"):
        answer = AnswerSnapshot(
            question="What is the rent?",
            text=text,
            created_at=get_current_time(),
            citations=[
                SnapshotCitation(number=1, title="Lease.pdf", page=7, snippet="Rent is due.")
            ],
        )
        return BytesIO(
            await export_answer(Translator(language), answer, ExportFormat(export_format))
        )

    return export_markdown
