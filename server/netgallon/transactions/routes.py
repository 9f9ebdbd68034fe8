import uuid

from apiflask import APIBlueprint

from netgallon.auth.access import Access, get_current_fleet, get_current_user, require_access
from netgallon.stations.service import get_station
from netgallon.transactions import card_check, issuer_routes, queries
from netgallon.transactions.presentation import build_transaction_detail, build_transaction_item
from netgallon.transactions.schemas import (
    CardCheck,
    CardCheckQuery,
    TransactionDetail,
    TransactionPage,
    TransactionQuery,
)
from netgallon.transactions.totals import sum_spending

blueprint = APIBlueprint("transactions", __name__)
blueprint.register_blueprint(issuer_routes.blueprint)


@blueprint.get("/transactions")
@require_access(Access.MEMBER)
@blueprint.input(TransactionQuery, location="query")
@blueprint.output(TransactionPage)
def list_transactions(query_data: TransactionQuery) -> TransactionPage:
    user = get_current_user()
    selection = queries.build_filter(user, get_current_fleet(), query_data)
    page = queries.list_transactions(selection, query_data)
    return TransactionPage(
        items=[build_transaction_item(transaction, user) for transaction in page.items],
        next_cursor=page.next_cursor,
        totals=None if query_data.cursor else sum_spending(selection),
    )


@blueprint.get("/transactions/<uuid:transaction_id>")
@require_access(Access.MEMBER)
@blueprint.output(TransactionDetail)
def get_transaction(transaction_id: uuid.UUID) -> TransactionDetail:
    user = get_current_user()
    return build_transaction_detail(queries.get_transaction(user, transaction_id), user)


@blueprint.get("/stations/<uuid:station_id>/card-check")
@require_access(Access.MEMBER)
@blueprint.input(CardCheckQuery, location="query")
@blueprint.output(CardCheck)
def check_card(station_id: uuid.UUID, query_data: CardCheckQuery) -> CardCheck:
    station = get_station(station_id)
    return card_check.check_card(get_current_user(), get_current_fleet(), station, query_data.fuel)
