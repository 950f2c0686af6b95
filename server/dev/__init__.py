"""Development entry point, seed data and fakes. Not part of the wheel."""
