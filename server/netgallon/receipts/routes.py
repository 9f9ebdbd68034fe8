import uuid
from base64 import b64encode

from apiflask import APIBlueprint
from flask import request

from netgallon.auth.access import Access, get_current_user, require_access
from netgallon.receipts import service
from netgallon.receipts.models import Receipt
from netgallon.receipts.schemas import ReceiptPhoto, ReceiptUpload, TransactionReceipt

MAX_UPLOAD_BYTES = 10 * 1024 * 1024

blueprint = APIBlueprint("receipts", __name__, url_prefix="/transactions")


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES


@blueprint.get("/<uuid:transaction_id>/receipt")
@require_access(Access.MEMBER)
@blueprint.output(TransactionReceipt)
def get_receipt(transaction_id: uuid.UUID) -> TransactionReceipt:
    return _build_response(service.find_receipt(get_current_user(), transaction_id))


@blueprint.put("/<uuid:transaction_id>/receipt")
@require_access(Access.MEMBER)
@blueprint.input(ReceiptUpload, location="files")
@blueprint.output(TransactionReceipt)
def save_receipt(transaction_id: uuid.UUID, files_data: ReceiptUpload) -> TransactionReceipt:
    """Attach or replace the photo: a JPEG, PNG or WebP of at most 10 MB."""
    receipt = service.save_receipt(get_current_user(), transaction_id, files_data.file)
    return _build_response(receipt)


@blueprint.delete("/<uuid:transaction_id>/receipt")
@require_access(Access.MEMBER)
@blueprint.output(TransactionReceipt)
def delete_receipt(transaction_id: uuid.UUID) -> TransactionReceipt:
    service.delete_receipt(get_current_user(), transaction_id)
    return _build_response(None)


def _build_response(receipt: Receipt | None) -> TransactionReceipt:
    if receipt is None:
        return TransactionReceipt(photo=None)
    photo = ReceiptPhoto(
        file_name=receipt.file_name,
        data_url=f"data:image/jpeg;base64,{b64encode(receipt.jpeg).decode()}",
        width=receipt.width,
        height=receipt.height,
        uploaded_at=receipt.uploaded_at,
    )
    return TransactionReceipt(photo=photo)
