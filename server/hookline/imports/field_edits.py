"""Compare a row with its assignment. An empty or invalid cell changes nothing."""

import re

from pydantic import TypeAdapter

from hookline import limits
from hookline.assignments.addresses import is_same_location
from hookline.assignments.schemas import AssignmentChanges, AssignmentPayload
from hookline.assignments.timeline import NoteEntry, create_entry
from hookline.imports.addresses import is_known_address
from hookline.imports.cell_values import get_match_key
from hookline.imports.matching import AssignmentSnapshot
from hookline.imports.rows import ClassifiedRow

CHANGES_ADAPTER = TypeAdapter(AssignmentChanges)

IDENTITY_FIELDS = {"vin", "serial_number"}
ASSET_FIELDS = IDENTITY_FIELDS | {
    "asset_type",
    "year",
    "make",
    "model",
    "plate",
    "colour",
}
COORDINATE_FIELDS = ["lat", "lng"]
# These are joined from several cells, of which some can be empty.
COMPOSED_FIELDS = {"debtor_name", "address"}
# The assignment fields that an issue with an import field makes unreliable.
DEPENDENT_FIELDS: dict[str | None, list[str]] = {
    "debtor_first_name": ["debtor_name"],
    "debtor_middle_name": ["debtor_name"],
    "debtor_last_name": ["debtor_name"],
    "address_line_2": ["address"],
    "city": ["address"],
    "state": ["address"],
    "zip_code": ["address"],
    "lat": COORDINATE_FIELDS,
    "lng": COORDINATE_FIELDS,
    "year_make_model": ["year", "make", "model"],
}


def split_words(text: str) -> list[str]:
    return re.findall(r"\w+", get_match_key(text))


def is_same_text(field: str, text: str, current_text: str) -> bool:
    """Ignore letter case, punctuation, and the parts that `text` merely omits."""
    if text == current_text:
        return True
    words, current_words = split_words(text), split_words(current_text)
    if field in COMPOSED_FIELDS:
        remaining_words = iter(current_words)
        return all(word in remaining_words for word in words)
    return "".join(words) == "".join(current_words)


def has_address(row: ClassifiedRow, address: str) -> bool:
    return is_same_text("address", row.field_values.get("address", ""), address)


def append_notes(current_notes: str, text: str) -> str:
    """Agents write notes too, so a file only adds lines."""
    new_lines = [line for line in text.splitlines() if line not in current_notes]
    notes = "\n".join([current_notes, *new_lines]).strip()
    return notes if len(notes) <= limits.MAX_NOTE_LENGTH else current_notes


def get_stated_values(row: ClassifiedRow) -> dict[str, str]:
    """Return the valid details that the row itself has."""
    excluded_fields: set[str | None] = {"case_number", "client_name"}
    if not row.has_asset_type:
        excluded_fields.add("asset_type")
    for issue in row.issues:
        excluded_fields.update([issue.field], DEPENDENT_FIELDS.get(issue.field, []))
    return {
        field: text
        for field, text in row.field_values.items()
        if field not in excluded_fields
    }


def can_replace_address(row: ClassifiedRow, assignment: AssignmentSnapshot) -> bool:
    """A workplace, for example, is added to a home instead."""
    return all(
        address.address_type in ("home", assignment.address_type)
        for address in row.addresses[:1]
    )


def list_protected_fields(
    row: ClassifiedRow, assignment: AssignmentSnapshot, additional_texts: list[str]
) -> list[str]:
    """Return the fields of the primary address that `row` must not change."""
    text = row.field_values.get("address", "")
    if is_same_location(text, assignment.address):
        return COORDINATE_FIELDS if assignment.coordinate_precision == "pin" else []
    if is_known_address(text, additional_texts) or not can_replace_address(
        row, assignment
    ):
        return ["address", *COORDINATE_FIELDS]
    return []


def list_edits(
    row: ClassifiedRow, assignment: AssignmentSnapshot, additional_texts: list[str]
) -> list[NoteEntry]:
    """`additional_texts` are those of the assignment's other addresses."""
    values = get_stated_values(row)
    candidates: dict[str, str | None] = {}
    for field, text in values.items():
        if field == "notes":
            candidates[field] = append_notes(assignment.notes, text)
        elif field in COORDINATE_FIELDS or not is_same_text(
            field, text, str(getattr(assignment, field) or "")
        ):
            candidates[field] = text
    if "address" in candidates and "lat" not in values:
        # The stored coordinates would direct the agent to the previous address.
        candidates |= dict.fromkeys(COORDINATE_FIELDS)
    for field in list_protected_fields(row, assignment, additional_texts):
        candidates.pop(field, None)
    return [
        create_entry(field, value, getattr(assignment, field))
        for field, value in CHANGES_ADAPTER.validate_python(candidates).items()
        if value != getattr(assignment, field)
    ]


def split_vehicle_edits(
    edits: list[NoteEntry],
) -> tuple[list[NoteEntry], list[NoteEntry]]:
    """Return the edits that describe another vehicle, and the others.

    A replaced VIN takes the make and plate with it, so that no assignment describes
    parts of two vehicles.
    """
    if not any(
        edit["field"] in IDENTITY_FIELDS and edit["previous_value"] for edit in edits
    ):
        return [], edits
    vehicle_edits = [edit for edit in edits if edit["field"] in ASSET_FIELDS]
    return vehicle_edits, [edit for edit in edits if edit not in vehicle_edits]


def list_reopening_edits(
    row: ClassifiedRow, assignment: AssignmentSnapshot
) -> list[NoteEntry]:
    """Another vehicle keeps none of the details that `row` omits."""
    edits = list_edits(row, assignment, additional_texts=[])
    vehicle_edits, _ = split_vehicle_edits(edits)
    if not vehicle_edits:
        return edits
    omitted_fields = ASSET_FIELDS - get_stated_values(row).keys() - {"asset_type"}
    return edits + [
        create_entry(field, AssignmentPayload.model_fields[field].default, value)
        for field in sorted(omitted_fields)
        if (value := getattr(assignment, field))
    ]
