import errno
from unittest.mock import patch


def fail_storage(client, method_name):
    """Return a context manager in which one method of the media storage fails."""
    error = OSError(errno.EIO, "Input/output error")
    return patch.object(
        client.app.state.services.storage, method_name, side_effect=error
    )
