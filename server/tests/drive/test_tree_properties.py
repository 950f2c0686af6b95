"""Seeded random operation sequences, compared with a model of the tree."""

import random

import pytest

OPERATION_COUNT = 60


class TreeModel:
    """Applies each operation to the API and to its own expectation of the result."""

    def __init__(self, client, seed):
        self.client = client
        self.random = random.Random(seed)
        self.root_id = client.root_folder_id
        self.parent_ids = {}
        self.file_sizes = {}
        self.trash_ids = []

    def list_path(self, item_id):
        """Return the ids up to the root or up to a trash entry."""
        if item_id == self.root_id or item_id in self.trash_ids:
            return [item_id]
        return [item_id, *self.list_path(self.parent_ids[item_id])]

    def list_subtree(self, top_id):
        return [item_id for item_id in self.parent_ids if self.list_path(item_id)[-1] == top_id]

    def choose_folder(self):
        folder_ids = [
            item_id for item_id in self.list_subtree(self.root_id) if item_id not in self.file_sizes
        ]
        return self.random.choice([self.root_id, *folder_ids])

    def build_url(self, item_id):
        return f"/{'files' if item_id in self.file_sizes else 'folders'}/{item_id}"

    async def create_item(self):
        parent_id, name = self.choose_folder(), str(self.random.random())
        if self.random.random() < 0.5:
            item = await self.client.create_folder(name, parent_id)
        else:
            item = await self.client.upload_file(name, bytes(self.random.randrange(100)), parent_id)
            self.file_sizes[item["id"]] = item["sizeBytes"]
        self.parent_ids[item["id"]] = parent_id

    async def move_item(self):
        item_id, parent_id = (
            self.random.choice(self.list_subtree(self.root_id)),
            self.choose_folder(),
        )
        await self.client.patch(
            self.build_url(item_id), json={"parentId": parent_id, "folderId": parent_id}
        )
        if item_id not in self.list_path(parent_id):
            self.parent_ids[item_id] = parent_id

    async def trash_item(self):
        self.trash_ids.append(self.random.choice(self.list_subtree(self.root_id)))
        await self.client.delete(self.build_url(self.trash_ids[-1]))

    async def restore_item(self):
        item_id = self.random.choice(self.trash_ids)
        await self.client.post_json(f"/trash/{item_id}/restore")
        if self.parent_ids[item_id] not in self.list_subtree(self.root_id):
            self.parent_ids[item_id] = self.root_id
        self.trash_ids.remove(item_id)

    async def purge_item(self):
        item_id = self.random.choice(self.trash_ids)
        await self.client.delete(f"/trash/{item_id}")
        for purged_id in self.list_subtree(item_id):
            del self.parent_ids[purged_id]
            self.file_sizes.pop(purged_id, None)
        self.trash_ids.remove(item_id)

    async def apply_random_operation(self):
        operations = [self.create_item] * 4
        if self.list_subtree(self.root_id):
            operations += [self.move_item, self.trash_item] * 2
        if self.trash_ids:
            operations += [self.restore_item, self.purge_item]
        await self.random.choice(operations)()


@pytest.fixture(params=range(4))
async def model(request, client):
    model = TreeModel(client, seed=request.param)
    for _ in range(OPERATION_COUNT):
        await model.apply_random_operation()
    return model


async def test_every_folder_has_expected_children(client, model):
    live_ids = model.list_subtree(model.root_id)
    for folder_id in {model.root_id, *live_ids} - set(model.file_sizes):
        expected = {item_id for item_id in live_ids if model.parent_ids[item_id] == folder_id}

        assert {
            item["id"] for item in (await client.get_json(f"/folders/{folder_id}/items"))["items"]
        } == expected
        assert (await client.get_json(f"/folders/{folder_id}"))["itemCount"] == len(expected)


async def test_trash_has_expected_entries(client, model):
    assert [item["id"] for item in (await client.get_json("/trash"))["items"]] == model.trash_ids[
        ::-1
    ]


async def test_used_storage_equals_stored_file_sizes(client, model):
    assert (await client.get_json("/me"))["storageUsedBytes"] == sum(model.file_sizes.values())
