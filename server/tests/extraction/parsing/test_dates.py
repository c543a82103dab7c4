import pytest

from labkin.extraction.parsing.pipeline import parse_report
from tests.extraction.parsing.layouts import build_page


def read_dates(text):
    return [date.isoformat() for date in parse_report([build_page(text)]).report_date_candidates]


def test_settles_order_from_another_date():
    assert read_dates("Born 01/02/1950\nCollected 03/04/2026\nPrinted 15/04/2026") == ["2026-04-03"]


def test_settles_month_first_order_from_another_date():
    assert read_dates("DOB: 01/22/1950   Collected: 03/04/2026") == ["2026-03-04"]


def test_offers_both_orders_when_nothing_settles_them():
    assert read_dates("Born 01/02/1950\nCollected 03/04/2026") == ["2026-04-03", "2026-03-04"]


@pytest.mark.parametrize(
    "text",
    [
        "Collected: 2026-04-03",
        "Collected on 03-Apr-26 08:15",
        "Collected: 03/Apr/2026 08:15AM",
        "Date drawn: April 3, 2026",
        "Sample date 3rd April 2026",
        "Entnahme: 03.04.26",
        "Odběr: 3. 4. 2026",
        "Prélevé le 3 avril 2026",
        "Fecha de toma: 3 de abril de 2026",
        "Дата взятия образца: 03.04.2026",
        "采样时间：2026年4月3日",
        "采样时间:2026-04-0308:15",
    ],
)
def test_reads_date_spelling(text):
    assert read_dates(text) == ["2026-04-03"]


def test_prefers_collection_date_to_report_date():
    assert read_dates("Reported: 2026-04-05 Received: 2026-04-04 Collected: 2026-04-03") == ["2026-04-03"]


def test_reads_label_above_date():
    assert read_dates("Date of birth    Reported      Collected\n1950-02-01       2026-04-05    2026-04-03") == [
        "2026-04-03"
    ]


@pytest.mark.parametrize("text", ["Date of birth: 1950-02-01", "Collected: 31/02/2026", "Previous result 2025-02-10"])
def test_offers_no_unrelated_or_invalid_date(text):
    assert read_dates(text) == []


def test_takes_latest_date_of_cumulative_report():
    assert read_dates("""
        Collected     14/01/2025   20/06/2026   Units    Range
        Creatinine    71           84           umol/L   60-110
    """) == ["2026-06-20"]


def test_skips_date_of_another_calendar():
    assert read_dates("Date: 2082/11/20 BS (2026/03/04 AD)") == ["2026-03-04"]
