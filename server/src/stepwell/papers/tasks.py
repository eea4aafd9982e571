from stepwell.periodic import PeriodicTask

PERIODIC_TASKS: list[PeriodicTask] = []
