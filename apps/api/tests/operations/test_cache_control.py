def test_api_response_forbids_caching(technician_client):
    response = technician_client.get("/sync")

    assert response.headers["Cache-Control"] == "no-store"
