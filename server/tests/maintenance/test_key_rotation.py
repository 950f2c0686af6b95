import pytest

from kastl.maintenance.key_rotation import rewrap_user_keys
from kastl.settings import decode_secret
from kastl.storage.encryption import DecryptionError, generate_key
from kastl.storage.keyring import Keyring


async def test_file_opens_with_only_the_new_master_key_after_rotation(client, context):
    file = await client.upload_file("a.bin", b"data")
    new_key = generate_key()
    context.keyring = Keyring(new_key, [decode_secret(context.settings.master_key)])

    await rewrap_user_keys(context)

    context.keyring = Keyring(new_key)
    assert (await client.get(f"/files/{file['id']}/content")).content == b"data"


async def test_rotation_without_previous_key_names_its_id(context, user):
    context.keyring = Keyring(generate_key())

    with pytest.raises(DecryptionError, match=user.master_key_id):
        await rewrap_user_keys(context)
