-- Fictional data, written by Hookline 1.0.0. See ../README.md.
CREATE TABLE agent_change_sequences (
    agent_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    value BIGINT NOT NULL,
    PRIMARY KEY (agent_id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE archive_search_terms (
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    term VARCHAR(12) COLLATE utf8mb4_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    PRIMARY KEY (company_id, term, assignment_id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE change_counters (
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    value BIGINT NOT NULL,
    company_wide_value BIGINT NOT NULL,
    PRIMARY KEY (company_id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE companies (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    name VARCHAR(120) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    office_phone VARCHAR(32),
    address VARCHAR(255) NOT NULL,
    licence_number VARCHAR(64) NOT NULL,
    time_zone VARCHAR(64) NOT NULL,
    storage_lots JSON NOT NULL,
    police_deadline_minutes INTEGER NOT NULL,
    report_footer_text TEXT NOT NULL,
    change_sequence BIGINT NOT NULL,
    PRIMARY KEY (id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE unknown_usernames (
    username_hash VARCHAR(64) NOT NULL,
    failed_logins INTEGER NOT NULL,
    last_failed_login_at DATETIME(6),
    locked_until DATETIME(6),
    PRIMARY KEY (username_hash)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE import_mappings (
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    client_name VARCHAR(120) NOT NULL,
    header_digest VARCHAR(64) NOT NULL,
    fields_by_column_key JSON NOT NULL,
    default_asset_type VARCHAR(10),
    updated_at DATETIME(6) NOT NULL,
    PRIMARY KEY (company_id, client_name),
    CONSTRAINT fk_import_mappings_company_id FOREIGN KEY(company_id) REFERENCES companies (id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE INDEX ix_import_mappings_company_id_header_digest ON import_mappings (company_id, header_digest);

CREATE TABLE users (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    username VARCHAR(64) NOT NULL,
    display_name VARCHAR(120) NOT NULL,
    email VARCHAR(254) NOT NULL,
    phone VARCHAR(32) NOT NULL,
    `role` VARCHAR(7) NOT NULL,
    active BOOL NOT NULL,
    password_hash VARCHAR(255) NOT NULL,
    change_sequence BIGINT NOT NULL,
    failed_logins INTEGER NOT NULL,
    last_failed_login_at DATETIME(6),
    locked_until DATETIME(6),
    PRIMARY KEY (id),
    CONSTRAINT fk_users_company_id FOREIGN KEY(company_id) REFERENCES companies (id),
    CONSTRAINT uq_users_company_id_id UNIQUE (company_id, id),
    CONSTRAINT uq_users_email_company_id UNIQUE (email, company_id),
    CONSTRAINT uq_users_phone_company_id UNIQUE (phone, company_id),
    CONSTRAINT uq_users_username UNIQUE (username)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE INDEX ix_users_company_id_change_sequence ON users (company_id, change_sequence);

CREATE TABLE applied_operations (
    user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    result VARCHAR(8) NOT NULL,
    error JSON,
    applied_at DATETIME(6) NOT NULL,
    PRIMARY KEY (user_id, id),
    CONSTRAINT fk_applied_operations_company_id_user_id FOREIGN KEY(company_id, user_id) REFERENCES users (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE assignments (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    case_number VARCHAR(64) NOT NULL,
    reserved_case_number VARCHAR(64) GENERATED ALWAYS AS (if(deleted_at is null, case_number, NULL)) STORED,
    client_name VARCHAR(120) NOT NULL,
    debtor_name VARCHAR(120) NOT NULL,
    address VARCHAR(255) NOT NULL,
    lat DOUBLE,
    lng DOUBLE,
    zip_lat DOUBLE,
    zip_lng DOUBLE,
    asset_type VARCHAR(10) NOT NULL,
    make VARCHAR(64) NOT NULL,
    model VARCHAR(64) NOT NULL,
    year INTEGER,
    vin VARCHAR(17),
    serial_number VARCHAR(64),
    plate VARCHAR(16),
    colour VARCHAR(64),
    notes TEXT NOT NULL,
    agent_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
    status VARCHAR(9) NOT NULL,
    close_reason VARCHAR(19),
    version INTEGER NOT NULL,
    created_at DATETIME(6) NOT NULL,
    updated_at DATETIME(6) NOT NULL,
    updated_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    closed_at DATETIME(6),
    deleted_at DATETIME(6),
    change_sequence BIGINT NOT NULL,
    child_count INTEGER NOT NULL,
    search_text VARCHAR(300) COLLATE utf8mb4_bin NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_assignments_company_id_agent_id FOREIGN KEY(company_id, agent_id) REFERENCES users (company_id, id),
    CONSTRAINT fk_assignments_company_id_updated_by FOREIGN KEY(company_id, updated_by) REFERENCES users (company_id, id),
    CONSTRAINT fk_assignments_company_id FOREIGN KEY(company_id) REFERENCES companies (id),
    CONSTRAINT uq_assignments_company_id_id UNIQUE (company_id, id),
    CONSTRAINT uq_assignments_company_id_reserved_case_number UNIQUE (company_id, reserved_case_number)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE INDEX ix_assignments_archive ON assignments (company_id, closed_at, id, agent_id, deleted_at, client_name, search_text);

CREATE INDEX ix_assignments_company_id_agent_id_change_sequence_closed_at ON assignments (company_id, agent_id, change_sequence, closed_at);

CREATE INDEX ix_assignments_company_id_agent_id_closed_at_id ON assignments (company_id, agent_id, closed_at, id);

CREATE INDEX ix_assignments_company_id_change_sequence_closed_at ON assignments (company_id, change_sequence, closed_at);

CREATE TABLE imports (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    created_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    expires_at DATETIME(6) NOT NULL,
    sheets JSON NOT NULL,
    headerless_sheet_names JSON NOT NULL,
    preview_request JSON,
    is_confirmed BOOL NOT NULL,
    agent_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
    PRIMARY KEY (id),
    CONSTRAINT fk_imports_company_id_created_by FOREIGN KEY(company_id, created_by) REFERENCES users (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE INDEX ix_imports_expires_at ON imports (expires_at);

CREATE TABLE invitations (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    display_name VARCHAR(120) NOT NULL,
    email VARCHAR(254) NOT NULL,
    phone VARCHAR(32) NOT NULL,
    `role` VARCHAR(7) NOT NULL,
    code_hash VARCHAR(64) NOT NULL,
    sent_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    sent_at DATETIME(6) NOT NULL,
    expires_at DATETIME(6) NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_invitations_company_id_sent_by FOREIGN KEY(company_id, sent_by) REFERENCES users (company_id, id),
    CONSTRAINT uq_invitations_code_hash UNIQUE (code_hash),
    CONSTRAINT uq_invitations_company_id_email UNIQUE (company_id, email),
    CONSTRAINT uq_invitations_company_id_phone UNIQUE (company_id, phone)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE password_reset_codes (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    code_hash VARCHAR(64) NOT NULL,
    failed_attempt_count INTEGER NOT NULL,
    created_at DATETIME(6) NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_password_reset_codes_company_id_user_id FOREIGN KEY(company_id, user_id) REFERENCES users (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE run_lists (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    agent_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    name VARCHAR(120) NOT NULL,
    date DATE NOT NULL,
    created_at DATETIME(6) NOT NULL,
    updated_at DATETIME(6) NOT NULL,
    change_sequence BIGINT NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_run_lists_company_id_agent_id FOREIGN KEY(company_id, agent_id) REFERENCES users (company_id, id),
    CONSTRAINT uq_run_lists_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE INDEX ix_run_lists_company_id_agent_id_change_sequence ON run_lists (company_id, agent_id, change_sequence);

CREATE INDEX ix_run_lists_company_id_change_sequence ON run_lists (company_id, change_sequence);

CREATE TABLE tombstones (
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    change_sequence BIGINT NOT NULL,
    `table` VARCHAR(11) NOT NULL,
    record_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    agent_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
    is_deletion BOOL NOT NULL,
    PRIMARY KEY (company_id, change_sequence),
    CONSTRAINT fk_tombstones_company_id_agent_id FOREIGN KEY(company_id, agent_id) REFERENCES users (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE user_sessions (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    created_at DATETIME(6) NOT NULL,
    last_seen_at DATETIME(6) NOT NULL,
    revoked_at DATETIME(6),
    PRIMARY KEY (id),
    CONSTRAINT fk_user_sessions_company_id_user_id FOREIGN KEY(company_id, user_id) REFERENCES users (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE assignment_confirmations (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    created_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    method VARCHAR(6) NOT NULL,
    result VARCHAR(10) NOT NULL,
    confirmed_at DATETIME(6) NOT NULL,
    contact_name VARCHAR(120) NOT NULL,
    voided_at DATETIME(6),
    received_at DATETIME(6) NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_assignment_confirmations_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_assignment_confirmations_company_id_created_by FOREIGN KEY(company_id, created_by) REFERENCES users (company_id, id),
    CONSTRAINT uq_assignment_confirmations_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE assignment_revisions (
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    version INTEGER NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    device_id VARCHAR(64),
    created_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    created_at DATETIME(6) NOT NULL,
    agent_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
    status VARCHAR(9) NOT NULL,
    PRIMARY KEY (assignment_id, version),
    CONSTRAINT fk_assignment_revisions_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE condition_reports (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    created_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    odometer INTEGER,
    fuel_pct INTEGER,
    keys_present BOOL,
    personal_property BOOL,
    property_list TEXT NOT NULL,
    notes TEXT NOT NULL,
    state VARCHAR(9) NOT NULL,
    submitted_at DATETIME(6),
    signature_ids JSON NOT NULL,
    received_at DATETIME(6) NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_condition_reports_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_condition_reports_company_id_created_by FOREIGN KEY(company_id, created_by) REFERENCES users (company_id, id),
    CONSTRAINT uq_condition_reports_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE hold_alerts (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    agent_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    reason VARCHAR(10) NOT NULL,
    case_number VARCHAR(64) NOT NULL,
    asset_summary VARCHAR(255) NOT NULL,
    plate VARCHAR(16),
    note TEXT NOT NULL,
    created_at DATETIME(6) NOT NULL,
    updated_at DATETIME(6) NOT NULL,
    acknowledged_at DATETIME(6),
    sms_attempted_at DATETIME(6),
    sms_sent_at DATETIME(6),
    change_sequence BIGINT NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_hold_alerts_company_id_agent_id FOREIGN KEY(company_id, agent_id) REFERENCES users (company_id, id),
    CONSTRAINT fk_hold_alerts_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE INDEX ix_hold_alerts_company_id_agent_id_change_sequence ON hold_alerts (company_id, agent_id, change_sequence);

CREATE INDEX ix_hold_alerts_company_id_change_sequence ON hold_alerts (company_id, change_sequence);

CREATE INDEX ix_hold_alerts_created_at ON hold_alerts (created_at);

CREATE TABLE import_preview_rows (
    import_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    outcome VARCHAR(9) NOT NULL,
    case_number VARCHAR(64),
    source_case_number VARCHAR(64),
    field_values JSON NOT NULL,
    issues JSON NOT NULL,
    sheet_row_number INTEGER NOT NULL,
    PRIMARY KEY (import_id, sheet_row_number),
    CONSTRAINT fk_import_preview_rows_import_id FOREIGN KEY(import_id) REFERENCES imports (id) ON DELETE CASCADE
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE INDEX ix_import_preview_rows_import_id_outcome_sheet_row_number ON import_preview_rows (import_id, outcome, sheet_row_number);

CREATE TABLE import_source_rows (
    import_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    sheet_index INTEGER NOT NULL,
    cells JSON NOT NULL,
    is_hidden BOOL NOT NULL,
    sheet_row_number INTEGER NOT NULL,
    PRIMARY KEY (import_id, sheet_index, sheet_row_number),
    CONSTRAINT fk_import_source_rows_import_id FOREIGN KEY(import_id) REFERENCES imports (id) ON DELETE CASCADE
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE police_notifications (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    created_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    agency VARCHAR(120) NOT NULL,
    officer VARCHAR(120) NOT NULL,
    reference VARCHAR(120) NOT NULL,
    notified_at DATETIME(6) NOT NULL,
    received_at DATETIME(6) NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_police_notifications_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_police_notifications_company_id_created_by FOREIGN KEY(company_id, created_by) REFERENCES users (company_id, id),
    CONSTRAINT uq_police_notifications_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE run_stops (
    run_list_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    `position` INTEGER NOT NULL,
    done BOOL NOT NULL,
    PRIMARY KEY (run_list_id, assignment_id),
    CONSTRAINT fk_run_stops_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_run_stops_company_id_run_list_id FOREIGN KEY(company_id, run_list_id) REFERENCES run_lists (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE status_events (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    from_status VARCHAR(9) NOT NULL,
    to_status VARCHAR(9) NOT NULL,
    at DATETIME(6) NOT NULL,
    `by` CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    note TEXT NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_status_events_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_status_events_company_id_by FOREIGN KEY(company_id, `by`) REFERENCES users (company_id, id),
    CONSTRAINT uq_status_events_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE timeline_notes (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    kind VARCHAR(22) NOT NULL,
    source_table VARCHAR(64) NOT NULL,
    source_record_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    entries JSON NOT NULL,
    at DATETIME(6) NOT NULL,
    `by` CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    is_flagged BOOL NOT NULL,
    resolved_at DATETIME(6),
    resolved_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
    PRIMARY KEY (id),
    CONSTRAINT fk_timeline_notes_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_timeline_notes_company_id_by FOREIGN KEY(company_id, `by`) REFERENCES users (company_id, id),
    CONSTRAINT fk_timeline_notes_company_id_resolved_by FOREIGN KEY(company_id, resolved_by) REFERENCES users (company_id, id),
    CONSTRAINT uq_timeline_notes_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE INDEX ix_timeline_notes_flags ON timeline_notes (company_id, is_flagged, resolved_at, assignment_id);

CREATE TABLE vin_verifications (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    created_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    method VARCHAR(7) NOT NULL,
    observed_vin VARCHAR(17) NOT NULL,
    expected_vin VARCHAR(17) NOT NULL,
    is_match BOOL NOT NULL,
    at DATETIME(6) NOT NULL,
    received_at DATETIME(6) NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_vin_verifications_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_vin_verifications_company_id_created_by FOREIGN KEY(company_id, created_by) REFERENCES users (company_id, id),
    CONSTRAINT uq_vin_verifications_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE photos (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    created_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    report_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
    caption VARCHAR(200) NOT NULL,
    photo_type VARCHAR(9) NOT NULL,
    capture_source VARCHAR(7) NOT NULL,
    taken_at DATETIME(6) NOT NULL,
    lat DOUBLE,
    lng DOUBLE,
    upload_state VARCHAR(9) NOT NULL,
    remote_id VARCHAR(64),
    sha256 VARCHAR(64),
    received_at DATETIME(6) NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_photos_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_photos_company_id_created_by FOREIGN KEY(company_id, created_by) REFERENCES users (company_id, id),
    CONSTRAINT fk_photos_company_id_report_id FOREIGN KEY(company_id, report_id) REFERENCES condition_reports (company_id, id),
    CONSTRAINT uq_photos_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE tow_events (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    created_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    event_type VARCHAR(8) NOT NULL,
    at DATETIME(6) NOT NULL,
    lat DOUBLE,
    lng DOUBLE,
    location_text VARCHAR(255) NOT NULL,
    confirmation_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
    release_reason TEXT NOT NULL,
    received_at DATETIME(6) NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_tow_events_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_tow_events_company_id_confirmation_id FOREIGN KEY(company_id, confirmation_id) REFERENCES assignment_confirmations (company_id, id),
    CONSTRAINT fk_tow_events_company_id_created_by FOREIGN KEY(company_id, created_by) REFERENCES users (company_id, id),
    CONSTRAINT uq_tow_events_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE attempts (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    agent_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    result VARCHAR(17) NOT NULL,
    note TEXT NOT NULL,
    at DATETIME(6) NOT NULL,
    lat DOUBLE,
    lng DOUBLE,
    location_text VARCHAR(255) NOT NULL,
    photo_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
    received_at DATETIME(6) NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_attempts_company_id_agent_id FOREIGN KEY(company_id, agent_id) REFERENCES users (company_id, id),
    CONSTRAINT fk_attempts_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_attempts_company_id_photo_id FOREIGN KEY(company_id, photo_id) REFERENCES photos (company_id, id),
    CONSTRAINT uq_attempts_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE damage_items (
    report_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    `position` INTEGER NOT NULL,
    area VARCHAR(120) NOT NULL,
    severity VARCHAR(8) NOT NULL,
    note TEXT NOT NULL,
    photo_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
    PRIMARY KEY (report_id, id),
    CONSTRAINT fk_damage_items_company_id_photo_id FOREIGN KEY(company_id, photo_id) REFERENCES photos (company_id, id),
    CONSTRAINT fk_damage_items_company_id_report_id FOREIGN KEY(company_id, report_id) REFERENCES condition_reports (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE signatures (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    created_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    signer_name VARCHAR(120) NOT NULL,
    signer_role VARCHAR(11) NOT NULL,
    image_photo_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    signed_at DATETIME(6) NOT NULL,
    received_at DATETIME(6) NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_signatures_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_signatures_company_id_created_by FOREIGN KEY(company_id, created_by) REFERENCES users (company_id, id),
    CONSTRAINT fk_signatures_company_id_image_photo_id FOREIGN KEY(company_id, image_photo_id) REFERENCES photos (company_id, id),
    CONSTRAINT uq_signatures_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE recoveries (
    id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    assignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    created_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    recovered_at DATETIME(6) NOT NULL,
    location_text VARCHAR(255) NOT NULL,
    lat DOUBLE,
    lng DOUBLE,
    storage_destination VARCHAR(255) NOT NULL,
    tow_reference VARCHAR(120) NOT NULL,
    report_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    agent_signature_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    received_at DATETIME(6) NOT NULL,
    PRIMARY KEY (id),
    CONSTRAINT fk_recoveries_company_id_agent_signature_id FOREIGN KEY(company_id, agent_signature_id) REFERENCES signatures (company_id, id),
    CONSTRAINT fk_recoveries_company_id_assignment_id FOREIGN KEY(company_id, assignment_id) REFERENCES assignments (company_id, id),
    CONSTRAINT fk_recoveries_company_id_created_by FOREIGN KEY(company_id, created_by) REFERENCES users (company_id, id),
    CONSTRAINT fk_recoveries_company_id_report_id FOREIGN KEY(company_id, report_id) REFERENCES condition_reports (company_id, id),
    CONSTRAINT uq_recoveries_assignment_id UNIQUE (assignment_id),
    CONSTRAINT uq_recoveries_company_id_id UNIQUE (company_id, id)
)CHARSET=utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE alembic_version (
    version_num VARCHAR(32) NOT NULL,
    CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num)
);

INSERT INTO `alembic_version` (`version_num`) VALUES
('0001');

INSERT INTO `agent_change_sequences` (`agent_id`, `value`) VALUES
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58',103),
('b07c6f33-2537-492f-aacb-7747f9e7f973',105);

INSERT INTO `archive_search_terms` (`company_id`, `term`, `assignment_id`) VALUES
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','000101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','00101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','00a0nf000101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','01','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','0101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','0a0nf000101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','0nf000101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','1','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','1zzfx00a0nf0','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','a','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','a0nf000101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ada','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','al','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','c101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ctional','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','da','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f000101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','fic101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','fictional','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','fx00a0nf0001','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','fx101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ic101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ictional','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ional','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','l','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','nal','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','nf000101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ofictional','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','onal','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','tional','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','x00a0nf00010','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','x101','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','zfx00a0nf000','c109f077-54e8-4786-b84f-ccaf8a20ed34'),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','zzfx00a0nf00','c109f077-54e8-4786-b84f-ccaf8a20ed34');

INSERT INTO `change_counters` (`company_id`, `value`, `company_wide_value`) VALUES
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca',105,5);

INSERT INTO `companies` (`id`, `name`, `created_at`, `office_phone`, `address`, `licence_number`, `time_zone`, `storage_lots`, `police_deadline_minutes`, `report_footer_text`, `change_sequence`) VALUES
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','Fictional Recovery Co.','2026-11-25 17:46:40.191064','+14805550100','1 Example Plaza, Mesa, AZ 85201','FICTIONAL-001','America/Phoenix','[\"North lot, 10 Example Road, Mesa, AZ 85201\", \"South lot\"]',120,'Fictional test data.',5);

INSERT INTO `unknown_usernames` (`username_hash`, `failed_logins`, `last_failed_login_at`, `locked_until`) VALUES
('43f6115bd62b5865910490cccb0ed108bd623d7e2d502872f3bbd6b086ca1e43',0,NULL,NULL),
('a893855dfb9fed3d9de8d266e584bd329b1b3408c48e46dd7103ccc1c7539b4e',1,'2027-01-09 17:47:14.117141',NULL),
('d115afc58604361bb544d905e0fb195bd3ded2dbe17381713e498ac0203c8925',0,NULL,NULL),
('f2e1e5aaf001126e3ca9646fa0e0ff873c88f6da2326ea9c97bf807f6484d709',0,NULL,NULL);

INSERT INTO `import_mappings` (`company_id`, `client_name`, `header_digest`, `fields_by_column_key`, `default_asset_type`, `updated_at`) VALUES
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca','Placeholder Bank','d5c6f204730081ec022e117caad55deb5698aba4688868a2e651f7042fa81715','{\"ref:1\": \"case_number\", \"who:1\": \"debtor_name\", \"where:1\": \"address\", \"tag:1\": \"vin\", \"unit:1\": \"year_make_model\"}','car','2027-01-09 17:47:11.955033');

INSERT INTO `users` (`id`, `company_id`, `username`, `display_name`, `email`, `phone`, `role`, `active`, `password_hash`, `change_sequence`, `failed_logins`, `last_failed_login_at`, `locked_until`) VALUES
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','owen','Owen Sample','owen@example.com','+14805550102','agent',1,'scrypt:32768:8:1$Nh8PjfP9vQXISLqb$f87d769fcfd30e120f38ee27e9da83e7466dd99f07fb7ee5469dd52adfc66e23aa748000c8dadc8b928476469579b6a8d51a2e321d708187c45fef70ec759624',3,0,NULL,NULL),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','nora','Nora Example','nora@example.com','+14805550101','manager',1,'scrypt:32768:8:1$9juaWXIrF743UFZC$2bfe6ad042ddb218e68fe038b76236e712284a009a9e66659b021049b14ccbc2fedb27aa0ae533d69b107819e8746de964c7a1f5e27448fe4a84571986da171a',2,0,NULL,NULL),
('b07c6f33-2537-492f-aacb-7747f9e7f973','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','pia','Pia Placeholder','pia@example.com','+14805550103','agent',1,'scrypt:32768:8:1$yMCnWuAJhZb65kuz$fab86c49a772ebb319ff7882a9a049fd109ebc10b8ce8801093cfb8279b0ab50646bbd877b44e9642990409494d9e79c3552b800240f7134ac96437c846b94ec',4,0,NULL,NULL);

INSERT INTO `applied_operations` (`user_id`, `id`, `company_id`, `result`, `error`, `applied_at`) VALUES
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','0d755356-9c06-463b-8cb2-7c94f02b2ff5','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.184443'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','1a04cfb5-3102-46a2-8b30-deb7ede3ebe7','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815741'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','1a72c924-7fa1-4074-8665-18d2db642643','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.799465'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','22d57dc3-f68e-4ebe-aed9-457f6776fefa','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815742'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','2e8d5eff-c53e-417b-bcac-49c027c703c6','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.184445'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','33c64768-846d-49aa-ba37-8b89675bebc1','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815733'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','347af210-7798-40db-89fb-e47a5c62182c','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','conflict',NULL,'2027-01-09 17:47:09.799468'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','35e56aaa-83d8-48b3-b37c-d163e9d1c304','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815685'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','497ad947-bf18-4a51-9916-1c988a67d0e9','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.553302'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','54d2bf20-fbea-45d4-8882-87c22bb7defa','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815736'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','59dc8ec7-d291-4184-a913-c6e52f8efd2e','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815732'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','5b626925-d4aa-47b6-b693-d970ce5b3997','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.039246'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','5ba502df-0d2f-456e-86b8-ee68bc3bd627','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815729'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','5bfddfc5-f210-4de0-b634-5ba3f590fffb','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','rejected','{\"code\": \"assignment_on_hold\", \"message\": \"assignment 432bd62e-47ac-4753-bf99-f89477d63d9a is OnHold\", \"fields\": {}}','2027-01-09 17:47:09.799466'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','60369f3c-d500-4d6c-b1e6-b0a2aa4f0a60','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815738'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','726317d2-7383-4009-af99-abd88b421e80','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815723'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','7aa0fd63-bf89-4be7-b2e4-5caa3d768bef','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.799463'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','88ef94a4-3f7c-4a2b-8877-486b0ce8bc45','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.799464'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','898ddae3-f306-4a6d-83bb-ff3c6b07d20f','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815731'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','8a26baa3-f306-46ed-90f2-97dcc27ce7ec','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815720'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','95f1f950-25a8-423d-922d-3b0ba72a2414','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815727'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','96809698-81b9-428b-bae5-e29b12bda9d4','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.799455'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','9c8aa73c-ffb9-446c-a02e-d042b410b120','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:14.511611'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','9d6ce4b2-29d7-49df-ac0b-5267b9527ed9','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.464347'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','b2afb54c-c580-4810-8898-8104d539e35e','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.799461'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','bebc9d83-446c-4b5a-8f7a-df17826db924','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815726'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','c3fa3890-3ef9-49fa-a008-7b9721b0f1f8','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2026-11-25 17:47:04.876282'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','c70f37cf-caad-4b62-8ad5-407590a3eef0','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815724'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','c90dac13-314b-4c19-95a2-45e111004c42','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.799460'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','cac73631-84cc-4b52-8e74-329a255714ba','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:14.695924'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','d40a34c9-e523-49c9-b0a1-bba01b8aae2b','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815739'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','dbe586c1-1848-4c99-b181-77d18e61638d','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2026-11-25 17:47:04.681325'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','deecc312-8416-4d1b-b0d8-c6844c7ceb76','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','rejected','{\"code\": \"not_found\", \"message\": \"assignments has no visible record with id 8dad8798-c9c9-4b47-b7e6-9b23ff28ad33\", \"fields\": {}}','2027-01-09 17:47:09.799467'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','e04c839d-81b1-4d7d-853e-38f9bde0f69e','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.799465'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','e6a60348-2c5a-4ce3-8469-a1915aa8f90b','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.815735'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','eb026b81-376c-463e-a48c-3cc31f3058c1','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:08.844625'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','ec18b74c-89ee-4ec9-8c36-d64258570ce6','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.799462'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','f1da6b87-043f-4920-a924-98cdd5fbe0b8','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:07.184436'),
('3f523c7c-aac4-4585-ba4d-ed5d541e1d58','f6d19983-d69d-49a2-82ec-19e9c0d6c0b3','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.799459'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','09ac0787-e4cc-43c2-ace7-99cdc1d6ac2e','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372546'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','10ee72aa-6ceb-4356-8103-7516a94b879d','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.702088'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','128c9014-06e1-4e50-b728-67843f3307af','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372550'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','14b566b7-c642-40c0-bd2e-8df0ca37d5dd','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372548'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','1fba3bdc-d6cf-4f80-ad54-401d61a046c6','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.375432'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','3ca450a1-b9e8-43bf-9d64-1346035daf3f','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372555'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','4e5ec54b-fd7d-4e56-bec1-ad99993c4561','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372536'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','62b69346-65ee-4df6-91a1-1a7969197919','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372544'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','63d88100-b883-4660-befe-ef89b30d6685','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372556'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','67063705-2c6d-432a-a784-c656bab4e36b','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2026-11-25 17:47:04.294749'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','8e764329-48b9-40be-b9e1-336a257894bc','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.187163'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','996e9d28-bcf4-409c-92eb-270421f59a26','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:15.397293'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','9b5330ba-7f44-4605-af65-c9cf758b3a7a','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','rejected','{\"code\": \"duplicate_case_number\", \"message\": \"case_number FX-103 belongs to another assignment\", \"fields\": {\"case_number\": \"case_number FX-103 belongs to another assignment\"}}','2027-01-09 17:47:09.375433'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','ac12322e-d7b8-4ab8-9b12-81099bc2c2be','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372549'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','bb58f76b-d13f-403c-87c3-3a33c0cbae10','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372553'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','dd0c8ab0-27e8-4db7-a7cc-cba35bf02531','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.375425'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','dd8fd297-cb31-459c-b533-fb710a53dd07','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372552'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','e522c612-d619-4704-beda-519dcc82bf2e','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:09.256809'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','e67ba009-df99-4c11-99b5-29ee3bd943bc','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2026-11-25 17:47:05.212308'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','ebc82706-6185-4692-93bd-dd3a82fc8925','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.809188'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','eda5f4fa-93b8-4e67-9a52-7d8c5971a337','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372558'),
('54ae4f0d-eadd-497d-b011-ae0064cf55da','ff9dab95-82e5-450c-bb87-10a0427bfce6','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','ok',NULL,'2027-01-09 17:47:06.372559');

INSERT INTO `assignments` (`id`, `company_id`, `case_number`, `client_name`, `debtor_name`, `address`, `lat`, `lng`, `zip_lat`, `zip_lng`, `asset_type`, `make`, `model`, `year`, `vin`, `serial_number`, `plate`, `colour`, `notes`, `agent_id`, `status`, `close_reason`, `version`, `created_at`, `updated_at`, `updated_by`, `closed_at`, `deleted_at`, `change_sequence`, `child_count`, `search_text`) VALUES
('1c57b8f2-e737-407c-b7d8-08469cfb6690','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-112','Example Auto Finance','Lou O’Fictional','1200 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000112',NULL,'FIC112','Silver','','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open',NULL,1,'2027-01-09 17:47:06.345883','2027-01-09 17:47:06.345883','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,61,1,''),
('1d542ef8-d912-4d05-bebe-16b10269e4a0','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-110','Sample Credit Union','Jon O’Fictional','1000 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000110',NULL,'FIC110','Silver','',NULL,'Open',NULL,1,'2027-01-09 17:47:06.332917','2027-01-09 17:47:06.332917','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,21,0,''),
('30d6466a-eb95-4542-bc5b-a054bb6143b4','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-103','Example Auto Finance','Zoë O’Fictional','300 Example Street, Mesa, AZ 85204',33.4152e0,-111.8315e0,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000103',NULL,'FIC103','Silver','Gate code 12%; ask for \"Sam\" \\ back lane.\nSecond line 🚗','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Recovered',NULL,3,'2027-01-09 17:47:06.271832','2027-01-09 17:47:07.745144','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',NULL,NULL,67,17,''),
('432bd62e-47ac-4753-bf99-f89477d63d9a','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-104','Sample Credit Union','Dev O’Fictional','400 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000104',NULL,'FIC104','Silver','','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','OnHold',NULL,2,'2027-01-09 17:47:06.276620','2027-01-09 17:47:09.246557','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,98,13,''),
('47728858-d47a-45fa-89f1-d4136cafce8b','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-107','Sample Credit Union','Gus O’Fictional','700 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000107',NULL,'FIC107','Grey','Office: works nights.','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open',NULL,2,'2027-01-09 17:47:06.306205','2027-01-09 17:47:09.353428','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,101,7,''),
('4772c65a-f218-4c70-9e1d-619b3be64fd2','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-111','Placeholder Bank','Kim O’Fictional','1100 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'equipment','Bobcat','S70',2019,NULL,'SN-FICTIONAL-11',NULL,'Silver','','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open',NULL,1,'2027-01-09 17:47:06.339426','2027-01-09 17:47:06.339426','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,22,0,''),
('572a3fb7-4a70-4238-9608-f3a39173afdf','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-114','Placeholder Bank','Ned O’Fictional','1400 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000114',NULL,'FIC114','Silver','',NULL,'Open',NULL,1,'2027-01-09 17:47:06.362370','2027-01-09 17:47:06.362370','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,25,0,''),
('57e0b4b6-69d5-4af5-82b1-da4664aab053','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-102','Placeholder Bank','Ben O’Fictional','200 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000102',NULL,'FIC102','Silver','','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open',NULL,2,'2027-01-09 17:47:06.180097','2027-01-09 17:47:06.695477','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,'2027-01-09 17:47:06.695436',27,0,''),
('5ca54407-51b4-4b38-bcec-065ae2119439','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-113','Sample Credit Union','Max O’Fictional','1300 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000113',NULL,'FIC113','Silver','','b07c6f33-2537-492f-aacb-7747f9e7f973','Open',NULL,2,'2027-01-09 17:47:06.352764','2027-01-09 17:47:15.390873','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,105,1,''),
('65a31035-49f3-4172-b5de-7b569697ff67','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-108','Placeholder Bank','Hal O’Fictional','800 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000108',NULL,'FIC108','Silver','','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','OnHold',NULL,2,'2027-01-09 17:47:06.315580','2027-01-09 17:47:06.790847','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,31,1,''),
('75b82d2e-ac29-4b44-8f0c-793fd2b05ac7','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-109','example auto finance','Ida O’Fictional','900 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000109',NULL,'FIC109','Silver','','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open',NULL,1,'2027-01-09 17:47:06.323491','2027-01-09 17:47:06.323491','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,20,0,''),
('8dad8798-c9c9-4b47-b7e6-9b23ff28ad33','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-105','Placeholder Bank','Eli O’Fictional','500 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000105',NULL,'FIC105','Silver','','b07c6f33-2537-492f-aacb-7747f9e7f973','Open',NULL,2,'2027-01-09 17:47:06.289891','2027-01-09 17:47:09.352987','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,92,2,''),
('c109f077-54e8-4786-b84f-ccaf8a20ed34','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-101','Sample Credit Union','Ada O’Fictional','100 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Toyota','Camry',2019,'1ZZFX00A0NF000101',NULL,'FIC101','Silver','','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Closed','paid',2,'2026-11-25 17:47:02.999491','2026-11-25 17:47:05.198013','54ae4f0d-eadd-497d-b011-ae0064cf55da','2026-11-25 17:47:05.166847',NULL,12,3,'fx101 1zzfx00a0nf000101 fic101\nada ofictional'),
('c2a0c000-4496-4499-8a9c-ae6dc29b25d2','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-106','Example Auto Finance','Fay O’Fictional','600 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'truck','Ford','F-150',2019,'1ZZFX00A0NF000106',NULL,'FIC106','Silver','','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open',NULL,1,'2027-01-09 17:47:06.294354','2027-01-09 17:47:06.294354','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,17,0,''),
('df8b83c7-49d4-4f16-b142-e155e7a19bd0','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','FX-115','Placeholder Bank','Ola O’Fictional','1500 Example Street, Mesa, AZ 85204',NULL,NULL,33.3992e0,-111.7896e0,'car','Honda','Civic',2020,'1ZZFX00A0NF000115',NULL,NULL,NULL,'',NULL,'Open',NULL,1,'2027-01-09 17:47:12.009665','2027-01-09 17:47:12.009665','54ae4f0d-eadd-497d-b011-ae0064cf55da',NULL,NULL,99,0,'');

INSERT INTO `imports` (`id`, `company_id`, `created_by`, `expires_at`, `sheets`, `headerless_sheet_names`, `preview_request`, `is_confirmed`, `agent_id`) VALUES
('29c4a2cf-be81-4522-8fd2-dfecde789e30','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-10 05:47:11.605570','[{\"name\": \"\", \"is_hidden\": false, \"header_row_number\": 1, \"row_count\": 1, \"hidden_row_count\": 0, \"non_ascii_words\": [], \"code_page_alternatives\": [], \"columns\": [{\"header\": \"Ref\", \"sample_values\": [\"FX-115\"]}, {\"header\": \"Who\", \"sample_values\": [\"Ola O\\u2019Fictional\"]}, {\"header\": \"Where\", \"sample_values\": [\"1500 Example Street, Mesa, AZ 85204\"]}, {\"header\": \"Tag\", \"sample_values\": [\"1ZZFX00A0NF000115\"]}, {\"header\": \"Unit\", \"sample_values\": [\"2020 Honda Civic\"]}]}]','[]','{\"sheet_index\": 0, \"column_fields\": [\"case_number\", \"debtor_name\", \"address\", \"vin\", \"year_make_model\"], \"client_name\": \"Placeholder Bank\", \"default_asset_type\": \"car\"}',1,NULL),
('b165f2f5-263c-42eb-8410-9f9a539e65af','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-10 05:47:13.276368','[{\"name\": \"\", \"is_hidden\": false, \"header_row_number\": 1, \"row_count\": 2, \"hidden_row_count\": 0, \"non_ascii_words\": [], \"code_page_alternatives\": [], \"columns\": [{\"header\": \"Ref\", \"sample_values\": [\"FX-116\", \"FX-115\"]}, {\"header\": \"Who\", \"sample_values\": [\"Pam O\\u2019Fictional\", \"Ola O\\u2019Fictional\"]}, {\"header\": \"Where\", \"sample_values\": [\"1600 Example Street, Mesa, AZ 85204\", \"1500 Example Street, Mesa, AZ 85204\"]}, {\"header\": \"Tag\", \"sample_values\": [\"1ZZFX00A0NF000116\", \"1ZZFX00A0NF000115\"]}, {\"header\": \"Unit\", \"sample_values\": [\"2021 Kia Soul\", \"2020 Honda Civic\"]}]}]','[]','{\"sheet_index\": 0, \"column_fields\": [\"case_number\", \"debtor_name\", \"address\", \"vin\", \"year_make_model\"], \"client_name\": \"Placeholder Bank\", \"default_asset_type\": \"car\"}',0,NULL);

INSERT INTO `invitations` (`id`, `company_id`, `display_name`, `email`, `phone`, `role`, `code_hash`, `sent_by`, `sent_at`, `expires_at`) VALUES
('41727954-dce3-442d-8c20-83e8553ec88e','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','Ravi Invented','ravi@example.com','+14805550104','agent','f70633a3cf4c3a16edcf86dc8c173f7e71df0e684d4466c6e32deca0dc07d54d','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:13.944388','2027-01-16 17:47:13.944388');

INSERT INTO `password_reset_codes` (`id`, `company_id`, `user_id`, `code_hash`, `failed_attempt_count`, `created_at`) VALUES
('42ef755c-da94-43f6-bd61-eeb32d08a21e','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','b07c6f33-2537-492f-aacb-7747f9e7f973','ec2d937d1b21fe7b18bfc1eda4acc15106995a3f7de56b22c2a4e10a5c55def7',0,'2027-01-09 17:47:14.093623');

INSERT INTO `run_lists` (`id`, `company_id`, `agent_id`, `name`, `date`, `created_at`, `updated_at`, `change_sequence`) VALUES
('91891cf0-b7e8-4a32-b18a-e5c9f35dffcf','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Spare run','2027-01-09','2027-01-09 17:47:07.154761','2027-01-09 17:47:07.156269',34),
('b5519c64-c55e-44f4-923d-6cfa167a0d78','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Mesa night run','2027-01-09','2027-01-09 17:47:07.135801','2027-01-09 17:47:07.783988',53);

INSERT INTO `tombstones` (`company_id`, `change_sequence`, `table`, `record_id`, `agent_id`, `is_deletion`) VALUES
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca',28,'assignments','57e0b4b6-69d5-4af5-82b1-da4664aab053','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',1),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca',74,'assignments','8dad8798-c9c9-4b47-b7e6-9b23ff28ad33','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',0),
('8fdd785d-29c4-4e38-aa92-d5f88bd408ca',103,'assignments','5ca54407-51b4-4b38-bcec-065ae2119439','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',0);

INSERT INTO `user_sessions` (`id`, `company_id`, `user_id`, `created_at`, `last_seen_at`, `revoked_at`) VALUES
('20d1066b-d73b-4bfd-b863-167d333c7f4a','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','2027-01-09 17:47:06.062159','2027-01-09 17:47:06.062166',NULL),
('68f00648-0d53-4fcf-a1ad-d58bf9e7aa6f','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','2026-11-25 17:47:02.474543','2026-11-25 17:47:02.474551',NULL),
('aa539b52-6586-4f8a-9aba-9e4ac022a1ff','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','b07c6f33-2537-492f-aacb-7747f9e7f973','2026-11-25 17:47:02.793385','2026-11-25 17:47:02.793395',NULL),
('bc8faa97-f235-4082-bd14-48fce7029204','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:05.653530','2027-01-09 17:47:05.653536',NULL),
('d8544bae-bb31-443f-9922-457354d9e30d','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','54ae4f0d-eadd-497d-b011-ae0064cf55da','2026-11-25 17:47:02.008675','2026-11-25 17:47:02.008680',NULL);

INSERT INTO `assignment_confirmations` (`id`, `company_id`, `assignment_id`, `created_by`, `method`, `result`, `confirmed_at`, `contact_name`, `voided_at`, `received_at`) VALUES
('7d7e3733-baab-4057-ab08-78c6813583cd','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','server','active','2027-01-09 17:47:07.325924','',NULL,'2027-01-09 17:47:07.326059'),
('ba616275-59b1-49e6-9b25-12fc406d5274','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','phone','active','2027-01-09 17:47:09.012000','Nora Example','2027-01-09 17:47:09.518238','2027-01-09 17:47:09.518430');

INSERT INTO `assignment_revisions` (`assignment_id`, `version`, `company_id`, `device_id`, `created_by`, `created_at`, `agent_id`, `status`) VALUES
('1c57b8f2-e737-407c-b7d8-08469cfb6690',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.345883','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('1d542ef8-d912-4d05-bebe-16b10269e4a0',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.332917',NULL,'Open'),
('30d6466a-eb95-4542-bc5b-a054bb6143b4',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.271832','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('30d6466a-eb95-4542-bc5b-a054bb6143b4',2,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','864fb319-ef2c-4c07-9949-ef6758ca7d2b','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','2027-01-09 17:47:07.175447','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Located'),
('30d6466a-eb95-4542-bc5b-a054bb6143b4',3,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','864fb319-ef2c-4c07-9949-ef6758ca7d2b','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','2027-01-09 17:47:07.745144','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Recovered'),
('432bd62e-47ac-4753-bf99-f89477d63d9a',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.276620','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('432bd62e-47ac-4753-bf99-f89477d63d9a',2,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:09.246557','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','OnHold'),
('47728858-d47a-45fa-89f1-d4136cafce8b',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.306205','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('47728858-d47a-45fa-89f1-d4136cafce8b',2,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:09.353428','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('4772c65a-f218-4c70-9e1d-619b3be64fd2',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.339426','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('572a3fb7-4a70-4238-9608-f3a39173afdf',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.362370',NULL,'Open'),
('57e0b4b6-69d5-4af5-82b1-da4664aab053',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.180097','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('57e0b4b6-69d5-4af5-82b1-da4664aab053',2,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.695477','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('5ca54407-51b4-4b38-bcec-065ae2119439',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.352764','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('5ca54407-51b4-4b38-bcec-065ae2119439',2,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:15.390873','b07c6f33-2537-492f-aacb-7747f9e7f973','Open'),
('65a31035-49f3-4172-b5de-7b569697ff67',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.315580','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('65a31035-49f3-4172-b5de-7b569697ff67',2,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.790847','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','OnHold'),
('75b82d2e-ac29-4b44-8f0c-793fd2b05ac7',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.323491','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('8dad8798-c9c9-4b47-b7e6-9b23ff28ad33',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.289891','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('8dad8798-c9c9-4b47-b7e6-9b23ff28ad33',2,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:09.352987','b07c6f33-2537-492f-aacb-7747f9e7f973','Open'),
('c109f077-54e8-4786-b84f-ccaf8a20ed34',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','b0b0a651-b431-4c25-8025-cdcc1f4be05c','54ae4f0d-eadd-497d-b011-ae0064cf55da','2026-11-25 17:47:02.999491','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('c109f077-54e8-4786-b84f-ccaf8a20ed34',2,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','b0b0a651-b431-4c25-8025-cdcc1f4be05c','54ae4f0d-eadd-497d-b011-ae0064cf55da','2026-11-25 17:47:05.198013','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Closed'),
('c2a0c000-4496-4499-8a9c-ae6dc29b25d2',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca','f731b9c4-33e2-4d19-b528-a670dbff594a','54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:06.294354','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Open'),
('df8b83c7-49d4-4f16-b142-e155e7a19bd0',1,'8fdd785d-29c4-4e38-aa92-d5f88bd408ca',NULL,'54ae4f0d-eadd-497d-b011-ae0064cf55da','2027-01-09 17:47:12.009665',NULL,'Open');

INSERT INTO `condition_reports` (`id`, `company_id`, `assignment_id`, `created_by`, `odometer`, `fuel_pct`, `keys_present`, `personal_property`, `property_list`, `notes`, `state`, `submitted_at`, `signature_ids`, `received_at`) VALUES
('0fbcbf6f-4237-4297-9315-49cae043351e','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','1c57b8f2-e737-407c-b7d8-08469cfb6690','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',84210,50,1,0,'','','draft',NULL,'[]','2027-01-09 17:47:07.807476'),
('575f46a5-1c8a-4ba0-91b5-b21fb29c7810','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','47728858-d47a-45fa-89f1-d4136cafce8b','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',84210,50,1,0,'','','draft',NULL,'[]','2027-01-09 17:47:07.799960'),
('c539dafc-e52f-4888-9c91-6211a531ddf7','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',84210,50,1,1,'Child seat\nBlue gym bag, 2 phone chargers','Starts and runs.','submitted','2027-01-09 17:47:07.437000','[\"a67af244-e35c-4e13-aea7-8dbfeff8c20c\"]','2027-01-09 17:47:07.673658'),
('f7258f5a-9b68-4232-a249-79df85347ad1','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',84210,50,1,1,'Child seat\nBlue gym bag, 2 phone chargers','Starts and runs.','submitted','2027-01-09 17:47:09.071000','[\"a4ace0c0-868b-40b2-ba96-ecce3349f125\"]','2027-01-09 17:47:09.718756');

INSERT INTO `hold_alerts` (`id`, `company_id`, `agent_id`, `assignment_id`, `reason`, `case_number`, `asset_summary`, `plate`, `note`, `created_at`, `updated_at`, `acknowledged_at`, `sms_attempted_at`, `sms_sent_at`, `change_sequence`) VALUES
('0c3ebb39-bd7e-4b38-9a5d-31eb08a60f6e','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','5ca54407-51b4-4b38-bcec-065ae2119439','reassigned','FX-113','2019 Toyota Camry','FIC113','','2027-01-09 17:47:15.384345','2027-01-09 17:47:15.385494',NULL,NULL,NULL,102),
('37f845b7-69a0-4d3e-90d2-366c4236c0ab','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','432bd62e-47ac-4753-bf99-f89477d63d9a','on_hold','FX-104','2019 Toyota Camry','FIC104','Bankruptcy filed.','2027-01-09 17:47:09.246307','2027-01-09 17:47:09.256243',NULL,NULL,NULL,70),
('3d022d0f-1ed4-4d72-b266-f9215e5e747e','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','57e0b4b6-69d5-4af5-82b1-da4664aab053','deleted','FX-102','2019 Toyota Camry','FIC102','','2027-01-09 17:47:06.689349','2027-01-09 17:47:07.038370','2027-01-09 17:47:06.997000',NULL,NULL,32),
('4a407e2c-8039-4a5f-b2a6-c87bc0a35f8f','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','65a31035-49f3-4172-b5de-7b569697ff67','on_hold','FX-108','2019 Toyota Camry','FIC108','Promise to pay.','2027-01-09 17:47:06.789349','2027-01-09 17:47:06.807719',NULL,NULL,NULL,29),
('86d3f90f-5350-4de2-99f4-5f5b55319175','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','c109f077-54e8-4786-b84f-ccaf8a20ed34','closed','FX-101','2019 Toyota Camry','FIC101','Account brought current.','2026-11-25 17:47:05.166584','2026-11-25 17:47:05.184832',NULL,NULL,NULL,10),
('ecf2f5cd-0298-44b0-a1f2-34b871a81545','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','8dad8798-c9c9-4b47-b7e6-9b23ff28ad33','reassigned','FX-105','2019 Toyota Camry','FIC105','','2027-01-09 17:47:09.343594','2027-01-09 17:47:09.344440',NULL,NULL,NULL,73);

INSERT INTO `import_preview_rows` (`import_id`, `outcome`, `case_number`, `source_case_number`, `field_values`, `issues`, `sheet_row_number`) VALUES
('29c4a2cf-be81-4522-8fd2-dfecde789e30','imported','FX-115',NULL,'{\"client_name\": \"Placeholder Bank\", \"asset_type\": \"car\", \"year\": \"2020\", \"make\": \"Honda\", \"model\": \"Civic\", \"case_number\": \"FX-115\", \"debtor_name\": \"Ola O\\u2019Fictional\", \"address\": \"1500 Example Street, Mesa, AZ 85204\", \"vin\": \"1ZZFX00A0NF000115\"}','[]',2),
('b165f2f5-263c-42eb-8410-9f9a539e65af','new','FX-116',NULL,'{\"client_name\": \"Placeholder Bank\", \"asset_type\": \"car\", \"year\": \"2021\", \"make\": \"Kia\", \"model\": \"Soul\", \"case_number\": \"FX-116\", \"debtor_name\": \"Pam O\\u2019Fictional\", \"address\": \"1600 Example Street, Mesa, AZ 85204\", \"vin\": \"1ZZFX00A0NF000116\"}','[]',2),
('b165f2f5-263c-42eb-8410-9f9a539e65af','duplicate','FX-115',NULL,'{\"client_name\": \"Placeholder Bank\", \"asset_type\": \"car\", \"year\": \"2020\", \"make\": \"Honda\", \"model\": \"Civic\", \"case_number\": \"FX-115\", \"debtor_name\": \"Ola O\\u2019Fictional\", \"address\": \"1500 Example Street, Mesa, AZ 85204\", \"vin\": \"1ZZFX00A0NF000115\"}','[{\"reason\": \"already_exists\", \"field\": \"case_number\", \"value\": \"FX-115\", \"max_length\": null, \"related_row_number\": null, \"assignment_id\": \"df8b83c7-49d4-4f16-b142-e155e7a19bd0\"}]',3);

INSERT INTO `import_source_rows` (`import_id`, `sheet_index`, `cells`, `is_hidden`, `sheet_row_number`) VALUES
('29c4a2cf-be81-4522-8fd2-dfecde789e30',0,'[\"Ref\", \"Who\", \"Where\", \"Tag\", \"Unit\"]',0,1),
('29c4a2cf-be81-4522-8fd2-dfecde789e30',0,'[\"FX-115\", \"Ola O\\u2019Fictional\", \"1500 Example Street, Mesa, AZ 85204\", \"1ZZFX00A0NF000115\", \"2020 Honda Civic\"]',0,2),
('b165f2f5-263c-42eb-8410-9f9a539e65af',0,'[\"Ref\", \"Who\", \"Where\", \"Tag\", \"Unit\"]',0,1),
('b165f2f5-263c-42eb-8410-9f9a539e65af',0,'[\"FX-116\", \"Pam O\\u2019Fictional\", \"1600 Example Street, Mesa, AZ 85204\", \"1ZZFX00A0NF000116\", \"2021 Kia Soul\"]',0,2),
('b165f2f5-263c-42eb-8410-9f9a539e65af',0,'[\"FX-115\", \"Ola O\\u2019Fictional\", \"1500 Example Street, Mesa, AZ 85204\", \"1ZZFX00A0NF000115\", \"2020 Honda Civic\"]',0,3);

INSERT INTO `police_notifications` (`id`, `company_id`, `assignment_id`, `created_by`, `agency`, `officer`, `reference`, `notified_at`, `received_at`) VALUES
('a4bdfaab-61f6-4acd-a416-a35dad6b201c','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Example City Police','Officer Placeholder','PD-4471','2027-01-09 17:47:07.440000','2027-01-09 17:47:07.789366');

INSERT INTO `run_stops` (`run_list_id`, `assignment_id`, `id`, `company_id`, `position`, `done`) VALUES
('91891cf0-b7e8-4a32-b18a-e5c9f35dffcf','1c57b8f2-e737-407c-b7d8-08469cfb6690','d4c9255d-4a54-4267-a367-2cc522bc90d0','8fdd785d-29c4-4e38-aa92-d5f88bd408ca',1,0),
('b5519c64-c55e-44f4-923d-6cfa167a0d78','30d6466a-eb95-4542-bc5b-a054bb6143b4','e7ca45ee-bbc8-436e-9247-13b949004d3d','8fdd785d-29c4-4e38-aa92-d5f88bd408ca',1,1),
('b5519c64-c55e-44f4-923d-6cfa167a0d78','47728858-d47a-45fa-89f1-d4136cafce8b','989e2506-6017-4d89-8dc0-c6dce63d4403','8fdd785d-29c4-4e38-aa92-d5f88bd408ca',3,0),
('b5519c64-c55e-44f4-923d-6cfa167a0d78','c2a0c000-4496-4499-8a9c-ae6dc29b25d2','67be9889-e063-4b26-a37b-489c3260bf02','8fdd785d-29c4-4e38-aa92-d5f88bd408ca',2,0);

INSERT INTO `status_events` (`id`, `company_id`, `assignment_id`, `from_status`, `to_status`, `at`, `by`, `note`) VALUES
('5f28b7f9-5b6a-473f-b4c5-8f7e046c1dfe','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','Open','OnHold','2027-01-09 17:47:09.246463','54ae4f0d-eadd-497d-b011-ae0064cf55da','Bankruptcy filed.'),
('64dff907-e965-4de6-9edf-0c69bf7c56a9','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','c109f077-54e8-4786-b84f-ccaf8a20ed34','Open','Closed','2026-11-25 17:47:05.176527','54ae4f0d-eadd-497d-b011-ae0064cf55da','Account brought current.'),
('6c2bddde-b38f-4221-afdd-2512981f2450','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','65a31035-49f3-4172-b5de-7b569697ff67','Open','OnHold','2027-01-09 17:47:06.790173','54ae4f0d-eadd-497d-b011-ae0064cf55da','Promise to pay.'),
('941acd0c-8598-4ad8-9c80-aa316cafef88','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','Open','Located','2027-01-09 17:47:07.175286','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',''),
('c7d750e0-8f6d-40da-a73f-c0e8f40b7927','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','Located','Recovered','2027-01-09 17:47:07.711536','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','');

INSERT INTO `timeline_notes` (`id`, `company_id`, `assignment_id`, `kind`, `source_table`, `source_record_id`, `entries`, `at`, `by`, `is_flagged`, `resolved_at`, `resolved_by`) VALUES
('65e029a3-08fd-4f98-9b1c-cc99853a087b','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','8dad8798-c9c9-4b47-b7e6-9b23ff28ad33','former_agent_operation','attempts','c4a654a4-9d1b-4741-b946-b90602382b83','[{\"field\": \"result\", \"value\": \"asset_not_present\", \"previous_value\": null}, {\"field\": \"note\", \"value\": \"Carport is empty.\", \"previous_value\": null}, {\"field\": \"at\", \"value\": \"2027-01-09T17:47:09.073000Z\", \"previous_value\": null}, {\"field\": \"lat\", \"value\": 33.4152, \"previous_value\": null}, {\"field\": \"lng\", \"value\": -111.8315, \"previous_value\": null}, {\"field\": \"location_text\", \"value\": \"Example Street and Sample Avenue\", \"previous_value\": null}]','2027-01-09 17:47:09.791710','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',1,NULL,NULL),
('9b6c3a21-5791-4f71-ab38-82f5ddabb073','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','47728858-d47a-45fa-89f1-d4136cafce8b','deleted_attempt','attempts','1c04db07-79b6-4b62-b314-b8cca66ffcd0','[{\"field\": \"result\", \"value\": \"refused\", \"previous_value\": null}, {\"field\": \"note\", \"value\": \"Entered twice.\", \"previous_value\": null}, {\"field\": \"at\", \"value\": \"2027-01-09T17:47:07.440000Z\", \"previous_value\": null}, {\"field\": \"lat\", \"value\": 33.4152, \"previous_value\": null}, {\"field\": \"lng\", \"value\": -111.8315, \"previous_value\": null}, {\"field\": \"location_text\", \"value\": \"Example Street and Sample Avenue\", \"previous_value\": null}]','2027-01-09 17:47:08.816247','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',0,NULL,NULL),
('a77f78dd-0118-4d33-bc7c-7408d2b5adc1','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','late_tow_event','tow_events','f3a5951e-8642-4455-8a3b-2107c9e9ba66','[{\"field\": \"event_type\", \"value\": \"hooked\", \"previous_value\": null}, {\"field\": \"at\", \"value\": \"2027-01-09T17:47:09.038000Z\", \"previous_value\": null}, {\"field\": \"lat\", \"value\": 33.4152, \"previous_value\": null}, {\"field\": \"lng\", \"value\": -111.8315, \"previous_value\": null}, {\"field\": \"location_text\", \"value\": \"Example Street and Sample Avenue\", \"previous_value\": null}]','2027-01-09 17:47:09.688205','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',1,NULL,NULL),
('c16100b4-baa5-4d12-825a-33589d36102b','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','8dad8798-c9c9-4b47-b7e6-9b23ff28ad33','reassignment','assignments','8dad8798-c9c9-4b47-b7e6-9b23ff28ad33','[{\"field\": \"agent_id\", \"value\": \"b07c6f33-2537-492f-aacb-7747f9e7f973\", \"previous_value\": \"3f523c7c-aac4-4585-ba4d-ed5d541e1d58\"}]','2027-01-09 17:47:09.352857','54ae4f0d-eadd-497d-b011-ae0064cf55da',0,NULL,NULL),
('c1c57da4-190d-4342-9435-18507d907739','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','5ca54407-51b4-4b38-bcec-065ae2119439','reassignment','assignments','5ca54407-51b4-4b38-bcec-065ae2119439','[{\"field\": \"agent_id\", \"value\": \"b07c6f33-2537-492f-aacb-7747f9e7f973\", \"previous_value\": \"3f523c7c-aac4-4585-ba4d-ed5d541e1d58\"}]','2027-01-09 17:47:15.390682','54ae4f0d-eadd-497d-b011-ae0064cf55da',0,NULL,NULL),
('c4349e05-8ef5-41e5-a657-f41a44b5d274','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','47728858-d47a-45fa-89f1-d4136cafce8b','conflict','assignments','47728858-d47a-45fa-89f1-d4136cafce8b','[{\"field\": \"notes\", \"value\": \"Agent: dog in the yard.\", \"previous_value\": null}]','2027-01-09 17:47:09.797369','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',0,NULL,NULL),
('d10d1ce1-8293-4ea7-bde6-c8deef6ca7e5','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','rejected_recovery','recoveries','bce267ab-f151-4290-9d1d-4d89667d48e5','[{\"field\": \"recovered_at\", \"value\": \"2027-01-09T17:47:09.072000Z\", \"previous_value\": null}, {\"field\": \"location_text\", \"value\": \"Example Street and Sample Avenue\", \"previous_value\": null}, {\"field\": \"lat\", \"value\": 33.4152, \"previous_value\": null}, {\"field\": \"lng\", \"value\": -111.8315, \"previous_value\": null}, {\"field\": \"storage_destination\", \"value\": \"South lot\", \"previous_value\": null}, {\"field\": \"tow_reference\", \"value\": \"TOW-17\", \"previous_value\": null}]','2027-01-09 17:47:09.756088','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',1,NULL,NULL),
('fa0dcb85-4489-4d83-8ea4-f76631d158b4','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','47728858-d47a-45fa-89f1-d4136cafce8b','field_edit','assignments','47728858-d47a-45fa-89f1-d4136cafce8b','[{\"field\": \"colour\", \"value\": \"Grey\", \"previous_value\": \"Silver\"}, {\"field\": \"notes\", \"value\": \"Office: works nights.\", \"previous_value\": \"\"}]','2027-01-09 17:47:09.353348','54ae4f0d-eadd-497d-b011-ae0064cf55da',0,NULL,NULL);

INSERT INTO `vin_verifications` (`id`, `company_id`, `assignment_id`, `created_by`, `method`, `observed_vin`, `expected_vin`, `is_match`, `at`, `received_at`) VALUES
('9d85a6ae-0ef4-46e4-ab25-8760f55d5060','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','scanned','1ZZFX00A0NF000104','1ZZFX00A0NF000104',1,'2027-01-09 17:47:09.013000','2027-01-09 17:47:09.648598'),
('a3390a6a-0139-44d3-9d22-b2d72f47ab96','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','scanned','1ZZFX00A0NF000103','1ZZFX00A0NF000103',1,'2027-01-09 17:47:07.412000','2027-01-09 17:47:07.616057');

INSERT INTO `photos` (`id`, `company_id`, `assignment_id`, `created_by`, `report_id`, `caption`, `photo_type`, `capture_source`, `taken_at`, `lat`, `lng`, `upload_state`, `remote_id`, `sha256`, `received_at`) VALUES
('038e2e4d-c08f-48e9-adb0-2e91e797ca61','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',NULL,'','signature','camera','2027-01-09 17:47:07.405000',NULL,NULL,'done','02cf611b-58f2-4cd8-8f12-da8534fe8f4a','9236bc6a8761ef1e972cc30cc596dcc681e863cbbbc01e42820dfe822c8a96fd','2027-01-09 17:47:07.460323'),
('0af177f0-165a-4b07-be75-dfc3b48ea007','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','f7258f5a-9b68-4232-a249-79df85347ad1','Front','asset','camera','2027-01-09 17:47:09.053000',33.4152e0,-111.8315e0,'done','cf558223-66e3-4a71-8853-5441d617d4b6','2e8910a6b2b003538ef78a587cc01a643865db07dc3cf61d44ea1f16c63ee8dc','2027-01-09 17:47:09.699486'),
('14400645-3c90-4889-a639-39b3c566b3dd','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','47728858-d47a-45fa-89f1-d4136cafce8b','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',NULL,'Driveway','asset','camera','2027-01-09 17:47:14.470000',33.4152e0,-111.8315e0,'queued',NULL,NULL,'2027-01-09 17:47:14.498440'),
('2e6571fe-44a5-4963-9d48-ebdf3a31bf1a','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','c539dafc-e52f-4888-9c91-6211a531ddf7','Front','asset','camera','2027-01-09 17:47:07.413000',33.4152e0,-111.8315e0,'done','51a68d05-7297-48c1-9358-dedbb142d5b2','9fc07ad7d2ec0e39d9c10934470b066174287fc071ec5118ebb7471166106782','2027-01-09 17:47:07.633475'),
('375a7964-07e2-4240-9acf-2db36cf00a09','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',NULL,'Right side','asset','camera','2027-01-09 17:47:09.067000',33.4152e0,-111.8315e0,'done','66d31175-4854-4d85-bbf7-b0ae3c3265ff','c70ec8b8f171bc395429538378a47ece8fad539aa72ddbc40c90b1c2d52c683b','2027-01-09 17:47:09.700105'),
('4d5f0cb9-2a8a-4d44-9635-1611698a66e5','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',NULL,'Left side','asset','camera','2027-01-09 17:47:07.414000',33.4152e0,-111.8315e0,'done','59adde30-e921-4c19-a096-c3c11712a783','5ab7f0a499d34c6df87a4334658af9b27369ae8370c233d998fd76912fc1b65e','2027-01-09 17:47:07.634086'),
('66fe7475-31db-4459-9bfe-48240f22f062','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','47728858-d47a-45fa-89f1-d4136cafce8b','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',NULL,'Blurred','asset','camera','2027-01-09 17:47:14.471000',33.4152e0,-111.8315e0,'queued',NULL,NULL,'2027-01-09 17:47:14.668997'),
('6d27bc41-3e93-47c0-b97a-3d2813ccdb08','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','c539dafc-e52f-4888-9c91-6211a531ddf7','','signature','camera','2027-01-09 17:47:07.436000',NULL,NULL,'done','d8481f9c-4685-44e5-9427-9aa916d933c1','25f63ed69b175d8a3ba17c6fdd43bcc602345f2f60600b730b2f5df70a75363e','2027-01-09 17:47:07.634474'),
('76d5e2d4-ac35-4780-9c48-5321593aeab8','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',NULL,'Rear','asset','camera','2027-01-09 17:47:09.054000',33.4152e0,-111.8315e0,'done','cea46d32-7ffb-418f-8548-5296bc3b98e2','c17c67ca6b6485a1012cf67884e15b499ba4e7de2e5436a6b7cc0944ec50eaee','2027-01-09 17:47:09.699834'),
('7cc27530-2ffe-4158-abf4-397b567406ee','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','f7258f5a-9b68-4232-a249-79df85347ad1','','signature','camera','2027-01-09 17:47:09.068000',NULL,NULL,'done','3a6c1362-efd7-4c29-a769-929bfc3867a3','38c10f9842de705204fe0625fe7aed5c17f923411e74a80903c29fda9fbe3b44','2027-01-09 17:47:09.700230'),
('9f1abb2a-91fe-4f92-9147-33c05141057f','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',NULL,'Left side','asset','camera','2027-01-09 17:47:09.062000',33.4152e0,-111.8315e0,'done','cdb1c013-98da-4d8a-9bac-5e6571d2075c','4e55333366ca8d94f2c01119a5b2c2d3c96223740b0567fb2ebc7659ad5e6ec2','2027-01-09 17:47:09.699976'),
('c3c88900-1da1-45e5-ac09-2c6724e6f562','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',NULL,'Right side','asset','camera','2027-01-09 17:47:07.435000',33.4152e0,-111.8315e0,'done','5892c5a5-31e7-4225-b2d3-e82910681f25','483c922d021d9ad9e3a50674b88e6cecff01506757f651bf7c72f0cf0f3a8d30','2027-01-09 17:47:07.634285'),
('ed2d33a5-5b40-4e92-8aa8-5cb8cdfe1457','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',NULL,'Rear','asset','camera','2027-01-09 17:47:07.413000',33.4152e0,-111.8315e0,'done','d12d4ed7-450d-4087-ae65-4837385be4fa','9c97f47b538c2a011e5749394b671398501c4b43178f8fa5f8b014b6c7c1a325','2027-01-09 17:47:07.633849'),
('f8054658-a48d-4b53-8d62-2bc97fbed21d','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','c109f077-54e8-4786-b84f-ccaf8a20ed34','3f523c7c-aac4-4585-ba4d-ed5d541e1d58',NULL,'Empty driveway','asset','camera','2026-11-25 17:47:04.539000',33.4152e0,-111.8315e0,'done','0033b251-f5e0-47b1-b46f-417c9a4f7c47','b62c0bad8fddbc3a794a6fa45c23a35477e417f6410a65f6219d9ffe88ba0fd8','2026-11-25 17:47:04.668123');

INSERT INTO `tow_events` (`id`, `company_id`, `assignment_id`, `created_by`, `event_type`, `at`, `lat`, `lng`, `location_text`, `confirmation_id`, `release_reason`, `received_at`) VALUES
('e271e201-6c01-4add-ac4e-507ee702ef9b','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','hooked','2027-01-09 17:47:07.412000',33.4152e0,-111.8315e0,'Example Street and Sample Avenue','7d7e3733-baab-4057-ab08-78c6813583cd','','2027-01-09 17:47:07.628841'),
('f3a5951e-8642-4455-8a3b-2107c9e9ba66','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','hooked','2027-01-09 17:47:09.038000',33.4152e0,-111.8315e0,'Example Street and Sample Avenue','ba616275-59b1-49e6-9b25-12fc406d5274','','2027-01-09 17:47:09.670967');

INSERT INTO `attempts` (`id`, `company_id`, `assignment_id`, `agent_id`, `result`, `note`, `at`, `lat`, `lng`, `location_text`, `photo_id`, `received_at`) VALUES
('6a86ce88-818f-4bda-8856-e89dbe79f4a7','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','asset_located','Parked behind the house.','2027-01-09 17:47:07.001000',33.4152e0,-111.8315e0,'Example Street and Sample Avenue',NULL,'2027-01-09 17:47:07.170055'),
('c1f4c03f-1086-4123-a4bd-58e17b8572fb','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','47728858-d47a-45fa-89f1-d4136cafce8b','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','other','Logged on the wrong order.','2027-01-09 17:47:07.440000',33.4152e0,-111.8315e0,'Example Street and Sample Avenue',NULL,'2027-01-09 17:47:07.799264'),
('f0a51888-eb22-4656-9022-41f453cf681f','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','c109f077-54e8-4786-b84f-ccaf8a20ed34','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','no_contact','Nobody home.','2026-11-25 17:47:04.542000',33.4152e0,-111.8315e0,'Example Street and Sample Avenue','f8054658-a48d-4b53-8d62-2bc97fbed21d','2026-11-25 17:47:04.851360');

INSERT INTO `damage_items` (`report_id`, `id`, `company_id`, `position`, `area`, `severity`, `note`, `photo_id`) VALUES
('c539dafc-e52f-4888-9c91-6211a531ddf7','52adc9fb-7c17-4f02-8715-fa2142dfae09','8fdd785d-29c4-4e38-aa92-d5f88bd408ca',1,'Front bumper','moderate','Cracked below the plate','2e6571fe-44a5-4963-9d48-ebdf3a31bf1a'),
('f7258f5a-9b68-4232-a249-79df85347ad1','ee68ee5e-b2bf-4c20-b025-be9d3476ead3','8fdd785d-29c4-4e38-aa92-d5f88bd408ca',1,'Front bumper','moderate','Cracked below the plate','0af177f0-165a-4b07-be75-dfc3b48ea007');

INSERT INTO `signatures` (`id`, `company_id`, `assignment_id`, `created_by`, `signer_name`, `signer_role`, `image_photo_id`, `signed_at`, `received_at`) VALUES
('563a2b18-3c3a-44d9-b4e1-d9b2343f9069','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Zoë O’Fictional','debtor','038e2e4d-c08f-48e9-adb0-2e91e797ca61','2027-01-09 17:47:07.411000','2027-01-09 17:47:07.609411'),
('a4ace0c0-868b-40b2-ba96-ecce3349f125','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','432bd62e-47ac-4753-bf99-f89477d63d9a','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Owen Sample','agent','7cc27530-2ffe-4158-abf4-397b567406ee','2027-01-09 17:47:09.070000','2027-01-09 17:47:09.705243'),
('a67af244-e35c-4e13-aea7-8dbfeff8c20c','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','Owen Sample','agent','6d27bc41-3e93-47c0-b97a-3d2813ccdb08','2027-01-09 17:47:07.437000','2027-01-09 17:47:07.642713');

INSERT INTO `recoveries` (`id`, `company_id`, `assignment_id`, `created_by`, `recovered_at`, `location_text`, `lat`, `lng`, `storage_destination`, `tow_reference`, `report_id`, `agent_signature_id`, `received_at`) VALUES
('4076793f-fb56-40dd-a4e5-e3c9d4490b0c','8fdd785d-29c4-4e38-aa92-d5f88bd408ca','30d6466a-eb95-4542-bc5b-a054bb6143b4','3f523c7c-aac4-4585-ba4d-ed5d541e1d58','2027-01-09 17:47:07.438000','Example Street and Sample Avenue',33.4152e0,-111.8315e0,'North lot, 10 Example Road, Mesa, AZ 85201','TOW-17','c539dafc-e52f-4888-9c91-6211a531ddf7','a67af244-e35c-4e13-aea7-8dbfeff8c20c','2027-01-09 17:47:07.711381');
