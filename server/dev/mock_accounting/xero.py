import json
import re
from uuid import uuid4

from django.http import HttpRequest, HttpResponse, JsonResponse, QueryDict
from django.views.decorators.csrf import csrf_exempt

from dev.mock_accounting.access import filter_granted_companies
from dev.mock_accounting.models import MockCompany, RejectedError, Row, reduce_balance

BALANCE_FIELDS = {"Invoice": "AmountDue", "CreditNote": "RemainingCredit", "Overpayment": "RemainingCredit"}
CONDITION_PATTERN = re.compile(r'(?:(\w+)\.)?(\w+)==(?:(?:guid\()?"([^"]*)"\)?|DateTime\(([\d,]+)\))')


def build_initial_rows(tax_rates: dict[str, float]) -> dict[str, list[Row]]:
    accounts = [
        ("090", "Business current account", "BANK"),
        ("200", "Sales", "REVENUE"),
        ("260", "Other revenue", "REVENUE"),
    ]
    return {
        "Account": [
            {"AccountID": str(uuid4()), "Code": code, "Name": name, "Type": account_type, "Status": "ACTIVE"}
            for code, name, account_type in accounts
        ],
        "TaxRate": [
            {
                "TaxType": f"TAX{index:03}",
                "Name": name,
                "EffectiveRate": rate,
                "CanApplyToRevenue": True,
                "Status": "ACTIVE",
            }
            for index, (name, rate) in enumerate(tax_rates.items(), start=1)
        ],
    }


def list_connections(request: HttpRequest) -> HttpResponse:
    tenants = [
        {"tenantId": str(company.id), "tenantName": company.name, "tenantType": "ORGANISATION"}
        for company in filter_granted_companies(request)
    ]
    return JsonResponse(tenants, safe=False)


@csrf_exempt
def handle_request(request: HttpRequest, path: str) -> HttpResponse:
    company = filter_granted_companies(request).filter(id=request.headers["xero-tenant-id"]).first()
    if company is None:
        return JsonResponse({"Title": "Unauthorized", "Status": 401}, status=401)
    segments = path.split("/")
    entity = segments[0].removesuffix("s")
    id_filter = {f"{entity}ID": segments[1]} if len(segments) > 1 else {}
    if entity == "Organisation":
        return JsonResponse({"Organisations": [{"CountryCode": company.country, "BaseCurrency": company.currency}]})
    try:
        if request.method == "GET":
            query = QueryDict(request.META["QUERY_STRING"])  # CamelCaseMiddleWare has renamed the keys of `GET`.
            rows = [row for row in company.list_rows(entity, **id_filter) if matches_query(row, query)]
            return JsonResponse({segments[0]: rows})
        [payload] = json.loads(request.body)[segments[-1]]
        if id_filter:
            row = allocate_credit(company, company.get_row(entity, **id_filter), payload)
        else:
            row = create_row(company, entity, payload)
    except RejectedError as error:
        elements = [{"ValidationErrors": [{"Message": str(error)}]}]
        return JsonResponse({"ErrorNumber": 10, "Type": "ValidationException", "Elements": elements}, status=400)
    company.save()
    return JsonResponse({segments[-1]: [row]})


def matches_query(row: Row, query: QueryDict) -> bool:
    return (
        query.get("searchTerm", "").casefold() in row.get("Name", "").casefold()
        and query.get("InvoiceNumbers") in (None, row.get("InvoiceNumber"))
        and all(matches_condition(row, text) for text in query.get("where", "").split(" AND ") if text)
    )


def matches_condition(row: Row, condition: str) -> bool:
    if not (match := CONDITION_PATTERN.fullmatch(condition)):
        raise RejectedError("QueryParseException")
    parent_name, field_name, text, date_parts = match.groups()
    return bool(row.get(parent_name, row).get(field_name) == (text or date_parts.replace(",", "-")))


def create_row(company: MockCompany, entity: str, row: Row) -> Row:
    if entity == "Contact":
        if company.list_rows(entity, Name=row["Name"]):
            raise RejectedError("The contact name must be unique across all active contacts.")
    elif entity == "Payment":
        company.get_row("Account", Type="BANK", **row["Account"])
        [target_entity] = BALANCE_FIELDS.keys() & row.keys()
        target = company.get_row(target_entity, **row[target_entity])
        reduce_balance(target, BALANCE_FIELDS[target_entity], row["Amount"])
    elif entity == "BankTransaction":
        entity = "Overpayment"
        company.get_row("Account", Type="BANK", **row["BankAccount"])
        row["Total"] = row["RemainingCredit"] = row["LineItems"][0]["LineAmount"]
    else:
        if company.list_rows(entity, **{f"{entity}Number": row[f"{entity}Number"]}):
            raise RejectedError("The number must be unique.")
        company.get_row("Contact", **row["Contact"])
        for line in row["LineItems"]:
            company.get_row("Account", Code=line["AccountCode"])
            company.get_row("TaxRate", TaxType=line["TaxType"])
        net = sum(round(line["Quantity"] * line["UnitAmount"], 2) for line in row["LineItems"])
        row["TotalTax"] = round(sum(line["TaxAmount"] for line in row["LineItems"]), 2)
        row["Total"] = row[BALANCE_FIELDS[entity]] = round(net + row["TotalTax"], 2)
    return company.add_row(entity, row | {f"{entity}ID": str(uuid4())})


def allocate_credit(company: MockCompany, credit: Row, allocation: Row) -> Row:
    invoice = company.get_row("Invoice", Contact=credit["Contact"], **allocation["Invoice"])
    reduce_balance(invoice, "AmountDue", allocation["Amount"])
    reduce_balance(credit, "RemainingCredit", allocation["Amount"])
    credit.setdefault("Allocations", []).append(allocation)
    return allocation
