from datetime import timedelta, timezone

# Hong Kong has no daylight saving time.
HONG_KONG_TIME = timezone(timedelta(hours=8))
