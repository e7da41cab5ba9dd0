import pytest
from pydantic import ValidationError

from sheave.lift_imports.cells import email_adapter, validate_email


@pytest.mark.parametrize(
    "text",
    [
        "P.Nair+lifts@Example.COM",
        "o'neil@example.com",
        "a@xn--mller-kva.de",
        "zoë@müller.de",
        "Priya <p@example.com>",
    ],
)
def test_valid_email_is_normalized_as_in_forms(text):
    assert validate_email(text) == email_adapter.validate_python(text)


@pytest.mark.parametrize(
    "text",
    [
        "p..nair@example.com",
        "p@example",
        "p@exa_mple.com",
        "a@example.com; b@example.com",
    ],
)
def test_invalid_email_is_refused(text):
    with pytest.raises(ValidationError):
        validate_email(text)
