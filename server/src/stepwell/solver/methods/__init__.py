"""Written methods that solve a whole question, unlike rules, which rewrite one node."""
