"""Chats, messages and answer streams."""
