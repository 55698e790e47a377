import json
import re

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.csrf import csrf_exempt

from dev.mock_accounting.access import filter_granted_companies
from dev.mock_accounting.models import MockCompany, RejectedError, Row, reduce_balance

ENTITY_BY_PATH = {entity.lower(): entity for entity in ("CreditMemo", "Customer", "Invoice", "Payment", "Purchase")}
BALANCE_FIELDS = {"Invoice": "Balance", "CreditMemo": "RemainingCredit"}
CONDITION_PATTERN = r"(\w+) = '((?:[^'\\]|\\.)*)'"
QUERY_PATTERN = re.compile(
    rf"SELECT \* FROM (?P<entity>\w+)(?: (?:WHERE|AND) {CONDITION_PATTERN})*"
    r" STARTPOSITION (?P<start>\d+) MAXRESULTS (?P<count>\d+)"
)


def build_initial_rows(tax_rates: dict[str, float]) -> dict[str, list[Row]]:
    return {
        "Account": [
            {"Id": "1", "Name": "Business current account", "AccountType": "Bank"},
            {"Id": "2", "Name": "Debtors", "AccountType": "Accounts Receivable"},
        ],
        "Item": [{"Id": "1", "Name": "Sales", "Type": "Service"}, {"Id": "2", "Name": "Hours", "Type": "Service"}],
        "TaxRate": [{"Id": str(index), "RateValue": rate} for index, rate in enumerate(tax_rates.values(), start=1)],
        "TaxCode": [
            {
                "Id": str(index),
                "Name": name,
                "SalesTaxRateList": {"TaxRateDetail": [{"TaxRateRef": {"value": str(index)}}]},
            }
            for index, name in enumerate(tax_rates, start=1)
        ],
    }


@csrf_exempt
def handle_request(request: HttpRequest, realm_id: int, path: str) -> HttpResponse:
    company = filter_granted_companies(request).filter(id=realm_id).first()
    if company is None:
        return JsonResponse({"fault": {"error": [{"code": "3200"}], "type": "AUTHENTICATION"}}, status=401)
    if path.startswith("companyinfo/"):
        return JsonResponse({"CompanyInfo": {"CompanyName": company.name, "Country": company.country}})
    if path == "preferences":
        return JsonResponse({"Preferences": {"CurrencyPrefs": {"HomeCurrency": {"value": company.currency}}}})
    try:
        if path == "query":
            return JsonResponse({"QueryResponse": run_query(company, request.GET["query"])})
        row = save_row(company, ENTITY_BY_PATH[path], json.loads(request.body))
    except RejectedError as error:
        errors = [{"Message": "Validation error", "Detail": str(error), "code": error.code}]
        return JsonResponse({"Fault": {"type": "ValidationFault", "Error": errors}}, status=400)
    company.save()
    return JsonResponse({ENTITY_BY_PATH[path]: row})


def run_query(company: MockCompany, query: str) -> Row:
    if not (match := QUERY_PATTERN.fullmatch(query)):
        raise RejectedError("Error parsing query", code="4000")
    rows = company.list_rows(match["entity"])
    for field_name, literal in re.findall(CONDITION_PATTERN, query):
        value = re.sub(r"\\(.)", r"\1", literal)
        rows = [row for row in rows if row.get(field_name) in (value, {"value": value})]
    page = rows[int(match["start"]) - 1 :][: int(match["count"])]
    return {match["entity"]: page} if page else {}


def save_row(company: MockCompany, entity: str, row: Row) -> Row:
    if "Id" in row:
        return update_payment(company, row)
    if entity == "Customer":
        if ":" in row["DisplayName"]:
            raise RejectedError("The name contains an invalid character.", code="2040")
        if any(company.list_rows(party, DisplayName=row["DisplayName"]) for party in ("Customer", "Vendor")):
            raise RejectedError("The name supplied already exists.", code="6240")
    elif entity == "Payment":
        apply_payment(company, row)
    elif entity == "Purchase":
        company.get_row("Account", Id=row["AccountRef"]["value"])
    else:
        if company.list_rows(entity, DocNumber=row["DocNumber"]):
            raise RejectedError("Duplicate document number.", code="6140")
        company.get_row("Customer", Id=row["CustomerRef"]["value"])
        for line in row["Line"]:
            validate_sales_line(company, line)
        total = sum(line["Amount"] for line in row["Line"]) + row["TxnTaxDetail"]["TotalTax"]
        row["TotalAmt"] = row[BALANCE_FIELDS[entity]] = round(total, 2)
    return company.add_row(entity, row | {"Id": str(len(company.list_rows(entity)) + 1), "SyncToken": "0"})


def validate_sales_line(company: MockCompany, line: Row) -> None:
    detail = line["SalesItemLineDetail"]
    company.get_row("Item", Id=detail["ItemRef"]["value"])
    if round(detail["Qty"] * detail["UnitPrice"], 2) != line["Amount"]:
        raise RejectedError("Amount is not equal to UnitPrice * Qty.", code="6070")
    tax_code_ids = ["TAX", "NON"] if company.country == "US" else [row["Id"] for row in company.list_rows("TaxCode")]
    if detail["TaxCodeRef"]["value"] not in tax_code_ids:
        raise RejectedError("A line has no valid tax code.")


def apply_payment(company: MockCompany, payment: Row, *, is_reversal: bool = False) -> None:
    applied_amount = 0
    for line in payment["Line"]:
        [link] = line["LinkedTxn"]
        applied_amount += -line["Amount"] if link["TxnType"] == "CreditMemo" else line["Amount"]
        if link["TxnType"] == "Expense":
            company.get_row("Purchase", Id=link["TxnId"])
        else:
            target = company.get_row(link["TxnType"], Id=link["TxnId"], CustomerRef=payment["CustomerRef"])
            reduce_balance(target, BALANCE_FIELDS[link["TxnType"]], -line["Amount"] if is_reversal else line["Amount"])
    payment["UnappliedAmt"] = payment["TotalAmt"]
    reduce_balance(payment, "UnappliedAmt", applied_amount)


def update_payment(company: MockCompany, changes: Row) -> Row:
    payment = company.get_row("Payment", Id=changes["Id"])
    if payment["SyncToken"] != changes["SyncToken"]:
        raise RejectedError("Stale object.", code="5010")
    apply_payment(company, payment, is_reversal=True)
    payment.update(changes, SyncToken=str(int(payment["SyncToken"]) + 1))
    apply_payment(company, payment)
    return payment
