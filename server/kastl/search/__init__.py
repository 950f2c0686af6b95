"""The encrypted index and the ranker."""
