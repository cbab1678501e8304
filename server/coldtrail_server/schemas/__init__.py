"""Request and response models. JSON field names are camelCase."""
