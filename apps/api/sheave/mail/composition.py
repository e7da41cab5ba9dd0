import re
from dataclasses import dataclass, field
from datetime import datetime
from email.header import Header
from email.headerregistry import Address
from email.message import EmailMessage
from uuid import UUID, uuid4

from email_validator import validate_email

from sheave.media.embedding import EmbeddedImage
from sheave.rendering.templates import render_template
from sheave.settings import Settings

# The default, 8bit, needs an SMTP extension that a server may lack.
TRANSFER_ENCODING = "quoted-printable"


@dataclass(frozen=True)
class Mail:
    recipient_email: str
    subject: str
    # Names a pair of files under templates/mail, ending in .html and .txt.
    template_name: str
    variables: dict[str, object]
    images: list[EmbeddedImage] = field(default_factory=list)
    id: UUID = field(default_factory=uuid4)


def compose_message(settings: Settings, mail: Mail, now: datetime) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = build_address(mail.recipient_email)
    message.set_raw("Subject", encode_subject(mail.subject))
    message["Date"] = now
    message["Message-ID"] = f"<{mail.id.hex}@{settings.public_url.host}>"
    message["Auto-Submitted"] = "auto-generated"
    text = render_template(f"mail/{mail.template_name}.txt", **mail.variables)
    message.set_content(text, cte=TRANSFER_ENCODING)
    message.make_alternative()
    message.attach(compose_html_part(mail))
    return message


def compose_html_part(mail: Mail) -> EmailMessage:
    html = render_template(
        f"mail/{mail.template_name}.html", subject=mail.subject, **mail.variables
    )
    part = EmailMessage()
    part.set_content(html, subtype="html", cte=TRANSFER_ENCODING)
    for image in mail.images:
        part.add_related(
            image.content,
            maintype="image",
            subtype=image.subtype,
            cid=f"<{image.content_id}>",
            disposition="inline",
            filename=f"{image.name}.{image.subtype}",
        )
    return part


def build_address(email: str) -> Address:
    """Encode an international domain as ASCII, which every SMTP server accepts."""
    parts = validate_email(email, check_deliverability=False)
    return Address(username=parts.local_part, domain=parts.ascii_domain)


def encode_subject(text: str) -> str:
    single_line = re.sub(r"[\s\x00-\x1f\x7f]+", " ", text).strip()
    # "=?" opens an RFC 2047 encoded word, which could decode to a line break.
    plain_text = single_line.replace("=?", "= ?")
    # EmailMessage's own folding can drop the space between two non-ASCII words.
    return Header(plain_text, header_name="Subject").encode()
