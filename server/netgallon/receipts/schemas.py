from apiflask.fields import UploadFile
from pydantic import BaseModel

from netgallon.core.schemas import OutputModel, Timestamp


class ReceiptUpload(BaseModel):
    file: UploadFile


class ReceiptPhoto(OutputModel):
    """`dataUrl` holds the JPEG, so that no phone keeps it in an image cache after sign-out."""

    file_name: str
    data_url: str
    width: int
    height: int
    uploaded_at: Timestamp


class TransactionReceipt(OutputModel):
    photo: ReceiptPhoto | None
