from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from geoalchemy2 import alembic_helpers

from netgallon.core.database import Base, db


def test_models_and_migrations_agree():
    context = MigrationContext.configure(
        db.session.connection(), opts={"include_object": alembic_helpers.include_object}
    )

    assert compare_metadata(context, Base.metadata) == []
