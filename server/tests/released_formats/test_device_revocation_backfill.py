import flask_migrate
from sqlalchemy import select, text

from hookline.app import create_app
from hookline.database import db
from hookline.models.accounts import User
from tests.released_formats.released_database import restore_released_storage
from tests.support.settings import create_test_settings


def test_only_the_devices_of_deactivated_users_are_revoked():
    with restore_released_storage() as (database_url, media_directory):
        settings = create_test_settings(
            database_url=database_url, media_directory=media_directory
        )
        with create_app(settings).app_context():
            db.session.execute(text("UPDATE users SET active = (role = 'manager')"))
            db.session.commit()

            flask_migrate.upgrade()

            statement = select(User.active, User.devices_revoked_at.is_not(None))
            rows = set(db.session.execute(statement))
            db.session.close()

    assert rows == {(True, False), (False, True)}
