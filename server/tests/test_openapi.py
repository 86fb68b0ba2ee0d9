import json

from hookline.openapi import generate_openapi_json
from tests.support.openapi import OPENAPI_DOCUMENT


def test_committed_openapi_document_matches_the_code():
    generated_document = json.loads(generate_openapi_json())

    assert generated_document == OPENAPI_DOCUMENT, (
        "server/openapi.json is stale; run `npm run generate`"
    )
