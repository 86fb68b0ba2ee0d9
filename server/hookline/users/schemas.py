from hookline.api.schema_types import ResponseSchema
from hookline.users.models import UserRole


class UserRecord(ResponseSchema):
    id: str
    company_id: str
    username: str
    display_name: str
    email: str
    phone: str
    role: UserRole
    active: bool
