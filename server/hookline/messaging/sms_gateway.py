"""Send text messages through the operator's HTTP gateway."""

from base64 import b64encode
from http import HTTPStatus

import requests

from hookline.messaging.senders import (
    SEND_TIMEOUT_SECONDS,
    DeliveryError,
    MessageRejectedError,
)
from hookline.messaging.settings import MessagingSettings

MAX_REPLY_BYTES = 1000
# How gateways answer an invalid or unsubscribed number.
REJECTION_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.UNPROCESSABLE_ENTITY}


class GatewaySmsSender:
    """Posts each message in the shape that the settings give. Any 2xx is accepted."""

    def __init__(self, settings: MessagingSettings) -> None:
        self._settings = settings

    def send_sms(self, recipient: str, body: str) -> None:
        fields = self._build_fields(recipient, body)
        is_json = self._settings.sms_gateway_format == "json"
        try:
            with requests.post(
                str(self._settings.sms_gateway_url),
                json=fields if is_json else None,
                data=None if is_json else fields,
                headers={"Authorization": self._build_authorization()},
                timeout=SEND_TIMEOUT_SECONDS,
                # A redirect turns the POST into a GET, whose 200 would look accepted.
                allow_redirects=False,
                # A body that hangs after a 2xx must not cause a second message.
                stream=True,
            ) as response:
                _require_accepted(response)
        except requests.RequestException as error:
            # The error's text quotes the URL, which can contain a key.
            message = f"SMS gateway request failed with {type(error).__name__}"
            raise DeliveryError(message) from None

    def _build_fields(self, recipient: str, body: str) -> dict[str, str]:
        settings = self._settings
        fields = {settings.sms_to_field: recipient, settings.sms_body_field: body}
        if settings.sms_from:
            fields[settings.sms_from_field] = settings.sms_from
        return fields

    def _build_authorization(self) -> str:
        token = self._settings.sms_gateway_token.get_secret_value()
        if self._settings.sms_gateway_auth == "bearer":
            return f"Bearer {token}"
        credentials = f"{self._settings.sms_gateway_username}:{token}"
        return f"Basic {b64encode(credentials.encode()).decode()}"


def _require_accepted(response: requests.Response) -> None:
    status = response.status_code
    if HTTPStatus.OK <= status < HTTPStatus.MULTIPLE_CHOICES:
        return
    reply = next(response.iter_content(MAX_REPLY_BYTES), b"").decode(errors="replace")
    error_type = MessageRejectedError if status in REJECTION_STATUSES else DeliveryError
    raise error_type(f"SMS gateway returned HTTP {status}", reply=reply)
