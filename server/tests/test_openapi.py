import json
from pathlib import Path

from hookline.openapi import generate_openapi_json

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def test_committed_openapi_document_matches_the_code():
    expected_document = json.loads(generate_openapi_json())

    assert json.loads(OPENAPI_PATH.read_text()) == expected_document, (
        "server/openapi.json is stale; run `npm run generate`"
    )
