"""A minimal client that keeps cursors and the records that the server has sent."""

from uuid import uuid4

from labkin.sync.schemas import MAX_CHANGE_COUNT
from tests.support.records import BIRTH_DATE, CREATED_AT


class Phone:
    def __init__(self, client, account):
        self.client = client
        self.account = account
        self.cursors = {}
        self.records = {}

    def send(self, method, path, body=None):
        return self.client.request(method, path, json=body, headers=self.account.headers)

    def sync(self, *changes):
        """Sends one request and returns its reply."""
        reply = self.send("POST", "/sync", {"changes": changes, "cursors": self.cursors}).raise_for_status().json()
        self.cursors |= reply["cursors"]
        answers = [result["record"] for result in reply["results"] if result["record"]]
        self.records |= {record["id"]: record for record in answers + reply["records"]}
        return reply

    def upload_change(self, change):
        return self.sync(change)["results"][0]

    def upload_all(self, changes):
        for start in range(0, len(changes), MAX_CHANGE_COUNT):
            self.sync(*changes[start : start + MAX_CHANGE_COUNT])

    def download_all(self):
        """Returns what a new phone of this account receives, by id."""
        phone = self.create_second_phone()
        while phone.sync()["hasMore"]:
            pass
        return phone.records

    def download_payloads(self, record_type):
        records = self.download_all().values()
        return [record["payload"] for record in records if record["type"] == record_type and record["payload"]]

    def create_second_phone(self):
        return Phone(self.client, self.account)

    def create_invite(self, member):
        return self.send("POST", "/invites", {"memberId": member["id"]}).raise_for_status().json()["code"]

    def preview_invite(self, code, own_member=None, birth_date=BIRTH_DATE):
        return self.send("POST", "/invites/preview", build_join_request(code, own_member, birth_date))

    def accept_invite(self, code, own_member=None, birth_date=BIRTH_DATE):
        return self.send("POST", "/invites/accept", build_join_request(code, own_member, birth_date))

    def unlink_member(self, member):
        return self.send("DELETE", f"/members/{member['id']}/link")

    def send_nudge(self, member, **fields):
        body = {"id": str(uuid4()), "fromMemberId": str(uuid4()), "kind": "log", "createdAt": CREATED_AT}
        return self.send("POST", "/nudges", body | {"memberId": member["id"]} | fields)

    def delete_account(self):
        return self.send("DELETE", "/account")


def build_join_request(code, own_member, birth_date):
    return {"code": code, "birthDate": birth_date, "ownMemberId": own_member["id"] if own_member else None}
