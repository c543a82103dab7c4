import type { MarkerText } from '@/domain/catalog/definition';

export const IRON_TEXTS: Record<string, MarkerText> = {
  iron: {
    about: 'The iron travelling in the blood at the moment of the test.',
    inRange: {
      causes: 'Enough is in circulation. It swings through the day, so ferritin is the better guide to stores.',
      lifestyle: 'Beans, greens, fish and lean meat keep up the supply.',
    },
    low: {
      meaning: 'Little iron was in circulation.',
      causes: 'Too little in the diet, blood loss or any infection lowers it. It is also lower late in the day.',
      lifestyle: 'Eat iron-rich food with fruit or vegetables, and keep tea away from meals.',
      warningSigns: 'breathlessness, heavy bleeding or dark stools',
    },
    high: {
      meaning: 'A lot of iron was in circulation.',
      causes:
        'An iron tablet before the test is a common reason. Liver trouble or an inherited tendency to store iron also raises it.',
      lifestyle: 'Check supplements for iron, and keep them away from children.',
      warningSigns: 'joint pain, belly pain or lasting tiredness',
      emergencySigns: 'a suspected overdose of iron tablets',
    },
  },
  ferritin: {
    about: 'A protein that shows how much iron the body has in store.',
    inRange: {
      causes: 'Iron intake is keeping up with losses. Inflammation can make stores look better than they are.',
      lifestyle: 'Beans, greens, fish and lean meat keep the stores filled.',
    },
    low: {
      meaning: 'Iron stores are running low, which can cause tiredness even before anaemia.',
      causes:
        'Periods or other blood loss, fast growth, little iron in the diet and poor absorption are the usual reasons.',
      lifestyle:
        'Eat iron-rich food with fruit or vegetables, and keep tea away from meals. Ask a doctor whether iron is needed.',
      warningSigns: 'breathlessness, heavy bleeding or dark stools',
    },
    high: {
      meaning: 'This more often reflects inflammation than too much iron.',
      causes: 'Infection, inflammation and fat in the liver raise it. Some people inherit a tendency to store iron.',
      adultCauses: 'Alcohol raises it too.',
      lifestyle: 'Avoid iron supplements unless they were prescribed.',
      adultLifestyle: 'Drink less alcohol.',
      warningSigns: 'joint pain, yellow or bronze skin, or a lasting fever',
    },
  },
  tibc: {
    about: 'How much iron the blood could carry if it were fully loaded.',
    inRange: {
      causes: 'The liver is making a usual amount of the carrier protein.',
      lifestyle: 'A varied diet with iron and protein helps to keep it here.',
    },
    low: {
      meaning: 'The blood has less room to carry iron.',
      causes: 'Inflammation, liver trouble, poor nutrition or full iron stores lower it.',
      lifestyle: 'Eat enough protein, and take iron only on a doctor’s advice.',
      warningSigns: 'joint pain, swelling or lasting tiredness',
    },
    high: {
      meaning: 'The body is trying to capture more iron.',
      causes: 'Low iron stores are the usual reason.',
      adultCauses: 'Pregnancy and the contraceptive pill also raise it.',
      lifestyle: 'Eat beans, greens or lean meat together with food rich in vitamin C.',
      warningSigns: 'tiredness, breathlessness or heavy bleeding',
    },
  },
  uibc: {
    about: 'The part of the blood’s iron-carrying capacity that is not in use.',
    inRange: {
      causes: 'Iron and its carrier protein are in balance.',
      lifestyle: 'A varied diet with iron helps to keep it here.',
    },
    low: {
      meaning: 'Most of the capacity is already filled.',
      causes: 'Iron tablets or a tendency to store iron fill it. Inflammation lowers the capacity itself.',
      lifestyle: 'Avoid iron supplements unless they were prescribed.',
      warningSigns: 'joint pain or lasting tiredness',
    },
    high: {
      meaning: 'Much of the capacity is empty.',
      causes: 'Low iron stores are the usual reason.',
      lifestyle: 'Eat beans, greens or lean meat together with food rich in vitamin C.',
      warningSigns: 'tiredness, breathlessness or heavy bleeding',
    },
  },
  transferrin: {
    about: 'The protein that carries iron through the blood.',
    inRange: {
      causes: 'The liver is making a usual amount for the body’s iron stores.',
      lifestyle: 'A varied diet with iron and protein helps to keep it here.',
    },
    low: {
      meaning: 'There is less of the carrier than usual.',
      causes: 'Inflammation, liver trouble, protein loss or full iron stores lower it.',
      lifestyle: 'Eat enough protein, and take iron only on a doctor’s advice.',
      warningSigns: 'swelling, joint pain or lasting tiredness',
    },
    high: {
      meaning: 'The body is making more of it to capture iron.',
      causes: 'Low iron stores are the usual reason.',
      adultCauses: 'Pregnancy and the contraceptive pill also raise it.',
      lifestyle: 'Eat beans, greens or lean meat together with food rich in vitamin C.',
      warningSigns: 'tiredness, breathlessness or heavy bleeding',
    },
  },
  transferrin_saturation: {
    about: 'How full the blood’s iron carriers are.',
    inRange: {
      causes: 'Enough iron is reaching the marrow and other tissues.',
      lifestyle: 'A varied diet with iron helps to keep it here.',
    },
    low: {
      meaning: 'Little iron is available for new red cells.',
      causes: 'Low iron stores are the usual reason. Inflammation also holds iron back.',
      lifestyle: 'Eat iron-rich food with fruit or vegetables, and keep tea away from meals.',
      warningSigns: 'breathlessness, heavy bleeding or dark stools',
    },
    high: {
      meaning: 'The carriers hold more iron than usual.',
      causes:
        'An iron tablet before the test raises it. If it stays high, the body may be storing too much, which can run in families.',
      lifestyle: 'Avoid iron supplements unless they were prescribed, and repeat the test in the morning.',
      warningSigns: 'joint pain, belly pain or lasting tiredness',
    },
  },
};
