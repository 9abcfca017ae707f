"""Converts between "HH:MM", which may exceed 24 hours, and seconds of the service day."""


def parse_time(text):
    hours, minutes = text.split(":")
    return int(hours) * 3600 + int(minutes) * 60


def format_time(seconds):
    return f"{seconds // 3600:02}:{seconds // 60 % 60:02}"
