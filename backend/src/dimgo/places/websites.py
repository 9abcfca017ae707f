import re

_WEBSITE = re.compile(r"(https?://)?([\w-]+\.)+[^\W\d_]{2,}(:\d+)?([/?#]\S*)?", re.IGNORECASE)


def normalise_website(text: str) -> str:
    """Return the first address in `text` as an http or https URL, or "" if it is anything else."""
    match = _WEBSITE.fullmatch(re.split(r"[;\s]", text.strip())[0])
    if match is None:
        return ""
    scheme = match[1] or ""
    return (scheme.lower() or "http://") + match[0].removeprefix(scheme)
