"""The web account page and the passkey page of the app."""
