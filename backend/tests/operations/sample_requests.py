"""Requests that succeed on the dev sample."""

SEARCH_URL = "/places/search?lat=22.2975&lon=114.1722&radiusM=2000"
READ_URLS = [
    "/timetable/version",
    "/timetable/feed",
    SEARCH_URL,
    "/places/osm-n1",
    "/geocode?q=clock",
    "/route?mode=walk&from=22.2975,114.1722&to=22.3045,114.1712",
    "/arrivals?stopId=4001",
]


def read_every_endpoint(client):
    return {url: client.get(url).raise_for_status().content for url in READ_URLS}
