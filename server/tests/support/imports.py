from io import BytesIO

from openpyxl import Workbook

from tests.support.client import parse_success


def request_import(client, kind, content, **params):
    """Upload `content`, which is text or bytes, for the first branch of the client's member."""
    branch_id = client.get_first_branch_id()
    return client.request(
        "POST",
        f"/imports/{kind}",
        files={"file": ("upload.csv", content)},
        params={"branchId": branch_id, **params},
    )


def import_file(client, kind, content, **params):
    return parse_success(request_import(client, kind, content, **params))


def download_file(client, path, **params):
    branch_id = client.get_first_branch_id()
    response = client.request("GET", path, params={"branchId": branch_id, **params})
    assert response.is_success, response.text
    return response.content


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def summarize_problems(problems):
    return [(problem["row"], problem["column"], problem["code"]) for problem in problems]


def get_counts(report):
    """Return the numbers of created, updated and unchanged rows."""
    return report["createdCount"], report["updatedCount"], report["unchangedCount"]
