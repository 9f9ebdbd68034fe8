from apiflask import APIBlueprint, FileSchema
from flask import Response

from netgallon.auth.access import get_current_fleet, get_current_user
from netgallon.reports.export import stream_transactions_csv
from netgallon.reports.savings import build_savings_report
from netgallon.reports.schemas import SavingsQuery, SavingsReport
from netgallon.transactions.queries import build_filter
from netgallon.transactions.schemas import TransactionFilterQuery

blueprint = APIBlueprint("reports", __name__)


@blueprint.get("/savings")
@blueprint.input(SavingsQuery, location="query")
@blueprint.output(SavingsReport)
def get_savings_report(query_data: SavingsQuery) -> SavingsReport:
    return build_savings_report(get_current_fleet(), query_data)


@blueprint.get("/transactions/export")
@blueprint.input(TransactionFilterQuery, location="query")
@blueprint.output(FileSchema(type="string", format="binary"), content_type="text/csv")
def export_transactions(query_data: TransactionFilterQuery) -> Response:
    fleet = get_current_fleet()
    selection = build_filter(get_current_user(), fleet, query_data)
    return Response(
        stream_transactions_csv(selection, fleet.time_zone),
        mimetype="text/csv",
        headers={"Content-Disposition": "attachment; filename=transactions.csv"},
    )
