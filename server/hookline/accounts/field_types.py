"""Field types of an account. Each normalizes its value to the stored form."""

from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from hookline import limits

MIN_USERNAME_LENGTH = 3
USERNAME_PATTERN = r"^[A-Za-z0-9._-]+$"
MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128
# Applies to numbers that are typed without a country code.
DEFAULT_PHONE_REGION = "US"


def normalize_phone_number(text: str) -> str:
    """Return `text` in E.164 format.

    Only the length is checked, so that an area code newer than the phonenumbers
    package is accepted.
    """
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError("value is not a phone number") from error
    length_result = phonenumbers.is_possible_number_with_reason(number)
    if length_result != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise ValueError("phone number must be complete, with its area code")
    if number.extension:
        raise ValueError("phone number must have no extension")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def require_letter_and_digit(password: str) -> str:
    if not (any(map(str.isalpha, password)) and any(map(str.isdecimal, password))):
        raise ValueError("password must contain a letter and a digit")
    return password


Username = Annotated[
    str,
    StringConstraints(
        min_length=MIN_USERNAME_LENGTH,
        max_length=limits.MAX_IDENTIFIER_LENGTH,
        pattern=USERNAME_PATTERN,
        to_lower=True,
    ),
]
EmailAddress = Annotated[
    EmailStr, Field(max_length=limits.MAX_EMAIL_LENGTH), AfterValidator(str.lower)
]
PhoneNumber = Annotated[
    str,
    Field(max_length=limits.MAX_PHONE_LENGTH),
    AfterValidator(normalize_phone_number),
]
Password = Annotated[
    str,
    StringConstraints(
        min_length=1, max_length=MAX_PASSWORD_LENGTH, strip_whitespace=False
    ),
]
NewPassword = Annotated[
    str,
    StringConstraints(
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
        strip_whitespace=False,
    ),
    AfterValidator(require_letter_and_digit),
]
