"""A minimal client that keeps cursors and the records that the server has sent."""

from uuid import uuid4

from httpx2 import Client, Response

from labkin.sync.schemas import MAX_CHANGE_COUNT
from tests.support.accounts import SignedInAccount
from tests.support.records import BIRTH_DATE, CREATED_AT, JsonObject


class Phone:
    def __init__(self, client: Client, account: SignedInAccount) -> None:
        self.client = client
        self.account = account
        self.cursors: dict[str, int] = {}
        self.records: dict[str, JsonObject] = {}

    def send_request(self, method: str, path: str, body: object = None) -> Response:
        return self.client.request(method, path, json=body, headers=self.account.headers)

    def sync(self, *changes: object) -> JsonObject:
        """Sends one request and returns its reply."""
        response = self.send_request("POST", "/sync", {"changes": changes, "cursors": self.cursors})
        reply: JsonObject = response.raise_for_status().json()
        self.cursors |= reply["cursors"]
        result_records = [result["record"] for result in reply["results"] if result["record"]]
        self.records |= {record["id"]: record for record in result_records + reply["records"]}
        return reply

    def upload_change(self, change: JsonObject) -> JsonObject:
        result: JsonObject = self.sync(change)["results"][0]
        return result

    def upload_changes(self, changes: list[JsonObject]) -> None:
        for start in range(0, len(changes), MAX_CHANGE_COUNT):
            self.sync(*changes[start : start + MAX_CHANGE_COUNT])

    def download_records(self) -> dict[str, JsonObject]:
        """Returns what a new phone of this account receives, by id."""
        phone = self.create_second_phone()
        while phone.sync()["hasMore"]:
            pass
        return phone.records

    def download_payloads(self, record_type: str) -> list[JsonObject]:
        records = self.download_records().values()
        return [record["payload"] for record in records if record["type"] == record_type and record["payload"]]

    def create_second_phone(self) -> "Phone":
        return Phone(self.client, self.account)

    def create_invite(self, member: JsonObject) -> str:
        response = self.send_request("POST", "/invites", {"memberId": member["id"]})
        return str(response.raise_for_status().json()["code"])

    def preview_invite(self, code: str, own_member: JsonObject | None = None, birth_date: str = BIRTH_DATE) -> Response:
        return self.send_request("POST", "/invites/preview", build_join_request(code, own_member, birth_date))

    def accept_invite(self, code: str, own_member: JsonObject | None = None, birth_date: str = BIRTH_DATE) -> Response:
        return self.send_request("POST", "/invites/accept", build_join_request(code, own_member, birth_date))

    def unlink_member(self, member: JsonObject) -> Response:
        return self.send_request("DELETE", f"/members/{member['id']}/link")

    def send_nudge(self, member: JsonObject, **fields: object) -> Response:
        body = {"id": str(uuid4()), "fromMemberId": str(uuid4()), "kind": "log", "createdAt": CREATED_AT}
        return self.send_request("POST", "/nudges", body | {"memberId": member["id"]} | fields)

    def delete_account(self) -> Response:
        return self.send_request("DELETE", "/account")


def build_join_request(code: str, own_member: JsonObject | None, birth_date: str) -> JsonObject:
    return {"code": code, "birthDate": birth_date, "ownMemberId": own_member["id"] if own_member else None}
