"""The development server: the product's API with in-process stand-ins."""
