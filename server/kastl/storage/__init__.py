"""Key wrapping, segment encryption and the blob store."""
