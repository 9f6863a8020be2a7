from uuid import uuid4

from tests.support.client import MemberClient, parse_success

PASSWORD = "correct-password"
PIN = "4321"


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_signup(**fields):
    return {
        "email": generate_email(),
        "password": PASSWORD,
        "displayName": "Owner",
        "businessName": "Test Fabrics",
        "branchName": "Main",
        "currency": "PKR",
        "timeZone": "Asia/Karachi",
        **fields,
    }


def sign_up(http_client, **fields):
    tokens = parse_success(http_client.post("/auth/signup", json=build_signup(**fields)))
    return MemberClient(http_client, tokens)


def build_approval(manager_client, pin=PIN):
    return {"memberId": manager_client.get("/members/me")["id"], "pin": pin}
