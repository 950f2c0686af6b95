"""Answers as PDF, DOCX and XLSX."""
