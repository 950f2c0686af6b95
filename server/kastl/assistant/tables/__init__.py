"""Spreadsheet tables and the `aggregate_table` tool."""
