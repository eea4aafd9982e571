"""Celery entry: `celery -A stepwell.worker worker` and `celery -A stepwell.worker beat`."""

from celery.signals import setup_logging

from stepwell.jobs import create_celery_app
from stepwell.logs import configure_logging
from stepwell.startup import load_settings

app = create_celery_app(load_settings())


@setup_logging.connect
def replace_celery_logging(**_signal_arguments: object) -> None:
    configure_logging()
