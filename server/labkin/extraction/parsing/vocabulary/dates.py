"""Month names and the labels of dates."""

from labkin.extraction.parsing.text import compile_phrases

MONTH_NAMES = (
    "jan, january, januar, jänner, janv, janvier, gen, gennaio, ene, enero, janeiro, januari, ocak, января, янв",
    "feb, february, februar, fév, févr, février, febbraio, febrero, fevereiro, februari, şubat, февраля, фев",
    "mar, march, märz, mars, marzo, março, maart, maret, mart, марта",
    "apr, april, avr, avril, aprile, abr, abril, nisan, апреля, апр",
    "may, mai, mag, maggio, mayo, maio, mei, mayıs, мая",
    "jun, june, juni, juin, giu, giugno, junio, junho, haziran, июня",
    "jul, july, juli, juil, juillet, lug, luglio, julio, julho, temmuz, июля",
    "aug, august, août, ago, agosto, augustus, agustus, ağustos, августа, авг",
    "sep, sept, september, septembre, set, settembre, septiembre, setembro, eylül, сентября, сен",
    "oct, october, okt, oktober, octobre, ott, ottobre, octubre, outubro, ekim, октября, окт",
    "nov, november, novembre, noviembre, novembro, kasım, ноября, ноя",
    "dec, december, dez, dezember, décembre, dic, dicembre, diciembre, dezembro, desember, aralık, декабря, дек",
)

UNRELATED_DATE_LABEL = compile_phrases("""
    birth*, born, d o b, date of birth, geb, geboren, geburt*, naissance, né le, née le, né(e), nascita, nato, nata,
    nacimiento, f nac, nascimento, nasc, naroz*, naroden*, urodz*, doğum, geboorte*, lahir, рожд*, д р, 出生, 生日,
    生年月日, 생년월일, previous, prior, last, next, due, expir*, valid until, lmp, effective, vorwert*, vorbefund,
    antérior*, anterior*, preceden*, önceki, предыдущ*
""")

DATE_LABELS = (
    compile_phrases("""
        collect*, date collected, coll, col dt, drawn, sampled, sampling, sample date, sample collect*, specimen date,
        taken, date of service, entnahme*, abnahme*, probenahme*, probenentnahme, blutentnahme, prélèvement, prélevé*,
        prelievo, toma, extracción, recolección, coleta*, colheita, odběr*, pobrani*, alma, alım, afname*, взяти*,
        забор*, 采集, 采样, 採檢, 採取, 採血, 채취
    """),
    compile_phrases("""
        receiv*, recv, regist*, reg, accept*, request*, order*, test date, tested, eingang*, zuweisung, reçu,
        enregistré, accettazione, richiesta, recepción, ingreso, atendimento, příjem, kabul, поступ*, 接收, 送检, 检验,
        检测, 检查
    """),
    compile_phrases("""
        report date, reported, result*, released, approved, authori*, verified, issued, befund*, validé, referto,
        informe, emisión, emissão, liberado, sonuç, onay, выполн*, 报告, 報告, 审核
    """),
    compile_phrases("date*, datum, data, fecha, tarih*, tanggal, ngày, дата, 日期, 时间"),
)
"""In order of preference: collection, receipt, reporting, then any date."""

PRINT_DATE_LABEL = compile_phrases("""
    print*, generated, download*, druck*, gedruckt, imprimé, édité, stampa*, impres*, tisk*, печат*, 打印
""")
