"""Suggest a column mapping, and save the confirmed one for each client."""

import hashlib
from collections import Counter
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from hookline.assignments.client_lookup import find_client
from hookline.clock import get_current_time
from hookline.database import db
from hookline.imports.fields import normalize_header, suggest_column_fields
from hookline.imports.schemas import (
    ImportFileResponse,
    ImportMappingSuggestion,
    ImportPreviewRequest,
    ImportSheet,
    ImportSheetLayout,
)
from hookline.imports.status_words import has_status_word
from hookline.models.clients import Client
from hookline.models.imports import SavedMapping, SpreadsheetImport


def get_column_keys(layout: ImportSheetLayout) -> list[str]:
    """Identify columns by header and occurrence, so that their order is irrelevant."""
    occurrence_counts: Counter[str] = Counter()
    column_keys = []
    for header in map(normalize_header, layout.get_headers()):
        occurrence_counts[header] += 1
        column_keys.append(f"{header}:{occurrence_counts[header]}")
    return column_keys


def compute_header_digest(layout: ImportSheetLayout) -> str:
    return hashlib.sha256(
        " ".join(sorted(get_column_keys(layout))).encode()
    ).hexdigest()


def get_first_client_name(layout: ImportSheetLayout) -> str:
    column_fields = suggest_column_fields(layout.get_headers(), {})
    if "client_name" not in column_fields:
        return ""
    sample_values = layout.columns[column_fields.index("client_name")].sample_values
    return sample_values[0] if sample_values else ""


def find_client_mapping(company_id: str, client_name: str) -> SavedMapping | None:
    """Return the newest mapping saved under any current or former name."""
    names = [client_name]
    if client := find_client(company_id, client_name):
        former_names = select(Client.name).filter_by(
            company_id=company_id, merged_into_id=client.id
        )
        names = [client.name, *db.session.scalars(former_names)]
    return db.session.scalar(
        select(SavedMapping)
        .filter_by(company_id=company_id)
        .where(SavedMapping.client_name.in_(names))
        .order_by(SavedMapping.updated_at.desc())
        .limit(1)
    )


def get_current_name(mapping: SavedMapping) -> str:
    client = find_client(mapping.company_id, mapping.client_name)
    return client.name if client else mapping.client_name


def find_saved_mappings(
    company_id: str, layout: ImportSheetLayout, client_name: str
) -> Sequence[SavedMapping]:
    """Return the client's mapping, or else the newest two for the same headers."""
    client_name = client_name or get_first_client_name(layout)
    if client_mapping := find_client_mapping(company_id, client_name):
        return [client_mapping]
    return db.session.scalars(
        select(SavedMapping)
        .filter_by(company_id=company_id, header_digest=compute_header_digest(layout))
        .order_by(SavedMapping.updated_at.desc())
        .limit(2)
    ).all()


def suggest_mapping(
    company_id: str, layout: ImportSheetLayout, client_name: str
) -> ImportMappingSuggestion:
    mappings = find_saved_mappings(company_id, layout, client_name)
    fields_by_column_key = mappings[0].fields_by_column_key if mappings else {}
    saved_fields = {
        index: fields_by_column_key[column_key]
        for index, column_key in enumerate(get_column_keys(layout))
        if column_key in fields_by_column_key
    }
    column_fields = suggest_column_fields(layout.get_headers(), saved_fields)
    # The header "State" can name either a part of the address or a status.
    if "state" in column_fields:
        index = column_fields.index("state")
        if any(map(has_status_word, layout.columns[index].sample_values)):
            column_fields[index] = "status"
    # A header digest that several clients share identifies none of them.
    names = set(map(get_current_name, mappings))
    if not client_name and len(names) == 1 and "client_name" not in column_fields:
        client_name = names.pop()
    return ImportMappingSuggestion(
        column_fields=column_fields,
        client_name=client_name or None,
        default_asset_type=mappings[0].default_asset_type if mappings else None,
        is_remembered=bool(saved_fields),
    )


def rank_sheet(sheet: ImportSheet) -> tuple[bool, bool, int]:
    field_count = len(set(sheet.suggestion.column_fields) - {None})
    return (sheet.row_count > 0, not sheet.is_hidden, field_count)


def describe_import(
    spreadsheet_import: SpreadsheetImport, client_name: str = ""
) -> ImportFileResponse:
    company_id = spreadsheet_import.company_id
    sheets = [
        ImportSheet(
            **dict(layout), suggestion=suggest_mapping(company_id, layout, client_name)
        )
        for layout in map(ImportSheetLayout.model_validate, spreadsheet_import.sheets)
    ]
    return ImportFileResponse(
        id=spreadsheet_import.id,
        expires_at=spreadsheet_import.expires_at,
        sheets=sheets,
        suggested_sheet_index=sheets.index(max(sheets, key=rank_sheet)),
        headerless_sheet_names=spreadsheet_import.headerless_sheet_names,
    )


def save_mapping(
    company_id: str,
    client_name: str,
    layout: ImportSheetLayout,
    request: ImportPreviewRequest,
) -> None:
    values = {
        "header_digest": compute_header_digest(layout),
        "fields_by_column_key": dict(
            zip(get_column_keys(layout), request.column_fields, strict=True)
        ),
        "default_asset_type": request.default_asset_type,
        "updated_at": get_current_time(),
    }
    db.session.execute(
        insert(SavedMapping)
        .values(company_id=company_id, client_name=client_name, **values)
        .on_duplicate_key_update(**values)
    )
