from netgallon.core.paging import PageModel
from netgallon.core.schemas import OutputModel
from netgallon.transactions.schemas import TransactionFlag, TransactionItem


class FlaggedPurchase(OutputModel):
    transaction: TransactionItem
    flags: list[TransactionFlag]
    is_card_enabled: bool


class FlaggedPurchasePage(PageModel[FlaggedPurchase]):
    pass
