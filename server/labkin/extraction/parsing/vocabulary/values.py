"""Words that occur in and around a printed value."""

import re

from labkin.extraction.parsing.text import build_alternation, compile_phrases

HIGH_FLAGS = """
    h, hh, hi, high, very high, critical high, above high normal, above range, above normal, elevated, raised, hoch,
    erhöht, élevé, haut, alto, alta, elevado, yüksek, hoog, wysoki, повышен*, выше нормы, 偏高, 升高
"""
LOW_FLAGS = """
    l, ll, lo, low, very low, critical low, below low normal, below range, below normal, decreased, niedrig, erniedrigt,
    bas, basso, bassa, bajo, baja, baixo, düşük, laag, niski, понижен*, ниже нормы, 偏低, 降低
"""
NEUTRAL_FLAGS = "abnormal, abn, borderline, critical, alert, panic, final, ok, in range, out of range"

BELOW_PHRASE = compile_phrases("""
    up to, less than, less than or equal to, lower than, below, under, max, maximum, till, bis, bis zu, unter, kleiner,
    kleiner als, под, alle, manje od, inférieur à, inférieure à, inférieur ou égal à, inf à, inf, jusqu'à, moins de,
    fino a, inferiore a, minore di, hasta, menor a, menor de, menor que, menor o igual a, menor ou igual a, menos de,
    inferior a, inferior ou igual a, até, abaixo de, do, méně než, poniżej, tot, до, менее, меньше, ниже, не более, έως,
    小于, 低于
""")
ABOVE_PHRASE = compile_phrases("""
    more than, greater than, greater than or equal to, higher than, above, over, at least, minimum, über, größer,
    größer als, над, yli, veće od, ab, supérieur à, supérieure à, supérieur ou égal à, sup à, sup, plus de, superiore a,
    maggiore di, oltre, mayor a, mayor de, mayor que, mayor o igual a, más de, superior a, superior ou igual a,
    maior que, maior ou igual a, acima de, nad, více než, powyżej, более, больше, выше, не менее, 大于, 高于
""")
BELOW_SUFFIX = compile_phrases("or less, or below, or lower, and below, 以下, 未満, 이하, 미만")
ABOVE_SUFFIX = compile_phrases("or more, or above, or greater, or higher, and above, and over, & above, 以上, 이상")
INTERVAL_WORD = compile_phrases("to, bis, a, até, až, do, tot, till, ile, до, 至, 到")
BETWEEN_WORDS = ("between", "zwischen", "entre", "tra", "tussen")
AND_WORD = compile_phrases("and, und, et, y, e, en")

_INTENSITIES = build_alternation("""
    pale, light, dark, deep, slightly, slight, sl, weakly, weak, strongly, straw, reddish, yellowish, greenish, semi,
    schwach, leicht, hell, dunkel, légèrement, ligeramente, ligeiramente, açık, koyu, светло, соломенно, слабо, 淡, 浅,
    深, 微, 弱
""")
_FINDINGS = build_alternation("""
    negative, negativ, negativo, negativa, negativos, négatif, negatief, negativní, negatívny, negat, neg, -ve,
    positive, positiv, positivo, positiva, positif, positief, pozitif, pozitiv, pozitivní, pozit, pos, poz, +ve,
    reactive, non reactive, not reactive, detected, not detected, none detected, undetected, undetectable, equivocal,
    indeterminate, immune, not immune, non immune, absent, absente, absents, absence, present, présence, presente,
    presentes, not present, nil, none, none seen, not seen, seen, not found, no growth, trace, traces, few, a few, rare,
    rares, occasional, scanty, small, moderate, large, many, numerous, plenty, adequate, normal, normale, normaal,
    normocytic, normochromic, dnr, tnp, qns, pending, cancelled, not done, not performed, hemolyzed, haemolysed, clear,
    cloudy, hazy, turbid, transparent, yellow, straw, amber, colourless, colorless, brown, acidic, nicht nachweisbar,
    nachweisbar, reaktiv, nicht reaktiv, unauffällig, grenzwertig, spur, spuren, klar, trüb, gelb, vereinzelt, limpide,
    trouble, jaune, assente, assenti, presenti, tracce, limpido, limpida, torbido, giallo, giallo paglierino, ausente,
    ausentes, reactivo, no reactivo, no detectado, no se observa*, trazas, escaso*, escasa*, abundante*, amarillo,
    turbio, transparente, reagente, não reagente, não detectado, raros, raras, amarelo, amarelo citrino, turvo, ujemny,
    dodatni, nieobecn*, berrak, sarı, kuning, jernih, keruh, âm tính, dương tính, αρνητικ*, θετικ*, негативн*,
    позитивн*, не виявлено, négative, ujemn*, niet aantoonbaar, eser, отрицательн*, отриц, положительн*, не обнаружен*,
    обнаружен*, отсутству*, следы, единичн*, прозрачная, мутная, желт*, 阴性, 阳性, 陰性, 陽性, 未见, 未检出, 正常,
    少量, 偶见, 黄色, 清晰, 澄清, 清亮, 透明, 浑浊, 混浊, 음성, 양성
""")
TEXT_RESULT = rf"(?:{_INTENSITIES}[ .-]{{0,2}})?{_FINDINGS}"

NO_RANGE = compile_phrases("not estab*, n/a, na, not applicable, see note*, see below, see comment*")
PLACEHOLDER = re.compile(r"-+|\?+|#{2,}")
