import { joinPatterns } from '@/domain/patterns';

/** Words that never tell one marker from another: specimens, fillers, kinds of quantity and methods. */
export const IGNORED_WORDS = `
  serum plasma blood whole venous edta fluoride serique sanguin sang suero serico serica sangre siero sierico sangue blut
  total totale totales totali totaux gesamt level result value test count number quantitative quant estimation assay
  calculated calc cal estimated est measured automated auto berechnet calcule calculado calcolato estime estimado
  absolute abs absolut absolu absoluto assoluti percent percentage relative recuento numeration conta wert
  of in the to by if using de del des du la di della en im
  method ifcc ngsp dcct hplc ia ise clia eclia cmia ckd epi mdrd abbreviated 2009 2021 nih friedewald westergren wintrobe modified
  jaffe enzymatic kinetic hexokinase photometry impedance standardised standardized aligned electrical flow cytometry
  spectrophotometry photometric colorimetric colorimetry turbidimetry immunoturbidimetry immunoturbidimetric
  nephelometry chemiluminescence immunoassay elisa microscopy microscopic dipstick diazo reaction biuret bcg urease
  uricase gldh god pod chod gpo pnpp nadh uv arsenazo ferrozine
`
  .trim()
  .split(/\s+/);

/** The same, for Chinese, which has no spaces: serum, plasma, assay, percentage, count. */
export const IGNORED_CHINESE_PATTERN =
  /血清|血浆|全血|测定|检测|含量|百分[比数率]?|绝对值|计数|数目|总数|(?<=细胞|血小板)(数|比率|比例)/g;

/** Remarks inside a name. */
export const IGNORED_PHRASE_PATTERN = joinPatterns(
  [
    /(\bw\/|\bwith)? ?\b(reflex|rfx|refl)\b.*/, // a follow-up test
    /(per |\/)?1[.,]73.*/, // the body surface area of an eGFR
    /\bi\. ?[sp]\./, // German for "in serum" and "in plasma"
  ],
  'g',
);

/** Each key replaces the words listed beside it. */
export const SYNONYMS: Record<string, string[]> = {
  antibody: ['antibodies', 'anti', 'ab', 'antikörper', 'ak', 'anticorps', 'anticuerpos', 'anticorpi'],
  bilirubin: ['bili', 'bilirubine', 'bilirubina', 'bilirrubina'],
  cell: ['corpuscular', 'corpuscle', 'corp'],
  cholesterol: ['chol', 'cholesterin', 'colesterol', 'colesterolo'],
  concentration: ['conc'],
  corrected: ['corr', 'adj', 'adjusted'],
  creatinine: ['creat', 'crea', 'kreatinin', 'creatinina'],
  distribution: ['dist', 'distrib'],
  'fasting glucose': ['fbs', 'fbg', 'fpg'],
  free: ['frei', 'freies', 'libre', 'libera', 'libero'],
  glucose: ['sugar', 'glu', 'gluc', 'glukose', 'blutzucker', 'glycémie', 'glucosa', 'glucemia', 'glucosio', 'glicemia'],
  hemoglobin: ['hb', 'hgb', 'hämoglobin', 'hémoglobine', 'hemoglobina', 'emoglobina'],
  hour: ['h', 'hr', 'hrs'],
  '2 hour': ['2h', '2hr', '2hrs'],
  hydroxy: ['oh', 'hidroxi', 'idrossi'],
  'post prandial': ['postprandial', 'pp'],
  'post prandial glucose': ['ppbs', 'ppbg'],
  ratio: ['quotient', 'rapport', 'cociente', 'relación', 'rapporto'],
  rbc: ['rbcs'],
  sensitivity: ['sensitive'],
  t3: ['triiodothyronine'],
  t4: ['thyroxine', 'thyroxin', 'tiroxina'],
  vitamin: ['vit', 'vitamine', 'vitamina'],
  wbc: ['wbcs'],
};

/** Words that turn a marker into a different test, so a name is never matched by leaving them out. */
export const QUALIFIER_PATTERN = joinPatterns([
  // Derived quantities, antibodies and isoforms.
  /\b(ratio|index|clearance|excretion|fraction|saturation|binding|activ|anti|iso|sub|ig[agme]\b)/,
  // Fractions and corrected values.
  /\b(free|frei|lib[er]|non|un[a-z]+ed|(in)?dire[ckt]t|conjug|ioni|[ck]orr|adj|bioavail|reverse|uptake)/,
  // The timing of the sample.
  /\b(fast|nuchtern|jeun|ayun|digiun|post|pre\b|pp|after|o?gtt|gct|load|evening|pm\b|peak|mean|average|glyc)/,
  // Kinds of cell and particle.
  /\b(fo?etal|neonat|cord|nucleated|immature|atypical|reactive|band|large|small|oxidi[sz]|particle|remnant|micro(?!sc))/,
  // Controls and other forms of the substance.
  /\b(control|random|idl\b|ester|intracell|heat|peg\b|macro|monomer|cystatin|size|d2\b)/,
  // Sources, subtypes and variant formulas.
  /\b(bone|pancrea|placent|arterial|mb\b|a[12]|alpha|beta|gamma|cd ?\d|hs\b|sensitiv|retic|african|black)/,
  // "2 hours", the "1,25" of active vitamin D, and a lone letter.
  /\d\s*(st|nd|rd)?\s*-?(h|hrs?|hours?|mins?|minutes?)\b|1[.,] ?25|^\W*[a-z]\W*$/,
  // Chinese: free, ratio, antibody, hour, fasting, before or after a meal, direct, indirect, isoenzyme.
  /游[离離]|比值|抗[体體]|小[时時]|空腹|[餐饭飯][前后後]|直接|[间間]接|同工酶/,
]);
