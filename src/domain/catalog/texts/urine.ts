import type { MarkerText } from '@/domain/catalog/definition';

export const URINE_TEXTS: Record<string, MarkerText> = {
  urine_specific_gravity: {
    about: 'How concentrated the urine is.',
    inRange: {
      causes: 'The kidneys are adjusting to the amount drunk.',
      lifestyle: 'Pale yellow urine is a good sign of drinking enough.',
    },
    low: {
      meaning: 'The urine is dilute.',
      causes:
        'Drinking a lot before the test or water tablets are the usual reasons. Rarely, the kidneys cannot concentrate it.',
      lifestyle: 'Drink to thirst, and use a first morning sample for a repeat test.',
      warningSigns: 'constant thirst or passing a great deal of urine',
    },
    high: {
      meaning: 'The urine is concentrated.',
      causes:
        'Drinking little, sweating, vomiting or diarrhoea concentrates it. Sugar or protein in the urine also raises it.',
      lifestyle: 'Drink more through the day, unless a doctor has limited fluids.',
      warningSigns: 'dizziness or very little urine',
    },
  },
  urine_ph: {
    about: 'How acidic or alkaline the urine is.',
    inRange: {
      causes: 'The kidneys are clearing acid as usual. It shifts with meals.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'The urine is more acidic than usual.',
      causes: 'A lot of meat, fasting, diarrhoea or high blood sugar lowers it.',
      lifestyle: 'Eat more fruit and vegetables, and keep up usual drinks.',
      warningSigns: 'sharp pain in the side or strong thirst',
    },
    high: {
      meaning: 'The urine is more alkaline than usual.',
      causes: 'A plant-rich diet, a sample that waited or some urine infections raise it.',
      lifestyle: 'Give a fresh sample for a repeat test.',
      warningSigns: 'burning when passing urine, or fever',
    },
  },
  urine_protein: {
    about: 'Protein in the urine. Healthy kidneys let very little through.',
    inRange: {
      causes: 'The kidneys’ filters are holding protein back.',
      lifestyle: 'Healthy blood pressure and blood sugar protect the filters.',
    },
    low: {
      meaning: 'Little or none is what is hoped for.',
      causes: 'The filters are holding protein back, or the urine is dilute.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'swelling or foamy urine',
    },
    high: {
      meaning: 'Some protein is passing into the urine.',
      causes:
        'Exercise, fever, infection or concentrated urine cause it briefly. If it lasts, the kidneys’ filters may be strained.',
      lifestyle: 'Go easy on salt, and repeat the test on a first morning sample.',
      warningSigns: 'swollen ankles or eyelids, or foamy urine',
    },
  },
  urine_albumin: {
    about: 'Small amounts of albumin in the urine, an early sign of strain on the kidneys.',
    inRange: {
      causes: 'The filters are holding albumin back. Its ratio to creatinine is the more reliable figure.',
      lifestyle: 'Healthy blood pressure and blood sugar protect the filters.',
    },
    low: {
      meaning: 'Little or none is what is hoped for.',
      causes: 'The filters are holding albumin back, or the urine is dilute.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'swelling or foamy urine',
    },
    high: {
      meaning: 'Some albumin is passing into the urine.',
      causes:
        'Exercise, fever, infection or concentrated urine raise it briefly. High blood pressure or blood sugar can keep it up.',
      lifestyle: 'Go easy on salt, and repeat the test on a first morning sample.',
      warningSigns: 'swollen ankles or foamy urine',
    },
  },
  urine_creatinine: {
    about: 'A muscle waste product in the urine, used to judge how concentrated a sample is.',
    inRange: {
      causes: 'The sample was neither very dilute nor very concentrated.',
      lifestyle: 'Drinking to thirst is usually enough.',
    },
    low: {
      meaning: 'The sample was dilute.',
      causes: 'Drinking a lot before the test or having little muscle lowers it.',
      lifestyle: 'Use a first morning sample for a repeat test.',
      warningSigns: 'constant thirst or swelling',
    },
    high: {
      meaning: 'The sample was concentrated.',
      causes: 'Drinking little, a lot of muscle, meat or creatine supplements raise it.',
      lifestyle: 'Keep up usual drinks.',
      warningSigns: 'very little or very dark urine',
    },
  },
  urine_acr: {
    about: 'Albumin in the urine, adjusted for how concentrated it is. It shows kidney strain early.',
    inRange: {
      causes: 'The kidneys’ filters are holding albumin back.',
      lifestyle: 'Healthy blood pressure and blood sugar protect the filters.',
    },
    low: {
      meaning: 'A low ratio is what is hoped for.',
      causes: 'Healthy filters let almost no albumin through.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'swelling or foamy urine',
    },
    high: {
      meaning: 'The filters are letting some albumin through.',
      causes:
        'High blood pressure and high blood sugar are the main lasting reasons. Exercise, fever or infection raise it briefly, so it is repeated.',
      lifestyle: 'Go easy on salt, and ask before using painkillers such as ibuprofen.',
      warningSigns: 'swollen ankles or foamy urine',
    },
  },
  urine_pcr: {
    about: 'All protein in the urine, adjusted for how concentrated it is.',
    inRange: {
      causes: 'The kidneys are losing very little protein.',
      lifestyle: 'Healthy blood pressure and blood sugar protect the kidneys.',
    },
    low: {
      meaning: 'A low ratio is what is hoped for.',
      causes: 'Healthy kidneys let almost no protein through.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'swelling or foamy urine',
    },
    high: {
      meaning: 'The kidneys are losing more protein than usual.',
      causes:
        'Fever, exercise or infection raise it briefly. Kidney conditions, high blood pressure or high blood sugar keep it up.',
      lifestyle: 'Go easy on salt, and ask before using painkillers such as ibuprofen.',
      adultLifestyle: 'In pregnancy, tell the midwife or doctor the same day.',
      warningSigns: 'swollen ankles or eyelids, foamy urine or headaches',
    },
  },
  urine_glucose: {
    about: 'Sugar in the urine. The kidneys normally keep nearly all of it in the blood.',
    inRange: {
      causes: 'No sugar is spilling over. A blood test is the better check of blood sugar.',
      lifestyle: 'Few sweet drinks and daily activity keep blood sugar steady.',
    },
    low: {
      meaning: 'Little or none is what is hoped for.',
      causes: 'The kidneys are taking sugar back into the blood.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'strong thirst',
    },
    high: {
      meaning: 'Sugar is spilling into the urine.',
      causes:
        'High blood sugar is the main reason, and some diabetes medicines cause it on purpose. A blood test tells more.',
      adultCauses: 'It is also common in pregnancy.',
      lifestyle:
        'Swap sweet drinks for water until blood sugar has been checked. For a child, that check should be the same day.',
      warningSigns: 'strong thirst, frequent urination, or getting thinner without trying',
      emergencySigns: 'vomiting with drowsiness or deep, fast breathing',
    },
  },
  urine_ketones: {
    about: 'Substances made when the body burns fat instead of sugar.',
    inRange: {
      causes: 'The body has enough sugar to use as fuel.',
      lifestyle: 'Regular meals keep it this way.',
    },
    low: {
      meaning: 'Little or none is what is hoped for.',
      causes: 'The body is running on its usual fuel.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'strong thirst',
    },
    high: {
      meaning: 'The body is burning fat for fuel.',
      causes: 'Fasting, a low-carbohydrate diet or vomiting causes it. With diabetes, it can mean too little insulin.',
      lifestyle: 'Eat and drink regularly. Anyone with diabetes should check their blood sugar now.',
      warningSigns: 'diabetes, strong thirst or ongoing vomiting',
      emergencySigns: 'vomiting with drowsiness or deep, fast breathing',
    },
  },
  urine_blood: {
    about: 'A dipstick test for traces of blood in the urine.',
    inRange: {
      causes: 'No blood is showing from the kidneys or bladder.',
      lifestyle: 'Regular drinks look after the urinary tract.',
    },
    low: {
      meaning: 'Little or none is what is hoped for.',
      causes: 'Healthy urine holds almost no blood.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'red or brown urine',
    },
    high: {
      meaning: 'The test reacted to blood.',
      causes:
        'A period, hard exercise, infection or a stone are common reasons. If it lasts, the kidneys and bladder are checked.',
      lifestyle: 'Repeat the test away from a period or hard exercise.',
      warningSigns: 'red or brown urine, pain in the side or fever',
    },
  },
  urine_leukocyte_esterase: {
    about: 'A dipstick test for white blood cells in the urine.',
    inRange: {
      causes: 'There is no sign here of inflammation in the urinary tract.',
      lifestyle: 'Regular drinks and not holding urine help to prevent infections.',
    },
    low: {
      meaning: 'Little or none is what is hoped for.',
      causes: 'Healthy urine holds very few white cells.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'burning when passing urine',
    },
    high: {
      meaning: 'White cells are probably present.',
      causes: 'A urine infection is the usual reason. Cells from the skin often get into the sample too.',
      lifestyle: 'Keep up usual drinks, and catch a repeat sample midstream.',
      warningSigns: 'burning when passing urine, fever or back pain',
    },
  },
  urine_nitrite: {
    about: 'A substance that some bacteria make in urine.',
    inRange: {
      causes: 'None of those bacteria showed. Not every infection makes nitrite.',
      lifestyle: 'Regular drinks and not holding urine help to prevent infections.',
    },
    low: {
      meaning: 'None is what is hoped for.',
      causes: 'Healthy urine holds no nitrite.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'burning when passing urine',
    },
    high: {
      meaning: 'Bacteria are probably present.',
      causes: 'A urine infection is the usual reason. A sample that stood for long can also turn positive.',
      lifestyle: 'Keep up usual drinks, and give a fresh midstream sample.',
      warningSigns: 'burning when passing urine, fever or back pain',
    },
  },
  urine_bilirubin: {
    about: 'A bile pigment that does not normally reach the urine.',
    inRange: {
      causes: 'The liver is sending bile to the gut as it should.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'None is what is hoped for.',
      causes: 'Healthy urine holds no bilirubin.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'yellow skin or eyes',
    },
    high: {
      meaning: 'Bile pigment is reaching the urine.',
      causes: 'Liver inflammation or slow bile flow causes it. Some medicines colour the strip falsely.',
      lifestyle: 'List all medicines for the doctor.',
      adultLifestyle: 'Avoid alcohol until it has been checked.',
      warningSigns: 'yellow skin or eyes, pale stools or belly pain',
    },
  },
  urine_urobilinogen: {
    about: 'A product of bile that normally appears in urine in small amounts.',
    inRange: {
      causes: 'Bile is being made and recycled as usual.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low reading seldom matters.',
      causes: 'Dipsticks measure low levels poorly. Antibiotics or blocked bile flow can lower it.',
      lifestyle: 'Diet does not need to change.',
      warningSigns: 'pale stools or yellow skin',
    },
    high: {
      meaning: 'There is more than usual. Dipsticks read in steps, so one step up looks large.',
      causes:
        'Concentrated urine or constipation raises it a little. Liver trouble or faster red cell breakdown raises it more.',
      lifestyle: 'Keep up usual drinks, and repeat the test on a fresh sample.',
      warningSigns: 'yellow skin or eyes, or dark urine',
    },
  },
  urine_rbc: {
    about: 'Red blood cells seen in the urine under a microscope.',
    inRange: {
      causes: 'A few or none are present, as expected.',
      lifestyle: 'Regular drinks look after the urinary tract.',
    },
    low: {
      meaning: 'Having none is normal.',
      causes: 'Healthy urine holds almost no red cells.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'red or brown urine',
    },
    high: {
      meaning: 'There is a little blood in the urine.',
      causes:
        'A period, hard exercise, infection or a stone are common reasons. If it lasts, the kidneys and bladder are checked.',
      lifestyle: 'Repeat the test away from a period or hard exercise.',
      warningSigns: 'red or brown urine, pain in the side or fever',
    },
  },
  urine_wbc: {
    about: 'White blood cells in the urine, sometimes printed as pus cells.',
    inRange: {
      causes: 'A few or none are present, as expected.',
      lifestyle: 'Regular drinks and not holding urine help to prevent infections.',
    },
    low: {
      meaning: 'Having none is normal.',
      causes: 'Healthy urine holds very few white cells.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'burning when passing urine',
    },
    high: {
      meaning: 'The urinary tract may be inflamed.',
      causes: 'A urine infection is the usual reason. Stones, or cells from the skin in the sample, also raise it.',
      lifestyle: 'Keep up usual drinks, and catch a repeat sample midstream.',
      warningSigns: 'burning when passing urine, fever or back pain',
    },
  },
  urine_epithelial_cells: {
    about: 'Cells shed from the skin and the lining of the urinary tract.',
    inRange: {
      causes: 'A few are shed all the time.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'Having few or none is normal.',
      causes: 'It shows a cleanly caught sample.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'burning when passing urine',
    },
    high: {
      meaning: 'More cells than usual are in the sample.',
      causes: 'Mostly they come from the skin during collection. Infection also sheds more.',
      lifestyle: 'Wash first, and catch a repeat sample midstream.',
      warningSigns: 'burning when passing urine, or fever',
    },
  },
  urine_casts: {
    about: 'Tiny tube-shaped particles that form inside the kidneys.',
    inRange: {
      causes: 'None, or a few clear ones, is usual.',
      lifestyle: 'Drinking to thirst is usually enough.',
    },
    low: {
      meaning: 'Having none is normal.',
      causes: 'Healthy kidneys form very few.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'swelling or foamy urine',
    },
    high: {
      meaning: 'More were seen than usual. Their type matters most.',
      causes: 'Clear ones follow exercise or too little fluid. Those that contain cells can point to the kidneys.',
      lifestyle: 'Keep up usual drinks, and avoid hard exercise before a repeat test.',
      warningSigns: 'swelling, dark urine or much less urine',
    },
  },
  urine_crystals: {
    about: 'Minerals that have formed crystals in the urine.',
    inRange: {
      causes: 'Minerals are staying dissolved.',
      lifestyle: 'Regular drinks help to keep them so.',
    },
    low: {
      meaning: 'Having none is normal.',
      causes: 'The urine is dilute enough to keep minerals dissolved.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'sharp pain in the side',
    },
    high: {
      meaning: 'Crystals were seen, which is common in healthy people.',
      causes: 'Concentrated urine, diet or a sample that cooled causes them. Some kinds go with kidney stones.',
      lifestyle: 'Drink more, unless a doctor has limited fluids, and go easy on salt.',
      warningSigns: 'sharp pain in the side or blood in the urine',
    },
  },
  urine_bacteria: {
    about: 'Bacteria seen in the urine sample.',
    inRange: {
      causes: 'Few or none were seen.',
      lifestyle: 'Regular drinks and not holding urine help to prevent infections.',
    },
    low: {
      meaning: 'Having none is normal.',
      causes: 'The sample was clean and fresh.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'burning when passing urine',
    },
    high: {
      meaning: 'Bacteria were seen, which matters mostly when there are symptoms.',
      causes: 'They may come from an infection, from the skin, or from a sample that stood for long.',
      lifestyle: 'Wash first, and give a fresh midstream sample.',
      warningSigns: 'burning when passing urine, fever or back pain',
    },
  },
  urine_color: {
    about: 'The colour of the urine, normally pale to deep yellow.',
    inRange: {
      causes: 'It mostly reflects how much was drunk. Some foods, vitamins and medicines tint it.',
      lifestyle: 'Pale yellow is a good sign of drinking enough.',
    },
    low: {
      meaning: 'The urine is very pale.',
      causes: 'Drinking a lot dilutes it.',
      lifestyle: 'Drink to thirst.',
      warningSigns: 'constant thirst',
    },
    high: {
      meaning: 'The urine is darker than usual.',
      causes: 'Drinking little darkens it. Beetroot, vitamins, medicines, blood or bile can change its colour.',
      lifestyle: 'Drink regularly, unless a doctor has limited fluids.',
      warningSigns: 'red, brown or cola-coloured urine',
    },
  },
  urine_clarity: {
    about: 'How clear or cloudy the urine looks.',
    inRange: {
      causes: 'Fresh urine is usually clear.',
      lifestyle: 'Regular drinks help to keep it clear.',
    },
    low: {
      meaning: 'Clear urine is normal.',
      causes: 'It holds few cells or crystals.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'burning when passing urine',
    },
    high: {
      meaning: 'The urine is cloudy.',
      causes: 'Harmless crystals or a sample that stood can cloud it. So can infection.',
      lifestyle: 'Keep up usual drinks, and give a fresh midstream sample.',
      warningSigns: 'burning when passing urine, or fever',
    },
  },
};
