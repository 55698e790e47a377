def get_field_errors(response):
    return {error["field"]: error["message"] for error in response.json()["fieldErrors"]}


def list_error_fields(response):
    return [error["field"] for error in response.json()["fieldErrors"]]
