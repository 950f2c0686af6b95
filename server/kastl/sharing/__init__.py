"""Share links and their public pages."""
