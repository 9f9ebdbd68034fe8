"""Requests that several user tests send."""

NEW_USER = {
    "name": "New Driver",
    "email": "new@example.com",
    "role": "driver",
    "cardId": None,
    "active": True,
}


def add_user(client, **overrides):
    return client.post("/users", json=NEW_USER | overrides)


def build_user_body(user, **overrides):
    return NEW_USER | {"name": user.name, "email": user.email, "role": user.role} | overrides


def update_user(client, user, **overrides):
    return client.put(f"/users/{user.id}", json=build_user_body(user, **overrides))
