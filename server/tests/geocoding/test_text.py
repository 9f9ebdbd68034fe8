import pytest

from netgallon.geocoding.text import capitalize_name


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("HOWARD ST", "Howard St"),
        ("NE 3RD AVE", "NE 3rd Ave"),
        ("US ROUTE 7A", "US Route 7A"),
        ("O'BRIEN'S WAY", "O'Brien's Way"),
        ("McKinley Road", "McKinley Road"),
    ],
)
def test_name_is_shown_in_title_case(name, expected_name):
    assert capitalize_name(name) == expected_name
