"""The HTTP and WebSocket interface. Routes own transactions and hold no queries."""
