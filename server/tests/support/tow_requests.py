from tests.support.operations import DEVICE_TIME, build_evidence, build_operation


def build_tow_request(assignment_id, **fields):
    return build_evidence("tow_requests", assignment_id, {"at": DEVICE_TIME} | fields)


def build_request_action(creation, action):
    payload = {"assignment_id": creation["payload"]["assignment_id"], "action": action}
    return build_operation("tow_requests", "update", creation["record_id"], payload)
