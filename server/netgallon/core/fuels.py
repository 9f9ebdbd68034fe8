from enum import StrEnum


class Fuel(StrEnum):
    REGULAR = "regular"
    MIDGRADE = "midgrade"
    PREMIUM = "premium"
    DIESEL = "diesel"
