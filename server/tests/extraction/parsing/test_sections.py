import pytest

from labkin.extraction.parsing.pipeline import parse_report
from tests.extraction.parsing.layouts import build_page, parse_markers


def read_specimens(text):
    return [marker.specimen for marker in parse_markers(text)]


def test_tags_glucose_under_urinalysis_as_urine():
    markers = parse_markers("""
        Glucose     5.1    mmol/L
        Urinalysis
        Glucose     2+
    """)

    assert [(marker.value, marker.text_value, marker.section, marker.specimen) for marker in markers] == [
        (5.1, None, None, None),
        (None, "2+", "Urinalysis", "urine"),
    ]


def test_keeps_specimen_under_subheading():
    assert read_specimens("""
        URINE ROUTINE
        Physical examination
        Colour             Yellow
        Microscopy
        Red blood cells    0-2    /HPF
    """) == ["urine", "urine"]


@pytest.mark.parametrize(("heading", "expected_specimen"), [("LIPID PROFILE", "blood"), ("OTHER TESTS", None)])
def test_ends_urine_section_at_next_heading(heading, expected_specimen):
    assert read_specimens(f"""
        URINALYSIS
        Protein        Negative
        {heading}
        Cholesterol    4.8    mmol/L   <5.2
    """) == ["urine", expected_specimen]


def test_reads_specimen_caption():
    assert read_specimens("""
        Specimen: Urine
        BIOCHEMISTRY
        Creatinine    8.8    mmol/L   3.5-25.0
    """) == ["urine"]


def test_assigns_no_specimen_when_caption_lists_several():
    assert read_specimens("Specimen: Serum, Urine\nGlucose    5.1    mmol/L   3.9-6.1") == [None]


def test_reads_specimen_column():
    assert read_specimens("""
        Test          Specimen   Result   Unit
        Creatinine    Serum      84       umol/L
        Creatinine    Urine      8.8      mmol/L
    """) == ["blood", "urine"]


def test_specimen_in_name_overrides_section():
    assert read_specimens("URINE CHEMISTRY\nSerum creatinine    84    umol/L   60-110") == ["blood"]


def test_continues_section_past_letterhead_and_unreadable_page():
    pages = [
        build_page("URINALYSIS\nTest       Result     Reference\nProtein    Negative   Negative"),
        build_page(""),
        build_page("Northfield Diagnostics\nTest       Result     Reference\nGlucose    Negative   Negative"),
    ]

    assert [(marker.page_index, marker.specimen) for marker in parse_report(pages).markers] == [
        (0, "urine"),
        (2, "urine"),
    ]


def test_bounding_box_covers_the_row_in_page_fractions():
    box = parse_markers("CHEMISTRY\nSodium  139  mmol/L  135-145")[0].bounding_box

    assert (box.x, box.y, box.width, box.height) == pytest.approx((0, 14 / 840, 140 / 600, 10 / 840))


def test_unknown_method_line_does_not_end_section():
    assert read_specimens("""
        URINALYSIS
        Protein            Negative
        Tetrabromophenol

        Glucose            2+
    """) == ["urine", "urine"]
