"""Folders that are indexed for chat as a whole."""
