"""The sample scan and the sample photo."""

from PIL import Image, ImageDraw, ImageFilter, ImageOps

from dev.samples.images import encode_image, load_font
from dev.samples.pdfs import build_image_pdf

INK_COLOR = "#26262b"
RECEIPT_PRICES_CENTS = {
    "Kopierpapier A4": 2450,
    "Skizzenblock": 1290,
    "Filzstifte": 1860,
    "Haftnotizen": 720,
    "Ordner breit": 1580,
}
WHITEBOARD_COLUMNS = [
    ("January", "#ffe27a", ["Logo drafts", "Collect receipts"]),
    ("February", "#ffc2cf", ["Visual system", "Annual accounts", "Photo studio"]),
    ("March", "#bfe8cf", ["Packaging tests", "New website"]),
]


def build_receipt_scan() -> bytes:
    image = Image.new("RGB", (900, 1300), "#f7f5ef")
    draw = ImageDraw.Draw(image)
    font, bold_font = load_font(34), load_font(44, bold=True)
    draw.text((450, 140), "Papeterie Federkiel", INK_COLOR, bold_font, "mm")
    draw.text((450, 215), "Werkhofgasse 3, 1070 Wien", INK_COLOR, font, "mm")
    draw.text((450, 320), "Kassenbeleg 4827 vom 17.12.2026", INK_COLOR, font, "mm")
    prices_cents = RECEIPT_PRICES_CENTS | {"Summe EUR": sum(RECEIPT_PRICES_CENTS.values())}
    for index, (label, price_cents) in enumerate(prices_cents.items()):
        is_total = index == len(RECEIPT_PRICES_CENTS)
        y, row_font = (880, bold_font) if is_total else (460 + 72 * index, font)
        draw.text((110, y), label, INK_COLOR, row_font, "lm")
        draw.text((790, y), f"{price_cents / 100:.2f}".replace(".", ","), INK_COLOR, row_font, "rm")
    for y in (390, 815):
        draw.line((110, y, 790, y), INK_COLOR, 2)
    draw.text((450, 1030), "Bezahlt mit Bankomatkarte", INK_COLOR, font, "mm")
    draw.text((450, 1140), "Danke für Ihren Einkauf!", INK_COLOR, font, "mm")
    skewed = image.rotate(0.8, Image.Resampling.BICUBIC, fillcolor="#e4e1d8")
    return build_image_pdf([skewed.filter(ImageFilter.GaussianBlur(0.6))])


def build_whiteboard_photo() -> bytes:
    image = ImageOps.colorize(Image.linear_gradient("L").resize((1600, 1200)), "#ddd6ca", "#c4baa9")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((70, 80, 1530, 1120), 24, "#fbfcfd", "#c3c8cf", 14)
    draw.text((800, 200), "Plan for the first quarter", "#1f3a5f", load_font(64, bold=True), "mm")
    for column_index, (month, color, notes) in enumerate(WHITEBOARD_COLUMNS):
        x = 350 + 450 * column_index
        draw.text((x, 350), month, INK_COLOR, load_font(46, bold=True), "mm")
        for note_index, note in enumerate(notes):
            y = 510 + 210 * note_index
            draw.rectangle((x - 184, y - 77, x + 196, y + 93), "#e6e8eb")
            draw.rectangle((x - 190, y - 85, x + 190, y + 85), color)
            draw.text((x, y), note, INK_COLOR, load_font(38), "mm")
    return encode_image(image, "HEIF", enc_params={"preset": "ultrafast"})
