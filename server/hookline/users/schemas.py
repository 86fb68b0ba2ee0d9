from hookline.api.schema_types import RequestSchema, RequiredName, ResponseSchema
from hookline.users.field_types import EmailAddress, PhoneNumber
from hookline.users.models import UserRole


class ContactDetails(RequestSchema):
    display_name: RequiredName
    email: EmailAddress
    phone: PhoneNumber


class UserRecord(ResponseSchema):
    id: str
    company_id: str
    username: str
    display_name: str
    email: str
    phone: str
    role: UserRole
    active: bool
