"""Zones, and addresses in them."""

MESA_ADDRESS = "12 Elm St, Mesa, AZ 85204"
GLENDALE_ADDRESS = "40 Kiln Rd, Glendale, AZ 85301"
MESA_ZONE = {"name": "East Valley", "lat": 33.4, "lng": -111.8, "radius_miles": 8}
GLENDALE_ZONE = {"name": "West Valley", "lat": 33.53, "lng": -112.18}


def create_zone(client, **fields):
    response = client.post("/zones", json=MESA_ZONE | fields)
    assert response.status_code == 200, response.json
    return response.json["id"]
