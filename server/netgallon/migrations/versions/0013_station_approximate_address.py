"""Describe a station that has no address by its nearest town."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column("stations", sa.Column("approximate_address", sa.Text(), nullable=True))
    op.execute("""
        UPDATE stations SET approximate_address = (
            SELECT 'Near ' || concat_ws(', ', name, nullif(state, '')) FROM (
                SELECT name, state, location <-> stations.location AS meters FROM places
                WHERE kind = 'town' AND prominence > 0 ORDER BY meters LIMIT 1
            ) town WHERE meters < 40000
        ) WHERE address IS NULL""")
