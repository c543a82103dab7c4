import type { MarkerText } from '@/domain/catalog/definition';

const LIPOPROTEIN_A_TEXT: MarkerText = {
  about: 'A sticky, LDL-like particle whose level is mostly inherited.',
  inRange: {
    causes: 'Genes set the level, and it changes little through life.',
    lifestyle: 'No special diet is needed. The usual heart-healthy habits still count.',
  },
  low: {
    meaning: 'A low level is not a concern.',
    causes: 'It is inherited, and many people have almost none.',
    lifestyle: 'Nothing needs to change.',
    warningSigns: 'chest tightness on effort',
  },
  high: {
    meaning: 'A high level adds to the lifetime chance of heart trouble.',
    causes:
      'It is almost always inherited, so close relatives may have it too. Kidney or thyroid trouble can add to it.',
    lifestyle: 'Diet barely changes it, so keeping LDL and blood pressure low matters more.',
    warningSigns: 'chest tightness on effort, or early heart disease in the family',
  },
};

export const LIPIDS_TEXTS: Record<string, MarkerText> = {
  total_cholesterol: {
    about: 'All the cholesterol in the blood, both the helpful and the harmful kinds.',
    inRange: {
      causes: 'The liver makes most of it, and diet and family history set the rest. LDL and HDL tell more.',
      lifestyle: 'Oats, beans, nuts and olive oil help to keep it here.',
    },
    low: {
      meaning: 'There is less cholesterol than usual, which is seldom a problem.',
      causes:
        'Cholesterol medicine and family traits are common reasons. A fast thyroid, poor nutrition or liver trouble can also lower it.',
      lifestyle: 'Eat regular, varied meals. There is no need to add fatty food.',
      warningSigns: 'lasting diarrhoea, or getting thinner without trying',
    },
    high: {
      meaning: 'How much this matters depends on whether LDL or HDL is raised.',
      causes: 'Saturated fat, family history and little exercise are the usual reasons. A slow thyroid also raises it.',
      lifestyle: 'Swap butter and fatty meat for olive oil, fish and beans, and be active on most days.',
      warningSigns: 'chest tightness on effort, or early heart disease in the family',
    },
  },
  ldl: {
    about: 'The kind of cholesterol that can build up in the walls of arteries.',
    inRange: {
      causes: 'The liver is clearing it well. People with heart disease or diabetes may be given a lower target.',
      lifestyle: 'Fibre, nuts and unsaturated oils help to keep it here.',
    },
    low: {
      meaning: 'A low level is generally good for the arteries.',
      causes: 'Cholesterol medicine, a plant-rich diet and family traits all lower it.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'lasting diarrhoea, or getting thinner without trying',
    },
    high: {
      meaning: 'Over years, a high level raises the chance of heart trouble and stroke.',
      causes: 'Saturated fat and family history are the main reasons. A slow thyroid and some medicines also raise it.',
      lifestyle: 'Eat more oats, beans and vegetables, and less butter, fatty meat and pastry.',
      warningSigns: 'chest tightness on effort, or early heart disease in the family',
    },
  },
  hdl: {
    about: 'The kind of cholesterol that carries the excess back to the liver.',
    inRange: {
      causes: 'Family traits and regular activity keep it up.',
      lifestyle: 'Brisk exercise, fish and olive oil help to keep it here.',
    },
    low: {
      meaning: 'Less cholesterol is being carried away from the arteries.',
      causes: 'Little exercise, high triglycerides and family traits lower it.',
      adultCauses: 'So do smoking and extra weight.',
      lifestyle: 'Brisk exercise on most days helps most. Choose fish and olive oil over fried food.',
      adultLifestyle: 'Stopping smoking raises it.',
      warningSigns: 'chest tightness on effort, or early heart disease in the family',
    },
    high: {
      meaning: 'A high level is rarely a concern.',
      causes: 'It usually runs in the family or comes with regular exercise.',
      adultCauses: 'Alcohol and oestrogen also raise it.',
      lifestyle: 'Nothing needs to change, but it does not cancel out a high LDL.',
      warningSigns: 'early heart disease in the family',
    },
  },
  triglycerides: {
    about: 'The fat that the blood carries as stored energy.',
    inRange: {
      causes: 'The body is clearing fat from the blood well. It rises for some hours after a meal.',
      lifestyle: 'Oily fish, daily activity and few sweet drinks help to keep it here.',
    },
    low: {
      meaning: 'A low level is rarely a concern.',
      causes: 'A low-fat diet, a long fast and plenty of exercise lower it. A fast thyroid can too.',
      lifestyle: 'Nothing needs to change with regular, varied meals.',
      warningSigns: 'lasting diarrhoea, or getting thinner without trying',
    },
    high: {
      meaning: 'Extra fat in the blood strains the arteries and, when very high, the pancreas.',
      causes: 'Eating before the test, sugary food, high blood sugar and family history raise it.',
      adultCauses: 'Alcohol and extra weight are common reasons.',
      lifestyle: 'Cut back on sweet drinks and white starches, and eat oily fish.',
      adultLifestyle: 'Drinking less alcohol often lowers it quickly.',
      warningSigns: 'small yellow bumps on the skin',
      emergencySigns: 'severe pain in the upper belly',
    },
  },
  non_hdl: {
    about: 'All the cholesterol that can build up in arteries: the total minus HDL.',
    inRange: {
      causes: 'LDL and the other harmful kinds are low together. Eating before the test barely affects it.',
      lifestyle: 'Fibre, unsaturated oils and daily activity help to keep it here.',
    },
    low: {
      meaning: 'A low level is generally good for the arteries.',
      causes: 'Cholesterol medicine, a plant-rich diet and family traits all lower it.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'getting thinner without trying',
    },
    high: {
      meaning: 'More cholesterol is available to settle in the arteries.',
      causes: 'It rises with LDL or triglycerides, through diet, family history or high blood sugar.',
      lifestyle: 'Cut back on saturated fat and sugar, and eat more oats, beans and vegetables.',
      warningSigns: 'chest tightness on effort, or early heart disease in the family',
    },
  },
  vldl: {
    about: 'The cholesterol in the particles that carry triglycerides. It is usually calculated from them.',
    inRange: {
      causes: 'It follows triglycerides, which the body is clearing well.',
      lifestyle: 'Daily activity and few sweet drinks help to keep it here.',
    },
    low: {
      meaning: 'A low level is rarely a concern.',
      causes: 'It is low whenever triglycerides are low, as with a lean diet or plenty of exercise.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'getting thinner without trying',
    },
    high: {
      meaning: 'The liver is sending out more fat than usual.',
      causes: 'Sugary food, high blood sugar or eating before the test raise it.',
      adultCauses: 'So do alcohol and extra weight.',
      lifestyle: 'Cut back on sweets and white starches, and be active every day.',
      warningSigns: 'chest tightness on effort or pain in the upper belly',
    },
  },
  chol_hdl_ratio: {
    about: 'Total cholesterol divided by HDL. A lower figure is better for the heart.',
    inRange: {
      causes: 'There is enough HDL for the amount of cholesterol.',
      lifestyle: 'Exercise and unsaturated fats help both sides of the ratio.',
    },
    low: {
      meaning: 'A low ratio is generally favourable.',
      causes: 'HDL is high, or the other kinds of cholesterol are low.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'getting thinner without trying',
    },
    high: {
      meaning: 'There is a lot of cholesterol for the amount of HDL.',
      causes: 'LDL or triglycerides are high, HDL is low, or both.',
      lifestyle: 'Eat less saturated fat to lower the total, and exercise to raise HDL.',
      warningSigns: 'chest tightness on effort, or early heart disease in the family',
    },
  },
  ldl_hdl_ratio: {
    about: 'LDL divided by HDL: the balance between harmful and helpful cholesterol.',
    inRange: {
      causes: 'The two kinds are in a usual balance. LDL itself matters more than the ratio.',
      lifestyle: 'Exercise and unsaturated fats help both sides of the ratio.',
    },
    low: {
      meaning: 'A low ratio is generally favourable.',
      causes: 'LDL is low or HDL is high, often through exercise, diet or medicine.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'getting thinner without trying',
    },
    high: {
      meaning: 'There is a lot of LDL for the amount of HDL.',
      causes: 'Saturated fat, little exercise and family history tip the balance.',
      lifestyle: 'Eat more oats and beans to lower LDL, and exercise to raise HDL.',
      warningSigns: 'chest tightness on effort, or early heart disease in the family',
    },
  },
  apo_a1: {
    about: 'The main protein of HDL, which carries cholesterol away from the arteries.',
    inRange: {
      causes: 'It follows HDL, which family traits and activity keep up.',
      lifestyle: 'Regular brisk exercise helps to keep it here.',
    },
    low: {
      meaning: 'There are fewer of these helpful particles than usual.',
      causes: 'Little exercise, high triglycerides and family traits lower it.',
      adultCauses: 'So does smoking.',
      lifestyle: 'Exercise on most days, and choose fish and olive oil over fried food.',
      warningSigns: 'chest tightness on effort, or early heart disease in the family',
    },
    high: {
      meaning: 'A high level is rarely a concern.',
      causes: 'It usually comes with high HDL, through family traits or exercise.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'early heart disease in the family',
    },
  },
  apo_b: {
    about: 'A count of the cholesterol particles that can enter artery walls.',
    inRange: {
      causes: 'The liver is clearing these particles well.',
      lifestyle: 'Fibre and unsaturated oils help to keep it here.',
    },
    low: {
      meaning: 'A low level is generally good for the arteries.',
      causes: 'Cholesterol medicine and family traits lower it. Rarely, fat is being absorbed poorly.',
      lifestyle: 'Keep to regular, varied meals.',
      warningSigns: 'greasy stools, or getting thinner without trying',
    },
    high: {
      meaning: 'More particles are able to settle in the arteries.',
      causes: 'Saturated fat, family history, high blood sugar and a slow thyroid raise it.',
      lifestyle: 'Eat less butter, fatty meat and sugar, and more oats, beans and vegetables.',
      warningSigns: 'chest tightness on effort, or early heart disease in the family',
    },
  },
  lpa_mass: LIPOPROTEIN_A_TEXT,
  lpa_molar: LIPOPROTEIN_A_TEXT,
};
