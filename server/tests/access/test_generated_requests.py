"""Valid and invalid requests, generated from openapi.json, get no 5xx.

FUZZ_EXAMPLE_COUNT and FUZZ_SEED select a longer or a different run.
"""

import os
from collections import Counter
from copy import deepcopy

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.access.operation_cases import OPERATION_CASES
from tests.access.route_cases import ROUTE_CASES
from tests.support.openapi import OPENAPI_DOCUMENT, OPERATION_SCHEMAS

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "12"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
REAL_ID_PROBABILITY = 0.9
# Gets a request past the rules that a schema cannot state, such as a phone number's.
VALID_VALUE_PROBABILITY = 0.5
REQUEST_HEADERS = {"Accept-Encoding": "identity"}
ACCESS_ERROR_CODES = {"unauthenticated", "forbidden", "not_found"}


def list_generation_modes(api_operation):
    """Only a route with a body or a query has invalid requests."""
    has_input = len(api_operation.body) + len(api_operation.query) > 0
    return list(GenerationMode) if has_input else [GenerationMode.POSITIVE]


def mix_valid_values(generated, valid, random, key=""):
    """Replace some values of `generated` by those at the same path of `valid`."""
    if isinstance(generated, dict) and isinstance(valid, dict):
        return generated | {
            name: mix_valid_values(value, valid[name], random, name)
            for name, value in generated.items()
            if name in valid and name != "file"
        }
    if isinstance(generated, list) and isinstance(valid, list):
        return [mix_valid_values(item, valid[0], random, key) for item in generated]
    is_id = key.endswith(("_id", "_ids"))
    probability = REAL_ID_PROBABILITY if is_id else VALID_VALUE_PROBABILITY
    return valid if random.random() < probability else generated


def get_outcome(response):
    """Return `ok`, or the error code of the response or its first operation."""
    body = response.json if response.is_json else {}
    [result, *_] = body.get("results") or [{"error": body}]
    return (result["error"] or {}).get("code", "ok")


@pytest.fixture
def send_generated_requests(scenario, reset_scenario):
    def send_requests(document, route, caller, valid_body):
        schema = schemathesis.openapi.from_dict(document)
        schema.app = scenario.app
        schema.config.generation.update(with_security_parameters=False)
        method, path = route.split()
        api_operation = schema[path][method]
        modes = list_generation_modes(api_operation)
        cases = st.sampled_from(modes).flatmap(api_operation.as_strategy)
        client = scenario.clients[caller] if caller else scenario.app.test_client()
        outcome_counts = Counter()

        @seed(SEED)
        @settings(
            max_examples=EXAMPLE_COUNT,
            phases=[Phase.generate],
            deadline=None,
            suppress_health_check=list(HealthCheck),
        )
        @given(cases, st.randoms(use_true_random=True))
        def check_request(case, random):
            case.path_parameters = mix_valid_values(
                case.path_parameters, scenario.path_parameters, random
            )
            if isinstance(case.body, dict):
                case.body = mix_valid_values(case.body, valid_body, random)

            response = client.open(**case.as_transport_kwargs(headers=REQUEST_HEADERS))

            assert response.status_code < 500, (response.request.url, case.body)
            outcome_counts[get_outcome(response)] += 1
            if method != "GET" and get_outcome(response) == "ok":
                reset_scenario()

        check_request()
        print(f"outcomes: {dict(outcome_counts)}")
        return outcome_counts

    return send_requests


@pytest.mark.parametrize("route", ROUTE_CASES)
def test_route_returns_no_5xx(scenario, send_generated_requests, route):
    case = ROUTE_CASES[route]
    valid_body = case.build_json(scenario) or case.build_form(scenario) or {}

    outcome_counts = send_generated_requests(
        OPENAPI_DOCUMENT, route, case.rule.permitted_caller, valid_body
    )

    assert outcome_counts.keys() - ACCESS_ERROR_CODES


@pytest.mark.parametrize("name", OPERATION_CASES)
def test_operation_returns_no_5xx(scenario, send_generated_requests, name):
    case = OPERATION_CASES[name]
    valid_body = {"operations": [case.build_operation(scenario.records["agent"])]}
    document = deepcopy(OPENAPI_DOCUMENT)
    document["components"]["schemas"]["PushRequest"]["properties"]["operations"].update(
        items=OPERATION_SCHEMAS[name], minItems=1, maxItems=3
    )

    outcome_counts = send_generated_requests(
        document, "POST /sync/ops", case.rule.permitted_caller, valid_body
    )

    assert outcome_counts.keys() - ACCESS_ERROR_CODES
