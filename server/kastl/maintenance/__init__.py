"""Operator tasks across all users: key rotation and storage verification."""
