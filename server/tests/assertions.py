def assert_error(response, status_code, code):
    actual = (response.status_code, response.json().get("code"))
    assert actual == (status_code, code), response.text
