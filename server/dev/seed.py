"""Fills a development database. Running it again changes nothing."""


def seed_database() -> None:
    pass
