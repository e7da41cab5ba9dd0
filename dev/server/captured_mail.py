from base64 import b64encode
from email.message import EmailMessage

from sheave.schemas import ApiModel


class CapturedMail(ApiModel):
    to: str
    subject: str
    text: str
    html: str


def parse_message(message: EmailMessage) -> CapturedMail:
    """Return both bodies, with inline images as data URLs that a browser can show."""
    html = get_body_content(message, "html")
    for part in message.walk():
        if content_id := part["Content-ID"]:
            data = b64encode(part.get_content()).decode()
            html = html.replace(
                f"cid:{content_id.strip('<>')}",
                f"data:{part.get_content_type()};base64,{data}",
            )
    return CapturedMail(
        to=message["To"],
        subject=message["Subject"],
        text=get_body_content(message, "plain"),
        html=html,
    )


def get_body_content(message: EmailMessage, subtype: str) -> str:
    body = message.get_body([subtype])
    return str(body.get_content()) if body else ""
