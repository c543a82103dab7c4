import type { MarkerText } from '@/domain/catalog/definition';

export const TUMOUR_TEXTS: Record<string, MarkerText> = {
  psa_total: {
    about: 'A protein made by the prostate. It rises slowly with age.',
    inRange: {
      causes: 'The prostate is releasing a usual amount. A result in range does not rule out cancer.',
      lifestyle: 'No special diet is needed. The trend over years tells more than one test.',
    },
    low: {
      meaning: 'A low level is not a concern.',
      causes: 'It is natural with a small prostate, and expected after prostate treatment or with some medicines.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'trouble passing urine',
    },
    high: {
      meaning: 'A raised level does not by itself mean cancer.',
      causes:
        'An enlarged or inflamed prostate, a urine infection or recent cycling raises it. Cancer is one possible cause, so it is followed up.',
      lifestyle: 'Avoid cycling and hard exercise for two days before a repeat test.',
      adultLifestyle: 'The same goes for ejaculation.',
      warningSigns: 'blood in the urine, fever or bone pain',
      emergencySigns: 'being unable to pass urine',
    },
  },
  psa_free: {
    about: 'The part of PSA that is not bound to proteins. It is read as a share of total PSA.',
    inRange: {
      causes: 'It fits the range given, but says little without total PSA.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low level says little by itself.',
      causes: 'It is low whenever total PSA is low. Its share matters only when the total is raised.',
      lifestyle: 'Diet does not change it.',
      warningSigns: 'trouble passing urine or blood in the urine',
    },
    high: {
      meaning: 'A raised level does not by itself mean cancer.',
      causes: 'It rises with total PSA, most often from an enlarged or inflamed prostate.',
      lifestyle: 'Avoid cycling and hard exercise for two days before a repeat test.',
      warningSigns: 'trouble passing urine, fever or blood in the urine',
    },
  },
  psa_free_pct: {
    about: 'The share of PSA that is unbound. It has meaning only when total PSA is somewhat raised.',
    inRange: {
      causes: 'A higher share points towards harmless enlargement, though it does not rule out cancer.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'With a raised total PSA, a low share is a reason for a closer look.',
      causes: 'Inflammation or cancer of the prostate can lower it. With a normal total it means little.',
      lifestyle: 'Diet does not change it. Keep earlier PSA results for comparison.',
      warningSigns: 'trouble passing urine, blood in the urine or bone pain',
    },
    high: {
      meaning: 'A high share is generally reassuring.',
      causes: 'It is typical of harmless enlargement of the prostate.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'trouble passing urine',
    },
  },
  afp: {
    about: 'A protein made before birth, later used to monitor the liver and some tumours.',
    inRange: {
      causes: 'Only the usual trace is present. A result in range does not rule out cancer.',
      lifestyle: 'Hepatitis B vaccination and a balanced diet protect the liver.',
    },
    low: {
      meaning: 'A low level is usually not a concern.',
      causes: 'After infancy the body makes very little.',
      adultCauses: 'Pregnancy has its own ranges.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'yellow skin or belly pain',
    },
    high: {
      meaning: 'A raised level does not by itself mean cancer.',
      causes: 'Liver inflammation or scarring raises it, and less often a tumour. It is naturally high in babies.',
      adultCauses: 'It is also high in pregnancy.',
      lifestyle: 'Diet does not lower it.',
      adultLifestyle: 'Avoid alcohol until it has been checked.',
      warningSigns: 'yellow skin, a swollen belly or a new lump',
    },
  },
  cea: {
    about: 'A protein mainly used to follow up bowel and some other cancers after treatment.',
    inRange: {
      causes: 'Only the usual trace is present. A result in range does not rule out cancer.',
      lifestyle: 'Fibre and activity look after the bowel. This test does not replace screening.',
    },
    low: {
      meaning: 'A low level is not a concern.',
      causes: 'Healthy tissue makes very little.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'blood in the stool',
    },
    high: {
      meaning: 'A raised level does not by itself mean cancer.',
      causes: 'Inflammation of the gut, liver or lungs raises it, and less often a tumour.',
      adultCauses: 'Smoking is a common reason.',
      lifestyle: 'Diet does not lower it.',
      adultLifestyle: 'Stopping smoking can.',
      warningSigns: 'blood in the stool, changed bowel habits, or getting thinner without trying',
    },
  },
  ca_125: {
    about: 'A protein from the lining of the belly and pelvis, mainly used to monitor the ovaries.',
    inRange: {
      causes: 'A usual amount is present. A result in range does not rule out cancer.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low level is not a concern.',
      causes: 'Healthy tissue releases very little.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'lasting bloating or pelvic pain',
    },
    high: {
      meaning: 'A raised level does not by itself mean cancer.',
      causes: 'A period, endometriosis, fibroids or liver trouble raise it, and less often a tumour.',
      adultCauses: 'So does pregnancy.',
      lifestyle: 'Diet does not lower it. Time a repeat test away from a period.',
      warningSigns: 'lasting bloating, pelvic pain or feeling full quickly',
    },
  },
  ca_19_9: {
    about: 'A substance from the pancreas and bile ducts, mainly used to follow up treatment.',
    inRange: {
      causes: 'A usual amount is present. A result in range does not rule out cancer.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low level is not a concern.',
      causes: 'Some people make none at all.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'yellow skin or lasting belly pain',
    },
    high: {
      meaning: 'A raised level does not by itself mean cancer.',
      causes: 'Gallstones, an inflamed pancreas or liver, and high blood sugar raise it, and less often a tumour.',
      lifestyle: 'Diet does not lower it. Keep earlier results, since the trend matters.',
      warningSigns: 'yellow skin, lasting belly or back pain, or getting thinner without trying',
    },
  },
  ca_15_3: {
    about: 'A protein mainly used to follow up breast cancer after treatment.',
    inRange: {
      causes: 'A usual amount is present. A result in range does not rule out cancer.',
      lifestyle: 'No special diet is needed. This test does not replace screening.',
    },
    low: {
      meaning: 'A low level is not a concern.',
      causes: 'Healthy tissue releases very little.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'a new breast lump',
    },
    high: {
      meaning: 'A raised level does not by itself mean cancer.',
      causes: 'Harmless breast conditions, liver trouble and low B12 raise it, and less often a tumour.',
      lifestyle: 'Diet does not lower it. Keep earlier results, since the trend matters.',
      warningSigns: 'a new lump, changes in the breast or bone pain',
    },
  },
};
