import json
from pathlib import Path

TEST_DATA_DIRECTORY = Path(__file__).parents[3] / "test-data"


def load_test_data(file_name):
    """Read a file that the app's tests read too."""
    return json.loads((TEST_DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
