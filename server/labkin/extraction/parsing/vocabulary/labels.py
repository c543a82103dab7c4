"""Labels of reference ranges, and of lines that are not results."""

from labkin.extraction.parsing.text import compile_phrases

_MALE = """
    m, male, males, men, man, männer, männlich, homme, hommes, uomo, uomini, maschi, hombre, hombres, varones, homem,
    homens, masculino, muži, mężczyźni, erkek, pria, laki laki, nam, mannen, män, miehet, férfi, bărbați, masculin,
    masc, άνδρες, чоловіки, 남, 남성, м, муж, мужчины, 男, 男性, ♂
"""
_FEMALE = """
    f, w, female, females, women, woman, frauen, weiblich, femme, femmes, donna, donne, femmine, mujer, mujeres, mulher,
    mulheres, femenino, feminino, ženy, kobiety, kadın, wanita, perempuan, nữ, vrouwen, kvinnor, naiset, femei, féminin,
    fem, γυναίκες, жінки, 여, 여성, ж, жен, женщины, 女, 女性, ♀
"""
_NORMAL_TIER = """
    normal, normale, normales, desirable, desired, optimal, optimum, ideal, healthy, sufficient, sufficiency, adequate,
    acceptable, recommended, target, low risk, no risk, non diabetic, non diabetics, no diabetes, negative,
    non reactive, non smoker*, non pregnant, euthyroid, wünschenswert, ausreichend, souhaitable, desiderabile, ottimale,
    sufficienza, deseable, óptimo, suficien*, desejável, ótimo, negativ*, bajo riesgo, baixo risco, норма, оптимальн*,
    желательн*, 正常, 合适, 理想, 充足
"""
_ABNORMAL_TIER = """
    high, low, very, borderline, elevated, increased, decreased, moderate*, mild*, severe*, intermediate, average,
    abnormal, undesirable, critical, near optimal, above desirable, intermediário, indeterminad*, moderad*, moderat*,
    hohe*, niedrig*, above optimal, below optimal, sub optimal, near, risk, deficien*, insufficien*, toxic*,
    intoxication, overdos*, excess, diabet*, pre diabet*, impaired, good control, fair control, poor control,
    excellent control, unsatisfactory control, action suggested, therapeutic, positiv*, reactive, equivocal,
    indeterminate, smoker*, grenzwertig, erhöht, mangel, élevé, limite, carence, insuffisance, alto, basso, carenza,
    elevat*, bajo, elevado, limítrofe, insuficien*, baixo, riesgo, risco, rischio, risque, risiko, yüksek, düşük,
    sınırda, высок*, низк*, погранич*, дефицит, недостат*, 升高, 边缘, 降低, 缺乏, 不足
"""
_ADULT = "adult*, erwachsene*, dospělí, dorośli, yetişkin, взросл*, доросл*, volwassenen, dewasa, 成人"
_SUBGROUP = """
    child*, infant*, newborn*, new born, neonat*, cord blood, paediatric, pediatric, adolescent*, elderly, pregnan*,
    trimester, stage, grade, category, follicular, luteal, ovulat*, mid cycle, menopaus*, post menopaus*, pre menopaus*,
    phase, kinder, enfant*, bambini, niños, crianças, gestante*, fase, дети, беремен*, фаза, 儿童, 新生儿, 卵泡期,
    黄体期, 排卵期, 绝经期
"""
_DURATION = """
    y, yr, yrs, year, years, month, months, week, weeks, wks, day, days, hour, hours, hr, hrs, am, pm, jahre, jahren,
    ans, anni, tahun, lat, jaar, ani, років, años, meses, días, let, yaş, лет, года, 岁
"""
_RANGE_CAPTION = """
    ref, referen*, range, ranges, interval*, value, values, level, levels, biological, bio, standard, expected, nr, rr,
    unit, units, vr, v r, vn, v n, valor, valores, valeur, valeurs, valori, riferimento, normwert*, normbereich, 参考值,
    参考范围
"""
_CONNECTIVE = """
    to, or, and, for, of, at, in, above, below, up, than, less, more, de, di, st, nd, rd, first, second, third
"""

MALE = compile_phrases(_MALE)
FEMALE = compile_phrases(_FEMALE)
SEX_INITIALS = (("m", "h"), ("f", "h"), ("d", "u"), ("k", "e"), ("k", "m"), ("v", "m"), ("z", "m"), ("p", "l"))
"""Female and male. They are meaningful only as a pair: beside "H" for "hombres", "M" is "mujeres"."""
NORMAL_TIER = compile_phrases(_NORMAL_TIER)
ANY_TIER = compile_phrases(f"{_NORMAL_TIER}, {_ABNORMAL_TIER}")
ADULT = compile_phrases(_ADULT)
SUBGROUP = compile_phrases(_SUBGROUP)
DURATION = compile_phrases(_DURATION)
RANGE_CAPTION = compile_phrases(_RANGE_CAPTION)
RANGE_LABEL = compile_phrases(
    ",".join([_MALE, _FEMALE, _NORMAL_TIER, _ABNORMAL_TIER, _ADULT, _SUBGROUP, _DURATION, _RANGE_CAPTION, _CONNECTIVE])
)
VALUE_CAPTION = compile_phrases("""
    result, results, value, your, концентрация, активность, is, valor, hallado, obtenido, encontrado, soit, observed,
    current, ergebnis, résultat, risultato, resultado, sonuç, результат, 结果
""")

NAME_CAPTION = compile_phrases("test, analyte, investigation, parameter, examen, exame, esame, prueba, 项目")

METHOD_CAPTION = compile_phrases("method*, metod*, technique, técnica, yöntem, метод, 方法")
METHOD = compile_phrases("""
    serum, plasma, whole blood, edta, modified, uv, metod*, method*, calculated, calculation, derived, computed,
    automated, manual, photometr*, spectrophoto*, colorimetr*, colourimetr*, turbidimetr*, immunoturbid*, nephelometr*,
    potentiometr*, enzymatic, kinetic, end point, impedance, electrical impedance, flow cytometry, microscop*,
    chemilumin*, electrochemilumin*, immunoassay, chromatograph*, clia, eclia, cmia, elisa, elfa, hplc, ise, ifcc,
    hexokinase, god pod, chod, gpo, urease, uricase, jaffe*, biuret, diazo*, bromo*, cresol, substrate, reaction,
    reagent strip, dipstick, indicator, oxidase, peroxidase, visual, bcg, arsenazo, westergren, nadh, pnpp
""")

METADATA = compile_phrases("""
    name, patient*, age, sex, gender, dob, birth, born, date, page, phone, tel, telephone, mobile, mob, fax, email, www,
    address, road, street, avenue, suite, floor, plot, sector, po box, zip, pin, id, uhid, mrn, pid, npi, clia no, no,
    number, barcode, accession, account, invoice, bill, receipt, order, ordered, visit, ward, bed, room, dr, doctor,
    physician, consultant, pathologist, technician, referred, ref by, hospital, clinic, laboratory, lab, collected,
    collection, received, reported, report, registered, printed, approved, verified, status, specimen, labs, previous,
    anterior*, antérior*, vorwert*, sample, instrument*, histórico, linear range, measuring range, reportable range,
    limit of detection, detection limit, analytical sensitivity, uncertainty, linearity, hours after, hours fasting,
    fasting hours, analyzer, equipment, version, edition, iso, seite, alter, geb, geschlecht, telefon*, auftrag*, nr,
    datum, nom, né, née, sexe, dossier, médecin, nome, età, sesso, pagina, data, nombre, paciente, edad, sexo, fecha,
    folio, médico, idade, pacient*, strana, číslo, wiek, strona, pesel, yaş, cinsiyet, sayfa, protokol, tarih*, umur,
    возраст, пол, пациент, фио, дата, страница, стр, заказ, врач, 姓名, 年龄, 年齡, 性别, 床号, 病历号, 样本号, 标本,
    编号, 条码, 科室, 电话, 日期, 医生, 医师, 门诊号, 住院号, 检验者, 审核, 诊断
""")
NOTE_CAPTION = compile_phrases("""
    note, notes, comment*, remark*, interpretation*, impression, advice, advise, clinical significance, conclusion*,
    recommend*, source, disclaimer, kommentar, hinweis, bemerkung*, beurteilung, nota, notas, observaciones, observação,
    observações, obs, komentář, poznámka, uwagi, açıklama, комментари*, примечани*, заключение, 备注, 说明
""")
SENTENCE_WORD = compile_phrases("""
    is, are, was, were, be, been, has, have, may, can, should, must, will, if, when, the, this, that, these, than,
    exceed*, between, indicates, suggests, considered, defined, recommended, goal, goals, target, patients, ist, sind,
    wird, werden, bei, est, sont, doit, sono, puede, debe, podem, deve
""")
FASTING = compile_phrases("fasting, post prandial, nüchtern, jeun, digiuno, ayuno*, jejum, натощак")
DOSAGE = compile_phrases("""
    daily, weekly, nightly, twice, bid, tid, qd, prn, by mouth, oral, orally, tablet*, capsul*, täglich, comprim*
""")
TARGET_CAPTION = compile_phrases("""
    target*, goal*, guideline*, recommend*, desirable, optimal, zielwert*, objectif*, objetivo*, obiettiv*, metas,
    целев*
""")
