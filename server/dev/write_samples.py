"""Writes the sample reports in the repository's dev/samples directory: `python -m dev.write_samples`."""

from dev.paths import SAMPLES_DIRECTORY
from dev.sample_photo import encode_image, photograph_page, render_first_page
from dev.sample_report import CHECKUP, MISPRINT, build_report_pdf


def main() -> None:
    report = build_report_pdf([CHECKUP])
    (SAMPLES_DIRECTORY / "report.pdf").write_bytes(report)
    (SAMPLES_DIRECTORY / "report-photo.jpg").write_bytes(encode_image(photograph_page(render_first_page(report))))
    (SAMPLES_DIRECTORY / "report-misprint.pdf").write_bytes(build_report_pdf([MISPRINT], collection_date="21 Dec 2026"))


if __name__ == "__main__":
    main()
