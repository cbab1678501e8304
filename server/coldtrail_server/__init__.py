"""The Coldtrail server."""
