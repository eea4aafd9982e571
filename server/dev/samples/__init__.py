"""Sample output of the fake language model, one module per feature."""
