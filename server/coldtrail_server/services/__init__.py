"""Business rules as plain functions. They take a database session and never commit."""
