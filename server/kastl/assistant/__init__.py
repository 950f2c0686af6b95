"""Planning, retrieval, generation and citation of answers."""
