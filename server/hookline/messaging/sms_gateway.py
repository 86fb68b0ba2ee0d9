"""Send text messages through the operator's HTTP gateway."""

from http import HTTPStatus

import requests

from hookline.messaging.senders import SEND_TIMEOUT_SECONDS, DeliveryError
from hookline.messaging.settings import MessagingSettings


class GatewaySmsSender:
    """Posts `{"to", "body"}` as JSON with a bearer token. Any 2xx means accepted."""

    def __init__(self, settings: MessagingSettings) -> None:
        self._settings = settings

    def send_sms(self, recipient: str, body: str) -> None:
        token = self._settings.sms_gateway_token.get_secret_value()
        try:
            response = requests.post(
                str(self._settings.sms_gateway_url),
                json={"to": recipient, "body": body},
                headers={"Authorization": f"Bearer {token}"},
                timeout=SEND_TIMEOUT_SECONDS,
                # A redirect turns the POST into a GET, whose 200 would look accepted.
                allow_redirects=False,
            )
        except requests.RequestException as error:
            # The error's text quotes the URL, which can contain a key.
            message = f"SMS gateway request failed with {type(error).__name__}"
            raise DeliveryError(message) from None
        if not HTTPStatus.OK <= response.status_code < HTTPStatus.MULTIPLE_CHOICES:
            raise DeliveryError(f"SMS gateway returned HTTP {response.status_code}")
