"""Keep a voided recovery's evidence out of the next recovery's report."""

from hookline.documents.source import DocumentSource, select_photo_files

EVIDENCE_TABLES = ("photos", "condition_reports", "signatures")


def omit_voided_evidence(source: DocumentSource) -> DocumentSource:
    voided_ids = {
        record_id
        for recovery in source.assignment.voided_recoveries
        for record_id in recovery.evidence_ids
    }
    changes = {
        table: [
            row for row in getattr(source.assignment, table) if row.id not in voided_ids
        ]
        for table in EVIDENCE_TABLES
    }
    assignment = source.assignment.model_copy(update=changes)
    photo_ids = {photo.id for photo in assignment.photos}
    return select_photo_files(source, photo_ids).model_copy(
        update={"assignment": assignment}
    )
