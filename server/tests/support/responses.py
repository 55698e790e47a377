def get_field_errors(response):
    return {error["field"]: error["message"] for error in response.json()["fieldErrors"]}


def list_error_fields(response):
    return [error["field"] for error in response.json()["fieldErrors"]]


def list_all_rows(api, url, **params):
    page = api.get(url, params).json()
    if page["nextCursor"] is None:
        return page["results"]
    return page["results"] + list_all_rows(api, url, **{**params, "cursor": page["nextCursor"]})
