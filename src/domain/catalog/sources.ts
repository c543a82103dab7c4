/** Sources of ranges and limits that several markers share. */
export const SOURCES = {
  abim: 'https://www.abim.org/Media/bfijryql/laboratory-reference-ranges.pdf',
  ahaBloodPressure:
    'https://www.optimahealth.com/members/health-and-wellness/prevention-and-wellness/high-blood-pressure',
  arupCritical: 'https://scribd.com/document/728850793/ARUP-Critical-Values-2024',
  cancerTherapyAdvisor:
    'https://www.cancertherapyadvisor.com/home/tools/clinical-charts/reference-values-for-commonly-ordered-blood-tests/',
  cldReferenceValues: 'https://cld.bz/bookdata/rFBLuj/basic-html/page1213.html',
  coagulationCritical: 'https://experts.mcmaster.ca/display/publication178704',
  davisCancerMarkers:
    'https://nursing.unboundmedicine.com/nursingcentral/view/Davis-Lab-and-Diagnostic-Tests/425463/1/Cancer_Markers',
  davisIron:
    'http://www.labdxtest.com/labdxtest/view/Davis-Lab-and-Diagnostic-Tests/425381/all/Iron_Binding_Capacity__Total___Transferrin__and_Iron_Saturation',
  homertonCritical:
    'http://www.homerton.nhs.uk/our-services/services-a-z/p/pathology/information-for-healthcare-professionals/urgent-chemical-pathology,-haematology-blood-transfusion-results/urgent-chemical-pathology-results/',
  houstonCritical: 'https://houstonmethodist.org/critical-values',
  kdigo: 'https://bestpractice.bmj.com/topics/en-gb/84/criteria',
  lipoproteinUnits:
    'https://www.readbyqxmd.com/read/30100157/relationship-of-lipoprotein-a-molar-concentrations-and-mass-according-to-lipoprotein-a-thresholds-and-apolipoprotein-a-isoform-size',
  liverpoolBloodCount: 'https://pathlabs.rlbuht.nhs.uk/fullbloodcount__h.htm',
  mayoCritical: 'http://studylib.net/doc/18315325/critical-values-critical-results-list',
  mcMasterUrinalysis: 'https://empendium.com/mcmtextbook/table/031_3696',
  melbourneCritical:
    'https://www.thermh.org.au/health-professionals/clinical-services/pathology/critical-results-notification',
  merckBloodCount: 'https://www.merckmanuals.com/en-ca/home/multimedia/table/complete-blood-count-cbc',
  merckDiabetes:
    'https://www.merckmanuals.com/professional/multimedia/table/diagnostic-criteria-for-diabetes-mellitus-and-prediabetes',
  news2: 'https://scribd.com/document/584338409/NEWS2-Chart-1-The-NEWS-scoring-system-0-0',
  oxfordElectrolytes: 'http://oxfordindex.oup.com/view/10.1093/oi/authority.20110803095506792',
  peterboroughCritical: 'http://pch-pathlab.com/cms/?q=Criticalvalueupdate',
  pmcVitamins: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC5347107/table/tbl6',
  sysmexPlatelets: 'https://openaccess.library.uitm.edu.my./Record/doaj-c4ab27b7dece4955b97248159f8d839b/Description',
  vitalSigns: 'https://www.verywellhealth.com/normal-adult-vital-signs-914750',
};
