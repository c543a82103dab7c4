"""Stems of common test names. A match is evidence that a line is a result; it never identifies the marker."""

from labkin.extraction.parsing.text import compile_phrases

ANALYTE = compile_phrases("""
    wbc, rbc, hb, hgb, hct, pcv, mcv, mch, mchc, rdw, plt, mpv, pdw, pct, tlc, esr, vgm, tcmh, ccmh, vcm, hcm, chcm,
    hemoglob*, haemoglob*, hämoglob*, emoglob*, hematocr*, haematocr*, hematokr*, hämatokr*, ematocr*, leuc*, leuk*,
    lökosit, erythro*, eritro*, erytro*, hématies, hemácias, globul*, platelet*, plaquet*, piastrin*, thromb*, tromb*,
    neut*, nötro*, lym*, linfo*, lenfo*, mono, monoc*, monoz*, monos*, eos*, eoz*, baso*, bazo*, granulo*, reticul*,
    retikul*, blast*, myelo*, metamyelo*, polymorph*, white blood, white cell*, red blood, red cell*, corpuscular,
    sedimentation, glucos*, glukos*, glukoz*, glicos*, glyc*, glic*, sugar, glu, glucem*, uremia, glikoz*, azotemia,
    siderem*, urate, urat, co2, hco3, segment*, stabs, bands, a1c, hba1c, t3, t4, b12, fbs, rbs, ppbs, hba, insulin*,
    homa, chol*, colester*, kolester*, hdl, ldl, vldl, trig*, lipoprot*, apo, apolipo*, alt, ast, sgpt, sgot, gpt, got,
    ggt, alp, ldh, ck, cpk, gamma, transaminas*, aminotransferas*, phosph*, fosf*, bilirub*, bilirrub*, albumin*,
    protein*, amylas*, amilas*, lipas*, creat*, kreat*, urea, urée, ureia, bun, uric, urique, úrico, harnstoff,
    harnsäure, egfr, gfr, cystatin*, sodium, sodio, natrium, na, potassi*, potasio, kalium, k, chlor*, clor*, cl,
    bicarbonat*, anion gap, base excess, calci*, kalzium, magnesi*, zinc, copper, iron, eisen, fer, ferro, hierro,
    ferritin*, transferrin*, tibc, uibc, vitamin*, vit, folat*, folic, homocyst*, tsh, ft, thyro*, tiro*, triiodo*, crp,
    rheumatoid, psa, afp, cea, ca, troponin*, bnp, testosteron*, estradiol, oestradiol, progesteron*, prolactin*,
    cortisol, fsh, lh, hcg, dhea, shbg, amh, pth, inr, pt, aptt, ptt, prothromb*, fibrinog*, dimer, antibod*, antigen*,
    anti, igg, igm, iga, ige, hiv, hbsag, hcv, vdrl, blood group*, abo, rh, ratio, ph, gravity, bile, parasit*, ova,
    cyst, cysts, osmol*, lactat*, ammoni*, densi*, colour, color, appearance, aspect*, keton*, ceton*, nitrit*,
    urobilinog*, occult blood, pus cells, epithel*, cast, casts, crystal*, bacteri*, yeast, mucus, blood pressure, bp,
    systolic, diastolic, pulse, heart rate, spo, saturation, bmi, body mass, waist, гемоглобин, гематокрит, эритроцит*,
    лейкоцит*, тромбоцит*, нейтрофил*, лимфоцит*, моноцит*, эозинофил*, базофил*, соэ, глюкоз*, холестерин*,
    триглицерид*, билирубин*, белок, креатинин, мочевин*, алт, аст, ттг, ферритин, железо, 细胞, 細胞, 蛋白, 血小板,
    血糖, 葡萄糖, 胆固醇, 甘油三酯, 胆红素, 肌酐, 尿素, 尿酸, 酶, 激素, 抗体, 抗原, 比重, 酸碱度, 酮体, 潜血
""")

QUALIFIER = compile_phrases("""
    total, direct, indirect, conjugated, unconjugated, free, ionized, ionised, fasting, random, post prandial, absolute,
    test, patient, control, gesamt, direkt, indirekt, directa, indirecta, direta, indireta, diretta, indiretta, libre
""")
"""Words that distinguish the tests on one analyte."""

NAME_ENDING = compile_phrases("""
    concentration, conc, count, ratio, width, distribution, volume, capacity, binding, hormone, rate, antibody,
    antibodies, antigen, nitrogen, transferase, aminotransferase, transaminase, dehydrogenase, phosphatase, time,
    absolute, serum, plasma
""")

BLOOD_PRESSURE = compile_phrases("""
    blood pressure, b p, nibp, blutdruck, tension*, pression*, presión, pressão, tansiyon, krevní tlak, ciśnienie,
    давление, 血压, 血壓, 血圧, 혈압
""")
