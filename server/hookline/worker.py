"""The production workers and scheduler: `celery --app hookline.worker worker|beat`."""

import gc

from hookline.app import create_app
from hookline.health.texts import MonitoredSmsSender
from hookline.jobs import get_celery_app
from hookline.log_redaction import install_log_redaction
from hookline.messaging.senders import MessageSenders, register_message_senders
from hookline.messaging.settings import MessagingSettings
from hookline.messaging.sms_gateway import GatewaySmsSender
from hookline.messaging.smtp import SmtpMailSender
from hookline.settings import Settings, load_settings

flask_app = create_app(load_settings(Settings))
messaging_settings = load_settings(MessagingSettings)
register_message_senders(
    flask_app,
    MessageSenders(
        mail=SmtpMailSender(flask_app, messaging_settings),
        sms=MonitoredSmsSender(GatewaySmsSender(messaging_settings)),
    ),
)

app = get_celery_app(flask_app)
app.set_default()
install_log_redaction()
# Garbage collection would otherwise copy the shared pages into each pool process.
gc.freeze()
