"""Users, their keys, their quota and the mails to them."""
