"""Work across domains: account deletion and account export."""
