from functools import partialmethod


class UserClient:
    """Sends requests with one user's session token."""

    def __init__(self, client, user, token):
        self._client = client
        self.user = user
        self.token = token

    def request(self, method, url, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | (headers or {})
        return self._client.request(method, url, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")
