"""Load the assignments that a sheet can refer to, and find those of a row."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute

from hookline.assignments.client_lookup import resolve_merge
from hookline.assignments.late_holds import select_open_stay_ids
from hookline.database import db
from hookline.imports.cell_values import get_match_key, normalize_value
from hookline.imports.schemas import ImportPreviewRequest
from hookline.imports.sheets import SourceRow
from hookline.models.addresses import (
    AddressType,
    AssignmentAddress,
    CoordinatePrecision,
)
from hookline.models.assignments import (
    PRIMARY_ADDRESS_COLUMNS,
    Assignment,
    AssignmentStatus,
)
from hookline.models.clients import Client
from hookline.models.imports import ImportField
from hookline.models.restrictions import AssignmentRestriction, RestrictionKind

LOOKUP_BATCH_SIZE = 1000
SNAPSHOT_ADDRESS_COLUMNS = PRIMARY_ADDRESS_COLUMNS | {
    name: name for name in ("address_type", "coordinate_precision")
}


class AssignmentSnapshot(NamedTuple):
    """The columns that a preview compares, in a form that a child process can take."""

    id: str
    client_id: str
    client_reference: str
    case_number: str
    status: AssignmentStatus
    previous_assignment_id: str | None
    updated_at: datetime
    client_confirmed_hold_at: datetime | None
    debtor_name: str
    address: str
    lat: float | None
    lng: float | None
    address_type: AddressType
    coordinate_precision: CoordinatePrecision | None
    assignment_type: str
    appointment_at: datetime | None
    asset_type: str
    make: str
    model: str
    year: int | None
    vin: str | None
    serial_number: str | None
    plate: str | None
    colour: str | None
    lienholder_name: str | None
    notes: str


Snapshots = list[AssignmentSnapshot]


class AssignmentIndex:
    def __init__(
        self,
        clients_by_key: Mapping[str, Client],
        assignments: Iterable[AssignmentSnapshot],
        restrictions: Iterable[tuple[str, RestrictionKind]],
        additional_addresses: Iterable[tuple[str, str]],
        is_held_by_stored_id: Mapping[str, bool],
    ) -> None:
        self.is_held_by_stored_id = is_held_by_stored_id
        self._client_ids_by_key = {key: row.id for key, row in clients_by_key.items()}
        self._client_names_by_id = {row.id: row.name for row in clients_by_key.values()}
        self._assignments = {row.id: row for row in assignments}
        self._by_reference: dict[str, Snapshots] = defaultdict(list)
        self._by_case_number: dict[str, Snapshots] = defaultdict(list)
        self._by_vin: dict[str | None, Snapshots] = defaultdict(list)
        for row in self._assignments.values():
            self._by_reference[get_match_key(row.client_reference)].append(row)
            if row.case_number != row.client_reference:
                self._by_case_number[get_match_key(row.case_number)].append(row)
            if row.vin and row.status != "Closed":
                self._by_vin[row.vin].append(row)
        self.restriction_kinds: dict[str, set[RestrictionKind]] = defaultdict(set)
        for assignment_id, kind in restrictions:
            self.restriction_kinds[assignment_id].add(kind)
        self.additional_address_texts: dict[str, list[str]] = defaultdict(list)
        for assignment_id, text in additional_addresses:
            self.additional_address_texts[assignment_id].append(text)

    def get_client_id(self, client_name: str) -> str | None:
        return self._client_ids_by_key.get(get_match_key(client_name))

    def resolve_client_name(self, client_name: str, reference: str) -> str:
        """Return the current name. Without one, `reference` may identify the client."""
        if client_name:
            client_id = self.get_client_id(client_name)
            return self._client_names_by_id[client_id] if client_id else client_name
        names = {
            self._client_names_by_id.get(row.client_id, "")
            for row in self._by_reference[get_match_key(reference)]
        }
        return names.pop() if len(names) == 1 else ""

    def find_by_reference(self, client_name: str, *references: str) -> Snapshots:
        """An export has case numbers, which match if no client reference does."""
        client_id = self.get_client_id(client_name)
        for rows_by_key in (self._by_reference, self._by_case_number):
            for reference in references:
                rows = rows_by_key.get(get_match_key(reference), [])
                if matches := [row for row in rows if row.client_id == client_id]:
                    return self._find_reopened(matches) or matches
        return []

    def _find_reopened(self, matches: Snapshots) -> Snapshots:
        """A closed assignment's case number leads to its account's unclosed ones."""
        if any(row.status != "Closed" for row in matches):
            return []
        return [
            row
            for row in self._by_reference[get_match_key(matches[0].client_reference)]
            if row.client_id == matches[0].client_id and row.status != "Closed"
        ]

    def find_unclosed_by_vin(self, vin: str | None) -> Snapshots:
        return self._by_vin.get(vin, [])

    def list_unrecovered(self) -> Snapshots:
        """Return the assignments that a complete list of the sheet's clients has."""
        return [
            row
            for row in self._assignments.values()
            if row.client_id in self._client_names_by_id
            and row.status not in ("Recovered", "Closed")
        ]


def read_column(
    rows: Sequence[SourceRow], request: ImportPreviewRequest, field: ImportField
) -> set[str]:
    """Return the column's distinct values, both as written and as normalized."""
    if field not in request.column_fields:
        return set()
    index = request.column_fields.index(field)
    cells = {row.get_cell(index) for row in rows}
    return (cells | {normalize_value(field, cell) for cell in cells}) - {""}


def load_sheet_clients(
    company_id: str, rows: Sequence[SourceRow], request: ImportPreviewRequest
) -> dict[str, Client]:
    """Return the clients that the sheet names, by the match key of each name."""
    names = read_column(rows, request, "client_name")
    if request.client_name:
        names.add(request.client_name)
    keys = set(map(get_match_key, names))
    clients_by_key: dict[str, Client] = {}
    statement = select(Client).filter_by(company_id=company_id)
    for row in db.session.scalars(statement).all():
        if (key := get_match_key(row.name)) in keys:
            client = resolve_merge(row)
            clients_by_key |= {key: client, get_match_key(client.name): client}
    return clients_by_key


def load_snapshots(company_id: str, *conditions: ColumnElement[bool]) -> Snapshots:
    columns = [
        getattr(AssignmentAddress, SNAPSHOT_ADDRESS_COLUMNS[name])
        if name in SNAPSHOT_ADDRESS_COLUMNS
        else getattr(Assignment, name)
        for name in AssignmentSnapshot._fields
    ]
    statement = (
        select(*columns)
        .join_from(Assignment, AssignmentAddress, AssignmentAddress.id == Assignment.id)
        .where(Assignment.company_id == company_id, Assignment.deleted_at.is_(None))
    )
    rows = db.session.connection().execute(statement.where(*conditions))
    return list(map(AssignmentSnapshot._make, rows))


def load_snapshots_by_value(
    company_id: str,
    column: InstrumentedAttribute[str | None],
    values: Collection[str],
    *conditions: ColumnElement[bool],
) -> Snapshots:
    sorted_values = sorted(values)
    snapshots = []
    for start in range(0, len(values), LOOKUP_BATCH_SIZE):
        has_value = column.in_(sorted_values[start : start + LOOKUP_BATCH_SIZE])
        snapshots += load_snapshots(company_id, has_value, *conditions)
    return snapshots


def load_assignment_index(
    company_id: str,
    clients_by_key: Mapping[str, Client],
    rows: Sequence[SourceRow],
    request: ImportPreviewRequest,
    *,
    can_have_stops: bool,
) -> AssignmentIndex:
    """Load the clients' unclosed assignments, and what the remaining rows may match.

    Only a stop finds an assignment by its VIN.
    """
    has_client = Assignment.client_id.in_({row.id for row in clients_by_key.values()})
    is_unclosed = Assignment.closed_at.is_(None)
    assignments = load_snapshots(company_id, has_client, is_unclosed)

    known_references = {row.client_reference for row in assignments}
    index = request.column_fields.index("case_number")
    other_rows = [row for row in rows if row.get_cell(index) not in known_references]
    if clients_by_key:
        references = read_column(other_rows, request, "case_number")
        for column in (Assignment.client_reference, Assignment.reserved_case_number):
            assignments += load_snapshots_by_value(
                company_id, column, references, has_client
            )
    if can_have_stops:
        vins = {vin.upper() for vin in read_column(other_rows, request, "vin")}
        assignments += load_snapshots_by_value(
            company_id, Assignment.vin, vins, is_unclosed
        )

    restrictions = db.session.execute(
        select(
            AssignmentRestriction.assignment_id, AssignmentRestriction.kind
        ).filter_by(company_id=company_id, cleared_at=None)
    )
    additional_addresses = db.session.execute(
        select(AssignmentAddress.assignment_id, AssignmentAddress.address_text)
        .join(AssignmentAddress.assignment)
        .where(Assignment.company_id == company_id, has_client, is_unclosed)
        .where(AssignmentAddress.id != Assignment.id)
    )
    return AssignmentIndex(
        clients_by_key,
        assignments,
        [(row[0], row[1]) for row in restrictions],
        [(row[0], row[1]) for row in additional_addresses],
        load_stored_hold_states(company_id),
    )


def load_stored_hold_states(company_id: str) -> dict[str, bool]:
    """Map each assignment in a lot to whether a hold followed its close."""
    rows = db.session.execute(
        select(Assignment.id, Assignment.timeline_notes.any(kind="hold_after_close"))
        .where(Assignment.id.in_(select_open_stay_ids(company_id)))
        .where(Assignment.custody_events.any(), ~Assignment.handovers.any())
    )
    return {row[0]: bool(row[1]) for row in rows}
