"""Celery entry: `celery -A stepwell.worker worker` and `celery -A stepwell.worker beat`."""

from stepwell.config import Settings
from stepwell.jobs import create_celery_app

app = create_celery_app(Settings())
