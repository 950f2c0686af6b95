"""Users, their keys and their quota."""
