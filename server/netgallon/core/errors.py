"""Exceptions that refuse a request with a reason for the user."""

from http import HTTPStatus


class RefusalError(Exception):
    """A refused request.

    `message` is technical and goes to the log. `reason` and the values of `fields`, which is keyed
    by the camelCase field name, are sentences that the app shows.
    """

    status = HTTPStatus.BAD_REQUEST
    default_code = "bad_request"

    def __init__(
        self,
        message: str,
        *,
        reason: str,
        code: str | None = None,
        fields: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.reason = reason
        self.code = code or self.default_code
        self.fields = fields


class UnauthenticatedError(RefusalError):
    status = HTTPStatus.UNAUTHORIZED
    default_code = "unauthenticated"


class ForbiddenError(RefusalError):
    status = HTTPStatus.FORBIDDEN
    default_code = "forbidden"


class NotFoundError(RefusalError):
    status = HTTPStatus.NOT_FOUND
    default_code = "not_found"


class ConflictError(RefusalError):
    status = HTTPStatus.CONFLICT
    default_code = "conflict"


class GoneError(RefusalError):
    status = HTTPStatus.GONE
    default_code = "gone"


class InvalidInputError(RefusalError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    default_code = "invalid_input"


class InvalidFieldError(InvalidInputError):
    """One invalid field, whose message is also the reason."""

    def __init__(self, message: str, *, field: str, reason: str, code: str | None = None) -> None:
        super().__init__(message, reason=reason, code=code, fields={field: reason})


class UnavailableError(RefusalError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    default_code = "unavailable"
