"""Live updates that carry only an event type and an id."""
