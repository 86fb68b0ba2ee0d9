"""A client's order to repossess, as a scanned page."""

from dev.server.seed.pictures.canvas import Canvas, create_gradient
from hookline.assignments.schemas import AssignmentPayload

PAGE_HEIGHT = 518
TEXT_COLOUR = "#1B1C23"
LABEL_COLOUR = "#6C717D"


def draw_client_order(fields: AssignmentPayload) -> bytes:
    canvas = Canvas(create_gradient("#FFFFFF", "#F3F2EE", PAGE_HEIGHT))
    canvas.draw_text((36, 48), fields.client_name, 14, TEXT_COLOUR, "lm")
    canvas.draw_text((36, 70), "ORDER TO REPOSSESS", 10, LABEL_COLOUR, "lm")
    canvas.draw_line([(36, 88), (364, 88)], TEXT_COLOUR)
    values_by_label = {
        "ACCOUNT": fields.case_number,
        "BORROWER": fields.debtor_name,
        "ADDRESS": fields.address,
        "COLLATERAL": f"{fields.year} {fields.make} {fields.model}",
        "VIN": fields.vin or "",
    }
    for index, (label, value) in enumerate(values_by_label.items()):
        canvas.draw_text((36, 116 + index * 44), label, 7, LABEL_COLOUR, "lm")
        canvas.draw_text((36, 131 + index * 44), value, 10, TEXT_COLOUR, "lm")
    canvas.draw_text((200, 486), "This document is fictional.", 8, LABEL_COLOUR)
    return canvas.encode_jpeg()
