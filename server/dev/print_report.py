"""Writes a sample report to standard output as a PDF, for the app's end-to-end tests."""

import argparse
import sys

from reportlab.lib.pdfencrypt import StandardEncryption

from dev.sample_report import Row, build_report_pdf


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("rows", nargs="+", help="name|result|flag|unit|reference")
    parser.add_argument("--date", required=True, help="the collection date as printed")
    parser.add_argument("--page-count", type=int, default=1)
    parser.add_argument("--password", help="encrypts the file; with an empty password it still opens")
    arguments = parser.parse_args()

    page = {"Results": [Row(*row.split("|")) for row in arguments.rows]}
    encryption = None if arguments.password is None else StandardEncryption(arguments.password, ownerPassword="owner")
    sys.stdout.buffer.write(build_report_pdf([page] * arguments.page_count, arguments.date, encryption))


if __name__ == "__main__":
    main()
