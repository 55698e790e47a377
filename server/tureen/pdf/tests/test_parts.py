from tureen.pdf.parts import MAX_PART_LENGTH, SPLIT_POINT, split_html


def test_short_document_is_one_part():
    assert split_html(SPLIT_POINT.join(["<body>", "a", "b", "</body>"])) == ["<body>ab"]


def test_each_part_takes_as_many_sections_as_fit():
    first, second, third = (letter * (MAX_PART_LENGTH // 2) for letter in "abc")
    html = SPLIT_POINT.join(["<body>", first, second, third, "</body>"])
    assert split_html(html) == [f"<body>{first}{second}", f"<body>{third}"]


def test_section_over_the_limit_is_not_followed_by_a_blank_part():
    section = "a" * (MAX_PART_LENGTH + 1)
    assert split_html(SPLIT_POINT.join(["<body>", section, "\n</body></html>"])) == [f"<body>{section}"]
