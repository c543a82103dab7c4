import type { MarkerText } from '@/domain/catalog/definition';

export const VITALS_TEXTS: Record<string, MarkerText> = {
  systolic_bp: {
    about: 'The top number of a blood pressure reading: the pressure in the arteries as the heart beats.',
    inRange: {
      causes: 'The heart and arteries are keeping the pressure steady. It moves with activity, stress and time of day.',
      lifestyle: 'Regular walking and going easy on salt help to keep it here.',
    },
    low: {
      meaning: 'The pressure is low, which can cause dizziness.',
      causes: 'Some people run low naturally. Too little fluid, illness and blood pressure medicines also lower it.',
      lifestyle: 'Stand up slowly, and do not skip meals or usual drinks.',
      warningSigns: 'dizziness, falls or unusual weakness',
      emergencySigns: 'chest pain, breathlessness, fainting, sudden weakness, or trouble speaking or seeing',
    },
    high: {
      meaning: 'The heart is pushing harder than is ideal.',
      causes:
        'Stress, pain, caffeine or rushing raise a single reading. Salt, little exercise, age and family history raise it over time.',
      adultCauses: 'So do alcohol and extra weight.',
      lifestyle: 'Measure again after five minutes of sitting quietly. Cut down on salty food and walk on most days.',
      warningSigns: 'headaches, or readings that stay high for a week',
      emergencySigns: 'chest pain, breathlessness, fainting, sudden weakness, or trouble speaking or seeing',
    },
  },
  diastolic_bp: {
    about: 'The bottom number of a blood pressure reading: the pressure in the arteries between heartbeats.',
    inRange: {
      causes: 'The arteries are relaxing well between beats. Readings vary through the day.',
      lifestyle: 'Regular exercise, good sleep and little salt help to keep it here.',
    },
    low: {
      meaning: 'The pressure between beats is low.',
      causes:
        'It is common in fit people and in later life. Too little fluid and blood pressure medicines also lower it.',
      lifestyle: 'Stand up slowly, especially after meals and in hot weather.',
      warningSigns: 'dizziness, falls or unusual weakness',
      emergencySigns: 'chest pain, breathlessness, fainting, sudden weakness, or trouble speaking or seeing',
    },
    high: {
      meaning: 'The arteries stay under extra pressure while the heart rests.',
      causes:
        'Stress, salt, poor sleep, little exercise and family history all play a part. A cuff that is too small reads high.',
      adultCauses: 'Alcohol and extra weight raise it too.',
      lifestyle: 'Measure again seated, with the arm supported. Cut down on salty food and be active on most days.',
      warningSigns: 'headaches, or readings that stay high for a week',
      emergencySigns: 'chest pain, breathlessness, fainting, sudden weakness, or trouble speaking or seeing',
    },
  },
  pulse: {
    about: 'The number of times the heart beats in a minute at rest.',
    inRange: {
      causes: 'The heart is keeping a usual resting pace. It speeds up with activity, heat and emotion.',
      lifestyle: 'Regular exercise lowers the resting pulse over time.',
    },
    low: {
      meaning: 'The heart is beating slowly.',
      causes:
        'This is common in fit people. Some heart medicines, a slow thyroid or a rhythm problem can also cause it.',
      lifestyle: 'Count again for a full minute, and note any medicines taken that day.',
      warningSigns: 'dizziness or unusual tiredness',
      emergencySigns: 'chest pain, fainting or severe breathlessness',
    },
    high: {
      meaning: 'The heart is beating quickly.',
      causes:
        'Recent activity, worry, caffeine, fever and too little fluid are common reasons. Anaemia, the thyroid or a rhythm problem can also raise it.',
      lifestyle: 'Rest for five minutes and count again. Cut back on caffeine and energy drinks.',
      warningSigns: 'a racing or uneven heartbeat at rest',
      emergencySigns: 'chest pain, fainting or severe breathlessness',
    },
  },
  spo2: {
    about: 'How much of the blood’s oxygen-carrying capacity is filled.',
    inRange: {
      causes: 'The lungs are passing enough oxygen into the blood.',
      lifestyle: 'Staying active and away from smoke protects the lungs.',
    },
    low: {
      meaning: 'The blood is carrying less oxygen than usual.',
      causes:
        'Cold fingers or nail polish can give a false reading. Chest infections, lung or heart conditions and high altitude truly lower it.',
      lifestyle: 'Warm the hand, sit upright and measure again on another finger.',
      warningSigns: 'a cough, a fever or readings that stay low',
      emergencySigns: 'difficulty breathing, blue lips or confusion',
    },
    high: {
      meaning: 'A high reading is not a concern when breathing ordinary air.',
      causes: 'Deep breathing or extra oxygen raises it. A figure over 100% is an error.',
      lifestyle: 'Nothing needs to change. Anyone on oxygen should keep to the target that their doctor set.',
      warningSigns: 'drowsiness or headaches while using oxygen',
    },
  },
  bmi: {
    about: 'Weight in relation to height. It is a rough guide, because it cannot tell muscle from fat.',
    inRange: {
      causes: 'Weight is in proportion to height. Children are compared with growth charts for their age.',
      lifestyle: 'Regular meals and daily activity help to keep it steady.',
    },
    low: {
      meaning: 'Weight is low for this height.',
      causes: 'It can be a natural build. A small appetite, illness, stress or poor absorption of food also lower it.',
      lifestyle: 'Eat regular meals with protein, and add nourishing snacks between them.',
      warningSigns: 'a poor appetite or getting thinner without trying',
    },
    high: {
      meaning: 'Weight is high for this height.',
      causes:
        'Diet, activity, sleep, family build and some medicines all play a part. Muscular people read high, and children need a growth chart.',
      lifestyle: 'Choose water over sweet drinks, fill half the plate with vegetables and move every day.',
      adultLifestyle: 'Losing even a little weight, slowly, helps.',
      warningSigns: 'loud snoring, breathlessness or joint pain',
    },
  },
  waist: {
    about: 'The distance around the middle, a guide to the fat stored around the organs.',
    inRange: {
      causes: 'There is little sign of extra fat around the middle. Suitable limits vary with ancestry and age.',
      lifestyle: 'Daily activity and few sugary drinks help to keep it here.',
    },
    low: {
      meaning: 'The waist is smaller than the range.',
      causes: 'This is usually a slim build. Illness or eating too little can also cause it.',
      lifestyle: 'Keep to regular, nourishing meals.',
      warningSigns: 'getting thinner without trying',
    },
    high: {
      meaning: 'More fat around the middle is linked with higher blood sugar and blood pressure.',
      causes: 'Diet, little exercise, poor sleep and family build are the usual reasons.',
      adultCauses: 'Alcohol and the menopause add to it.',
      lifestyle: 'Be active every day and cut back on sugary drinks and snacks.',
      adultLifestyle: 'Gradual weight loss shows here early.',
      warningSigns: 'a belly that swells quickly or hurts',
    },
  },
};
