from tests.support.accounts import PASSWORD, generate_email


def create_invite(client, branch_id, **fields):
    body = {"email": generate_email(), "role": "cashier", "branchIds": [branch_id], **fields}
    return client.post("/auth/invite", body)


def accept_invite(http_client, invite_code):
    body = {"inviteCode": invite_code, "password": PASSWORD, "displayName": "Hina"}
    return http_client.post("/auth/accept-invite", json=body)


def log_in(http_client, email, password=PASSWORD):
    return http_client.post("/auth/login", json={"email": email, "password": password})


def request_password_reset(http_client, email):
    return http_client.post("/auth/forgot-password", json={"email": email})
