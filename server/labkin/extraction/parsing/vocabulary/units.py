"""The grammar of units: an optional power of ten, a numerator and up to three denominators."""

from labkin.extraction.parsing.text import LETTER, build_alternation

# OCR and some PDF fonts confuse "l", "I" and "1", so the grammar accepts each of them for the others.
_AMOUNT = (
    r"(?:u ?|[mnpf]|mc|micro ?|milli)?(?:mo[li1]|gms?|gr|g|eq|val|kat|osmol|osm)"
    r"|(?:u ?|[mnk]|mc|micro ?)?(?:[il1]\.?u|u\.?i|ie|u)"
)
MULTIPLIER = build_alternation("""
    thousand, thousands, thous, thou, th, tsd, k, million, millions, mill, mil, mio, milion*, milyon, millon*, milhões,
    mila, mii, miles, bin, ribu, juta, tys, mln, lakh, lakhs, lac, lacs, giga, gpt, tpt, tera, m, тыс, млн, 万
""")
_COUNT = build_alternation("""
    cells, cell, cel, sel, células, zellen, copies, unit, units, au, eu, ru, gpl, mpl, cfu, ufc, ery, leu, rbc, wbc,
    beats, breaths, г, мг, мкг, нг, пг, моль, ммоль, мкмоль, нмоль, пмоль, ед, мед, од, мо, ммо, мкмо, мкед, ме, мме,
    мкме, е, кл, мл, мм, 个, 次
""")
_MEASURE = r"[mdunpf]?[li]|mm|kg|cm|[eft](?=/)"
_VOLUME = r"(?:[mdunp]|mc|micro ?)?[li1](?:it(?:er|re))?|c(?:u|ub)?\.? ?mm|mm? ?\^?3|mmc|(?:д|м|мк)?л"
_PER_QUANTITY = build_alternation("""
    min, minute, s, sec, h, hr, hrs, hour, hora, std, saat, jam, hod, day, d, die, kg, hpf, lpf, hp, lp, h p f, field,
    campo, champ, wbc, wbcs, leu, ч, час, dk, bsa, год, uur, godz, ora, heure, мин, сут, моль, 分, 小时
""")
_SURFACE = r"(?:1[.,]\ ?73 ?)?(?:[mм] ?[\^*]?2|sq\.? ?m)|1[.,]73?(?: ?m)?"
_DENOMINATOR = rf"(?:{_SURFACE}|(?:(?:24|100|[1il] ?st|1) ?)?(?:{_VOLUME}|{_PER_QUANTITY}|{_AMOUNT}))"
_QUALIFIER = rf"(?: ?{build_alternation('creat, creatinine, crea, krea, cr, alb, hb, feu, ddu, bce, h2o')})?"
_NUMERATOR = rf"(?:log ?(?:10 )?)?(?:{_AMOUNT}|{MULTIPLIER}(?: cells)?|{_COUNT}|{_MEASURE})\.?{_QUALIFIER}"
_STANDALONE = build_alternation("""
    fl, f1, fi, million, millions, x mm3, por mm3, angstrom, pg, pgm, ml, sec, secs, second, seconds, secondes, secondi,
    segundos, seg, sek, sn, min, mins, minutes, ratio, index, coi, s/co, mm hg, kpa, bpm, kg, lb, lbs, cm, mm, cumm,
    cu mm, cmm, um, percent, cu microns, °c, °f, фл, пг, сек, мм рт ст, 秒
""")

POWER_UNIT = (
    r"(?:[x×*х] ?)?(?:10 ?(?:[\^*e'\"°]{1,2} ?\d{1,2}|~ ?(?:[369](?!\d)|12(?= ?/|[^\s\d.,)\]]))|\(\d{1,2}\))"
    r"|10[ -]?(?:(?:9|12)(?=/(?![umcn]))|[36](?=/(?:[up][li1]|mm|c)))|(?:10[\^*°'\"?%]|e(?:6|9|12)|\[1e\d+\])(?=/))"
    rf"(?: ?(?:cells|cel|клеток|клітин)? ?/? ?{_DENOMINATOR}(?!{LETTER})|/)?"
    rf"|[x×] ?10\^?-[369] ?(?:{_AMOUNT})/{_DENOMINATOR}"
    rf"|[x×*х] ?10(?:00| ?[369]| ?12)? ?(?:cells)? ?/ ?{_DENOMINATOR}(?!{LETTER})"
)
"""A unit that starts with a power of ten, such as `x10E3/uL`. The tokenizer tries it before a number."""

UNIT = (
    r"(?!l /[^l ])"  # In "L /cumm", the letter is a flag.
    rf"(?:(?:{_NUMERATOR} ?)?(?:(?:/|per ) ?{_DENOMINATOR}(?!{LETTER}))(?: ?/ ?{_DENOMINATOR}){{0,2}}{_QUALIFIER}"
    rf"|mm (?:in|at|at the end of) 1(?: ?st)? ?(?:hr|hour)|(?:um|u|mm|m)[\^~]?[23]|{_STANDALONE})(?!{LETTER})(?:\(%\))?"
    r"|(?:(?:gms?|g|mg|vol)\.? ?)?[%‰]"
)

COMMON_UNITS = """
    g/L g/dL gm/dL gms/dL gr/dL gm/L mg/L mg/dL µg/L µg/dL µg/mL mcg/dL mcg/L mcg/mL ng/L ng/dL ng/mL pg/mL pg/cell
    mmol/L µmol/L nmol/L pmol/L mEq/L mmol/mol mg/mmol mg/g mg/24h g/24h mOsm/kg U/L IU/L UI/L U/mL IU/mL UI/mL kU/L
    kIU/L mU/L mIU/L mUI/L mIU/mL mUI/mL µIU/mL µUI/mL µU/mL AU/mL µkat/L L/L T/L S/CO /µL /nL /pL /cumm /cu.mm /cmm
    mg/100mL g/100mL /mm3 /mm^3 /HPF /LPF /HP /LP /min kg/m2 µg/g U/gHb mg/24hrs µgFEU/mL
"""
