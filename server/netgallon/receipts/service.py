"""A receipt is visible to whoever sees its purchase, and changed only by who made the purchase."""

import uuid
from dataclasses import asdict
from pathlib import PurePath

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from netgallon.accounts.models import User
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import ConflictError, ForbiddenError
from netgallon.receipts.images import normalize_image
from netgallon.receipts.models import Receipt
from netgallon.transactions.models import Transaction, TransactionStatus
from netgallon.transactions.queries import get_transaction

MAX_FILE_STEM_LENGTH = 100


def find_receipt(user: User, transaction_id: uuid.UUID) -> Receipt | None:
    return db.session.get(Receipt, get_transaction(user, transaction_id).id)


def save_receipt(user: User, transaction_id: uuid.UUID, upload: FileStorage) -> Receipt:
    transaction = _get_own_transaction(user, transaction_id)
    if transaction.status not in (TransactionStatus.PENDING, TransactionStatus.POSTED):
        raise ConflictError(
            f"transaction_id={transaction.id} has status={transaction.status}",
            reason="Nothing was charged, so this purchase needs no receipt.",
        )
    file_stem = PurePath(secure_filename(upload.filename or "")).stem[:MAX_FILE_STEM_LENGTH]
    values = asdict(normalize_image(upload.stream)) | {
        "file_name": f"{file_stem or 'receipt'}.jpg",
        "uploaded_at": get_utc_now(),
    }
    receipt = db.session.scalars(
        insert(Receipt)
        .values(transaction_id=transaction.id, **values)
        .on_conflict_do_update(index_elements=["transaction_id"], set_=values)
        .returning(Receipt)
    ).one()
    db.session.commit()
    return receipt


def delete_receipt(user: User, transaction_id: uuid.UUID) -> None:
    transaction = _get_own_transaction(user, transaction_id)
    db.session.execute(delete(Receipt).filter_by(transaction_id=transaction.id))
    db.session.commit()


def _get_own_transaction(user: User, transaction_id: uuid.UUID) -> Transaction:
    transaction = get_transaction(user, transaction_id)
    if transaction.driver_id != user.id:
        raise ForbiddenError(
            f"transaction_id={transaction.id} was not made by user_id={user.id}",
            reason="Only the driver who made this purchase can change its receipt.",
        )
    return transaction
