import base64
import io

import openpyxl
import pypdfium2
from PIL import Image, ImageDraw


def build_blank_pdf():
    output = io.BytesIO()
    with pypdfium2.PdfDocument.new() as pdf:
        pdf.new_page(10, 10)
        pdf.save(output)
    return output.getvalue()


def build_drawing(*, is_blank=False):
    """Return a data URI like that of a canvas: dark strokes on a transparent background."""
    image = Image.new("RGBA", (300, 100))
    if not is_blank:
        ImageDraw.Draw(image).line([(20, 80), (90, 20), (280, 70)], fill="black", width=4)
    output = io.BytesIO()
    image.save(output, "PNG")
    return f"data:image/png;base64,{base64.b64encode(output.getvalue()).decode()}"


def build_workbook(*sheets):
    workbook, output = openpyxl.Workbook(), io.BytesIO()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    workbook.save(output)
    return output.getvalue()
