"""A fake OpenAI-compatible model server that answers by quoting the prompt's sources."""
