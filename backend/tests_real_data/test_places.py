"""Places and geocoding on the imported data."""

import gzip

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session, func, select

from dimgo.geocoding.offline_landmarks import select_offline_landmarks
from dimgo.geometry import compute_haversine_m
from dimgo.main import create_app
from dimgo.places.categories import PlaceCategory
from dimgo.places.models import PlaceRow

TSIM_SHA_TSUI = {"lat": 22.2975, "lon": 114.1722}


@pytest.fixture(scope="module")
def client():
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture(scope="module")
def session(client):
    with Session(client.app.state.engine) as session:
        yield session


def search(client, path="/places/search", **parameters):
    return client.get(path, params=TSIM_SHA_TSUI | parameters).raise_for_status().json()


def test_hong_kong_has_at_least_30000_places(session):
    assert session.exec(select(func.count()).where(PlaceRow.region == "hong-kong")).one() >= 30_000


@pytest.mark.parametrize("category", PlaceCategory)
def test_the_total_is_the_number_of_places_within_the_haversine_radius(client, session, category):
    lats, lons = zip(
        *session.exec(select(PlaceRow.lat, PlaceRow.lon).where(PlaceRow.category == category)),
        strict=True,
    )
    expected_count = (compute_haversine_m(*TSIM_SHA_TSUI.values(), lats, lons) <= 7000).sum()
    assert search(client, category=category, radiusM=7000)["totalCount"] == expected_count > 0


def test_a_wider_radius_keeps_the_nearest_cafes_and_adds_more(client):
    near, far = (search(client, category="cafe", radiusM=radius_m) for radius_m in (500, 7000))
    assert near["places"] == far["places"]
    assert far["totalCount"] > 5 * near["totalCount"]


def test_the_clusters_reach_the_edge_of_a_wide_radius(client):
    clusters = search(client, "/places/clusters", category="cafe", radiusM=7000)
    distances_m = [
        compute_haversine_m(*TSIM_SHA_TSUI.values(), c["lat"], c["lon"]) for c in clusters
    ]
    assert max(distances_m) > 6000


@pytest.mark.parametrize(
    ("keywords", "expected_name"),
    [
        (["mcdonalds", "McDonald's", "麥當勞", "麦当劳"], "McDonald's"),
        (["7-11", "7 eleven"], "7-Eleven"),
        (["starbucks", "星巴克"], "Starbucks"),
    ],
)
def test_the_spellings_of_a_chain_give_the_same_branches(client, keywords, expected_name):
    first, *others = (search(client, keyword=keyword, radiusM=2000) for keyword in keywords)
    assert {place["name"] for place in first["places"]} == {expected_name}
    assert all(other == first for other in others)


def test_lists_the_landmarks_around_paris(client):
    result = search(client, lat=48.8534, lon=2.3488, category="attraction")
    assert "Notre-Dame de Paris" in [place["name"] for place in result["places"]]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Paris", "Paris, France"),
        ("巴黎", "Paris, France"),
        ("eiffel tower", "Eiffel Tower, Paris, France"),
        ("東京", "Tokyo, Japan"),
        ("paris texas", "Paris, TX, United States"),
        ("cuhk", "The Chinese University of Hong Kong, Ma Liu Shui, Sha Tin, Hong Kong"),
        ("罗湖口岸", "Lo Wu Control Point, Lo Wu, Hong Kong"),
        ("london", "London, United Kingdom"),
        ("Aberdeen", "Aberdeen, Southern District, Hong Kong"),
        ("times square", "Times Square, Causeway Bay, Hong Kong"),
        ("太古城", "Taikoo Shing, Quarry Bay, Hong Kong"),
        ("peninsula hotel", "The Peninsula Hong Kong, Tsim Sha Tsui, Hong Kong"),
        ("big buddha", "Tian Tan Buddha Statue, Ngong Ping, Lantau Island, Hong Kong"),
        ("机场", "Hong Kong International Airport, Chek Lap Kok, Hong Kong"),
    ],
)
def test_geocodes_the_well_known_location_first(client, query, expected_label):
    assert client.get("/geocode", params={"q": query}).json()[0]["label"] == expected_label


def test_the_offline_landmarks_include_the_main_destinations(session):
    names = {landmark.name.zh for landmark in select_offline_landmarks(session)}
    assert names >= {
        "香港國際機場",
        "天壇大佛",
        "星光大道",
        "海港城",
        "瑪麗醫院",
        "香港大學",
        "美孚新邨",
        "普慶坊",
    }


def test_the_offline_landmarks_are_small_enough_for_the_feed(session):
    text = "\n".join(
        f"{landmark.name} {landmark.kind} {landmark.lat} {landmark.lon} {landmark.aliases}"
        for landmark in select_offline_landmarks(session)
    )
    assert len(gzip.compress(text.encode())) <= 200_000
