import gzip


def test_json_response_is_compressed_with_gzip(manager_client, assignment_id):
    path = f"/assignments/{assignment_id}"

    response = manager_client.get(path, headers={"Accept-Encoding": "br, zstd, gzip"})

    assert gzip.decompress(response.data) == manager_client.get(path).data
