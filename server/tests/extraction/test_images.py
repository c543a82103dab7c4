from PIL import ExifTags, Image

from dev.sample_photo import encode_image
from labkin.extraction.images import decode_photo, encode_preview


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_decode_photo_applies_the_exif_orientation():
    content = encode_image(Image.new("RGB", (40, 20)), exif=build_exif(ExifTags.Base.Orientation, 6))

    assert decode_photo(content).size == (20, 40)


def test_decode_photo_shows_transparent_pixels_as_white():
    content = encode_image(Image.new("RGBA", (4, 4), (0, 0, 0, 0)), "PNG")

    assert decode_photo(content).getpixel((0, 0)) == (255, 255, 255)


def test_decode_photo_scales_16_bit_levels():
    content = encode_image(Image.new("I;16", (4, 4), 0x4000), "PNG")

    assert decode_photo(content).getpixel((0, 0)) == (64, 64, 64)


def test_decode_photo_keeps_the_resolution_of_a_scrolling_screenshot():
    content = encode_image(Image.new("L", (1080, 9000)), "PNG")

    assert decode_photo(content).size == (1080, 9000)


def test_encode_preview_omits_exif_data():
    content = encode_image(Image.new("RGB", (40, 20)), exif=build_exif(ExifTags.Base.Artist, "Robin"))

    assert b"Robin" not in encode_preview(decode_photo(content))
