"""Section headings and specimen names."""

from labkin.extraction.parsing.results import Specimen
from labkin.extraction.parsing.text import compile_phrases

SPECIMEN_NAMES = {
    Specimen.URINE: compile_phrases("""
        urin*, harn, harnstatus, harnsediment, harnbefund, orina, uroanálisis, eas, ecbu, moč, moči, moče, moču,
        močový sediment, mocz, moczu, idrar, nước tiểu, моча, мочи, моче, сечі, 尿液, 尿常规, 尿沉渣, 尿干化, 尿検査,
        소변
    """),
    Specimen.STOOL: compile_phrases("""
        stool, faeces, feces, faecal, fecal, stuhl, selles, feci, heces, fezes, stolice, gaita, кал, кала, 粪便, 大便
    """),
    Specimen.OTHER: compile_phrases("""
        csf, cerebrospinal, liquor, semen, seminal, sperm*, saliva, sputum, pleural, ascitic, synovial, 脑脊液, 精液
    """),
    Specimen.BLOOD: compile_phrases("""
        blood, serum, plasma, plazma, edta, blut, ser, vollblut, sang, sangue, siero, sangre, suero, soro, krev, krv,
        krew, surowica, kan, darah, кровь, крови, сыворотк*, плазма, 血清, 血浆, 全血, 静脉血, 血液
    """),
}
"""In order of precedence: "Urine blood" names urine."""

SERUM = compile_phrases("serum, plasma, sérique, sérico, sérica, siero, suero, 血清")

SPECIMEN_CODES = {"s": Specimen.BLOOD, "p": Specimen.BLOOD, "b": Specimen.BLOOD, "u": Specimen.URINE}

SPECIMEN_CAPTION = compile_phrases("""
    specimen*, sample*, material*, probe*, échantillon, campione, muestra, amostra, vzorek, numune, материал,
    биоматериал, 标本, 样本, 檢體
""")

BLOOD_PANEL = compile_phrases("""
    hematolog*, haematolog*, hämatolog*, ematolog*, hemogram*, haemogram*, emocrom*, cbc, fbc, blutbild,
    differentialblutbild, biometría hemática, morfologia krwi, krevní obraz, krvný obraz, biochem*, biochim*,
    bioquímica, biyokimya, clinical chemistry, klinische chemie, metabolic, lipid*, liver, hepat*, kidney, renal,
    electrolyt*, elektrolyt*, ionogram*, thyroid*, tiroid*, hormon*, endocrin*, coagul*, koagul*, gerinnung, serolog*,
    immunolog*, diabet*, vitamin*, iron studies, биохими*, гематолог*, гормон*, 血常规, 生化, 肝功, 肾功, 血脂
""")

SUBSECTION = compile_phrases("""
    physical, chemical, biochemical examination, microscop*, macroscop*, mikroskop*, gross, dipstick, sediment*,
    teststreifen, físico, químico, chimico, chimique, cytolog*, chemicky, cells, casts, crystals, физическ*, химическ*,
    микроскоп*, осад*, 镜检
""")
"""Headings that divide a section and keep its specimen."""
