import io

import fontpkg_figtree

from tureen.core.files import encode_data_uri

FONT_PATH = fontpkg_figtree.ROOT / "files" / "Figtree[wght].ttf"


def build_font_faces() -> str:
    """Return the `@font-face` rules. Figtree Digits emphasizes the numbers of a text without an element for each."""
    uris = {weight: build_font_uri(weight) for weight in (400, 600, 700)}
    faces = [f'font-family: Figtree; font-weight: {weight}; src: url("{uri}")' for weight, uri in uris.items()]
    faces.append(f'font-family: "Figtree Digits"; unicode-range: U+30-39; src: url("{uris[700]}")')
    return "".join(f"@font-face {{ {face} }}" for face in faces)


def build_font_uri(weight: int) -> str:
    """Return one weight of the variable font as a data URI. WeasyPrint would instantiate it again for every PDF."""
    from fontTools.ttLib import TTFont
    from fontTools.varLib.instancer import instantiateVariableFont

    output = io.BytesIO()
    instantiateVariableFont(TTFont(FONT_PATH), {"wght": weight}, inplace=True, updateFontNames=True).save(output)
    return encode_data_uri(output.getvalue(), "font/ttf")
