"""Copy each station's net prices into its row, where the Finder ranks them."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

COPY_NET_PRICES = """
    UPDATE stations SET (regular_net, midgrade_net, premium_net, diesel_net) = (
        SELECT min(net) FILTER (WHERE fuel = 'regular'), min(net) FILTER (WHERE fuel = 'midgrade'),
               min(net) FILTER (WHERE fuel = 'premium'), min(net) FILTER (WHERE fuel = 'diesel')
        FROM fuel_prices WHERE station_id = stations.id
    )"""


def upgrade() -> None:
    for name in ("regular_net", "midgrade_net", "premium_net", "diesel_net"):
        op.add_column("stations", sa.Column(name, sa.Numeric(precision=7, scale=3), nullable=True))
    op.execute(f"""
        CREATE FUNCTION copy_net_prices() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            {COPY_NET_PRICES} WHERE id IN (SELECT station_id FROM changed_prices);
            RETURN NULL;
        END $$""")
    for event, row_version in (("insert", "NEW"), ("update", "NEW"), ("delete", "OLD")):
        op.execute(f"""
            CREATE TRIGGER copy_net_prices_on_{event} AFTER {event} ON fuel_prices
            REFERENCING {row_version} TABLE AS changed_prices
            FOR EACH STATEMENT EXECUTE FUNCTION copy_net_prices()""")
    op.execute(COPY_NET_PRICES)
    # A page keeps room for a second version of each row. A price import then leaves every station
    # on the page of its neighbors, and writes to none of the table's indexes.
    op.execute("ALTER TABLE stations SET (fillfactor = 45)")
    op.execute("CLUSTER stations USING ix_stations_location")
    op.execute("ANALYZE stations")
