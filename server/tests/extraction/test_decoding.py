import pytest

from labkin.extraction.ocr.decoding import BLANK, decode_frames
from labkin.extraction.ocr.recognition import reconcile_readings

GAP = {BLANK: 1.0}


def decode_text(frames):
    return "".join(character.text for character in decode_frames(frames))


def build_reading(text, confidence):
    return decode_frames([frame for character in text for frame in ({character: confidence}, GAP)])


def test_a_repeated_class_is_one_character_unless_a_blank_separates_it():
    assert decode_text([{"1": 1.0}, {"1": 1.0}, GAP, {"1": 1.0}]) == "11"


def test_a_faint_decimal_point_between_digits_is_kept():
    assert decode_text([{"4": 1.0}, {BLANK: 0.7, ".": 0.3}, {"2": 1.0}]) == "4.2"


def test_a_faint_point_before_a_number_is_dropped():
    assert decode_text([{BLANK: 0.7, ".": 0.3}, {"4": 1.0}, {"2": 1.0}]) == "42"


def test_a_trace_of_a_decimal_point_lowers_the_confidence():
    characters = decode_frames([{"4": 1.0}, {BLANK: 0.85, ".": 0.15}, {"2": 1.0}])

    assert characters[1].confidence < 0.5


def test_ambiguity_between_point_and_comma_does_not_lower_the_confidence():
    characters = decode_frames([{"4": 1.0}, {".": 0.55, ",": 0.45}, {"2": 1.0}])

    assert characters[1].confidence == pytest.approx(1)


def test_the_reading_that_omits_a_character_is_discarded():
    characters = reconcile_readings(build_reading("24.", 0.99), build_reading("24.3", 0.9))

    assert "".join(character.text for character in characters) == "24.3"


def test_two_readings_that_disagree_have_low_confidence():
    characters = reconcile_readings(build_reading("96", 0.9), build_reading("98", 0.95))

    assert characters[1].confidence < 0.6
