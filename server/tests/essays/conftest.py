from tests.scripted_model import model_server  # noqa: F401
