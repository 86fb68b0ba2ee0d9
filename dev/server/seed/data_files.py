"""Read the fictional data in `data/`."""

import csv
import tomllib
from dataclasses import dataclass
from pathlib import Path
from random import Random

from pydantic import TypeAdapter

from dev.server.seed.pictures.exterior import BodyStyle
from hookline.assignments.schemas import AssignmentPayload
from hookline.models.columns import generate_id

DATA_DIRECTORY = Path(__file__).parent / "data"

PROFILES = tomllib.loads((DATA_DIRECTORY / "companies.toml").read_text("utf-8"))
TEXTS = tomllib.loads((DATA_DIRECTORY / "texts.toml").read_text("utf-8"))


@dataclass
class SeedAssignment:
    id: str
    fields: AssignmentPayload
    # None for an asset that the seed cannot draw.
    body_style: BodyStyle | None
    agent_username: str
    age_days: int
    run_lists: list[str]
    history: list[str]
    random: Random


def load_assignments() -> list[SeedAssignment]:
    with (DATA_DIRECTORY / "assignments.csv").open(encoding="utf-8") as file:
        return [parse_assignment(row) for row in csv.DictReader(file)]


def parse_assignment(row: dict[str, str]) -> SeedAssignment:
    values = {column: value for column, value in row.items() if value}
    return SeedAssignment(
        id=generate_id(),
        fields=AssignmentPayload.model_validate(values),
        body_style=TypeAdapter(BodyStyle | None).validate_python(
            values.get("body_style")
        ),
        agent_username=row["agent_username"],
        age_days=int(row["age_days"]),
        run_lists=row["run_lists"].split(),
        history=row["history"].split(),
        random=Random(row["case_number"]),
    )
