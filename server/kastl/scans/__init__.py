"""Page detection and correction for camera scans."""
