from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from sheave.pluralization import format_count
from sheave.rendering import formatting

TEMPLATE_DIRECTORY = Path(__file__).parent.parent / "templates"
STATIC_DIRECTORY = Path(__file__).parent.parent / "static"

environment = Environment(
    # Mails and the PDF embed the same style sheets that the pages link to.
    loader=FileSystemLoader([TEMPLATE_DIRECTORY, STATIC_DIRECTORY]),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(
    format_code=formatting.format_code,
    format_count=format_count,
    format_date=formatting.format_date,
    format_date_time=formatting.format_date_time,
    format_duration=formatting.format_duration,
    format_phone_url=formatting.format_phone_url,
)


def render_template(template_name: str, **variables: object) -> str:
    return environment.get_template(template_name).render(variables)
