"""Work across all users: key rotation, storage verification and cleanup."""
