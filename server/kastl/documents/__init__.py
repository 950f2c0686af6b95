"""Type detection, previews, text extraction and OCR."""
