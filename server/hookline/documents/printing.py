"""Convert HTML to PDF with WeasyPrint, without file or network access by URL."""

from collections.abc import Mapping
from importlib.resources import files
from mimetypes import guess_type

from weasyprint import HTML
from weasyprint.urls import FatalURLFetchingError, URLFetcher, URLFetcherResponse

ASSET_FILES = (
    *(files("hookline.documents") / "assets").iterdir(),
    files("fontpkg_dm_mono") / "files" / "DMMono-Medium.ttf",
)


class DocumentURLFetcher(URLFetcher):
    """Serves `contents_by_url` and rejects every other URL."""

    def __init__(self, contents_by_url: Mapping[str, bytes]) -> None:
        super().__init__(fail_on_errors=True)
        self._contents_by_url = contents_by_url

    def fetch(self, url: str, headers: object = None) -> URLFetcherResponse:
        media_type = guess_type(url)[0] or "application/octet-stream"
        content = self._contents_by_url[url]
        return URLFetcherResponse(url, content, {"Content-Type": media_type})


def print_pdf(html: str, images_by_url: Mapping[str, bytes]) -> bytes:
    """`html` can load `images_by_url`, and each of ASSET_FILES as `asset:NAME`."""
    assets_by_url = {f"asset:{file.name}": file.read_bytes() for file in ASSET_FILES}
    url_fetcher = DocumentURLFetcher({**assets_by_url, **images_by_url})
    try:
        pdf: bytes = HTML(string=html, url_fetcher=url_fetcher).write_pdf()
    except FatalURLFetchingError as error:
        # It is a BaseException, which Flask's error handlers do not catch.
        raise ValueError(f"html has a URL outside the document: {error}") from error
    return pdf
