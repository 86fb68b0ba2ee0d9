"""Enqueue the evidence that an agent records on one assignment."""

from dev.server.seed.data_files import TEXTS, SeedAssignment
from dev.server.seed.device import SeedDevice
from dev.server.seed.pictures import exterior, interior
from dev.server.seed.pictures.signature import draw_signature
from hookline.database import db
from hookline.models.accounts import Company
from hookline.models.columns import generate_id
from hookline.models.evidence import SignerRole
from hookline.towing.confirmations import confirm_assignment


class EvidenceRecorder:
    def __init__(self, assignment: SeedAssignment, device: SeedDevice) -> None:
        self.device = device
        self.run_list_id: str | None = None
        self._assignment = assignment
        self._fields = assignment.fields
        self._random = assignment.random
        self._clock = device.clock
        self._position = {"lat": self._fields.lat, "lng": self._fields.lng}
        self._odometer = self._random.randint(38_000, 126_000)
        self._photo_ids_by_caption: dict[str, str] = {}
        self._report_id: str | None = None

    def log_attempt(self, result: str) -> None:
        photo_id = None
        if result == "asset_located" and self._assignment.body_style:
            jpeg = exterior.draw_side_view(self._get_vehicle(), "left")
            photo_id = self._add_photo("As found", jpeg)
        self._add_record(
            "attempts",
            run_list_id=self.run_list_id,
            result=result,
            note=self._random.choice(TEXTS["attempt_notes"][result]),
            at=self._clock.time,
            photo_id=photo_id,
            **self._position,
        )

    def report_incident(self, incident_type: str) -> None:
        self._add_record(
            "incidents",
            incident_type=incident_type,
            description=TEXTS["incident_descriptions"][incident_type],
            address_id=self._assignment.id,
            was_on_hook=False,
            at=self._clock.advance_minutes(4),
            **self._position,
        )

    def request_tow(self) -> None:
        requested_at = self._clock.advance_minutes(2)
        self._add_record(
            "tow_requests", note=TEXTS["tow_request_note"], at=requested_at
        )

    def confirm_and_tow(self) -> None:
        confirmation_id = generate_id()
        self._clock.advance_minutes(1)
        with self._clock.patch_system_time():
            confirm_assignment(self.device.user, self._assignment.id, confirmation_id)
        self._add_record(
            "vin_verifications",
            method="scanned",
            observed_vin=self._fields.vin,
            expected_vin=self._fields.vin,
            at=self._clock.advance_minutes(1),
        )
        self.add_tow_event("hooked", confirmation_id=confirmation_id)

    def add_tow_event(self, event_type: str, **fields: str) -> None:
        self._add_record(
            "tow_events",
            run_list_id=self.run_list_id,
            event_type=event_type,
            at=self._clock.advance_minutes(3),
            clock_offset_ms=0,
            location_text=self._fields.address,
            **self._position,
            **fields,
        )

    def take_photos(self, *, is_locked: bool) -> None:
        vehicle, fields = self._get_vehicle(), self._fields
        description = f"{fields.year} {fields.make} {fields.model}"
        jpegs_by_caption = {
            "Front": exterior.draw_front_view(vehicle),
            "Rear": exterior.draw_rear_view(vehicle, fields.plate or ""),
            "Left side": exterior.draw_side_view(vehicle, "left"),
            "Right side": exterior.draw_side_view(vehicle, "right"),
        }
        if not is_locked:
            jpegs_by_caption |= {
                "Odometer": interior.draw_odometer(self._odometer),
                "VIN": interior.draw_vin_label(vehicle, fields.vin or "", description),
                "Interior": interior.draw_cabin(vehicle),
            }
        for caption, jpeg in jpegs_by_caption.items():
            self._photo_ids_by_caption[caption] = self._add_photo(caption, jpeg)

    def save_draft_report(self) -> None:
        self._add_record("condition_reports", odometer=self._odometer, fuel_pct=50)

    def submit_report(self, *, is_locked: bool) -> None:
        random = self._random
        damage_items = [
            item
            | {
                "id": generate_id(),
                "photo_id": self._photo_ids_by_caption[item["caption"]],
            }
            for item in random.sample(TEXTS["damage_items"], random.randint(1, 3))
        ]
        signature_ids = []
        if not is_locked:
            attendant_name = random.choice(TEXTS["lot_attendants"])
            signature_ids.append(self._add_signature(attendant_name, "storage_lot"))
        self._report_id = self._add_record(
            "condition_reports",
            odometer=None if is_locked else self._odometer,
            fuel_pct=None if is_locked else random.choice((25, 50, 75)),
            keys_present=not is_locked,
            personal_property=not is_locked,
            property_list="" if is_locked else random.choice(TEXTS["property_lists"]),
            notes=random.choice(TEXTS["report_notes"]),
            damage_items=damage_items,
            signature_ids=signature_ids,
            state="submitted",
            submitted_at=self._clock.advance_minutes(3),
        )

    def mark_recovered(self) -> None:
        agent = self.device.user
        storage_lots = db.session.get_one(Company, agent.company_id).storage_lots
        self._add_record(
            "recoveries",
            run_list_id=self.run_list_id,
            agent_signature_id=self._add_signature(agent.display_name, "agent"),
            recovered_at=self._clock.advance_minutes(1),
            location_text=self._fields.address,
            storage_destination=self._random.choice(storage_lots),
            tow_reference=TEXTS["agents"][agent.username]["tow_reference"],
            report_id=self._report_id,
            **self._position,
        )

    def notify_police(self) -> None:
        _, city, _ = self._fields.address.split(", ")
        self._add_record(
            "police_notifications",
            agency=f"{city} Police Department",
            officer=self._random.choice(TEXTS["officers"]),
            reference=f"RP-{self._random.randint(100_000, 999_999)}",
            notified_at=self._clock.advance_minutes(7),
        )

    def _add_signature(self, signer_name: str, signer_role: SignerRole) -> str:
        return self._add_record(
            "signatures",
            signer_name=signer_name,
            signer_role=signer_role,
            image_photo_id=self._add_photo(
                "", draw_signature(signer_name), "signature"
            ),
            signed_at=self._clock.time,
        )

    def _add_photo(
        self, caption: str, content: bytes, photo_type: str = "asset"
    ) -> str:
        photo_id = self._add_record(
            "photos",
            caption=caption,
            photo_type=photo_type,
            taken_at=self._clock.advance_minutes(0.7),
            **self._position,
        )
        self.device.enqueue_upload(photo_id, content)
        return photo_id

    def _add_record(self, table: str, **fields: object) -> str:
        payload = {"assignment_id": self._assignment.id, **fields}
        return self.device.enqueue_create(table, payload)

    def _get_vehicle(self) -> exterior.Vehicle:
        body_style, fields = self._assignment.body_style, self._fields
        if not (body_style and fields.colour):
            raise ValueError(f"{fields.case_number} needs body_style and colour")
        return exterior.Vehicle(body_style, fields.colour)
