import pytest

from kastl.auth.clients import normalize_address, parse_device_name


@pytest.mark.parametrize(
    ("user_agent", "expected"),
    [
        ("Kastl/1 CFNetwork/1568.100.1 Darwin/24.0.0", "iOS"),
        ("okhttp/4.12.0", "Android"),
        ("Mozilla/5.0 (Linux; Android 10; K) Chrome/130.0 Mobile Safari/537.36", "Chrome, Android"),
        ("Mozilla/5.0 (Windows NT 10.0) Chrome/130.0 Safari/537.36 Edg/130.0", "Edge, Windows"),
        ("", ""),
    ],
)
def test_device_name_has_browser_and_platform(user_agent, expected):
    assert parse_device_name(user_agent) == expected


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
    ],
)
def test_address_identifies_subscriber(host, expected):
    assert normalize_address(host) == expected
