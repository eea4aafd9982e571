# No family accepts this concept. Each phrase changes the task, although its words alone do not.
unsupported: [
  show that, verify that, check that, check if, determine if, number of,
  factor of, factor pair, factor pairs, write a question, write an inequality, write down all,
  round each, round both, round all, rounding each, rounding both, rounding all, by rounding,
  definition of derivative, definition of the derivative, definition of a derivative,
  point slope form, point gradient form, in general form, opposite angle, adjacent angle,
]
