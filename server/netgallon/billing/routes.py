import uuid
from io import BytesIO

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response, send_file

from netgallon.auth.access import Access, get_current_fleet, get_current_user, require_access
from netgallon.billing import generation, invoices, payment_methods, payments
from netgallon.billing.pdf import render_invoice_pdf
from netgallon.billing.schemas import (
    BankAccountInput,
    BillingSummary,
    InvoiceDetail,
    InvoiceLinePage,
    InvoicePage,
    InvoiceQuery,
    InvoiceSummary,
    PaymentInput,
    PaymentItem,
    PaymentMethodItem,
    PaymentMethodPage,
    ProcessorEvent,
)
from netgallon.core.idempotency import Idempotency, require_idempotency_key
from netgallon.core.paging import Page, PageQuery

blueprint = APIBlueprint("billing", __name__)


@blueprint.get("/invoices")
@blueprint.input(InvoiceQuery, location="query")
@blueprint.output(InvoicePage)
def list_invoices(query_data: InvoiceQuery) -> InvoicePage:
    return InvoicePage.model_validate(invoices.list_invoices(get_current_fleet(), query_data))


@blueprint.post("/invoices")
@blueprint.output(InvoiceSummary, status_code=201)
def issue_invoice_now() -> InvoiceSummary:
    """Invoice the unbilled purchases without waiting for the end of the month."""
    return InvoiceSummary.model_validate(generation.issue_invoice_now(get_current_fleet()))


@blueprint.get("/invoices/summary")
@blueprint.output(BillingSummary)
def get_billing_summary() -> BillingSummary:
    return invoices.summarize_billing(get_current_fleet())


@blueprint.get("/invoices/<uuid:invoice_id>")
@blueprint.output(InvoiceDetail)
def get_invoice(invoice_id: uuid.UUID) -> InvoiceDetail:
    invoice = invoices.get_invoice_with_payments(get_current_fleet(), invoice_id)
    return InvoiceDetail.model_validate(invoice)


@blueprint.get("/invoices/<uuid:invoice_id>/lines")
@blueprint.input(PageQuery, location="query")
@blueprint.output(InvoiceLinePage)
def list_invoice_lines(invoice_id: uuid.UUID, query_data: PageQuery) -> InvoiceLinePage:
    invoice = invoices.get_invoice(get_current_fleet(), invoice_id)
    return InvoiceLinePage.model_validate(invoices.list_lines(invoice, query_data))


@blueprint.get("/invoices/<uuid:invoice_id>/pdf")
@blueprint.output(FileSchema(type="string", format="binary"), content_type="application/pdf")
def download_invoice_pdf(invoice_id: uuid.UUID) -> Response:
    invoice = invoices.get_invoice_with_payments(get_current_fleet(), invoice_id)
    response = send_file(
        BytesIO(render_invoice_pdf(invoice)),
        as_attachment=True,
        download_name=f"{invoice.number}.pdf",
    )
    response.cache_control.no_store = True
    return response


@blueprint.post("/invoices/<uuid:invoice_id>/payments")
@blueprint.input(PaymentInput)
@blueprint.output(PaymentItem, status_code=201)
@require_idempotency_key
def pay_invoice(
    invoice_id: uuid.UUID, json_data: PaymentInput, idempotency: Idempotency
) -> PaymentItem:
    """Charge a bank account. A decline is a payment whose status is `failed`, with a `reason`."""
    payment = payments.pay_invoice(
        get_current_fleet(), get_current_user(), invoice_id, json_data, idempotency
    )
    return PaymentItem.model_validate(payment)


@blueprint.get("/payment-methods")
@blueprint.output(PaymentMethodPage)
def list_payment_methods() -> PaymentMethodPage:
    methods = payment_methods.list_payment_methods(get_current_fleet())
    return PaymentMethodPage.model_validate(Page(methods, next_cursor=None))


@blueprint.post("/payment-methods")
@blueprint.input(BankAccountInput)
@blueprint.output(PaymentMethodItem, status_code=201)
def add_payment_method(json_data: BankAccountInput) -> PaymentMethodItem:
    method = payment_methods.add_payment_method(get_current_fleet(), json_data)
    return PaymentMethodItem.model_validate(method)


@blueprint.put("/payment-methods/<uuid:method_id>/default")
@blueprint.output(PaymentMethodItem)
def set_default_payment_method(method_id: uuid.UUID) -> PaymentMethodItem:
    method = payment_methods.set_default_payment_method(get_current_fleet(), method_id)
    return PaymentMethodItem.model_validate(method)


@blueprint.delete("/payment-methods/<uuid:method_id>")
@blueprint.output(EmptySchema, status_code=204)
def remove_payment_method(method_id: uuid.UUID) -> str:
    payment_methods.remove_payment_method(get_current_fleet(), method_id)
    return ""


@blueprint.post("/processor/events")
@require_access(Access.PROCESSOR)
@blueprint.input(ProcessorEvent)
@blueprint.output(EmptySchema, status_code=204)
def receive_processor_event(json_data: ProcessorEvent) -> str:
    """Record a late result or a bank return."""
    payments.handle_processor_event(json_data)
    return ""
