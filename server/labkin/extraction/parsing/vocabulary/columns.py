"""Column titles."""

from enum import Enum, auto


class ColumnRole(Enum):
    NAME = auto()
    RESULT = auto()
    PREVIOUS = auto()
    UNIT = auto()
    RANGE = auto()
    LOW = auto()
    HIGH = auto()
    FLAG = auto()
    SPECIMEN = auto()
    OTHER = auto()


REFERENCE_ROLES = (ColumnRole.RANGE, ColumnRole.LOW, ColumnRole.HIGH)
OTHER_NUMBER_ROLES = (ColumnRole.PREVIOUS, ColumnRole.LOW, ColumnRole.HIGH)
"""Columns of plain numbers that are not the result."""

COLUMN_TITLES = {
    ColumnRole.NAME: """
        test, tests, test name, name of test, test description, test parameter, test done, lab test, investigation*,
        analyte*, observation, parameter*, examination*, description, component*, measurement, assay, marker,
        biomarker*, item, items, particulars, determination*, procedure, name, analysis, analyse, analyses, analyt,
        untersuchung*, bezeichnung, examen*, parametre*, analisi, esame, esami, parametr*, prueba*, determinacion*,
        estudio, analisis, analito, exame, exames, vyšetření, vyšetrenie, název, název metody, názov, badanie, nazwa,
        nazwa badania, test adı, testler, tetkik, tetkik adı, tahlil, onderzoek, bepaling, analys, undersökning,
        tutkimus, vizsgálat, megnevezés, analiza, analize, denumire, pretraga, pemeriksaan, jenis pemeriksaan,
        xét nghiệm, tên xét nghiệm, исследование, показатель, показатели, наименование, название, тест, параметр,
        анализ, показник, дослідження, εξέταση, 项目, 项目名称, 检验项目, 检测项目, 检查项目, 中文名称, 名称, 項目,
        檢驗項目, 檢查項目, 検査項目, 項目名, 검사명, 검사항목
    """,
    ColumnRole.RESULT: """
        result*, test result*, obtained value, measured, measured value, conc, concentration, value, values, observed,
        observed value*, your value, your result*, patient value, patient result*, finding*, current, current result,
        latest, reading, in range, out of range, within range, outside range, ergebnis*, wert, messwert, befund,
        aktuell, valeur, risultat*, valore, esito, valor, actual, atual, výsledek, výsledok, hodnota, wynik*, sonuç,
        uitslag, waarde, tulos, svar, eredmény, rezultat*, hasil, kết quả, результат*, значение, αποτέλεσμα, 结果,
        检验结果, 检测结果, 检查结果, 测定值, 測定値, 結果, 檢驗值, 今回, 결과
    """,
    ColumnRole.PREVIOUS: """
        previous, previous result*, precedent*, prev value, old result, old value, last visit, antécédent*, vorwerte,
        previous value*, prev, prev result, prior, prior result, last result, last value, past result*, earlier,
        history, historical, vorwert*, vorbefund*, antériorité*, antérieur*, précédent*, résultats antérieurs,
        résultat antérieur, valeurs antérieures, anterior*, resultado anterior, resultados anteriores, valor anterior,
        risultato precedente, previo, histórico, předchozí, minulý, poprzedni*, önceki, önceki sonuç*, vorige,
        предыдущ*, предыдущий результат, 上次结果, 前次结果, 历史结果, 前回, 前々回, 前回値, 이전결과
    """,
    ColumnRole.UNIT: """
        unit, units, uom, unit of measure*, m egység, од, yks, enhed, u m, einheit*, dimension, unité, unités, unità,
        unità di misura, unidad*, jednotk*, jedn, jednostk*, j m, birim*, eenheid, enhet, yksikkö, egység, mértékegység,
        jedinic*, satuan, đơn vị, единиц*, ed, ед, ед изм, одиниц*, μονάδ*, 单位, 單位, 単位, 단위
    """,
    ColumnRole.RANGE: """
        referen*, reference value*, lab range, b r i, adult range, ref, ref value*, ref range*, ref interval*, range,
        ranges, interval*, limits, normal range*, normal value*, normals, expected, expected value*, expected result,
        standard range, target, biological, biological ref*, biological ref interval, biological ref range, bio ref,
        bio ref interval, bio ref range, desirable range, normwert*, normbereich, normalwert*, normalbereich,
        richtwert*, norm, norma, normy, normes, normales, valeurs de référence, valeur de référence, valeurs normales,
        valeurs usuelles, riferimento, valori di riferimento, valore di riferimento, valori normali,
        valor de referencia, valores de referencia, valor normal, valores normales, rango*, meze, rozmezí, tartomány,
        ref tartomány, φυσιολογικές τιμές, trị số bình thường, límites de referencia, intervalo de referencia,
        optimal range, zakres*, normaalwaarde*, viitearvo*, referinta, nilai rujukan, nilai normal, rujukan, tham chiếu,
        bình thường, референ*, норма, нормы, нормальные значения, τιμές αναφοράς, 参考, 参考值, 参考范围, 参考区间,
        正常值, 正常范围, 參考值, 參考範圍, 參考區間, 基準値, 基準範囲, 참고치, 참고범위
    """,
    ColumnRole.LOW: """
        low, lower, min, minimum, from, lower limit, low limit, ref low, ref min, reference low, range low, normal low,
        lower range, untergrenze, untere grenze, von, limite inf*, mínimo, dolní, dolní mez, dolná, alt limit,
        alt sınır, ondergrens, мин, нижняя, 下限, 参考下限
    """,
    ColumnRole.HIGH: """
        high, upper, max, maximum, to, upper limit, high limit, ref high, ref max, reference high, range high,
        normal high, upper range, obergrenze, obere grenze, bis, limite sup*, máximo, massimo, horní, horní mez, horná,
        üst limit, üst sınır, bovengrens, макс, верхняя, 上限, 参考上限
    """,
    ColumnRole.FLAG: """
        flag*, status, h/l, abn, indicator, interpretation, criticality, bewertung, hodn, hodnocení, hodnotenie, durum,
        estado, флаг, отметка, 提示, 标志, 标记, 状态, 异常, 判定, 판정
    """,
    ColumnRole.SPECIMEN: """
        specimen, specimen type, sample, sample type, mat, material*, muestra, campione, amostra, материал, биоматериал,
        标本, 样本类型, 檢體
    """,
    ColumnRole.OTHER: """
        method*, test method, technology, technique, metod*, yöntem, метод, 方法, 检测方法, 检验方法, 方法学, date,
        datum, data, fecha, cut off, lod, loq, class, classe, clase, klasse, instrument, analyzer, commentaire*,
        observaciones, uwagi, примечани*, tarih, дата, time, lab, site, loinc, comment*, remark*, note, notes,
        bemerkung*, keterangan, комментари*, 备注, trend, s no, sr no, sl no, no, 序号, 序
    """,
}
