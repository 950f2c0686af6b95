async def test_hosting_is_available_before_sign_in(client, anonymous_client):
    assert await anonymous_client.get_json("/hosting") == (await client.get_json("/me"))["hosting"]
