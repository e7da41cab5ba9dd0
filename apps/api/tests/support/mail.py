import re


def get_text(message):
    return message.get_body(["plain"]).get_content()


def get_html(message):
    return message.get_body(["html"]).get_content()


def get_link_path(message):
    """Return the path of the only link in the plain-text body."""
    [path] = re.findall(r"https://sheave\.example\.com(\S+)", get_text(message))
    return path


def get_inline_images(message):
    return [part for part in message.walk() if part["Content-ID"]]
