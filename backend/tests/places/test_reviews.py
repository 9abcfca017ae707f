import pytest
from sqlmodel import select

from dimgo.places.models import ReviewRow
from dimgo.places.router import REPORT_RATE_LIMIT, REVIEW_RATE_LIMIT

AUTHOR = {"X-Installation-Key": "author-0123456789abcdef"}
READER = {"X-Installation-Key": "reader-0123456789abcdef"}
PLACE_PATH = "/places/osm-n1"
UNKNOWN_REVIEW_ID = "00000000-0000-4000-8000-000000000000"


@pytest.fixture(autouse=True)
def import_cafe(sources):
    sources.add_cafe("Harbour Beans")
    sources.run_import()


def put_review(client, rating=4, comment="Quiet upstairs", headers=AUTHOR, path=PLACE_PATH):
    return client.put(
        f"{path}/review", json={"rating": rating, "comment": comment}, headers=headers
    )


def get_place(client, headers=READER, path=PLACE_PATH):
    return client.get(path, headers=headers).raise_for_status().json()


def report_new_review(client):
    review_id = put_review(client).json()["id"]
    client.post(f"/reviews/{review_id}/reports", json={"reason": "spam"}, headers=READER)
    return review_id


def test_the_rating_is_the_mean_of_the_installations(client, search):
    put_review(client, rating=5)
    put_review(client, rating=2, headers=READER)
    [place] = search()["places"]
    assert (place["rating"], place["ratingCount"]) == (3.5, 2)


def test_a_second_review_replaces_the_first(client):
    put_review(client, rating=5)
    put_review(client, rating=1, comment="Closed early")
    place = get_place(client)
    assert (place["starCounts"], place["tips"]) == ([1, 0, 0, 0, 0], ["Closed early"])


def test_the_author_gets_the_review_apart_from_the_others(client):
    put_review(client)
    place = get_place(client, AUTHOR)
    assert (place["ownReview"]["comment"], place["reviews"]) == ("Quiet upstairs", [])


def test_a_caller_without_a_key_reads_the_comments(client):
    put_review(client)
    place = get_place(client, headers={})
    assert (place["ownReview"], len(place["reviews"])) == (None, 1)


def test_a_blank_comment_is_a_rating_alone(client):
    put_review(client, comment="  ")
    place = get_place(client)
    assert (place["ratingCount"], place["reviews"]) == (1, [])


def test_a_comment_stays_plain_text(client):
    comment = "</script> '好味' \"x\"; DROP TABLE review"
    put_review(client, comment=comment)
    assert get_place(client)["reviews"][0]["comment"] == comment


def test_deleting_removes_only_the_callers_review(client):
    put_review(client, rating=5)
    put_review(client, rating=2, headers=READER)
    client.delete(f"{PLACE_PATH}/review", headers=AUTHOR)
    assert get_place(client)["rating"] == 2


def test_the_installation_key_is_not_stored(client, session):
    put_review(client)
    assert (
        AUTHOR["X-Installation-Key"] not in session.exec(select(ReviewRow)).one().model_dump_json()
    )


@pytest.mark.parametrize(
    ("field", "value"),
    [("rating", 0), ("rating", 6), ("rating", 4.5), ("comment", "x" * 501), ("comment", "a\0")],
)
def test_rejects_a_field_by_name(client, field, value):
    response = put_review(client, **{field: value})
    assert (response.status_code, response.json()["detail"][0]["loc"]) == (422, ["body", field])


@pytest.mark.parametrize("headers", [{}, {"X-Installation-Key": "short"}])
def test_writing_requires_an_installation_key(client, headers):
    assert put_review(client, headers=headers).status_code == 422


def test_an_unknown_place_cannot_be_reviewed(client):
    assert put_review(client, path="/places/osm-n404").status_code == 404


def test_reviews_are_rate_limited(client):
    statuses = [
        put_review(client).status_code for _ in range(REVIEW_RATE_LIMIT.max_request_count + 1)
    ]
    assert statuses[-2:] == [200, 429]


def test_reports_are_rate_limited(client):
    path = f"/reviews/{put_review(client).json()['id']}/reports"
    request_count = REPORT_RATE_LIMIT.max_request_count + 1
    statuses = [client.post(path, headers=READER).status_code for _ in range(request_count)]
    assert statuses[-2:] == [204, 429]


def test_an_unknown_review_cannot_be_reported(client):
    assert client.post(f"/reviews/{UNKNOWN_REVIEW_ID}/reports", headers=READER).status_code == 404


def test_a_reported_comment_disappears_for_the_reporter_alone(client):
    report_new_review(client)
    assert [len(get_place(client, headers)["reviews"]) for headers in (READER, {})] == [0, 1]


def test_a_reported_comment_is_no_tip_for_the_reporter(client):
    report_new_review(client)
    assert [len(get_place(client, headers)["tips"]) for headers in (READER, {})] == [0, 1]


def test_the_operator_lists_reported_comments(client, run_command):
    review_id = report_new_review(client)
    assert run_command("list-reports").output == (
        f"{review_id}  reports: 1 (spam)  'Harbour Beans'\n  'Quiet upstairs'\n"
    )


def test_a_hidden_comment_keeps_its_rating(client, run_command):
    run_command("hide-comment", report_new_review(client))
    place = get_place(client, headers={})
    assert (place["rating"], place["reviews"], place["tips"]) == (4, [], [])


def test_editing_does_not_reveal_a_hidden_comment(client, run_command):
    run_command("hide-comment", report_new_review(client))
    assert put_review(client, comment="Again").json()["isHidden"]


def test_showing_a_comment_dismisses_its_reports(client, run_command):
    run_command("show-comment", report_new_review(client))
    assert run_command("list-reports").output == "No reported comments.\n"


def test_hiding_an_unknown_review_fails(run_command):
    assert run_command("hide-comment", UNKNOWN_REVIEW_ID).exit_code == 2


def test_a_place_that_leaves_the_sources_is_not_found(client, sources):
    sources.nodes.clear()
    sources.run_import()
    assert client.get(PLACE_PATH).status_code == 404


def test_a_review_survives_the_absence_of_its_place(client, sources):
    put_review(client)
    node = sources.nodes.pop(1)
    sources.run_import()
    sources.nodes[1] = node
    sources.run_import()
    assert get_place(client)["rating"] == 4


def test_a_place_keeps_its_id_when_another_source_takes_over(sources, search):
    sources.add_licence("Harbour Beans")
    sources.run_import()
    sources.nodes.clear()
    sources.run_import()
    assert search()["places"][0]["id"] == "osm-n1"


def test_reviews_and_links_follow_a_merge(client, sources):
    licence_path = f"/places/{sources.add_licence('海港咖啡')}"
    sources.run_import()
    put_review(client, path=licence_path)
    sources.nodes[1][1]["name:zh"] = "海港咖啡"
    sources.run_import()
    place = get_place(client, path=licence_path)
    assert (place["id"], place["rating"]) == ("osm-n1", 4)


def test_a_link_follows_a_second_merge_after_its_source_is_gone(client, sources):
    sources.add_node("Tea Terrace", amenity="cafe")
    licence_path = f"/places/{sources.add_licence('海港咖啡')}"
    sources.run_import()
    sources.nodes[2][1]["name:zh"] = "海港咖啡"
    sources.run_import()
    sources.licences.clear()
    sources.nodes[2][1]["name"] = "Harbour Beans"
    sources.run_import()
    assert get_place(client, path=licence_path)["id"] == "osm-n1"


def test_the_original_source_keeps_the_id_when_a_place_splits(sources, search):
    sources.add_licence("Harbour Beans", position=(10, 0))
    sources.run_import()
    sources.nodes[1][1]["name"] = "New Tenant"
    sources.run_import()
    assert [place["id"] for place in search()["places"]] == ["osm-n1", "fehd-1"]
