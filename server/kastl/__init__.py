"""API and workers of Kastl."""
