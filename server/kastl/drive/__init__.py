"""The tree of files and folders, and the trash."""
