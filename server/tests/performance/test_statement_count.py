from uuid import uuid4

from benchmarks.statements import count_sale_statements


def test_sale_of_300_lines_takes_as_many_statements_as_sale_of_3(app, owner_client, branch_id):
    owner_client.post("/shifts", {"branchId": branch_id, "openingFloat": "0"})

    def post(path, **body):
        return owner_client.post(path, body, idempotency_key=str(uuid4()))

    short_count, long_count = (
        count_sale_statements(app.state.engine, post, branch_id=branch_id, line_count=line_count)
        for line_count in (3, 300)
    )

    assert long_count == short_count > 0
