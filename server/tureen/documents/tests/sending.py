from tests.support.jobs import run_queued_jobs


def get_detail(api, document):
    return api.get(f"/api/v1/documents/{document.id}").json()


def download_pdf(api, document):
    return api.get(f"/api/v1/documents/{document.id}/pdf").content


def post_send(api, document, headers=None, **body):
    """Send the current content version to one recipient, unless `body` says otherwise."""
    defaults = {"recipients": ["maeve@client.example"], "contentVersion": get_detail(api, document)["contentVersion"]}
    return api.post(f"/api/v1/documents/{document.id}/send", {**defaults, **body}, headers=headers)


def deliver_document(api, document, **body):
    """Send `document`, run the email job and reload the document."""
    response = post_send(api, document, **body)
    assert response.status_code == 200, response.json()
    run_queued_jobs()
    document.refresh_from_db()
    return document
