"""A US Letter PDF with a page footer, text and shapes."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from fpdf import FPDF, Align, XPos, YPos

from hookline.documents.layout import theme
from hookline.documents.layout.fonts import FontSelector
from hookline.documents.layout.theme import TextStyle

# fpdf2 replaces its alias in all text. Users' text cannot contain this private-use
# character once its font is selected, whereas it can contain the default, "{nb}".
PAGE_COUNT_ALIAS = "\ue000"
PAGE_NUMBER_WIDTH = 70
FOOTER_Y = theme.PAGE_HEIGHT - 36


class Box(NamedTuple):
    x: float
    y: float
    width: float
    height: float


class Paragraph(NamedTuple):
    text: str
    style: TextStyle


class Document(FPDF):
    """Blocks draw from `y` downward, and leave `y` at their bottom edge."""

    def __init__(self, title: str, user_text: str, subset_directory: Path) -> None:
        super().__init__(unit="pt", format=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT))
        self._footer_title = " ".join(title.split())
        self._font_selector = FontSelector(self, user_text, subset_directory)
        self.c_margin = 0
        self.alias_nb_pages(PAGE_COUNT_ALIAS)
        self.set_title(self._footer_title)
        self.set_creator("Hookline")
        self.set_lang("en-US")
        self.set_margin(theme.MARGIN)
        self.set_auto_page_break(True, theme.BOTTOM_MARGIN)
        self.add_page()

    def footer(self) -> None:
        self.draw_rule(FOOTER_Y - 6)
        title = Paragraph(self._footer_title, theme.CAPTION)
        title_width = theme.CONTENT_WIDTH - PAGE_NUMBER_WIDTH
        self.draw_text([title], theme.MARGIN, FOOTER_Y, title_width)
        text = self._apply_style(f"Page {self.page_no()} of", theme.CAPTION)
        self.set_xy(theme.MARGIN + title_width, FOOTER_Y)
        self.cell(
            PAGE_NUMBER_WIDTH,
            theme.CAPTION.line_height,
            f"{text} {PAGE_COUNT_ALIAS}",
            align=Align.R,
        )

    def reserve_height(self, height: float) -> float:
        """Start a new page unless `height` fits on this one, and return `y`."""
        if self.will_page_break(height):
            self.add_page()
        return self.y

    def draw_text(
        self,
        paragraphs: Sequence[Paragraph],
        x: float,
        y: float,
        width: float,
        align: Align = Align.L,
    ) -> None:
        """Stack the non-empty paragraphs. They wrap, and continue on later pages."""
        self.set_xy(x, y)
        for text, style in paragraphs:
            if text:
                self.multi_cell(
                    width,
                    style.line_height,
                    self._apply_style(text, style),
                    align=align,
                    new_x=XPos.LEFT,
                    new_y=YPos.NEXT,
                )

    def draw_centered_text(self, paragraph: Paragraph, box: Box) -> None:
        y = box.y + (box.height - paragraph.style.line_height) / 2
        self.draw_text([paragraph], box.x, y, box.width, Align.C)

    def measure_height(self, paragraphs: Sequence[Paragraph], width: float) -> float:
        height = 0.0
        for text, style in paragraphs:
            if text:
                lines = self.multi_cell(
                    width,
                    text=self._apply_style(text, style),
                    dry_run=True,
                    output="LINES",
                )
                assert isinstance(lines, list)
                height += len(lines) * style.line_height
        return height

    def measure_width(self, paragraph: Paragraph) -> float:
        return self.get_string_width(self._apply_style(*paragraph))

    def draw_box(self, box: Box, colour: str, radius: float = 8) -> None:
        self.set_fill_color(colour)
        self.rect(*box, style="F", round_corners=True, corner_radius=radius)

    def draw_circle(self, x: float, y: float, radius: float, colour: str) -> None:
        self.set_fill_color(colour)
        self.circle(x, y, radius, style="F")

    def draw_rule(
        self, y: float, x: float = theme.MARGIN, width: float = theme.CONTENT_WIDTH
    ) -> None:
        self.set_draw_color(theme.BORDER)
        self.set_line_width(0.5)
        self.line(x, y, x + width, y)

    def _apply_style(self, text: str, style: TextStyle) -> str:
        self.set_text_color(style.colour)
        self.set_char_spacing(style.letter_spacing)
        return self._font_selector.select_font(text, style)


@contextmanager
def open_document(title: str, user_text: str) -> Iterator[Document]:
    """Call `output` inside the block: fpdf2 reads the font subsets until then."""
    with TemporaryDirectory(prefix="hookline-fonts-") as subset_directory:
        yield Document(title, user_text, Path(subset_directory))
