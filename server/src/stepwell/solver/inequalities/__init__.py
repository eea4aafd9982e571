"""Linear, compound, absolute-value, polynomial and rational inequalities in one unknown."""
